/** Adds, changes and removes unsent lines. */

import { ActionError } from "@/services/api/errors"
import {
  changeLine,
  createDraftLine,
  isSameDish,
  type ItemChoice,
  type LineChanges,
} from "@/services/orders/draft-lines"
import { getActiveOrder, getLine, queueOrderWrites } from "@/services/orders/order-writer"
import type { OutletRuntime } from "@/services/outlet-runtime"
import { selectIsOnline } from "@/store/connection-store"
import { isEntryOfOrder } from "@/store/rejections"
import { selectOrderView } from "@/store/selectors"

/** `tableId` is null for a takeaway. It is used only if the order does not exist yet. */
export type OrderTarget = { orderId: string; tableId: string | null }

/** Adds to this device's identical unsent line if there is one. Resolves to the line's id. */
export async function addItem(
  runtime: OutletRuntime,
  { orderId, tableId }: OrderTarget,
  choice: ItemChoice,
): Promise<string> {
  const state = runtime.outletStore.getState()
  const newLine = createDraftLine(state, runtime.adapters.createUuid(), choice)

  const hasRejectedWrite = state.rejectedWrites.some((entry) =>
    isEntryOfOrder(state, entry, orderId),
  )
  if (!selectOrderView(state, orderId) && !hasRejectedWrite) {
    await queueOrderWrites(runtime, { tableId }, [
      { kind: "createOrder", orderId, tableId, customerName: null },
      { kind: "saveLine", orderId, line: newLine },
    ])
    return newLine.id
  }

  const order = getActiveOrder(state, orderId)
  const sameLine = order.lines.find(
    (line) => line.state === "unsent" && line.isOwn && isSameDish(line, newLine),
  )
  const line = sameLine ? changeLine(sameLine, { qty: sameLine.qty + newLine.qty }) : newLine
  await queueOrderWrites(runtime, order, [{ kind: "saveLine", orderId: order.id, line }])
  return line.id
}

/** A `qty` of 0 removes the line. */
export async function updateLine(
  runtime: OutletRuntime,
  orderId: string,
  lineId: string,
  changes: LineChanges,
): Promise<void> {
  const order = getActiveOrder(runtime.outletStore.getState(), orderId)
  const line = getLine(order, lineId)
  if (line.state !== "unsent") {
    throw new ActionError("line_already_sent", `lineId=${lineId} has state=${line.state}`)
  }
  if (!line.isOwn && !selectIsOnline(runtime.connectionStore.getState())) {
    throw new ActionError("offline", `lineId=${lineId} belongs to another device`)
  }

  const kind = changes.qty === 0 ? "deleteLine" : "saveLine"
  await queueOrderWrites(runtime, order, [
    { kind, orderId: order.id, line: changeLine(line, changes) },
  ])
}

export async function removeLine(runtime: OutletRuntime, orderId: string, lineId: string) {
  await updateLine(runtime, orderId, lineId, { qty: 0 })
}

/** Orders a line again, with its quantity, options and note. */
export async function repeatLine(runtime: OutletRuntime, orderId: string, lineId: string) {
  const order = getActiveOrder(runtime.outletStore.getState(), orderId)
  const { menuItemId, options, qty, note } = getLine(order, lineId)
  const optionIds = options.map((option) => option.id)
  return addItem(runtime, { orderId, tableId: order.tableId }, { menuItemId, optionIds, qty, note })
}
