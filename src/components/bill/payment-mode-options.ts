import type { IconName } from "@/components/ui/icon"
import { paymentModeRule } from "@/lib/checkout-forms"
import { PAYMENT_MODE_LABELS } from "@/lib/payment-modes"
import type { PaymentMode } from "@/lib/records"

const PAYMENT_MODE_ICONS: Record<PaymentMode, IconName> = {
  upi: "qr-code-outline",
  card: "card-outline",
  cash: "cash-outline",
}

export const PAYMENT_MODE_OPTIONS = paymentModeRule.options.map((mode) => ({
  value: mode,
  label: PAYMENT_MODE_LABELS[mode],
  icon: PAYMENT_MODE_ICONS[mode],
}))
