import countBy from "lodash/countBy"
import groupBy from "lodash/groupBy"
import sumBy from "lodash/sumBy"
import xor from "lodash/xor"

import type { OrderLine } from "@/lib/records"

import { getTag } from "../journal"
import { isRejectedOrDiscarded, listNewKotLines, type Evidence } from "./evidence"

type SentFields = { qty: number; note: string }

/** The note contains the line's tag. */
function isSameSend(first: SentFields, second: SentFields): boolean {
  return first.note === second.note && first.qty === second.qty
}

/** A cancellation, a move or a split of part of a line divides it into parts. */
function groupSentParts({ orders }: Evidence): Partial<Record<string, OrderLine[]>> {
  const parts = orders.flatMap((order) => order.lines).filter((line) => line.kotId !== null)
  return groupBy(parts, (part) => getTag(part.note))
}

export function* findLostLines(evidence: Evidence) {
  const kotLines = listNewKotLines(evidence)
  for (const send of evidence.journal.sends.filter(({ isConfirmed }) => isConfirmed)) {
    const isInKot = kotLines.some((line) => isSameSend(line, send))
    if (!isInKot && !isRejectedOrDiscarded(evidence, send)) {
      yield `line=${send.tag} with qty=${send.qty} from device=${send.deviceName} is lost`
    }
  }
}

export function* findRepeatedLines(evidence: Evidence) {
  for (const [tag, kotCount] of Object.entries(countBy(listNewKotLines(evidence), "tag"))) {
    if (kotCount > 1) yield `line=${tag} is in kotCount=${kotCount} new KOTs`
  }
}

export function* findUnorderedLines(evidence: Evidence) {
  const { dishesByTag, sends } = evidence.journal
  for (const line of listNewKotLines(evidence)) {
    const dish = dishesByTag[line.tag]
    const isSameDish = dish?.name === line.name && !xor(dish.optionNames, line.optionNames).length
    if (!isSameDish || !sends.some((send) => isSameSend(line, send))) {
      yield `no user sent line=${line.tag} as ${line.qty} x ${line.name} [${line.optionNames}]`
    }
  }
}

export function* findWrongCancellations(evidence: Evidence) {
  const cancelKots = evidence.kots.filter((kot) => kot.kind === "cancel")
  const kotsByTag = groupBy(cancelKots, (kot) => getTag(kot.header.cancelReason))
  const partsByTag = groupSentParts(evidence)

  for (const cancellation of evidence.journal.cancellations) {
    const { tag, lineTag, lineId, qty, isConfirmed } = cancellation
    const lines = (kotsByTag[tag] ?? []).flatMap((kot) => kot.lines)
    if (lines.length > 0) {
      const cancelledQty = sumBy(lines, (line) => (getTag(line.note) === lineTag ? line.qty : 0))
      if (cancelledQty !== qty) {
        yield `cancellation=${tag} of qty=${qty} has cancelledQty=${cancelledQty}`
      }
      continue
    }
    const isRedundant = partsByTag[lineTag]?.some((part) => part.id === lineId && part.cancelled)
    if (isConfirmed && !isRedundant && !isRejectedOrDiscarded(evidence, cancellation)) {
      yield `cancellation=${tag} of line=${lineTag} from device=${cancellation.deviceName} is lost`
    }
  }
}

export function* findWrongQuantities(evidence: Evidence) {
  const partsByTag = groupSentParts(evidence)
  const cancelLines = evidence.kots.flatMap((kot) => (kot.kind === "cancel" ? kot.lines : []))
  const cancelLinesByTag = groupBy(cancelLines, (line) => getTag(line.note))

  for (const { tag, qty, cancelledQty: cardQty } of listNewKotLines(evidence)) {
    const orderedQty = sumBy(partsByTag[tag], (part) => part.qty)
    if (orderedQty !== qty)
      yield `line=${tag} was sent with qty=${qty}, but orders have ${orderedQty}`

    const kotQty = sumBy(cancelLinesByTag[tag], (line) => line.qty)
    const orderQty = sumBy(partsByTag[tag], (part) => (part.cancelled ? part.qty : 0))
    if (orderQty !== kotQty || cardQty !== kotQty) {
      yield `line=${tag} has cancelled kotQty=${kotQty}, orderQty=${orderQty}, cardQty=${cardQty}`
    }
  }
}

/** Each cancellation or transfer adds at most one part, so any more means that one ran twice. */
export function* findRepeatedTransfers(evidence: Evidence) {
  const { cancellations, transferredTags } = evidence.journal
  const requestCounts = countBy([
    ...transferredTags,
    ...cancellations.map(({ lineTag }) => lineTag),
  ])
  for (const [tag, parts = []] of Object.entries(groupSentParts(evidence))) {
    const requestCount = requestCounts[tag] ?? 0
    if (parts.length > requestCount + 1) {
      yield `line=${tag} has partCount=${parts.length} after requestCount=${requestCount}`
    }
  }
}
