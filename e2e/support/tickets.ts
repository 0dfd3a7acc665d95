import type { SimulatedPrinter } from "../../dev/printer-simulator/simulated-printer"

export function listTicketTexts(printer: SimulatedPrinter): string[] {
  return printer.tickets.map((ticket) => ticket.lines.join("\n"))
}
