import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { formatMoney, toMinorUnits } from "@/lib/money"
import type { Currency } from "@/lib/records"

type AmountRowProps = {
  label: string
  description?: string
  /** One of the API's decimal strings. */
  amount: string
  currency: Currency
  textClassName?: string
}

export function AmountRow({ label, description, amount, currency, textClassName }: AmountRowProps) {
  const amountText = formatMoney(toMinorUnits(amount), currency)

  return (
    <View
      accessible
      role="group"
      aria-label={[label, description, amountText].filter(Boolean).join(" ")}
      className="flex-row gap-3"
    >
      <View className="flex-1">
        <Text className={textClassName}>{label}</Text>
        {description ? <Text className="text-sm text-muted">{description}</Text> : null}
      </View>
      <Text className={textClassName}>{amountText}</Text>
    </View>
  )
}
