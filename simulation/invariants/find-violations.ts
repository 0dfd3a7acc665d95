import * as billing from "./billing"
import { findDivergedDevices } from "./devices"
import type { Evidence } from "./evidence"
import { findWrongNumbers } from "./numbers"
import * as orders from "./orders"
import * as printing from "./printing"
import { findChangedResponses } from "./repeats"

type Violation = { invariant: string; detail: string }

/** Each function yields one description for each violation of its invariant. */
const INVARIANTS: Record<string, (evidence: Evidence) => Iterable<string>> = {
  "A sent line is in a KOT, rejected or discarded": orders.findLostLines,
  "No line is in two new KOTs": orders.findRepeatedLines,
  "A KOT has only what a user sent": orders.findUnorderedLines,
  "A cancellation applies once, or is rejected or discarded": orders.findWrongCancellations,
  "Quantities add up through cancels, moves and splits": orders.findWrongQuantities,
  "A move or split applies at most once": orders.findRepeatedTransfers,
  "A repeated write gets its first response": findChangedResponses,
  "KOT and bill numbers are unique and gapless": findWrongNumbers,
  "A KOT reached each of its printers or is visibly failed": printing.findUnprintedKots,
  "A bill printed or is visibly failed": printing.findUnprintedBills,
  "Nothing is on two unmarked tickets at one printer": printing.findUnmarkedDuplicates,
  "A printed line is in a KOT, rejected or discarded": printing.findUnrecordedTickets,
  "A bill's amounts match its order's lines": billing.findWrongBillAmounts,
  "An order has the bill that its status implies": billing.findWronglyBilledOrders,
  "A settled bill's payments equal its total": billing.findWrongPayments,
  "A confirmed settlement is stored, and confirmed once": billing.findWrongSettlements,
  "Each device equals the server's snapshot": findDivergedDevices,
}

export function findViolations(evidence: Evidence): Violation[] {
  return Object.entries(INVARIANTS).flatMap(([invariant, findDetails]) =>
    [...findDetails(evidence)].map((detail) => ({ invariant, detail })),
  )
}
