import sortBy from "lodash/sortBy"
import { createSelector } from "reselect"

import type { Bill } from "@/lib/records"
import { resolveOrderId, type OutletState } from "@/store/outlet-store"
import type { ById } from "@/store/server-records"
import { isOrderActive, type OrderView } from "@/store/views"

/** Pads each number, so that "T2" sorts before "T10". Intl.Collator is slow on Hermes. */
function toSortKey(text: string): string {
  return text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(10, "0"))
}

function createSortedSelector<T extends { id: string }>(
  selectRecords: (state: OutletState) => ById<T>,
  getSortKey: (record: T) => string | number,
): (state: OutletState) => T[] {
  return createSelector(selectRecords, (records) =>
    sortBy(Object.values(records), [getSortKey, (record) => record.id]),
  )
}

export const selectMembers = createSortedSelector(
  (state) => state.members,
  (member) => toSortKey(member.displayName),
)

export const selectStations = createSortedSelector(
  (state) => state.stations,
  (station) => toSortKey(station.name),
)

export const selectCategories = createSortedSelector(
  (state) => state.categories,
  (category) => category.sortOrder,
)

export const selectOptionGroups = createSortedSelector(
  (state) => state.optionGroups,
  (group) => toSortKey(group.name),
)

export const selectMenuItems = createSortedSelector(
  (state) => state.menuItems,
  (item) => toSortKey(item.name),
)

export const selectTables = createSortedSelector(
  (state) => state.tables,
  (table) => toSortKey(table.label),
)

export const selectPrinters = createSortedSelector(
  (state) => state.printers,
  (printer) => toSortKey(printer.name),
)

/** Oldest first. A KOT that was sent offline is as old as its tap. */
export const selectKotViews = createSortedSelector(
  (state) => state.kotViews,
  (kot) => Date.parse(kot.sentOfflineAt ?? kot.createdAt),
)

const selectOrderViews = createSortedSelector(
  (state) => state.orderViews,
  (order) => Date.parse(order.openedAt),
)

export const selectTableViews = createSelector(
  selectTables,
  (state: OutletState) => state.tableViews,
  (tables, tableViews) => tables.flatMap((table) => tableViews[table.id] ?? []),
)

/** The open and billed orders that have lines, oldest first. */
export const selectActiveOrders = createSelector(selectOrderViews, (orders) =>
  orders.filter((order) => isOrderActive(order) && order.lines.length > 0),
)

export const selectTakeawayOrders = createSelector(selectActiveOrders, (orders) =>
  orders.filter((order) => order.type === "takeaway"),
)

/** `orderId` may be an alias. */
export function selectOrderView(state: OutletState, orderId: string): OrderView | undefined {
  return state.orderViews[resolveOrderId(state, orderId)]
}

/** Selects the order's unpaid or settled bill. */
export function selectOrderBill(state: OutletState, orderId: string): Bill | undefined {
  const resolvedId = resolveOrderId(state, orderId)
  return Object.values(state.bills).find(
    (bill) => bill.orderId === resolvedId && bill.status !== "void",
  )
}

export function selectUtcOffsetMinutes(state: OutletState): number {
  return state.outlet?.utcOffsetMinutes ?? 0
}
