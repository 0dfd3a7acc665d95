import { formatPrinterAddress, PAPER_LABELS, PRINTER_ROLE_LABELS } from "@/lib/printers"
import type { Printer } from "@/lib/records"

import { DIVIDER, type PrintDocument } from "./document"
import { createCaption, createHeading } from "./headings"

type TestedPrinter = Pick<Printer, "name" | "host" | "port" | "role" | "columnCount">

export function layoutTestPrint(printer: TestedPrinter): PrintDocument {
  return {
    title: "Test print",
    blocks: [
      createHeading("TEST PRINT", "large"),
      createHeading(printer.name, "normal"),
      DIVIDER,
      { type: "row", label: "Address", value: formatPrinterAddress(printer) },
      { type: "row", label: "Role", value: PRINTER_ROLE_LABELS[printer.role] },
      { type: "row", label: "Paper", value: PAPER_LABELS[printer.columnCount] },
      DIVIDER,
      { type: "text", text: `<${"=".repeat(printer.columnCount - 2)}>`, isBold: true },
      createCaption("The arrow should fill one line. If not, change the paper width in Parchi."),
    ],
  }
}
