import { resolveOrderId, type OutletState, type Views } from "@/store/outlet-store"
import { collectViews, deriveView } from "@/store/projection/derive-view"
import {
  buildOrderView,
  type Author,
  type CreateOrderEntry,
  type OrderSource,
} from "@/store/projection/order-view"
import { isOrderActive, type OrderView } from "@/store/views"
import { addsLines, isOrderEntry, type OrderWrite, type QueueEntry } from "@/store/writes"

export function projectOrders(
  state: OutletState,
  author: Author,
): Pick<Views, "orderViews" | "orderAliases"> {
  const { sources, orderAliases } = groupWritesByOrder(state)
  const views = [...sources].map(([id, source]): [string, OrderView] => {
    const inputs = [source.base, source.hasQueuedWrite, source.hasRejectedWrite, ...source.writes]
    return [id, deriveView(state.orderViews[id], inputs, () => buildOrderView(source, author))]
  })
  return {
    orderViews: collectViews(state.orderViews, views),
    orderAliases: collectViews(state.orderAliases, Object.entries(orderAliases)),
  }
}

/** Assigns each queued write to the order that the server will apply it to. */
function groupWritesByOrder(state: OutletState) {
  const sources = new Map<string, OrderSource>()
  const orderAliases: Record<string, string> = {}
  const mainOrderIdsByTable = new Map<string | null, string>()

  function addSource(orderId: string, base: OrderSource["base"]): void {
    sources.set(orderId, { base, writes: [], hasQueuedWrite: false, hasRejectedWrite: false })
  }

  /** The server joins a new order to its table's active one, unless it refuses the write. */
  function openOrder(entry: CreateOrderEntry): void {
    const { orderId, tableId } = entry.write
    const occupiesTable = tableId !== null && entry.rejectionCode === null
    const tableOrderId = occupiesTable ? mainOrderIdsByTable.get(tableId) : undefined
    if (tableOrderId && !hasQueuedCancellation(sources.get(tableOrderId))) {
      orderAliases[orderId] = tableOrderId
      return
    }
    addSource(orderId, entry)
    if (occupiesTable) mainOrderIdsByTable.set(tableId, orderId)
  }

  function assignEntry(entry: QueueEntry<OrderWrite>, flag: "hasQueuedWrite" | "hasRejectedWrite") {
    const { write } = entry
    const isKnownOrder = sources.has(resolveOrderId({ orderAliases }, write.orderId))
    if (isCreateOrderEntry(entry) && !isKnownOrder) openOrder(entry)
    const source = sources.get(resolveOrderId({ orderAliases }, write.orderId))
    if (!source) return

    source[flag] = true
    // A KOT's event can arrive before the response that removes its entry.
    const isOnServer = "kot" in write && write.kot.id in state.kots
    const isRefusedRemoval = entry.rejectionCode !== null && !addsLines(write)
    if (!isOnServer && !isRefusedRemoval) source.writes.push(write)
  }

  for (const order of Object.values(state.orders)) {
    for (const aliasId of order.aliasIds) orderAliases[aliasId] = order.id
    if (order.mergedIntoOrderId === null) addSource(order.id, order)
    if (isOrderActive(order) && order.parentOrderId === null) {
      mainOrderIdsByTable.set(order.tableId, order.id)
    }
  }
  // The aliases decide which writes a rejection holds back, so they must not depend on that in turn.
  const entries = [...state.pendingWrites, ...state.rejectedWrites].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  )
  const rejectedEntries = new Set(state.rejectedWrites)
  for (const entry of entries.filter(isOrderEntry)) {
    assignEntry(entry, rejectedEntries.has(entry) ? "hasRejectedWrite" : "hasQueuedWrite")
  }
  return { sources, orderAliases }
}

function isCreateOrderEntry(entry: QueueEntry): entry is CreateOrderEntry {
  return entry.write.kind === "createOrder"
}

function hasQueuedCancellation(source: OrderSource | undefined): boolean {
  return source?.writes.some((write) => write.kind === "cancelOrder") ?? false
}
