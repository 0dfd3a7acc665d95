import type { Bill, Kot, KotLine, Order, Printer, Schemas } from "@/lib/records"
import type { SourceState } from "@/store/outlet-store"

import { getTag, listEntryTags, type Journal } from "../journal"
import type { PaperTicket } from "../paper"
import type { WriteResponse } from "../recorder"

export type DeviceEvidence = {
  name: string
  state: SourceState
  /** The server's snapshot for this device's member. */
  snapshot: Schemas["SnapshotResponse"]
}

/** What the users did, and what the paper, the server and the devices hold after recovery. */
export type Evidence = {
  journal: Journal
  writeResponses: WriteResponse[]
  tickets: PaperTicket[]
  serverTime: number
  printers: Printer[]
  /** Includes the closed orders that have a KOT or a bill. */
  orders: Order[]
  kots: Kot[]
  bills: Bill[]
  devices: DeviceEvidence[]
}

export function listNewKotLines({ kots }: Evidence): (KotLine & { tag: string })[] {
  return kots
    .filter((kot) => kot.kind === "new")
    .flatMap((kot) => kot.lines.map((line) => ({ ...line, tag: getTag(line.note) })))
}

/** True if the write is in the device's Needs attention, or its user discarded it there. */
export function isRejectedOrDiscarded(
  { devices, journal }: Evidence,
  { deviceName, tag }: { deviceName: string; tag: string },
): boolean {
  const rejectedWrites = devices.find(({ name }) => name === deviceName)?.state.rejectedWrites
  return (
    listEntryTags(rejectedWrites ?? []).includes(tag) ||
    journal.discards.some((discard) => discard.deviceName === deviceName && discard.tag === tag)
  )
}
