import { createSelector } from "reselect"

import type { ErrorCode } from "@/lib/records"
import { resolveOrderId, type OutletState, type Views } from "@/store/outlet-store"
import {
  addsLines,
  isKotEntry,
  isOrderEntry,
  listReachedPrinterIds,
  listWriteLines,
  type DraftLine,
  type KotWrite,
  type QueueEntry,
} from "@/store/writes"

/** The server would refuse the order's later writes for the same reason. */
const ORDER_WIDE_CODES: ErrorCode[] = [
  "stale_write",
  "order_closed",
  "table_deleted",
  "role_forbidden",
]

/** One decision that the user has to make. */
export type Rejection = {
  /** The id of the entry that the server refused. */
  id: string
  code: ErrorCode
  refusedEntry: QueueEntry
  /** The refused entry and the later entries that the same decision applies to. */
  entries: QueueEntry[]
}

export function isEntryOfOrder(
  state: Pick<Views, "orderAliases">,
  entry: QueueEntry,
  orderId: string,
): boolean {
  return (
    isOrderEntry(entry) &&
    resolveOrderId(state, entry.write.orderId) === resolveOrderId(state, orderId)
  )
}

export const selectRejections = createSelector(
  (state: OutletState) => state.rejectedWrites,
  (state: OutletState) => state.orderAliases,
  (rejectedWrites, orderAliases): Rejection[] =>
    rejectedWrites.flatMap((refusedEntry) => {
      const { id, rejectionCode: code, write } = refusedEntry
      if (code === null) return []
      const isOrderWide = write.kind === "createOrder" || ORDER_WIDE_CODES.includes(code)
      const entries =
        isOrderWide && "orderId" in write
          ? rejectedWrites.filter((entry) => isEntryOfOrder({ orderAliases }, entry, write.orderId))
          : [refusedEntry]
      return { id, code, refusedEntry, entries }
    }),
)

export function listAddedLines({ entries }: Rejection): DraftLine[] {
  return entries.flatMap(({ write }) => (addsLines(write) ? listWriteLines(write) : []))
}

export function hasPrintedTicket({ entries }: Rejection, kind: KotWrite["kind"]): boolean {
  return entries
    .filter(isKotEntry)
    .some(({ write }) => write.kind === kind && listReachedPrinterIds(write.kot).length > 0)
}
