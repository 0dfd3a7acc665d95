import type { PaymentMode } from "@/lib/records"

export const PAYMENT_MODE_LABELS: Record<PaymentMode, string> = {
  upi: "UPI",
  card: "Card",
  cash: "Cash",
}
