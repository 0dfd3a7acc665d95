/** What the screens show: server records with this device's queued writes applied. */

import type { Kot, Order, Table } from "@/lib/records"
import type { DraftLine } from "@/store/writes"

export type LineView = DraftLine & {
  /** `queued`: in a KOT that the server does not have yet. */
  state: "unsent" | "queued" | "sent" | "cancelled"
  /** This device created the line. */
  isOwn: boolean
  kotId: string | null
  cancelReason: string
}

export type OrderView = Pick<
  Order,
  | "id"
  | "type"
  | "status"
  | "tableId"
  | "tokenNumber"
  | "customerName"
  | "waiterId"
  | "waiterName"
  | "openedAt"
  | "parentOrderId"
> & {
  lines: LineView[]
  /** Minor units, before discount and tax. */
  subtotal: number
  hasQueuedWrite: boolean
  hasRejectedWrite: boolean
}

export type TableView = {
  table: Table
  state: Table["state"]
  /** The active orders that have lines: the main order, then the parts split from it. */
  orders: OrderView[]
  subtotal: number
  openedAt: string | null
  hasQueuedKot: boolean
  hasRejectedWrite: boolean
}

export type KotView = Omit<
  Kot,
  "outletId" | "version" | "number" | "businessDate" | "liveUntil" | "printStatus"
> & {
  /** Null until the server has numbered the KOT. */
  number: number | null
  isQueued: boolean
}

export function isOrderActive(order: Pick<Order, "status">): boolean {
  return order.status === "open" || order.status === "billed"
}

/** Lists the lines that Send takes. Another device's lines need a connection. */
export function listSendableLines(
  order: OrderView,
  { isOnline, includeHeld = false }: { isOnline: boolean; includeHeld?: boolean },
): LineView[] {
  return order.lines.filter(
    (line) => line.state === "unsent" && (includeHeld || !line.held) && (isOnline || line.isOwn),
  )
}
