/** Builds lines that the server accepts, since a queued write is validated only later. */

import clamp from "lodash/clamp"
import sumBy from "lodash/sumBy"
import xorBy from "lodash/xorBy"

import { MAX_NOTE_LENGTH, MAX_QTY } from "@/lib/limits"
import { toMinorUnits } from "@/lib/money"
import { ActionError } from "@/services/api/errors"
import type { OutletState } from "@/store/outlet-store"
import type { DraftLine } from "@/store/writes"

export type LineChanges = Partial<Pick<DraftLine, "qty" | "note" | "held">>

export type ItemChoice = LineChanges & { menuItemId: string; optionIds?: string[] }

/** Replaces control characters and repeated white space, as pasted text may have both. */
export function normalizeText(text: string, maxLength: number): string {
  const singleLine = text.replace(/[\s\x00-\x1f\x7f-\x9f]+/g, " ").trim()
  return [...singleLine].slice(0, maxLength).join("").trimEnd()
}

export function createDraftLine(state: OutletState, id: string, choice: ItemChoice): DraftLine {
  const { menuItemId, optionIds = [] } = choice
  const item = state.menuItems[menuItemId]
  if (!item?.available) {
    throw new ActionError("item_unavailable", `menuItemId=${menuItemId} is unavailable`)
  }

  const options = item.optionGroupIds
    .flatMap((groupId) => state.optionGroups[groupId]?.options ?? [])
    .filter((option) => optionIds.includes(option.id))
  if (options.length < new Set(optionIds).size) {
    const message = `optionIds=${optionIds.join()} are not all offered for menuItemId=${menuItemId}`
    throw new ActionError("invalid_options", message)
  }

  const unitPrice = sumBy([item, ...options], ({ price }) => toMinorUnits(price))
  const defaults = { qty: 1, note: "", held: false, expectedVersion: null }
  return changeLine({ id, menuItemId, name: item.name, unitPrice, options, ...defaults }, choice)
}

/** Also drops the fields that a LineView adds, so that they are not stored. */
export function changeLine(line: DraftLine, changes: LineChanges): DraftLine {
  const { id, menuItemId, name, unitPrice, options, expectedVersion } = line
  const qty = clamp(Math.trunc(changes.qty ?? line.qty), 1, MAX_QTY)
  const note = normalizeText(changes.note ?? line.note, MAX_NOTE_LENGTH)
  const held = changes.held ?? line.held
  return { id, menuItemId, name, unitPrice, options, qty, note, held, expectedVersion }
}

export function isSameDish(first: DraftLine, second: DraftLine): boolean {
  return (
    first.menuItemId === second.menuItemId &&
    first.note === second.note &&
    first.held === second.held &&
    xorBy(first.options, second.options, (option) => option.id).length === 0
  )
}
