/**
 * Stores the current outlet's records so that the app starts without a network.
 * Each collection is divided into shards by id, and a change rewrites only its shard.
 */

import { Mutex } from "async-mutex"
import groupBy from "lodash/groupBy"
import noop from "lodash/noop"
import { z } from "zod"

import type { KeyValueStorage } from "@/adapters/types"
import type { Outlet } from "@/lib/records"
import { listKeys, parseStoredValue, serializeValue } from "@/services/stored-values"
import type { SyncPosition } from "@/store/outlet-store"
import {
  COLLECTION_NAMES,
  createCollections,
  type ById,
  type CollectionName,
  type CollectionRecord,
  type ServerRecords,
} from "@/store/server-records"

export const CACHE_KEY_PREFIX = "parchi:cache:"
const SHARD_KEY_PREFIX = `${CACHE_KEY_PREFIX}shard:`
const MANIFEST_KEY = `${CACHE_KEY_PREFIX}manifest`

type CachedState = ServerRecords & SyncPosition
type Manifest = SyncPosition & { scope: string; outlet: Outlet | null }
type Shard = { name: CollectionName; records: CollectionRecord[] }

const recordSchema = z.object({ id: z.string(), version: z.number() })
const manifestSchema = z.object({ scope: z.string(), cursor: z.number(), outlet: recordSchema })
const shardSchema = z.object({ name: z.enum(COLLECTION_NAMES), records: z.array(recordSchema) })

export type RecordCache = ReturnType<typeof createRecordCache>

export async function deleteRecordCache(storage: KeyValueStorage): Promise<void> {
  // Without its manifest, a partly deleted cache is never read.
  await storage.removeItem(MANIFEST_KEY)
  const shardKeys = await listKeys(storage, SHARD_KEY_PREFIX)
  if (shardKeys.length > 0) await storage.multiRemove(shardKeys)
}

/** `scope` names the member and role that the records were filtered for. */
export function createRecordCache(storage: KeyValueStorage, scope: string) {
  const mutex = new Mutex()
  let savedState: CachedState | null = null
  let latestState: CachedState | null = null

  async function readState(): Promise<CachedState | null> {
    const manifest = parseStoredValue<Manifest>(await storage.getItem(MANIFEST_KEY), manifestSchema)
    if (!manifest) return null
    const { scope: storedScope, ...manifestState } = manifest
    if (storedScope !== scope) return null

    const pairs = await storage.multiGet(await listKeys(storage, SHARD_KEY_PREFIX))
    const shards = pairs.map(([, text]) => parseStoredValue<Shard>(text, shardSchema))
    if (!shards.every((shard) => shard !== null)) return null
    const collections = createCollections((name) =>
      shards.flatMap((shard) => (shard.name === name ? shard.records : [])),
    )
    return { ...manifestState, ...collections }
  }

  async function writeLatestState(): Promise<void> {
    const state = latestState
    if (state === null || state === savedState) return
    if (savedState === null) await deleteRecordCache(storage)

    const shards = COLLECTION_NAMES.flatMap((name) =>
      serializeChangedShards(name, savedState?.[name] ?? {}, state[name]),
    )
    // A write that fails halfway leaves unknown shards, so the next one starts from nothing.
    savedState = null
    if (shards.length > 0) await storage.multiSet(shards)
    // The cursor is written last. After a force-quit it can be behind the records, never ahead.
    const { cursor, epoch, syncedBusinessDate, clockOffsetMs, outlet } = state
    const manifest: Manifest = { scope, cursor, epoch, syncedBusinessDate, clockOffsetMs, outlet }
    await storage.setItem(MANIFEST_KEY, serializeValue(manifest))
    savedState = state
  }

  return {
    /** Resolves to null if the cache is absent, corrupt or from another scope. */
    async loadState(): Promise<CachedState | null> {
      savedState = await readState().catch(() => null)
      return savedState
    },

    /** Never rejects: the server has every cached record. */
    async saveState(state: CachedState): Promise<void> {
      latestState = state
      await mutex.runExclusive(writeLatestState).catch(noop)
    },

    async deleteState(): Promise<void> {
      await mutex.runExclusive(async () => {
        savedState = null
        await deleteRecordCache(storage).catch(noop)
      })
    },

    waitForStorage: () => mutex.runExclusive(noop),
  }
}

function serializeChangedShards(
  name: CollectionName,
  saved: ById<CollectionRecord>,
  current: ById<CollectionRecord>,
): [string, string][] {
  if (saved === current) return []
  const getShardKey = (id: string) => `${SHARD_KEY_PREFIX}${name}:${id.slice(-1)}`
  const changedIds = Object.keys({ ...saved, ...current }).filter((id) => saved[id] !== current[id])
  const recordsByKey = groupBy(current, (record) => getShardKey(record.id))
  return [...new Set(changedIds.map(getShardKey))].map((key) => {
    const shard: Shard = { name, records: recordsByKey[key] ?? [] }
    return [key, serializeValue(shard)]
  })
}
