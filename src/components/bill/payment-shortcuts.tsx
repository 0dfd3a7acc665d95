import { View } from "react-native"

import { Chip } from "@/components/ui/chip"
import { useOutlet } from "@/hooks/use-stores"
import type { PaymentRowValues } from "@/lib/checkout-forms"
import { formatCompactMoney } from "@/lib/money"
import { listCashSuggestions } from "@/lib/payment-amounts"

type PaymentShortcutsProps = {
  payment: PaymentRowValues
  exactAmount: number
  onSelectAmount(amount: number): void
  onAddReference(): void
}

export function PaymentShortcuts({
  payment,
  exactAmount,
  onSelectAmount,
  onAddReference,
}: PaymentShortcutsProps) {
  const { currency } = useOutlet()
  const isCash = payment.mode === "cash"

  return (
    <View className="-mb-1 flex-row flex-wrap gap-x-1.5">
      <Chip
        label="Exact"
        isDisabled={exactAmount === 0}
        onPress={() => onSelectAmount(exactAmount)}
      />
      {isCash &&
        listCashSuggestions(exactAmount, currency).map((amount) => (
          <Chip
            key={amount}
            label={formatCompactMoney(amount, currency)}
            onPress={() => onSelectAmount(amount)}
          />
        ))}
      {!isCash && payment.reference === null && (
        <Chip icon="add" label="Reference" onPress={onAddReference} />
      )}
    </View>
  )
}
