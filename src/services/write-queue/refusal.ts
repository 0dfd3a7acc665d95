/** What remains in the queue after the server has refused an entry. */

import type { OutletRuntime } from "@/services/outlet-runtime"
import { resolveConflict, type Conflict } from "@/services/write-queue/conflicts"
import { addsLines, isOrderEntry, type QueueEntry, type Write } from "@/store/writes"

export async function applyRefusal(
  { adapters, events, outletStore, queue }: OutletRuntime,
  entry: QueueEntry,
  error: Conflict["error"],
): Promise<void> {
  const { createUuid } = adapters
  const { orders, pendingWrites, rejectedWrites } = outletStore.getState()

  if (entry.write.kind === "createOrder") {
    const { orderId } = entry.write
    const isOfOrder = (other: QueueEntry) => isOrderEntry(other) && other.write.orderId === orderId
    const orderEntries = [...pendingWrites, ...rejectedWrites].filter(isOfOrder)
    // The user has removed every line again, so there is nothing to recover.
    if (!orderEntries.some((other) => addsLines(other.write))) {
      await queue.updateEntries((entries) => entries.filter((other) => !isOfOrder(other)))
      return
    }
  }

  const laterWrites = pendingWrites
    .filter((other) => other.sequenceNumber > entry.sequenceNumber)
    .map((other) => other.write)
  const conflict = { entry, laterWrites, error, orders, createUuid }
  const { resubmitted = [], rejected } = resolveConflict(conflict)

  // One part overwrites the original. Several get new ids, so all are stored before it is removed.
  const isDivided = resubmitted.length + (rejected ? 1 : 0) > 1
  function toEntry(write: Write): QueueEntry {
    return { ...entry, id: isDivided ? createUuid() : entry.id, write, transmission: null }
  }
  const rejectedEntries = rejected ? [{ ...toEntry(rejected), rejectionCode: error.code }] : []

  await queue.replaceEntry(entry.id, () => [...resubmitted.map(toEntry), ...rejectedEntries])
  for (const rejectedEntry of rejectedEntries) events.emit("writeRejected", rejectedEntry)
}
