import type { PrinterStatus } from "@/lib/records"

type StatusText = { label: string; problem?: string; remedy?: string }

export const PRINTER_STATUS_TEXTS: Record<PrinterStatus, StatusText> = {
  unknown: { label: "Not tested" },
  ready: { label: "Ready" },
  paperLow: { label: "Paper low", problem: "is low on paper", remedy: "Keep a new roll ready." },
  paperOut: { label: "Out of paper", problem: "is out of paper", remedy: "Load a new roll." },
  coverOpen: { label: "Cover open", problem: "has its cover open", remedy: "Close the cover." },
  unreachable: {
    label: "Not reachable",
    problem: "can't be reached",
    remedy: "Check its power, network and IP address.",
  },
  interrupted: {
    label: "Disconnected",
    problem: "disconnected while printing",
    remedy: "Check its cable or Wi-Fi signal.",
  },
  error: {
    label: "Needs a check",
    problem: "reports an error",
    remedy: "Clear any paper jam, then switch it off and on.",
  },
}

/** "Kitchen printer is out of paper", whether it is named "Kitchen" or "Kitchen printer". */
export function describePrinterProblem(printerName: string, status: PrinterStatus): string {
  const subject = /printer/i.test(printerName) ? printerName : `${printerName} printer`
  return `${subject} ${PRINTER_STATUS_TEXTS[status].problem ?? "didn't print"}`
}
