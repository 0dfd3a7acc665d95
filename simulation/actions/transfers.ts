/** Moves, merges and splits, with the requests that the screens make. */

import { isLineUnsent, listActiveLines } from "@/store/order-lines"
import { selectTableViews } from "@/store/selectors"
import type { OrderView, TableView } from "@/store/views"

import { getTag } from "../journal"
import { pickCandidate, pickOrder, retryOnce, type User } from "./user"

function pickDestination(user: User, order: OrderView, isCandidate: (view: TableView) => boolean) {
  const state = user.getState()
  const otherTables = selectTableViews(state).filter(
    ({ table }) => table.id !== order.tableId || order.parentOrderId !== null,
  )
  const view = pickCandidate(user, otherTables.filter(isCandidate))
  return { tableId: view.table.id, allowMerge: view.state !== "free", baseCursor: state.cursor }
}

function selectLines({ journal, random }: User, order: OrderView) {
  const lines = random.pickset(listActiveLines(order), random.integer({ min: 1, max: 2 }))
  journal.transferredTags.push(...lines.map((line) => getTag(line.note)))
  return lines.map((line) => ({
    lineId: line.id,
    qty: isLineUnsent(line) ? line.qty : random.integer({ min: 1, max: Math.ceil(line.qty / 2) }),
  }))
}

function hasActiveLines(order: OrderView): boolean {
  return listActiveLines(order).length > 0
}

async function transferOrder(user: User, isDestination: (view: TableView) => boolean) {
  const { directWrites, orders } = user.services
  const order = pickOrder(user)
  const input = { path: { order_id: order.id }, body: pickDestination(user, order, isDestination) }
  await orders.waitUntilSynced(order.id)
  await retryOnce(() => directWrites.post("/orders/{order_id}/move", input))
}

export function moveOrder(user: User): Promise<void> {
  return transferOrder(user, (view) => view.state === "free")
}

export function mergeOrders(user: User): Promise<void> {
  return transferOrder(user, (view) => view.state !== "free")
}

export async function moveItems(user: User): Promise<void> {
  const { directWrites, orders } = user.services
  const order = pickOrder(user, hasActiveLines)
  const body = { ...pickDestination(user, order, () => true), lines: selectLines(user, order) }
  const input = { path: { order_id: order.id }, body }
  await orders.waitUntilSynced(order.id)
  await retryOnce(() => directWrites.post("/orders/{order_id}/move-lines", input))
}

export async function splitOrder(user: User): Promise<void> {
  const { directWrites, orders } = user.services
  const order = pickOrder(user, hasActiveLines)
  const body = { lines: selectLines(user, order), baseCursor: user.getState().cursor }
  const input = { path: { order_id: order.id }, body }
  await orders.waitUntilSynced(order.id)
  await retryOnce(() => directWrites.post("/orders/{order_id}/split", input))
}
