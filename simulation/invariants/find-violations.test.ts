import type { Payment, Schemas } from "@/lib/records"
import { createOutletStore } from "@/store/outlet-store"
import { COLLECTION_NAMES } from "@/store/server-records"
import type { QueueEntry } from "@/store/writes"
import {
  buildBill,
  buildKot,
  buildKotLine,
  buildOrder,
  buildOrderLine,
  buildOutlet,
  buildPrinter,
  buildPrintJob,
} from "@test/factories"

import { createJournal } from "../journal"
import { readTicket } from "../paper"
import type { Evidence } from "./evidence"
import { findViolations } from "./find-violations"

const DOSA_ROWS = ["2 x Masala Dosa", "Note: [1]"]
const CANCEL_ROWS = ["CANCEL", "1 x Masala Dosa", "Note: [1]", "Reason: [2]"]
const TEA_SEND = { deviceName: "waiter", tag: "[9]", qty: 1, note: "[9]", isConfirmed: true }
const TEA_ENTRY = { write: { kind: "sendKot", lines: [{ note: "[9]" }] } } as QueueEntry
const RESPONSE = { idempotencyKey: "key", startTime: 0, endTime: 1, status: 200, body: "settled" }
const REPEATED_RESPONSE = { ...RESPONSE, startTime: 2, endTime: 3 }

function buildTicket(rows: string[], { printerName = "Kitchen", isComplete = true } = {}) {
  return readTicket(printerName, { lines: rows, isComplete })
}

/** A waiter sent 2 dosas at 120.00, cancelled 1, and settled the bill. Nothing went wrong. */
function buildNight() {
  const outlet = buildOutlet()
  const printer = buildPrinter({ name: "Kitchen" })
  const kotLine = buildKotLine({ note: "[1]", qty: 2, cancelledQty: 1 })
  const kot = buildKot({ number: 1, lines: [kotLine] })
  const cancelKot = buildKot({
    number: 2,
    kind: "cancel",
    header: { cancelReason: "[2]" },
    lines: [buildKotLine({ note: "[1]", qty: 1 })],
  })
  const line = buildOrderLine({ note: "[1]", qty: 1, kotId: kot.id })
  const cancelledLine = buildOrderLine({ note: "[1]", qty: 1, kotId: kot.id, cancelled: true })
  const order = buildOrder({ status: "settled", lines: [line, cancelledLine] })
  const bill = buildBill({
    orderId: order.id,
    status: "settled",
    subtotal: "120.00",
    total: "126.00",
    payments: [{ amount: "126.00" } as Payment],
  })

  const tap = { deviceName: "waiter", isConfirmed: true }
  const cancellation = { ...tap, tag: "[2]", lineTag: "[1]", lineId: line.id, qty: 1 }
  const dish = {
    name: "Masala Dosa",
    optionNames: [],
    unitPrice: 120_00,
    printerNames: ["Kitchen"],
  }
  const emptyCollections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]))
  const device = {
    name: "waiter",
    state: { ...createOutletStore().getState(), outlet, kots: { [kot.id]: kot } },
    snapshot: {
      ...emptyCollections,
      cursor: 0,
      outlet,
      kots: [kot],
    } as Schemas["SnapshotResponse"],
  }
  const evidence: Evidence = {
    writeResponses: [RESPONSE, REPEATED_RESPONSE],
    journal: {
      ...createJournal(),
      dishesByTag: { "[1]": dish },
      sends: [{ ...tap, tag: "[1]", qty: 2, note: "[1]" }],
      cancellations: [cancellation],
      settlements: [{ billId: bill.id, total: "126.00", changeAmount: "0.00" }],
    },
    tickets: [
      buildTicket(DOSA_ROWS),
      buildTicket(CANCEL_ROWS),
      buildTicket(["Bill 1   Table T1"], { printerName: "Counter" }),
    ],
    serverTime: Date.now(),
    printers: [printer],
    orders: [order],
    kots: [kot, cancelKot],
    bills: [bill],
    devices: [device],
  }
  const records = { printer, kot, kotLine, cancelKot, line, cancelledLine, order, bill }
  return { ...evidence, ...records, cancellation, dish, device }
}

type Change = (night: ReturnType<typeof buildNight>) => unknown

function listViolatedInvariants(applyChange: Change): string[] {
  const night = buildNight()
  applyChange(night)
  return findViolations(night).map(({ invariant }) => invariant)
}

const ALLOWED_CHANGES: Record<string, Change> = {
  "a night without faults": () => {},
  "a send that a force-quit interrupted": ({ journal }) =>
    journal.sends.push({ ...TEA_SEND, isConfirmed: false }),
  "a sent line in Needs attention": ({ journal, device }) => {
    journal.sends.push(TEA_SEND)
    device.state.rejectedWrites = [TEA_ENTRY]
  },
  "a sent line that its user discarded": ({ journal }) => {
    journal.sends.push(TEA_SEND)
    journal.discards.push(TEA_SEND)
  },
  "a marked second ticket": ({ tickets }) =>
    tickets.push(buildTicket(["POSSIBLE DUPLICATE", ...DOSA_ROWS])),
  "an unprinted KOT that shows its failure": ({ tickets, kot, printer }) => {
    tickets.shift()
    kot.printJobs = [buildPrintJob({ printerId: printer.id, status: "failed" })]
  },
  "a closed order that only the device keeps": ({ device, order }) =>
    (device.state.orders = { [order.id]: { ...order, closedAt: order.openedAt } }),
}

const VIOLATING_CHANGES: Record<string, Record<string, Change>> = {
  "A sent line is in a KOT, rejected or discarded": {
    "a line that is nowhere": ({ journal }) => journal.sends.push(TEA_SEND),
    "a line that only another device discarded": ({ journal }) => {
      journal.sends.push(TEA_SEND)
      journal.discards.push({ ...TEA_SEND, deviceName: "counter" })
    },
  },
  "No line is in two new KOTs": {
    "a repeated KOT": ({ kots, kot }) => kots.push({ ...kot, number: 3 }),
  },
  "A KOT has only what a user sent": {
    "another quantity": ({ kotLine }) => (kotLine.qty = 3),
    "an extra option": ({ kotLine }) => kotLine.optionNames.push("Cheese"),
  },
  "A cancellation applies once, or is rejected or discarded": {
    "a lost cancellation": ({ kots }) => kots.pop(),
    "a repeated cancellation": ({ kots, cancelKot }) => kots.push({ ...cancelKot, number: 3 }),
  },
  "Quantities add up through cancels, moves and splits": {
    "a missing part": ({ order }) => order.lines.shift(),
    "a cancelled part that is still active": ({ cancelledLine }) =>
      (cancelledLine.cancelled = false),
    "a card without its cancellation": ({ kotLine }) => (kotLine.cancelledQty = 0),
  },
  "A move or split applies at most once": {
    "a part that nobody asked for": ({ orders, line }) =>
      orders.push(buildOrder({ lines: [line] })),
  },
  "KOT and bill numbers are unique and gapless": {
    "a repeated KOT number": ({ cancelKot }) => (cancelKot.number = 1),
    "a skipped KOT number": ({ cancelKot }) => (cancelKot.number = 3),
    "a skipped bill number": ({ bill }) => (bill.number = 2),
  },
  "A KOT reached each of its printers or is visibly failed": {
    "a missing ticket": ({ tickets }) => tickets.shift(),
    "a missing cancel ticket": ({ tickets }) => tickets.splice(1, 1),
    "a ticket at only one of two printers": ({ dish }) => dish.printerNames.push("Pass"),
    "an incomplete ticket": ({ tickets }) =>
      (tickets[0] = buildTicket(DOSA_ROWS, { isComplete: false })),
  },
  "A bill printed or is visibly failed": {
    "a missing bill": ({ tickets }) => tickets.pop(),
  },
  "Nothing is on two unmarked tickets at one printer": {
    "a second ticket": ({ tickets }) => tickets.push(buildTicket(DOSA_ROWS)),
    "an incomplete second ticket": ({ tickets }) =>
      tickets.push(buildTicket(DOSA_ROWS, { isComplete: false })),
    "a second cancel ticket": ({ tickets }) => tickets.push(buildTicket(CANCEL_ROWS)),
  },
  "A printed line is in a KOT, rejected or discarded": {
    "a ticket without a record": ({ tickets }) =>
      tickets.push(buildTicket(["1 x Tea", "Note: [9]"])),
  },
  "A bill's amounts match its order's lines": {
    "a subtotal with the cancelled part": ({ bill }) => (bill.subtotal = "240.00"),
    "a total without tax": ({ bill }) => (bill.total = "120.00"),
  },
  "An order has the bill that its status implies": {
    "a second bill": ({ bills, bill }) => bills.push({ ...bill, number: 2 }),
    "a sent line in a cancelled order": ({ bills, order }) => {
      bills.pop()
      order.status = "cancelled"
    },
  },
  "A settled bill's payments equal its total": {
    "a repeated payment": ({ bill }) => bill.payments.push(...bill.payments),
  },
  "A confirmed settlement is stored, and confirmed once": {
    "a bill that is still unpaid": ({ bill }) => (bill.status = "unpaid"),
    "two confirmations": ({ journal }) => journal.settlements.push(...journal.settlements),
  },
  "A repeated write gets its first response": {
    "a refusal after a success": ({ writeResponses }) =>
      writeResponses.push({ ...REPEATED_RESPONSE, status: 409, body: "already settled" }),
  },
  "Each device equals the server's snapshot": {
    "a missing record": ({ device }) => (device.state.kots = {}),
    "an extra record": ({ device }) => (device.snapshot.kots = []),
    "an outdated record": ({ device, kot }) =>
      (device.snapshot.kots = [{ ...kot, status: "ready" }]),
    "an outdated outlet": ({ device }) => (device.state.outlet = buildOutlet({ name: "Old name" })),
    "an outdated cursor": ({ device }) => (device.snapshot.cursor = 1),
    "a write that is still queued": ({ device }) => (device.state.pendingWrites = [TEA_ENTRY]),
  },
}

test.each(Object.entries(ALLOWED_CHANGES))("%s is no violation", (_, change) => {
  expect(listViolatedInvariants(change)).toEqual([])
})

describe.each(Object.entries(VIOLATING_CHANGES))("%s", (invariant, changes) => {
  test.each(Object.entries(changes))("is violated by %s", (_, change) => {
    expect(listViolatedInvariants(change)).toContain(invariant)
  })
})
