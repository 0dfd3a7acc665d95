import { View } from "react-native"

import { UpiQrButton } from "@/components/bill/upi-qr-button"
import { FormAmountField } from "@/components/ui/form-amount-field"
import { FormTextField } from "@/components/ui/form-text-field"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import type { PaymentForm } from "@/hooks/use-checkout-draft"
import { useOutlet } from "@/hooks/use-stores"
import type { PaymentRowValues } from "@/lib/checkout-forms"
import { parseTypedAmount } from "@/lib/money"
import { PAYMENT_MODE_LABELS } from "@/lib/payment-modes"

type PaymentRowProps = {
  control: PaymentForm["control"]
  index: number
  payment: PaymentRowValues
  caption?: string
  billNumber: number | null
  onFocus(): void
  onRemove(): void
}

export function PaymentRow({
  control,
  index,
  payment,
  caption,
  billNumber,
  onFocus,
  onRemove,
}: PaymentRowProps) {
  const { currency } = useOutlet()
  const modeLabel = PAYMENT_MODE_LABELS[payment.mode]

  return (
    <View className="gap-2">
      <View className="-mr-3 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center justify-between pr-1">
          <View>
            <Text className="font-semibold">{modeLabel}</Text>
            {caption !== undefined && <Text className="text-sm text-muted">{caption}</Text>}
          </View>
          {payment.mode === "upi" && (
            <UpiQrButton amount={parseTypedAmount(payment.amount) ?? 0} billNumber={billNumber} />
          )}
        </View>
        <FormAmountField
          control={control}
          name={`payments.${index}.amount`}
          label={`${modeLabel} amount`}
          isLabelHidden
          currency={currency}
          onFocus={onFocus}
          maxFontSizeMultiplier={1.2}
          className="w-36"
        />
        <IconButton
          icon="close"
          label={`Remove ${modeLabel} payment`}
          color="muted"
          onPress={onRemove}
        />
      </View>
      {payment.reference !== null && (
        <FormTextField
          control={control}
          name={`payments.${index}.reference`}
          label={`${modeLabel} reference`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </View>
  )
}
