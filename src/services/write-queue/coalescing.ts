import { listWriteLines, type QueueEntry, type Write } from "@/store/writes"

/** True if sending only `later` has the same effect as sending both writes. */
export function supersedesWrite(later: Write, earlier: Write): boolean {
  switch (earlier.kind) {
    case "saveLine":
      if (later.kind === "cancelOrder") return later.orderId === earlier.orderId
      return (
        later.kind !== "cancelLine" &&
        listWriteLines(later).some((line) => line.id === earlier.line.id)
      )
    case "setCustomerName":
      return later.kind === "setCustomerName" && later.orderId === earlier.orderId
    case "setKotStatus":
      return later.kind === "setKotStatus" && later.kotId === earlier.kotId
    default:
      return false
  }
}

/** Appends `newEntry` and drops the untransmitted entries that it supersedes. */
export function appendEntry(
  entries: readonly QueueEntry[],
  newEntry: QueueEntry,
): readonly QueueEntry[] {
  const { write } = newEntry
  const isSuperseded = (entry: QueueEntry) =>
    entry.transmission === null && supersedesWrite(write, entry.write)

  if (write.kind === "saveLine" && entries.some(isSuperseded)) {
    // The line keeps its position in the order, and the baseCursor of its first tap.
    return entries.map((entry) =>
      isSuperseded(entry) ? { ...entry, write, rejectionCode: null } : entry,
    )
  }
  return [...entries.filter((entry) => !isSuperseded(entry)), newEntry]
}
