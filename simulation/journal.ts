/**
 * What the users did, recorded outside the app and the server.
 *
 * Recoveries, moves and splits change ids, and paper has none. So each line's note and each
 * cancellation's reason carries a unique tag, such as "[17]".
 */

import type { QueueEntry } from "@/store/writes"

const TAG_PATTERN = /\[\d+\]/

/** `unitPrice` is in minor units and includes the options. */
export type Dish = {
  name: string
  optionNames: string[]
  unitPrice: number
  printerNames: string[]
}

/** `isConfirmed` is false if the app was quit before it had stored the tap. */
type Tap = { deviceName: string; tag: string; isConfirmed: boolean }

export type LineSend = Tap & { qty: number; note: string }
export type Cancellation = Tap & { lineTag: string; lineId: string; qty: number }
export type Discard = { deviceName: string; tag: string }
export type Settlement = { billId: string; total: string; changeAmount: string }

export type Journal = {
  dishesByTag: Record<string, Dish>
  sends: LineSend[]
  cancellations: Cancellation[]
  discards: Discard[]
  /** One element each time that a user asked to move or split off part of a line. */
  transferredTags: string[]
  /** Only those that the server confirmed to the user. */
  settlements: Settlement[]
  tagCount: number
}

export function createJournal(): Journal {
  return {
    dishesByTag: {},
    sends: [],
    cancellations: [],
    discards: [],
    transferredTags: [],
    settlements: [],
    tagCount: 0,
  }
}

export function allocateTag(journal: Journal): string {
  journal.tagCount += 1
  return `[${journal.tagCount}]`
}

export function findTag(text: string): string | undefined {
  return TAG_PATTERN.exec(text)?.[0]
}

export function getTag(text: string | null): string {
  const tag = findTag(text ?? "")
  if (!tag) throw new Error(`text=${text} has no tag`)
  return tag
}

/** Lists the tags of the lines that `entries` send, and of the cancellations among them. */
export function listEntryTags(entries: readonly QueueEntry[]): string[] {
  return entries.flatMap(({ write }) => {
    if (write.kind === "sendKot") return write.lines.map((line) => getTag(line.note))
    return write.kind === "cancelLine" ? getTag(write.reason) : []
  })
}
