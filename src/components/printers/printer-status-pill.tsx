import { StatusPill } from "@/components/ui/status-pill"
import { PRINTER_STATUS_TEXTS } from "@/lib/printer-status"
import type { PrinterStatus } from "@/lib/records"
import type { Tone } from "@/lib/theme"

const STATUS_TONES: Record<PrinterStatus, Tone> = {
  unknown: "neutral",
  ready: "success",
  paperLow: "warning",
  paperOut: "danger",
  coverOpen: "danger",
  unreachable: "danger",
  interrupted: "danger",
  error: "danger",
}

type PrinterStatusPillProps = { status: PrinterStatus }

export function PrinterStatusPill({ status }: PrinterStatusPillProps) {
  return <StatusPill label={PRINTER_STATUS_TEXTS[status].label} tone={STATUS_TONES[status]} />
}
