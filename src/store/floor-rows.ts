import chunk from "lodash/chunk"
import uniq from "lodash/uniq"

import type { Table } from "@/lib/records"
import type { OrderView } from "@/store/views"

export type FloorRow = { key: string } & (
  | { type: "heading"; title: string }
  | { type: "tables"; tables: Table[] }
  | { type: "order"; order: OrderView }
)

/** Lists the sections in the order of their first tables. */
export function listSections(tables: readonly Table[]): string[] {
  return uniq(tables.flatMap((table) => table.section ?? []))
}

/** Arranges the tables without a section first, then each section under its heading. */
export function buildTableRows(tables: readonly Table[], columnCount: number): FloorRow[] {
  return [null, ...listSections(tables)].flatMap((section) => {
    const sectionTables = tables.filter((table) => table.section === section)
    const rows = chunk(sectionTables, columnCount).map((rowTables, index): FloorRow => ({
      type: "tables",
      key: `tables:${index}:${section ?? ""}`,
      tables: rowTables,
    }))
    if (section === null) return rows
    return [{ type: "heading", key: `heading:${section}`, title: section }, ...rows]
  })
}

export function buildOrderRows(orders: readonly OrderView[]): FloorRow[] {
  return orders.map((order) => ({ type: "order", key: order.id, order }))
}
