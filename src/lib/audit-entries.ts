import { formatMoney, toMinorUnits } from "@/lib/money"
import { PAYMENT_MODE_LABELS } from "@/lib/payment-modes"
import type { Currency, Schemas } from "@/lib/records"
import { ROLE_NAMES } from "@/lib/roles"
import type { Tone } from "@/lib/theme"

export type AuditAction = Schemas["AuditAction"]
export type AuditEntry = Schemas["AuditEntryResponse"]

export const AUDIT_ACTION_STYLES: Record<AuditAction, { label: string; tone: Tone }> = {
  lineCancelled: { label: "Item cancelled", tone: "warning" },
  discountApplied: { label: "Discount", tone: "info" },
  billVoided: { label: "Bill voided", tone: "danger" },
  billWrittenOff: { label: "Written off", tone: "danger" },
  billReopened: { label: "Bill reopened", tone: "warning" },
  billReprinted: { label: "Bill reprinted", tone: "neutral" },
  paymentCorrected: { label: "Payment corrected", tone: "info" },
  priceChanged: { label: "Price changed", tone: "neutral" },
  roleChanged: { label: "Role changed", tone: "neutral" },
}

const VALUE_LABELS: Record<string, string> = {
  ...PAYMENT_MODE_LABELS,
  ...ROLE_NAMES,
  pending: "Waiting for approval",
  removed: "Removed",
}

/** "₹120.00 to ₹140.00" or "Cash to UPI". Returns null for an entry without two values. */
export function formatValueChange(
  { action, oldValue, newValue }: Pick<AuditEntry, "action" | "oldValue" | "newValue">,
  currency: Currency,
): string | null {
  if (oldValue === null || newValue === null) return null

  const formatValue = (value: string) =>
    action === "priceChanged"
      ? formatMoney(toMinorUnits(value), currency)
      : (VALUE_LABELS[value] ?? value)
  return `${formatValue(oldValue)} to ${formatValue(newValue)}`
}
