/** The guards and the queueing that every order action shares. */

import { ActionError } from "@/services/api/errors"
import type { OutletRuntime } from "@/services/outlet-runtime"
import type { OutletState } from "@/store/outlet-store"
import { selectOrderView } from "@/store/selectors"
import { isOrderActive, type LineView, type OrderView } from "@/store/views"
import type { OrderSummary, Write } from "@/store/writes"

type OrderIdentity = Pick<OrderView, "tableId"> &
  Partial<Pick<OrderView, "tokenNumber" | "customerName">>

export function getActiveOrder(state: OutletState, orderId: string): OrderView {
  const order = selectOrderView(state, orderId)
  if (!order || !isOrderActive(order)) {
    throw new ActionError("order_closed", `orderId=${orderId} is not an active order`)
  }
  return order
}

export function getLine(order: OrderView, lineId: string): LineView {
  const line = order.lines.find(({ id }) => id === lineId)
  if (!line) throw new ActionError("not_found", `lineId=${lineId} is not in orderId=${order.id}`)
  return line
}

export function summarizeOrder(state: OutletState, order: OrderIdentity): OrderSummary {
  const { tableId, tokenNumber = null, customerName = null } = order
  const tableLabel = tableId === null ? null : (state.tables[tableId]?.label ?? null)
  return { tableId, tableLabel, tokenNumber, customerName }
}

export async function queueOrderWrites(
  { outletStore, queue }: OutletRuntime,
  order: OrderIdentity,
  writes: Write[],
): Promise<void> {
  const orderSummary = summarizeOrder(outletStore.getState(), order)
  await queue.appendEntries(writes.map((write) => queue.createEntry(write, orderSummary)))
}
