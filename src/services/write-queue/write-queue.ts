/** The ordered list of this user's unconfirmed writes in one outlet. */

import partition from "lodash/partition"

import type { OutletContext } from "@/services/context"
import { appendEntry } from "@/services/write-queue/coalescing"
import type { QueueStorage } from "@/services/write-queue/queue-storage"
import { resolveOrderId } from "@/store/outlet-store"
import { isOrderEntry, type OrderSummary, type QueueEntry, type Write } from "@/store/writes"

export type WriteQueue = ReturnType<typeof createWriteQueue>

export function createWriteQueue(context: OutletContext, storage: QueueStorage) {
  const { adapters, clock, outletStore, signal } = context
  const changeListeners: (() => void)[] = []
  /** One element for each print attempt in progress. A restart releases every lock. */
  const lockedEntryIds: string[] = []
  let entries: readonly QueueEntry[] = []

  function notifyListeners(): void {
    for (const listener of changeListeners) listener()
  }

  function publishEntries(): void {
    const state = outletStore.getState()
    const blockedOrderIds = new Set<string>()
    const [rejectedWrites, pendingWrites] = partition(entries, (entry) => {
      if (!isOrderEntry(entry)) return entry.rejectionCode !== null
      const orderId = resolveOrderId(state, entry.write.orderId)
      if (entry.rejectionCode !== null) blockedOrderIds.add(orderId)
      return blockedOrderIds.has(orderId)
    })
    context.updateState({ pendingWrites, rejectedWrites })
  }

  /** Shows the change at once. Resolves to true when it is stored. */
  async function updateEntries(
    update: (entries: readonly QueueEntry[]) => readonly QueueEntry[],
  ): Promise<boolean> {
    if (signal.aborted) return false
    entries = assignSequenceNumbers(update(entries))
    const isSaved = storage.saveEntries(entries)
    publishEntries()
    notifyListeners()
    return isSaved
  }

  return {
    updateEntries,
    waitForStorage: storage.waitForStorage,

    async loadEntries(): Promise<void> {
      entries = await storage.loadEntries()
      publishEntries()
    },

    findEntry: (entryId: string) => entries.find((entry) => entry.id === entryId),

    createEntry(write: Write, orderSummary: OrderSummary | null = null): QueueEntry {
      return {
        id: adapters.createUuid(),
        sequenceNumber: 0,
        write,
        queuedAt: clock.getTimestamp(),
        baseCursor: outletStore.getState().cursor,
        orderSummary,
        transmission: null,
        rejectionCode: null,
      }
    },

    appendEntries: (newEntries: QueueEntry[]) =>
      updateEntries((current) => newEntries.reduce(appendEntry, current)),

    /** `replace` returns the entries that take the position of the one with `entryId`. */
    replaceEntry: (entryId: string, replace: (entry: QueueEntry) => QueueEntry | QueueEntry[]) =>
      updateEntries((current) =>
        current.flatMap((entry) => (entry.id === entryId ? replace(entry) : entry)),
      ),

    /** Keeps the sender from transmitting or resolving the entry while `task` runs. */
    async runWithEntryLock<T>(entryId: string, task: () => Promise<T>): Promise<T> {
      lockedEntryIds.push(entryId)
      try {
        return await task()
      } finally {
        lockedEntryIds.splice(lockedEntryIds.indexOf(entryId), 1)
        notifyListeners()
      }
    },

    isEntryLocked: (entryId: string) => lockedEntryIds.includes(entryId),

    addChangeListener(listener: () => void): void {
      changeListeners.push(listener)
    },
  }
}

/** Makes the numbers increase, changing as few entries as possible. */
function assignSequenceNumbers(entries: readonly QueueEntry[]): QueueEntry[] {
  let previousNumber = 0
  return entries.map((entry) => {
    const sequenceNumber = Math.max(entry.sequenceNumber, previousNumber + 1)
    previousNumber = sequenceNumber
    return sequenceNumber === entry.sequenceNumber ? entry : { ...entry, sequenceNumber }
  })
}
