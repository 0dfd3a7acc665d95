import type { OutletState, SourceState } from "@/store/outlet-store"
import type { Author } from "@/store/projection/order-view"
import { projectKots } from "@/store/projection/project-kots"
import { projectOrders } from "@/store/projection/project-orders"
import { projectTables } from "@/store/projection/project-tables"

const VIEW_SOURCES = ["orders", "kots", "tables", "pendingWrites", "rejectedWrites"] as const

/** Applies `changes` and derives the views: the server's records with the queued writes applied. */
export function projectState(
  previous: OutletState,
  changes: Partial<SourceState>,
  author: Author,
): OutletState {
  const changed = { ...previous, ...changes }
  if (VIEW_SOURCES.every((name) => changed[name] === previous[name])) return changed

  const state = { ...changed, ...projectOrders(changed, author) }
  return {
    ...state,
    tableViews: projectTables(state),
    kotViews: projectKots(state, author.memberId),
  }
}
