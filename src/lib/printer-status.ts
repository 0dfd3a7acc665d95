import type { PrinterStatus } from "@/lib/records"

const PROBLEM_DESCRIPTIONS: Partial<Record<PrinterStatus, string>> = {
  paperLow: "is low on paper",
  paperOut: "is out of paper",
  coverOpen: "has its cover open",
  unreachable: "can't be reached",
  interrupted: "disconnected while printing",
  error: "reports an error",
}

/** "Kitchen printer is out of paper", whether it is named "Kitchen" or "Kitchen printer". */
export function describePrinterProblem(printerName: string, status: PrinterStatus): string {
  const subject = /printer/i.test(printerName) ? printerName : `${printerName} printer`
  return `${subject} ${PROBLEM_DESCRIPTIONS[status] ?? "didn't print"}`
}
