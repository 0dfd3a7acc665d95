import { StatusPill } from "@/components/ui/status-pill"
import { getBillStatusLabel } from "@/lib/bill-status"
import type { Bill } from "@/lib/records"
import type { Tone } from "@/lib/theme"

const STATUS_TONES: Record<Bill["status"], Tone> = {
  unpaid: "warning",
  settled: "success",
  void: "danger",
}

type BillStatusPillProps = { bill: Bill }

export function BillStatusPill({ bill }: BillStatusPillProps) {
  return <StatusPill label={getBillStatusLabel(bill)} tone={STATUS_TONES[bill.status]} />
}
