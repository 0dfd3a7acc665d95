/** Applies the server's records to the outlet store, in whatever order they arrive. */

import omitBy from "lodash/omitBy"

import type { Bill, Kot, Order, Schemas } from "@/lib/records"
import type { OutletContext } from "@/services/context"
import type { RecordCache } from "@/services/sync/record-cache"
import type { SourceState, SyncPosition } from "@/store/outlet-store"
import {
  createCollections,
  findStoredRecord,
  isExpired,
  isTombstone,
  mergeRecords,
  type ById,
  type SyncRecord,
} from "@/store/server-records"

export type Replica = ReturnType<typeof createReplica>

export function createReplica(context: OutletContext, cache: RecordCache) {
  const { outletStore, events, clock, signal } = context
  const tombstoneVersions = new Map<string, number>()

  function commitChanges(changes: Partial<SourceState>): void {
    if (signal.aborted) return
    const previous = outletStore.getState()
    void cache.saveState({ ...previous, ...changes })
    context.updateState(changes)
    if (previous.isLoaded && changes.kots) emitKotEvents(previous.kots, changes.kots)
  }

  function emitKotEvents(previousKots: ById<Kot>, currentKots: ById<Kot>): void {
    const kots = Object.values(currentKots)
    const newKots = kots.filter((kot) => !(kot.id in previousKots) && kot.status === "sent")
    if (newKots.length > 0) events.emit("kotsReceived", newKots)
    for (const kot of kots) {
      const becameReady = kot.readyAt !== null && previousKots[kot.id]?.status !== "ready"
      if (becameReady && kot.kind === "new") events.emit("kotReady", kot)
    }
  }

  function isNewer(record: SyncRecord): boolean {
    const state = outletStore.getState()
    const storedRecord = findStoredRecord(state, record)
    if (storedRecord) return record.version > storedRecord.version
    // Every write up to the cursor has been applied, so an older absent record has been removed.
    return record.version > Math.max(state.cursor, tombstoneVersions.get(record.id) ?? 0)
  }

  return {
    /** `position` accompanies the records of events. A response does not advance the cursor. */
    applyRecords(records: readonly SyncRecord[], position?: Partial<SyncPosition>): void {
      const updates = records.filter(isNewer)
      if (updates.length === 0 && !position) return
      for (const { id, version } of updates.filter(isTombstone)) tombstoneVersions.set(id, version)
      commitChanges({ ...mergeRecords(outletStore.getState(), updates), ...position })
    },

    applySnapshot(snapshot: Schemas["SnapshotResponse"], position: SyncPosition): void {
      tombstoneVersions.clear()
      const collections = createCollections((name) => snapshot[name])
      commitChanges({ ...collections, ...position, outlet: snapshot.outlet, isLoaded: true })
    },

    /** Daylight saving time changes the outlet's offset without a write, and so without an event. */
    applyUtcOffset(utcOffsetMinutes: number): void {
      const { outlet } = outletStore.getState()
      if (outlet && outlet.utcOffsetMinutes !== utcOffsetMinutes) {
        commitChanges({ outlet: { ...outlet, utcOffsetMinutes } })
      }
    },

    waitForCache: cache.waitForStorage,

    /** Keeps a record that is ahead of the cursor, or one of its earlier events would restore it. */
    evictExpiredRecords(): void {
      const { cursor, orders, kots, bills } = outletStore.getState()
      const isEvictable = (record: Order | Kot | Bill) =>
        record.version <= cursor && isExpired(record, clock.getServerTime())

      for (const [name, records] of Object.entries({ orders, kots, bills })) {
        if (Object.values(records).some(isEvictable)) {
          commitChanges({ [name]: omitBy<Order | Kot | Bill>(records, isEvictable) })
        }
      }
    },
  }
}
