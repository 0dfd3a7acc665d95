import { buildPrinter } from "@test/factories"
import { printLines } from "@test/print-ticket"

import { COLUMN_COUNTS } from "@/lib/printers"

import { layoutTestPrint } from "./test-print-layout"

test.each(COLUMN_COUNTS)("the arrow spans %i columns", async (columnCount) => {
  const lines = await printLines(layoutTestPrint(buildPrinter({ columnCount })), { columnCount })

  expect(lines.find((line) => /^<=+>$/.test(line))).toHaveLength(columnCount)
})
