/** Keeps the cursor moving: applies socket messages in order and fetches whatever they skip. */

import { Mutex } from "async-mutex"

import type { Schemas } from "@/lib/records"
import { waitForState } from "@/services/abortable"
import { ApiError } from "@/services/api/errors"
import type { OutletContext } from "@/services/context"
import type { Replica } from "@/services/sync/replica"
import type { SyncPosition } from "@/store/outlet-store"

export type EventStream = ReturnType<typeof createEventStream>

export function createEventStream(context: OutletContext, replica: Replica) {
  const { api, outletStore, options, signal } = context
  // A message that arrives during GET /sync waits for it, so the cursor has one writer.
  const mutex = new Mutex()

  async function fetchChanges(): Promise<Schemas["SyncResponse"]> {
    const { isLoaded, cursor, epoch } = outletStore.getState()
    if (!isLoaded) return api.get("/sync")
    try {
      return await api.get("/sync", { query: { since: cursor, epoch } })
    } catch (error) {
      if (error instanceof ApiError && error.code === "cursor_expired") return api.get("/sync")
      throw error
    }
  }

  async function applyMissedChanges(): Promise<void> {
    const response = await fetchChanges()
    const position: SyncPosition = {
      cursor: response.cursor,
      epoch: response.epoch,
      syncedBusinessDate: response.businessDate,
      clockOffsetMs: Date.parse(response.serverTime) - options.now(),
    }
    if (!("events" in response)) return replica.applySnapshot(response, position)

    const records = response.events.map((event) => event.record)
    replica.applyRecords(records, position)
    replica.applyUtcOffset(response.utcOffsetMinutes)
    if (response.hasMore) await applyMissedChanges()
  }

  async function applyMessage(message: Schemas["ServerMessage"]): Promise<void> {
    const { cursor, isLoaded } = outletStore.getState()
    if (message.cursor <= cursor) return
    const isNextWrite = isLoaded && message.type === "events" && message.cursor === cursor + 1
    if (!isNextWrite) return applyMissedChanges()

    const records = message.events.map((event) => event.record)
    replica.applyRecords(records, { cursor: message.cursor })
  }

  return {
    catchUp: () => mutex.runExclusive(applyMissedChanges),

    handleMessage: (message: Schemas["ServerMessage"]) =>
      mutex.runExclusive(() => applyMessage(message)),

    /** Resolves to false if the socket does not deliver the write at `cursor` promptly. */
    waitForCursor: (cursor: number) =>
      waitForState(outletStore, (state) => state.cursor >= cursor, {
        timeoutMs: options.eventTimeoutMs,
        signal,
      }),
  }
}
