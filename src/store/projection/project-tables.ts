import groupBy from "lodash/groupBy"
import mapValues from "lodash/mapValues"
import sortBy from "lodash/sortBy"
import sumBy from "lodash/sumBy"

import type { Table } from "@/lib/records"
import type { ById } from "@/store/server-records"
import { isOrderActive, type OrderView, type TableView } from "@/store/views"

export function projectTables(tables: ById<Table>, orderViews: ById<OrderView>): ById<TableView> {
  const ordersByTableId = groupBy(orderViews, (order) => order.tableId)
  return mapValues(tables, (table) => toTableView(table, ordersByTableId[table.id] ?? []))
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
    hasQueuedKot: orders.some((order) => order.lines.some((line) => line.state === "queued")),
    hasRejectedWrite: tableOrders.some((order) => order.hasRejectedWrite),
  }
}

function getTableState(orders: OrderView[]): Table["state"] {
  if (orders.length === 0) return "free"
  return orders.some((order) => order.status === "open") ? "occupied" : "billed"
}
