import memoize from "lodash/memoize"

import type { PrintDelivery, PrinterTransport } from "@/adapters/types"
import { formatPrinterAddress } from "@/lib/printers"
import type { Printer, PrinterStatus } from "@/lib/records"

import { decodeTicket } from "../../dev/printer-simulator/ticket-decoder"

type FakePrinter = {
  /** `interrupted` prints the ticket but reports an uncertain outcome. */
  status: PrinterStatus
  /** The text of each ticket that the printer has received. */
  tickets: string[]
  /** If set, `send` resolves this long after the printer has received the ticket. */
  delayMs: number
}

export function createFakePrinterTransport() {
  const getPrinter = memoize(
    (_address: Pick<Printer, "host" | "port">): FakePrinter => ({
      status: "ready",
      tickets: [],
      delayMs: 0,
    }),
    formatPrinterAddress,
  )

  const transport: PrinterTransport = {
    queryStatus: async (host, port) => getPrinter({ host, port }).status,

    async send(host, port, bytes) {
      const { status, tickets, delayMs } = getPrinter({ host, port })
      const outcome = getOutcome(status)
      if (outcome !== "failed") tickets.push(decodeTicket(bytes).lines.join("\n"))
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs))
      return { outcome, printerStatus: status }
    },
  }
  return { ...transport, getPrinter }
}

function getOutcome(status: PrinterStatus): PrintDelivery["outcome"] {
  if (status === "interrupted") return "uncertain"
  return ["ready", "paperLow", "unknown"].includes(status) ? "printed" : "failed"
}
