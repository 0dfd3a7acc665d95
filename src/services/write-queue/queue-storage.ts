/** Stores each queue entry under its own key, so that a tap writes one small value. */

import { Mutex } from "async-mutex"
import sortBy from "lodash/sortBy"
import { z } from "zod"

import type { OutletContext } from "@/services/context"
import { listKeys, parseStoredValue, serializeValue } from "@/services/stored-values"
import type { RecordCache } from "@/services/sync/record-cache"
import type { QueueEntry } from "@/store/writes"

export const QUEUE_KEY_PREFIX = "parchi:queue:"

const entrySchema = z.object({
  id: z.string(),
  sequenceNumber: z.number(),
  write: z.object({ kind: z.string() }),
})

export type QueueStorage = ReturnType<typeof createQueueStorage>

export function createQueueStorage(context: OutletContext, cache: RecordCache) {
  const { events, membership } = context
  const storage = context.adapters.keyValueStorage
  const keyPrefix = `${QUEUE_KEY_PREFIX}${membership.userId}:${membership.outletId}:`
  const mutex = new Mutex()
  let savedEntries: readonly QueueEntry[] = []

  async function readEntries(): Promise<QueueEntry[]> {
    const keys = await listKeys(storage, keyPrefix)
    const pairs = keys.length > 0 ? await storage.multiGet(keys) : []
    const entries = pairs.flatMap(([key, text]) => {
      const entry = parseStoredValue<QueueEntry>(text, entrySchema)
      // The value stays in storage, since another version of the app may be able to read it.
      if (!entry) events.emit("storageFailed", new Error(`key=${key} has an unreadable value`))
      return entry ?? []
    })
    return sortBy(entries, (entry) => entry.sequenceNumber)
  }

  /** Writes before it removes, so a force-quit can repeat a superseded write but loses none. */
  async function writeChanges(entries: readonly QueueEntry[]): Promise<void> {
    const unchangedEntries = new Set(savedEntries)
    const changedPairs = entries
      .filter((entry) => !unchangedEntries.has(entry))
      .map((entry): [string, string] => [keyPrefix + entry.id, serializeValue(entry)])
    const entryIds = new Set(entries.map((entry) => entry.id))
    const removedKeys = savedEntries
      .filter((entry) => !entryIds.has(entry.id))
      .map((entry) => keyPrefix + entry.id)

    if (changedPairs.length > 0) await storage.multiSet(changedPairs)
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys)
    savedEntries = entries
  }

  return {
    async loadEntries(): Promise<readonly QueueEntry[]> {
      try {
        savedEntries = await readEntries()
      } catch (error) {
        events.emit("storageFailed", error)
      }
      return savedEntries
    },

    /** Resolves to false, after emitting `storageFailed`, if the entries could not be stored. */
    async saveEntries(entries: readonly QueueEntry[]): Promise<boolean> {
      try {
        await mutex.runExclusive(() =>
          writeChanges(entries).catch(async () => {
            // Storage may be full. The cache can be fetched again; the queue cannot.
            await cache.deleteState()
            await writeChanges(entries)
          }),
        )
        return true
      } catch (error) {
        events.emit("storageFailed", error)
        return false
      }
    },

    waitForStorage: () => mutex.waitForUnlock(),
  }
}
