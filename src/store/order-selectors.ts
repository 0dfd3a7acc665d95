/** Selectors for the Order screen. Those that build an array need a shallow comparison. */

import sumBy from "lodash/sumBy"
import { createSelector } from "reselect"

import { createMenuSearch } from "@/lib/menu-search"
import { toMinorUnits } from "@/lib/money"
import type { MenuItem, OptionGroup } from "@/lib/records"
import { isLineLocked, isLineUnsent } from "@/store/order-lines"
import type { OutletState } from "@/store/outlet-store"
import { getPrintState } from "@/store/print-state"
import {
  selectActiveOrders,
  selectMenuItems,
  selectOrderBill,
  selectOrderView,
} from "@/store/selectors"
import type { KotView, LineView, OrderView } from "@/store/views"

/** Every order shares one search index until the menu changes. */
export const selectMenuSearch = createSelector(selectMenuItems, createMenuSearch<MenuItem>)

export function selectItemOptionGroups(state: OutletState, item: MenuItem): OptionGroup[] {
  return item.optionGroupIds.flatMap((groupId) => state.optionGroups[groupId] ?? [])
}

/** Selects the lines that an item's stepper changes. */
export function selectOwnUnsentLines(
  state: OutletState,
  orderId: string,
  menuItemId: string,
): LineView[] {
  const lines = selectOrderView(state, orderId)?.lines ?? []
  return lines.filter((line) => line.menuItemId === menuItemId && line.isOwn && isLineUnsent(line))
}

/** Selects the separately billed parts of the order's table or takeaway, including the order. */
export function selectOrderParts(state: OutletState, order: OrderView): OrderView[] {
  if (order.tableId !== null) return state.tableViews[order.tableId]?.orders ?? []
  const mainOrderId = order.parentOrderId ?? order.id
  return selectActiveOrders(state).filter((part) => (part.parentOrderId ?? part.id) === mainOrderId)
}

/** Selects the order's newest unfinished KOT, or its newest KOT if all are ready. */
export function selectCurrentKot(state: OutletState, order: OrderView): KotView | undefined {
  const kots = selectLineKots(state, order).sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  )
  return kots.find((kot) => kot.status !== "ready") ?? kots[0]
}

export function selectHasFailedPrint(
  state: OutletState,
  order: OrderView,
  serverTime: number,
): boolean {
  return selectLineKots(state, order).some((kot) => getPrintState(kot, serverTime) === "failed")
}

function selectLineKots(state: OutletState, order: OrderView): KotView[] {
  return order.lines.filter(isLineLocked).flatMap((line) => state.kotViews[line.kotId ?? ""] ?? [])
}

/** Sums the bill totals of billed orders and the subtotals of the others, in minor units. */
export function selectRunningTotal(state: OutletState, orders: readonly OrderView[]): number {
  return sumBy(orders, (order) => {
    const bill = order.status === "billed" ? selectOrderBill(state, order.id) : undefined
    return bill ? toMinorUnits(bill.total) : order.subtotal
  })
}
