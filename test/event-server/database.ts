import type { ErrorCode, Outlet, Schemas, SyncEvent } from "@/lib/records"
import { ApiError } from "@/services/api/errors"
import {
  createCollections,
  findCollectionName,
  mergeRecords,
  type CollectionName,
  type ServerRecords,
  type SyncRecord,
} from "@/store/server-records"

const EVENT_TYPES: Record<CollectionName, SyncEvent["type"]> = {
  members: "member.updated",
  stations: "menu.updated",
  categories: "menu.updated",
  optionGroups: "menu.updated",
  menuItems: "menu.updated",
  tables: "table.updated",
  printers: "printer.updated",
  orders: "order.updated",
  kots: "kot.updated",
  bills: "bill.updated",
}

export type Database = ReturnType<typeof createDatabase>

export function createApiError(status: number, code: ErrorCode, details = {}): ApiError {
  return new ApiError(status, { code, message: code, details })
}

function toEvent(record: SyncRecord): SyncEvent {
  const name = findCollectionName(record)
  return { type: name ? EVENT_TYPES[name] : "outlet.updated", record } as SyncEvent
}

export function createDatabase(outlet: Outlet, initialRecords: SyncRecord[]) {
  const records: ServerRecords = { outlet, ...createCollections(() => []) }
  Object.assign(records, mergeRecords(records, initialRecords))

  const database = {
    records,
    cursor: Math.max(outlet.version, ...initialRecords.map((record) => record.version)),
    epoch: "00000000-0000-4000-8000-00000000000e",
    writeLog: [] as Schemas["EventsMessage"][],
    writeListeners: new Set<(message: Schemas["EventsMessage"]) => void>(),
    /** By order or table id: the cursor at which its order was last billed or closed. */
    minBaseCursors: new Map<string, number>(),

    /** Commits one write, and returns its first record with the new version. */
    publish<T extends SyncRecord>(record: T, ...otherRecords: SyncRecord[]): T {
      const cursor = (database.cursor += 1)
      const updates = [record, ...otherRecords].map((update) => ({ ...update, version: cursor }))
      Object.assign(records, mergeRecords(records, updates))
      updates.forEach(invalidateQueuedWrites)

      const message = { type: "events", cursor, events: updates.map(toEvent) } as const
      database.writeLog.push(message)
      database.writeListeners.forEach((listener) => listener(message))
      return { ...record, version: cursor }
    },
  }

  function invalidateQueuedWrites(record: SyncRecord): void {
    if (!("aliasIds" in record) || record.status === "open") return
    database.minBaseCursors.set(record.id, record.version)
    if (record.tableId) database.minBaseCursors.set(record.tableId, record.version)
  }

  return database
}
