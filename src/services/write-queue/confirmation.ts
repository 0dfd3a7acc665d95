/** What remains in the queue after the server has accepted an entry. */

import isEqual from "lodash/isEqual"

import type { Bill, Kot, Order } from "@/lib/records"
import { isKotEntry, listWriteLines, mapWriteLines, type QueueEntry } from "@/store/writes"

export function confirmEntry(
  entries: readonly QueueEntry[],
  confirmedEntry: QueueEntry,
  response: Order | Kot | Bill,
): QueueEntry[] {
  return entries.flatMap((entry) => {
    if (entry.id === confirmedEntry.id) return listPrintReports(entry)
    return "aliasIds" in response ? rebaseEntry(entry, confirmedEntry, response) : entry
  })
}

/**
 * Reports the tickets that were printed after the KOT's request became immutable.
 * The report reuses the entry's id, so one storage write replaces the KOT with it.
 */
function listPrintReports(entry: QueueEntry): QueueEntry[] {
  if (!isKotEntry(entry)) return []
  const { id: documentId, printResults } = entry.write.kot
  const sentResults = entry.transmission?.kotFields?.offlinePrintResults ?? []
  const results = printResults.filter(
    (result) => result.outcome !== "failed" && !sentResults.some((sent) => isEqual(sent, result)),
  )
  if (results.length === 0) return []
  const write = { kind: "reportPrint", documentType: "kot", documentId, results } as const
  return [{ ...entry, write, transmission: null }]
}

/** Keeps `entry` from conflicting with this device's own earlier write. */
function rebaseEntry(
  entry: QueueEntry,
  { write: confirmed }: QueueEntry,
  order: Order,
): QueueEntry {
  const { write } = entry
  if (confirmed.kind === "cancelOrder") {
    const reopensTable = write.kind === "createOrder" && write.tableId === order.tableId
    if (reopensTable) return { ...entry, baseCursor: Math.max(entry.baseCursor, order.version) }
  }

  if (confirmed.kind === "saveLine" && confirmed.line.expectedVersion !== null) {
    const savedLine = order.lines.find((line) => line.id === confirmed.line.id)
    if (savedLine && listWriteLines(write).some((line) => line.id === savedLine.id)) {
      const rebasedWrite = mapWriteLines(write, (line) =>
        line.id === savedLine.id ? { ...line, expectedVersion: savedLine.version } : line,
      )
      return { ...entry, write: rebasedWrite }
    }
  }
  return entry
}
