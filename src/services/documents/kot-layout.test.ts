import { printLines } from "@test/print-ticket"

import type { CopyFlags } from "./document"
import { layoutKot, type PrintableKot } from "./kot-layout"

const IST_OFFSET_MINUTES = 330

const KOT: PrintableKot = {
  number: 7,
  shortId: "A1B2",
  kind: "new",
  createdAt: "2027-01-08T07:00:00Z",
  header: {
    tableLabel: "T1",
    tokenNumber: null,
    customerName: null,
    waiterName: "Ravi",
    stationName: null,
    originalKotNumber: null,
    cancelReason: null,
  },
  lines: [{ name: "Masala Dosa", optionNames: ["Extra cheese"], qty: 2, note: "No onion" }],
}

function printKot(changes: Partial<PrintableKot>, copyFlags?: CopyFlags) {
  const document = layoutKot({ ...KOT, ...changes }, IST_OFFSET_MINUTES, copyFlags)
  return printLines(document, { columnCount: 32 })
}

test("a new KOT shows its table, number, waiter, local time and lines", async () => {
  expect(await printKot({})).toEqual([
    "Table T1",
    "KOT 7 | #A1B2",
    "Ravi | 8 Jan 2027, 12:30 pm",
    "2 x Masala Dosa",
    "+ Extra cheese",
    "Note: No onion",
  ])
})

test("an offline KOT has its short id and no number", async () => {
  expect(await printKot({ number: null })).toContain("KOT (offline) | #A1B2")
})

test("a KOT that synced later shows when it was sent", async () => {
  const lines = await printKot({ sentOfflineAt: "2027-01-08T06:40:00Z" })

  expect(lines).toContain("Ravi | 8 Jan 2027, 12:10 pm")
})

test("a cancel KOT names the original KOT and the reason", async () => {
  const header = { ...KOT.header, originalKotNumber: 5, cancelReason: "Guest left" }

  const lines = await printKot({ kind: "cancel", header })

  expect(lines).toEqual(expect.arrayContaining(["CANCEL", "From KOT 5", "Reason: Guest left"]))
})

test("a takeaway's token and name are large", () => {
  const header = { ...KOT.header, tableLabel: null, tokenNumber: 14, customerName: "Priya" }

  const { blocks } = layoutKot({ ...KOT, header }, IST_OFFSET_MINUTES)

  expect(blocks.slice(0, 2)).toMatchObject([
    { text: "Token 14", size: "large" },
    { text: "Priya", size: "large" },
  ])
})

test("a station's KOT names the station", async () => {
  expect(await printKot({ header: { ...KOT.header, stationName: "Tandoor" } })).toContain("Tandoor")
})

test.each([
  ["REPRINT", { isReprint: true, mayHavePrinted: false }],
  ["POSSIBLE DUPLICATE", { isReprint: false, mayHavePrinted: true }],
])("a copy differs from the original only by the heading %s", async (heading, copyFlags) => {
  expect(await printKot({}, copyFlags)).toEqual([heading, ...(await printKot({}))])
})
