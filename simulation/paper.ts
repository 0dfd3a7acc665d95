/** Reads a printer's output as the kitchen would. */

import type { Ticket } from "../dev/printer-simulator/simulated-printer"
import { findTag } from "./journal"

export type PaperLine = { tag: string; qty: number; name: string; optionNames: string[] }

export type PaperTicket = {
  printerName: string
  /** A cancel ticket has the tag of its reason, unless it withdraws a discarded KOT. */
  cancellationTag: string | undefined
  billNumber: number | undefined
  isCancel: boolean
  /** It is headed "REPRINT" or "POSSIBLE DUPLICATE". */
  isMarked: boolean
  isOffline: boolean
  isComplete: boolean
  lines: PaperLine[]
}

const KOT_LINE_PATTERN = /^(\d+) x (.+)\n((?:\+ .+\n)*)Note: (\[\d+\])/gm

export function readTicket(
  printerName: string,
  { lines: rows, isComplete }: Pick<Ticket, "lines" | "isComplete">,
): PaperTicket {
  const text = rows.join("\n")
  const billNumber = /^Bill (\d+) /m.exec(text)?.[1]
  const lines = [...text.matchAll(KOT_LINE_PATTERN)].map(
    ([, qty, name = "", optionRows = "", tag = ""]): PaperLine => ({
      tag,
      qty: Number(qty),
      name,
      optionNames: optionRows.match(/(?<=^\+ ).+/gm) ?? [],
    }),
  )
  return {
    printerName,
    cancellationTag: findTag(rows.find((row) => row.startsWith("Reason: ")) ?? ""),
    billNumber: billNumber === undefined ? undefined : Number(billNumber),
    isCancel: rows.includes("CANCEL"),
    isMarked: rows.includes("REPRINT") || rows.includes("POSSIBLE DUPLICATE"),
    isOffline: text.includes("KOT (offline)"),
    isComplete,
    lines,
  }
}
