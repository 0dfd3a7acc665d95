import { layoutBill } from "@/services/documents/bill-layout"
import type { PrintDocument } from "@/services/documents/document"
import { renderEscPos } from "@/services/documents/escpos-renderer"
import { layoutKot } from "@/services/documents/kot-layout"
import { buildBill, buildKot, buildKotLine } from "@test/factories"
import { blankRasterizer } from "@test/print-ticket"

import { decodeTicket } from "../dev/printer-simulator/ticket-decoder"
import { readTicket } from "./paper"

async function readPrintedDocument(document: PrintDocument) {
  const bytes = await renderEscPos(document, { columnCount: 48, textRasterizer: blankRasterizer })
  return readTicket("Kitchen", { ...decodeTicket(bytes), isComplete: true })
}

test("reads each line of a KOT", async () => {
  const lines = [
    buildKotLine({ note: "[1] no onion", optionNames: ["Full", "Ghee"] }),
    buildKotLine({ note: "[2]", name: "Tea", qty: 1 }),
  ]

  const ticket = await readPrintedDocument(layoutKot(buildKot({ lines }), 0))

  expect(ticket.lines).toEqual([
    { tag: "[1]", qty: 2, name: "Masala Dosa", optionNames: ["Full", "Ghee"] },
    { tag: "[2]", qty: 1, name: "Tea", optionNames: [] },
  ])
})

test.each([
  [{ isReprint: false, mayHavePrinted: false }, false],
  [{ isReprint: true, mayHavePrinted: false }, true],
  [{ isReprint: false, mayHavePrinted: true }, true],
])("a copy with %j has isMarked=%s", async (copyFlags, isMarked) => {
  const ticket = await readPrintedDocument(layoutKot(buildKot(), 0, copyFlags))

  expect(ticket.isMarked).toBe(isMarked)
})

test("reads the tag of a cancellation", async () => {
  const kot = buildKot({ kind: "cancel", header: { cancelReason: "[7] guest left" } })

  const ticket = await readPrintedDocument(layoutKot(kot, 0))

  expect(ticket).toMatchObject({ isCancel: true, cancellationTag: "[7]" })
})

test("reads the number of a bill", async () => {
  const ticket = await readPrintedDocument(layoutBill(buildBill({ number: 12 })))

  expect(ticket.billNumber).toBe(12)
})
