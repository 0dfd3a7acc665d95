import { setImmediate as yieldToEventLoop } from "node:timers/promises"

import type { KeyValueStorage } from "@/adapters/types"
import { QUEUE_KEY_PREFIX } from "@/services/write-queue/queue-storage"

import type { AppProcess } from "./app-process"

/** Stores in `values`. A batch is not atomic: a force-quit can come before or after any key. */
export function createStorage(app: AppProcess, values: Map<string, string>): KeyValueStorage {
  /** A null value removes its key. */
  async function writeValues(entries: [string, string | null][]): Promise<void> {
    await yieldToEventLoop()
    for (const [key, value] of entries) {
      const checkpoint = key.startsWith(QUEUE_KEY_PREFIX) ? "queue write" : "cache write"
      await app.passCheckpoint(checkpoint)
      if (value === null) values.delete(key)
      else values.set(key, value)
      await app.passCheckpoint(checkpoint)
    }
  }

  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => writeValues([[key, value]]),
    removeItem: (key) => writeValues([[key, null]]),
    multiSet: writeValues,
    multiRemove: (keys) => writeValues(keys.map((key) => [key, null])),
  }
}
