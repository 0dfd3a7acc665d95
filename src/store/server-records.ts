/** The device's copy of the outlet's live records. */

import keyBy from "lodash/keyBy"

import type {
  Bill,
  Category,
  Kot,
  Member,
  MenuItem,
  OptionGroup,
  Order,
  Outlet,
  Printer,
  Station,
  SyncEvent,
  Table,
} from "@/lib/records"

/** Long enough for a screen that shows the order to say how it ended. */
const CLOSED_ORDER_RETENTION_MS = 5 * 60_000

export type ById<T> = Readonly<Record<string, T>>

export type SyncRecord = SyncEvent["record"]

type RecordTypes = {
  members: Member
  stations: Station
  categories: Category
  optionGroups: OptionGroup
  menuItems: MenuItem
  tables: Table
  printers: Printer
  orders: Order
  kots: Kot
  bills: Bill
}

export type CollectionName = keyof RecordTypes
export type CollectionRecord = RecordTypes[CollectionName]
type Collections = { [Name in CollectionName]: ById<RecordTypes[Name]> }
export type ServerRecords = Collections & { outlet: Outlet | null }

/** Most records carry no type tag, so each is recognized by a field that only its type has. */
const DISTINCTIVE_FIELDS: { [Name in CollectionName]: keyof RecordTypes[Name] } = {
  members: "userId",
  categories: "sortOrder",
  optionGroups: "minChoices",
  menuItems: "isVeg",
  tables: "seats",
  printers: "host",
  orders: "aliasIds",
  kots: "shortId",
  bills: "changeAmount",
  // Last, because the other menu records have this field too.
  stations: "recordType",
}

export const COLLECTION_NAMES = Object.keys(DISTINCTIVE_FIELDS) as CollectionName[]

export function findCollectionName(record: object): CollectionName | undefined {
  return COLLECTION_NAMES.find((name) => DISTINCTIVE_FIELDS[name] in record)
}

function isOutlet(record: object): record is Outlet {
  return "joinCode" in record
}

export function isSyncRecord(value: unknown): value is SyncRecord {
  if (typeof value !== "object" || value === null || !("version" in value)) return false
  return isOutlet(value) || findCollectionName(value) !== undefined
}

export function createCollections(
  listRecords: (name: CollectionName) => readonly CollectionRecord[],
): Collections {
  const entries = COLLECTION_NAMES.map((name) => {
    const liveRecords = listRecords(name).filter((record) => !isTombstone(record))
    return [name, keyBy(liveRecords, "id")]
  })
  return Object.fromEntries(entries) as Collections
}

export function findStoredRecord(
  records: ServerRecords,
  record: SyncRecord,
): SyncRecord | undefined {
  const name = findCollectionName(record)
  return name ? records[name][record.id] : (records.outlet ?? undefined)
}

export function isTombstone(record: SyncRecord): boolean {
  if ("userId" in record) return record.status === "removed"
  return ("deleted" in record && record.deleted) || ("archived" in record && record.archived)
}

/** Returns the parts of `records` that change when `updates` are applied in order. */
export function mergeRecords(
  records: ServerRecords,
  updates: readonly SyncRecord[],
): Partial<ServerRecords> {
  const collections: { [Name in CollectionName]?: Record<string, SyncRecord> } = {}
  for (const update of updates) {
    const name = findCollectionName(update)
    if (!name) continue
    const collection: Record<string, SyncRecord> = (collections[name] ??= { ...records[name] })
    if (isTombstone(update)) delete collection[update.id]
    else collection[update.id] = update
  }
  const outlet = updates.findLast(isOutlet) ?? records.outlet
  return { ...(collections as Partial<Collections>), outlet }
}

export function isExpired(record: Order | Kot | Bill, serverTime: number): boolean {
  if ("liveUntil" in record) {
    return record.liveUntil !== null && Date.parse(record.liveUntil) <= serverTime
  }
  return (
    record.closedAt !== null &&
    Date.parse(record.closedAt) + CLOSED_ORDER_RETENTION_MS <= serverTime
  )
}
