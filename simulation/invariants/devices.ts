import isEqual from "lodash/isEqual"
import keyBy from "lodash/keyBy"
import omit from "lodash/omit"

import {
  COLLECTION_NAMES,
  type ById,
  type CollectionName,
  type CollectionRecord,
} from "@/store/server-records"

import type { DeviceEvidence, Evidence } from "./evidence"

/** The API documents that these change without an event. The app does not read them. */
const UNSYNCHRONIZED_OUTLET_FIELDS = ["kotCounter", "billCounter"]

function* findDifferentRecords(
  { name, state, snapshot }: DeviceEvidence,
  collection: CollectionName,
) {
  const deviceRecords: ById<CollectionRecord> = state[collection]
  const serverRecords = keyBy<CollectionRecord>(snapshot[collection], "id")
  for (const id of Object.keys({ ...deviceRecords, ...serverRecords })) {
    const [deviceRecord, serverRecord] = [deviceRecords[id], serverRecords[id]]
    // A closed order leaves the snapshot at once, and a device five minutes later.
    const isClosedOrder = deviceRecord && "closedAt" in deviceRecord && deviceRecord.closedAt
    if (!isEqual(isClosedOrder ? undefined : deviceRecord, serverRecord)) {
      yield (
        `device=${name} has ${collection}[${id}]=${JSON.stringify(deviceRecord)},` +
        ` but the server has ${JSON.stringify(serverRecord)}`
      )
    }
  }
}

export function* findDivergedDevices({ devices }: Evidence) {
  for (const device of devices) {
    const { name, state, snapshot } = device
    if (state.cursor !== snapshot.cursor) {
      yield `device=${name} has cursor=${state.cursor}, but the server has ${snapshot.cursor}`
    }
    if (state.pendingWrites.length > 0) {
      yield `device=${name} has pendingWriteCount=${state.pendingWrites.length}`
    }
    const [deviceOutlet, serverOutlet] = [state.outlet, snapshot.outlet].map((outlet) =>
      omit(outlet, UNSYNCHRONIZED_OUTLET_FIELDS),
    )
    if (!isEqual(deviceOutlet, serverOutlet)) yield `device=${name} has a different outlet record`
    for (const collection of COLLECTION_NAMES) yield* findDifferentRecords(device, collection)
  }
}
