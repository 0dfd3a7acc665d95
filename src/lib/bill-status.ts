import type { Bill } from "@/lib/records"

export const BILL_STATUS_LABELS: Record<Bill["status"], string> = {
  unpaid: "Unpaid",
  settled: "Settled",
  void: "Void",
}

export function getBillStatusLabel(bill: Bill): string {
  if (bill.isWrittenOff) return "Written off"
  return bill.refundBusinessDate ? "Refunded" : BILL_STATUS_LABELS[bill.status]
}

/** "Meera voided bill 12: Wrong table" */
export function describeVoid({ number, isWrittenOff, voidedByName, voidReason }: Bill): string {
  return `${voidedByName} ${isWrittenOff ? "wrote off" : "voided"} bill ${number}: ${voidReason}`
}
