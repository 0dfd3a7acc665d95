import countBy from "lodash/countBy"
import uniq from "lodash/uniq"
import xor from "lodash/xor"

import type { Bill, Kot, KotLine } from "@/lib/records"
import { listFailedJobs } from "@/store/print-state"

import { getTag } from "../journal"
import { COUNTER_PRINTER_NAME } from "../outlet-definition"
import type { PaperLine, PaperTicket } from "../paper"
import { isRejectedOrDiscarded, listNewKotLines, type Evidence } from "./evidence"

function isSameLine(paperLine: PaperLine, line: KotLine): boolean {
  return (
    paperLine.tag === getTag(line.note) &&
    paperLine.qty === line.qty &&
    paperLine.name === line.name &&
    xor(paperLine.optionNames, line.optionNames).length === 0
  )
}

/** Matches by line, because a conflict can divide a KOT that has already printed. */
function isKotOnPaper(kot: Kot, tickets: PaperTicket[]): boolean {
  const paperLines = tickets
    .filter(({ isCancel, cancellationTag }) =>
      kot.kind === "cancel" ? cancellationTag === getTag(kot.header.cancelReason) : !isCancel,
    )
    .flatMap((ticket) => ticket.lines)
  return kot.lines.every((line) => paperLines.some((paperLine) => isSameLine(paperLine, line)))
}

function listCompleteTickets({ tickets }: Evidence, printerName: string): PaperTicket[] {
  return tickets.filter((ticket) => ticket.printerName === printerName && ticket.isComplete)
}

function isVisiblyFailed(evidence: Evidence, document: Kot | Bill, printerName: string): boolean {
  const printer = evidence.printers.find(({ name }) => name === printerName)
  return listFailedJobs(document, evidence.serverTime).some((job) => job.printerId === printer?.id)
}

export function* findUnprintedKots(evidence: Evidence) {
  for (const kot of evidence.kots) {
    const dishes = kot.lines.flatMap(({ note }) => evidence.journal.dishesByTag[getTag(note)] ?? [])
    for (const printerName of uniq(dishes.flatMap((dish) => dish.printerNames))) {
      const isPrinted = isKotOnPaper(kot, listCompleteTickets(evidence, printerName))
      if (!isPrinted && !isVisiblyFailed(evidence, kot, printerName)) {
        yield `kotId=${kot.id} did not reach printer=${printerName} and shows no failure`
      }
    }
  }
}

export function* findUnprintedBills(evidence: Evidence) {
  const tickets = listCompleteTickets(evidence, COUNTER_PRINTER_NAME)
  for (const bill of evidence.bills.filter(({ status }) => status !== "void")) {
    const isPrinted = tickets.some((ticket) => ticket.billNumber === bill.number)
    if (!isPrinted && !isVisiblyFailed(evidence, bill, COUNTER_PRINTER_NAME)) {
      yield `billId=${bill.id} did not print and shows no failure`
    }
  }
}

/** A torn ticket counts too, since the kitchen can read the lines that it has. */
export function* findUnmarkedDuplicates({ tickets }: Evidence) {
  const instructions = tickets
    .filter((ticket) => !ticket.isMarked)
    .flatMap(({ printerName, isCancel, cancellationTag, lines }) => {
      if (!isCancel) return lines.map(({ tag }) => `line=${tag} at printer=${printerName}`)
      return cancellationTag ? `cancellation=${cancellationTag} at printer=${printerName}` : []
    })
  for (const [instruction, ticketCount] of Object.entries(countBy(instructions))) {
    if (ticketCount > 1) yield `${instruction} is on ticketCount=${ticketCount} unmarked tickets`
  }
}

/** Covers the sends that a force-quit interrupted, which may be lost only if they did not print. */
export function* findUnrecordedTickets(evidence: Evidence) {
  const kotTags = new Set(listNewKotLines(evidence).map((line) => line.tag))
  const paperLines = evidence.tickets.flatMap((ticket) => (ticket.isCancel ? [] : ticket.lines))
  for (const tag of uniq(paperLines.map((line) => line.tag))) {
    const isRecorded =
      kotTags.has(tag) ||
      evidence.devices.some(({ name }) =>
        isRejectedOrDiscarded(evidence, { deviceName: name, tag }),
      )
    if (!isRecorded) yield `line=${tag} was printed, but no KOT or device has it`
  }
}
