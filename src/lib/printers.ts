import type { Printer } from "@/lib/records"

export type ColumnCount = Printer["columnCount"]
type PrinterAddress = Pick<Printer, "host" | "port">

export const COLUMN_COUNTS = [32, 48, 42] as const

/** The width of a character in the default font of an ESC/POS printer. */
export const DOTS_PER_COLUMN = 12

export const PAPER_LABELS: Record<ColumnCount, string> = {
  32: "58 mm",
  42: "80 mm narrow",
  48: "80 mm",
}

export const PRINTER_ROLE_LABELS: Record<Printer["role"], string> = {
  kitchen: "Kitchen",
  counter: "Counter",
}

export const DEFAULT_PRINTER_PORT = 9100

export function formatPrinterAddress({ host, port }: PrinterAddress): string {
  return `${host}:${port}`
}

export function hasSameAddress(first: PrinterAddress, second: PrinterAddress): boolean {
  return first.host === second.host && first.port === second.port
}
