import { View } from "react-native"

import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { useOutlet } from "@/hooks/use-stores"
import { ERROR_MESSAGES } from "@/lib/error-messages"
import { formatMoney } from "@/lib/money"
import type { PaymentBalance } from "@/lib/payment-amounts"
import { TONE_STYLES } from "@/lib/theme"

type BalanceBannerProps = { balance: PaymentBalance }

export function BalanceBanner({ balance }: BalanceBannerProps) {
  const { currency } = useOutlet()
  if (balance.status === "invalid") {
    return <Notice tone="warning" message="Enter each payment's amount, or remove the payment." />
  }
  if (balance.status === "nonCashExcess") {
    return <Notice message={ERROR_MESSAGES.payment_exceeds_total} />
  }

  const isCovered = balance.status === "covered"
  const amount = isCovered ? balance.change : balance.amountDue
  if (amount === 0) return null

  const label = isCovered ? "Change to give" : "Still to pay"
  const amountText = formatMoney(amount, currency)
  const { backgroundClassName, textClassName } = TONE_STYLES[isCovered ? "success" : "warning"]
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amountText}`}
      aria-live="polite"
      className={`flex-row flex-wrap items-center justify-between gap-x-3 rounded-xl px-4 py-2.5 ${backgroundClassName}`}
    >
      <Text className={`font-semibold ${textClassName}`}>{label}</Text>
      <Text className={`font-bold text-2xl ${textClassName}`}>{amountText}</Text>
    </View>
  )
}
