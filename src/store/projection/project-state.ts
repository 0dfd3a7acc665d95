import { replaceEqualDeep } from "@tanstack/query-core"

import type { OutletState, SourceState, Views } from "@/store/outlet-store"
import { projectKots } from "@/store/projection/project-kots"
import { projectOrders, type Author } from "@/store/projection/project-orders"
import { projectTables } from "@/store/projection/project-tables"

const VIEW_SOURCES = ["orders", "kots", "tables", "pendingWrites", "rejectedWrites"] as const

/**
 * Applies `changes` and derives the views. A view or a line whose content is unchanged keeps its
 * identity, so only the affected rows render again.
 */
export function projectState(
  previous: OutletState,
  changes: Partial<SourceState>,
  author: Author,
): OutletState {
  const state = { ...previous, ...changes }
  if (VIEW_SOURCES.every((name) => state[name] === previous[name])) return state

  const orders = projectOrders(state, author)
  const orderViews = replaceEqualDeep(previous.orderViews, orders.orderViews)
  const kotViews = projectKots(state, orders.orderAliases, author.memberId)
  const views: Views = {
    orderViews,
    orderAliases: replaceEqualDeep(previous.orderAliases, orders.orderAliases),
    tableViews: replaceEqualDeep(previous.tableViews, projectTables(state.tables, orderViews)),
    kotViews: replaceEqualDeep(previous.kotViews, kotViews),
  }
  return { ...state, ...views }
}
