/**
 * Transmits the queue, one entry at a time. An entry moves through these stored states:
 *
 *   untransmitted → transmitted → removed, after its response is in the cache
 *                               → refused, which yields untransmitted or rejected entries
 *
 * After a force-quit, a transmitted entry is sent again with the same Idempotency-Key.
 */

import { runOnAbort } from "@/services/abortable"
import { ApiError, isAccessError, isRefusal, NetworkError } from "@/services/api/errors"
import { getRetryDelayMs } from "@/services/backoff"
import type { OutletRuntime } from "@/services/outlet-runtime"
import { confirmEntry } from "@/services/write-queue/confirmation"
import type { Conflict } from "@/services/write-queue/conflicts"
import { applyRefusal } from "@/services/write-queue/refusal"
import { sendEntryRequest } from "@/services/write-queue/requests"
import { selectCanUsePrinters, selectIsOnline } from "@/store/connection-store"
import { isKotEntry, type QueueEntry } from "@/store/writes"

const MAX_INTERNAL_ERROR_RETRY_COUNT = 5

export function startSender(runtime: OutletRuntime): void {
  const { adapters, connectionStore, options, outletStore, signal } = runtime
  const { queue, replica, eventStream } = runtime
  let isSending = false
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let internalErrorCount = 0

  function findNextEntry(): QueueEntry | undefined {
    if (signal.aborted || retryTimer || !selectIsOnline(connectionStore.getState())) return
    // A KOT that is printing holds the queue. A report that is still printing does not.
    const entry = outletStore
      .getState()
      .pendingWrites.find((pending) => isKotEntry(pending) || !queue.isEntryLocked(pending.id))
    return entry && !queue.isEntryLocked(entry.id) ? entry : undefined
  }

  async function sendEntries(): Promise<void> {
    if (isSending) return
    isSending = true
    try {
      for (let entry = findNextEntry(); entry; entry = findNextEntry()) await sendEntry(entry)
    } finally {
      isSending = false
    }
  }

  async function sendEntry(entry: QueueEntry): Promise<void> {
    try {
      await transmitEntry(entry.transmission ? entry : await freezeRequest(entry))
    } catch (error) {
      if (signal.aborted) return
      if (isInternalError(error)) internalErrorCount += 1
      if (internalErrorCount <= MAX_INTERNAL_ERROR_RETRY_COUNT) return scheduleRetry()
      await refuseEntry(entry.id, { code: "internal_error", details: {} })
    }
    failureCount = 0
    internalErrorCount = 0
    setQueueStalled(false)
  }

  async function freezeRequest(entry: QueueEntry): Promise<QueueEntry> {
    const idempotencyKey = adapters.createUuid()
    let frozenEntry: QueueEntry = { ...entry, transmission: { idempotencyKey } }
    if (isKotEntry(entry)) {
      const { kot } = entry.write
      const kotFields = {
        claimPrint: selectCanUsePrinters(connectionStore.getState()),
        sentOfflineAt: kot.isSentOffline ? kot.createdAt : null,
        offlinePrintResults: kot.printResults,
      }
      const write = { ...entry.write, kot: { ...kot, mayBeDuplicate: true } }
      frozenEntry = { ...entry, write, transmission: { idempotencyKey, kotFields } }
    }
    await queue.replaceEntry(entry.id, () => frozenEntry)
    return frozenEntry
  }

  async function transmitEntry(entry: QueueEntry): Promise<void> {
    const response = await sendEntryRequest(runtime.api, entry).catch((error: unknown) => {
      if (isRefusal(error) && !isAccessError(error)) return error
      throw error
    })
    if (response instanceof ApiError) {
      if (response.status === 409) await eventStream.catchUp()
      return refuseEntry(entry.id, response)
    }

    // A KOT's response omits its order, and a tap after a cancellation needs the new cursor.
    const needsEvents = isKotEntry(entry) || entry.write.kind === "cancelOrder"
    if (needsEvents && !(await eventStream.waitForCursor(response.version))) {
      await eventStream.catchUp()
    }
    replica.applyRecords([response])
    await replica.waitForCache()
    // A print attempt that began meanwhile keeps the entry, which is replayed after it.
    if (queue.isEntryLocked(entry.id)) return
    await queue.updateEntries((entries) => confirmEntry(entries, entry, response))
  }

  async function refuseEntry(entryId: string, error: Conflict["error"]): Promise<void> {
    const entry = queue.findEntry(entryId)
    if (entry && !queue.isEntryLocked(entryId)) await applyRefusal(runtime, entry, error)
  }

  function scheduleRetry(): void {
    failureCount += 1
    retryTimer = setTimeout(retryNow, getRetryDelayMs(failureCount, options))
    setQueueStalled(true)
  }

  function retryNow(): void {
    clearTimeout(retryTimer)
    retryTimer = undefined
    void sendEntries()
  }

  function setQueueStalled(isQueueStalled: boolean): void {
    if (signal.aborted || connectionStore.getState().isQueueStalled === isQueueStalled) return
    connectionStore.setState({ isQueueStalled })
  }

  queue.addChangeListener(() => void sendEntries())
  // A reconnect clears `isQueueStalled`, which ends the backoff.
  const unsubscribe = connectionStore.subscribe((state) => {
    if (!state.isQueueStalled) retryNow()
  })
  runOnAbort(signal, unsubscribe)
  runOnAbort(signal, () => clearTimeout(retryTimer))
}

/** Other failures are retried without limit, because they say nothing about the write. */
function isInternalError(error: unknown): boolean {
  return error instanceof ApiError ? error.status === 500 : !(error instanceof NetworkError)
}
