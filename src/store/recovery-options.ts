/** Decides which recoveries can succeed for a rejection. Discarding always can. */

import type { ErrorCode } from "@/lib/records"
import type { OutletState } from "@/store/outlet-store"
import { listAddedLines, type Rejection } from "@/store/rejections"
import { selectOrderView } from "@/store/selectors"
import { isOrderActive, type OrderView } from "@/store/views"

/** The order or its table refused the items, so another order may accept them. */
const DESTINATION_CODES: ErrorCode[] = [
  "stale_write",
  "order_closed",
  "table_deleted",
  "not_found",
  "limit_exceeded",
]

/** The same write would be refused again. */
const PERMANENT_CODES: ErrorCode[] = [
  "order_closed",
  "table_deleted",
  "not_found",
  "limit_exceeded",
  "line_already_sent",
  "line_not_sent",
  "qty_exceeds_line",
  "order_has_sent_lines",
  "invalid_options",
  "duplicate_id",
]

/** Selects the rejection's order if it is still open or billed. */
export function selectRejectedOrder(
  state: OutletState,
  rejection: Rejection,
): OrderView | undefined {
  const { write } = rejection.refusedEntry
  const order = "orderId" in write ? selectOrderView(state, write.orderId) : undefined
  return order && isOrderActive(order) ? order : undefined
}

export function canMoveItems(rejection: Rejection): boolean {
  return DESTINATION_CODES.includes(rejection.code) && listAddedLines(rejection).length > 0
}

/** Selects the recovery that needs no further choice, if there is one. */
export function selectMainRecovery(
  state: OutletState,
  rejection: Rejection,
): "retry" | "sendAsNewOrder" | null {
  const { code, refusedEntry } = rejection
  if (canMoveItems(rejection) && !selectRejectedOrder(state, rejection)) {
    const tableId = refusedEntry.orderSummary?.tableId ?? null
    // An occupied table may have the next party, so the user has to choose it deliberately.
    const isFree = tableId === null || state.tableViews[tableId]?.state === "free"
    return isFree ? "sendAsNewOrder" : null
  }
  if (code === "item_unavailable") {
    const lines = listAddedLines(rejection)
    return lines.every((line) => state.menuItems[line.menuItemId]?.available) ? "retry" : null
  }
  return PERMANENT_CODES.includes(code) ? null : "retry"
}
