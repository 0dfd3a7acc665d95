import groupBy from "lodash/groupBy"
import sortBy from "lodash/sortBy"
import sumBy from "lodash/sumBy"

import type { Table } from "@/lib/records"
import type { OutletState } from "@/store/outlet-store"
import { collectViews, deriveView } from "@/store/projection/derive-view"
import type { ById } from "@/store/server-records"
import { isOrderActive, type OrderView, type TableView } from "@/store/views"

export function projectTables(state: OutletState): ById<TableView> {
  const ordersByTableId = groupBy(state.orderViews, (order) => order.tableId)
  const views = Object.values(state.tables).map((table): [string, TableView] => {
    const orders = ordersByTableId[table.id] ?? []
    const previousView = state.tableViews[table.id]
    return [
      table.id,
      deriveView(previousView, [table, ...orders], () => toTableView(table, orders)),
    ]
  })
  return collectViews(state.tableViews, views)
}

function toTableView(table: Table, tableOrders: OrderView[]): TableView {
  const orders = sortBy(
    tableOrders.filter((order) => isOrderActive(order) && order.lines.length > 0),
    [(order) => order.parentOrderId !== null, (order) => Date.parse(order.openedAt)],
  )
  return {
    table,
    state: getTableState(orders),
    orders,
    subtotal: sumBy(orders, (order) => order.subtotal),
    openedAt: orders[0]?.openedAt ?? null,
    hasQueuedKot: orders.some(
      (order) => order.hasQueuedWrite && order.lines.some((line) => line.state === "queued"),
    ),
    hasRejectedWrite: tableOrders.some((order) => order.hasRejectedWrite),
  }
}

function getTableState(orders: OrderView[]): Table["state"] {
  if (orders.length === 0) return "free"
  return orders.some((order) => order.status === "open") ? "occupied" : "billed"
}
