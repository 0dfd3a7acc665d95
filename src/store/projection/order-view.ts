import { toMinorUnits } from "@/lib/money"
import type { Order, OrderLine } from "@/lib/records"
import { listActiveLines, sumLineAmounts } from "@/store/order-lines"
import type { LineView, OrderView } from "@/store/views"
import {
  addsLines,
  type DraftLine,
  type OrderWrite,
  type QueueEntry,
  type WriteOfKind,
} from "@/store/writes"

/** The member and the device that queued the writes. */
export type Author = { deviceId: string; memberId: string; displayName: string }

export type CreateOrderEntry = QueueEntry<WriteOfKind<"createOrder">>

export type OrderSource = {
  /** The server's record or, until there is one, the entry that creates it. */
  base: Order | CreateOrderEntry
  /** The queued writes that `base` does not include. */
  writes: OrderWrite[]
  hasQueuedWrite: boolean
  hasRejectedWrite: boolean
}

/** An order while writes are applied to it. */
type OrderDraft = Omit<OrderView, "lines" | "subtotal" | "hasQueuedWrite" | "hasRejectedWrite"> & {
  lines: Map<string, LineView>
}

export function buildOrderView({ base, writes, ...flags }: OrderSource, author: Author): OrderView {
  const draft = "write" in base ? createOrderDraft(base, author) : toOrderDraft(base, author)
  for (const write of writes) applyWrite(draft, write)

  const voidsBill = writes.some((write) => addsLines(write) || write.kind === "cancelLine")
  if (draft.status === "billed" && voidsBill && !flags.hasRejectedWrite) draft.status = "open"

  const lines = [...draft.lines.values()]
  const subtotal = sumLineAmounts(listActiveLines({ lines }))
  return { ...draft, ...flags, lines, subtotal }
}

function applyWrite(draft: OrderDraft, write: OrderWrite): void {
  switch (write.kind) {
    case "createOrder":
      break
    case "setCustomerName":
      draft.customerName = write.customerName
      break
    case "cancelOrder":
      if (draft.status === "open") draft.status = "cancelled"
      break
    case "saveLine":
      saveLine(draft, write.line, null)
      break
    case "deleteLine":
      if (draft.lines.get(write.line.id)?.state === "unsent") draft.lines.delete(write.line.id)
      break
    case "sendKot":
      for (const line of write.lines) saveLine(draft, line, write.kot.id)
      break
    case "cancelLine":
      cancelLine(draft, write)
  }
}

function saveLine(draft: OrderDraft, line: DraftLine, kotId: string | null): void {
  const existingLine = draft.lines.get(line.id)
  if (existingLine && existingLine.state !== "unsent") return
  draft.lines.set(line.id, {
    ...line,
    state: kotId === null ? "unsent" : "queued",
    isOwn: existingLine?.isOwn ?? true,
    kotId,
    cancelReason: "",
  })
}

function cancelLine(draft: OrderDraft, write: WriteOfKind<"cancelLine">): void {
  const line = draft.lines.get(write.line.id)
  if (!line || line.state === "cancelled") return
  const cancelledLine: LineView = { ...line, state: "cancelled", cancelReason: write.reason }
  if (write.line.qty >= line.qty) {
    draft.lines.set(line.id, cancelledLine)
    return
  }
  draft.lines.set(line.id, { ...line, qty: line.qty - write.line.qty })
  // The server chooses the cancelled part's id. Until then, the cancel KOT's id identifies it.
  draft.lines.set(write.kot.id, { ...cancelledLine, id: write.kot.id, qty: write.line.qty })
}

function createOrderDraft(entry: CreateOrderEntry, author: Author): OrderDraft {
  const { write } = entry
  return {
    id: write.orderId,
    type: write.tableId === null ? "takeaway" : "dineIn",
    // An order that the server refused does not occupy its table.
    status: entry.rejectionCode === null ? "open" : "cancelled",
    tableId: write.tableId,
    tokenNumber: null,
    customerName: write.customerName,
    waiterId: author.memberId,
    waiterName: author.displayName,
    openedAt: entry.queuedAt,
    parentOrderId: null,
    lines: new Map(),
  }
}

function toOrderDraft(order: Order, author: Author): OrderDraft {
  return {
    id: order.id,
    type: order.type,
    status: order.status,
    tableId: order.tableId,
    tokenNumber: order.tokenNumber,
    customerName: order.customerName,
    waiterId: order.waiterId,
    waiterName: order.waiterName,
    openedAt: order.openedAt,
    parentOrderId: order.parentOrderId,
    lines: new Map(order.lines.map((line) => [line.id, toLineView(line, author)])),
  }
}

function toLineView(line: OrderLine, author: Author): LineView {
  const isOwn = line.deviceId === author.deviceId
  const activeState = line.kotId === null ? "unsent" : "sent"
  return {
    id: line.id,
    menuItemId: line.menuItemId,
    name: line.nameSnapshot,
    unitPrice: toMinorUnits(line.priceSnapshot),
    options: line.options,
    qty: line.qty,
    note: line.note,
    held: line.held,
    expectedVersion: isOwn ? null : line.version,
    state: line.cancelled ? "cancelled" : activeState,
    isOwn,
    kotId: line.kotId,
    cancelReason: line.cancelReason,
  }
}
