import { z } from "zod"

import { createIntegerRule, labelRule } from "@/lib/form-rules"
import { MAX_LABEL_LENGTH } from "@/lib/limits"
import { COLUMN_COUNTS, DEFAULT_PRINTER_PORT, hasSameAddress } from "@/lib/printers"
import type { Printer } from "@/lib/records"

const MAX_PORT = 65_535
const NUMERIC_HOST_PATTERN = /^[\d.]+$/

/** Self-test pages pad octets ("192.168.001.087"), which a resolver would reject or read as octal. */
function removeOctetPadding(host: string): string {
  return NUMERIC_HOST_PATTERN.test(host) ? host.replace(/\b0+(?=\d)/g, "") : host
}

function isValidHost(host: string): boolean {
  const rule = NUMERIC_HOST_PATTERN.test(host) ? z.ipv4() : z.hostname()
  return rule.safeParse(host).success
}

const printerFields = z.object({
  name: labelRule,
  host: z
    .string()
    .trim()
    .overwrite(removeOctetPadding)
    .refine(isValidHost, "Enter an address like 192.168.1.50"),
  port: createIntegerRule(1, MAX_PORT),
  role: z.enum(["kitchen", "counter"]),
  columnCount: z.literal(COLUMN_COUNTS),
  stationId: z.string().nullable(),
})

export type PrinterFormValues = z.input<typeof printerFields>
export type PrinterSettings = z.output<typeof printerFields>

/** One printer may serve several roles or stations, but an identical entry would print twice. */
function isSameEntry(first: PrinterSettings, second: PrinterSettings): boolean {
  return (
    hasSameAddress(first, second) &&
    first.role === second.role &&
    first.stationId === second.stationId
  )
}

export function createPrinterSchema(otherPrinters: Printer[]) {
  return printerFields
    .transform((settings) => ({
      ...settings,
      stationId: settings.role === "kitchen" ? settings.stationId : null,
    }))
    .refine((settings) => !otherPrinters.some((printer) => isSameEntry(printer, settings)), {
      path: ["host"],
      message: "This printer is already added with the same role",
    })
}

export function toPrinterFormValues(printer: Partial<Printer>): PrinterFormValues {
  return {
    // A discovered printer's name can exceed the limit.
    name: printer.name?.slice(0, MAX_LABEL_LENGTH) ?? "",
    host: printer.host ?? "",
    port: String(printer.port ?? DEFAULT_PRINTER_PORT),
    role: printer.role ?? "kitchen",
    columnCount: printer.columnCount ?? 48,
    stationId: printer.stationId ?? null,
  }
}
