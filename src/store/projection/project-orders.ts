import sumBy from "lodash/sumBy"

import { toMinorUnits } from "@/lib/money"
import type { Order, OrderLine } from "@/lib/records"
import { resolveOrderId, type SourceState, type Views } from "@/store/outlet-store"
import { isOrderActive, type LineView, type OrderView } from "@/store/views"
import {
  addsLines,
  isOrderEntry,
  type DraftLine,
  type OrderWrite,
  type QueueEntry,
  type WriteOfKind,
} from "@/store/writes"

/** The member and the device that queued the writes. */
export type Author = { deviceId: string; memberId: string; displayName: string }

/** An order while writes are applied to it. */
type OrderDraft = Omit<OrderView, "lines" | "subtotal"> & { lines: Map<string, LineView> }

export function projectOrders(
  state: SourceState,
  author: Author,
): Pick<Views, "orderViews" | "orderAliases"> {
  const drafts = new Map<string, OrderDraft>()
  const orderAliases: Record<string, string> = {}
  for (const order of Object.values(state.orders)) {
    for (const aliasId of order.aliasIds) orderAliases[aliasId] = order.id
    if (order.mergedIntoOrderId === null) drafts.set(order.id, toOrderDraft(order, author))
  }

  function applyEntry(entry: QueueEntry<OrderWrite>, isRejected: boolean): void {
    const { write } = entry
    let draft = drafts.get(resolveOrderId({ orderAliases }, write.orderId))
    if (!draft && write.kind === "createOrder") {
      // The server joins a new order to the table's active one, unless it refuses the write.
      const tableOrder = isRejected ? undefined : findMainOrder(drafts, write.tableId)
      draft = tableOrder ?? createOrderDraft(write, entry.queuedAt, author, isRejected)
      if (tableOrder) orderAliases[write.orderId] = tableOrder.id
      else drafts.set(draft.id, draft)
    }
    if (!draft) return

    if (isRejected) draft.hasRejectedWrite = true
    else draft.hasQueuedWrite = true
    // A KOT's event can arrive before the response that removes its entry.
    const isOnServer = "kot" in write && write.kot.id in state.kots
    const isRefusedRemoval = entry.rejectionCode !== null && !addsLines(write)
    if (isOnServer || isRefusedRemoval) return
    applyWrite(draft, write)
    const voidsBill = !isRejected && (addsLines(write) || write.kind === "cancelLine")
    if (voidsBill && draft.status === "billed") draft.status = "open"
  }

  for (const entry of state.pendingWrites.filter(isOrderEntry)) applyEntry(entry, false)
  for (const entry of state.rejectedWrites.filter(isOrderEntry)) applyEntry(entry, true)

  const views = [...drafts].map(([id, draft]) => [id, toOrderView(draft)] as const)
  return { orderViews: Object.fromEntries(views), orderAliases }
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

function findMainOrder(
  drafts: Map<string, OrderDraft>,
  tableId: string | null,
): OrderDraft | undefined {
  if (tableId === null) return undefined
  return [...drafts.values()].find(
    (draft) => draft.tableId === tableId && draft.parentOrderId === null && isOrderActive(draft),
  )
}

function createOrderDraft(
  write: WriteOfKind<"createOrder">,
  openedAt: string,
  author: Author,
  isRejected: boolean,
): OrderDraft {
  return {
    id: write.orderId,
    type: write.tableId === null ? "takeaway" : "dineIn",
    // An order that the server refused does not occupy its table.
    status: isRejected ? "cancelled" : "open",
    tableId: write.tableId,
    tokenNumber: null,
    customerName: write.customerName,
    waiterId: author.memberId,
    waiterName: author.displayName,
    openedAt,
    parentOrderId: null,
    lines: new Map(),
    hasQueuedWrite: false,
    hasRejectedWrite: false,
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
    hasQueuedWrite: false,
    hasRejectedWrite: false,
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

function toOrderView(draft: OrderDraft): OrderView {
  const lines = [...draft.lines.values()]
  const activeLines = lines.filter((line) => line.state !== "cancelled")
  return { ...draft, lines, subtotal: sumBy(activeLines, (line) => line.unitPrice * line.qty) }
}
