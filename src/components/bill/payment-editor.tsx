import { useRef, useState } from "react"
import { useFieldArray, useWatch } from "react-hook-form"
import { View } from "react-native"

import { EqualShares } from "@/components/bill/equal-shares"
import { PaymentModeButton } from "@/components/bill/payment-mode-button"
import { PAYMENT_MODE_OPTIONS } from "@/components/bill/payment-mode-options"
import { PaymentRow } from "@/components/bill/payment-row"
import { PaymentShortcuts } from "@/components/bill/payment-shortcuts"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { Divider } from "@/components/ui/divider"
import { Text } from "@/components/ui/text"
import type { PaymentForm } from "@/hooks/use-checkout-draft"
import { MAX_PAYMENTS_PER_BILL } from "@/lib/limits"
import { parseTypedAmount, toDecimalString } from "@/lib/money"
import { getExactAmount } from "@/lib/payment-amounts"
import type { PaymentMode } from "@/lib/records"
import { useAdapters } from "@/providers/adapters-provider"

type PaymentEditorProps = {
  form: PaymentForm
  /** Minor units. Null until the server has computed it. */
  total: number | null
  billNumber: number | null
  /** Called once a new row has been laid out. */
  onRowAdded(): void
}

export function PaymentEditor({ form, total, billNumber, onRowAdded }: PaymentEditorProps) {
  const { createUuid } = useAdapters()
  const { control, setValue } = form
  const { fields, append, remove } = useFieldArray({ control, name: "payments" })
  const [shareCount, payments] = useWatch({ control, name: ["shareCount", "payments"] })
  const [selectedIndex, setSelectedIndex] = useState(fields.length - 1)
  const hasNewRowRef = useRef(false)
  const activeIndex = Math.min(selectedIndex, fields.length - 1)
  const amounts = payments.map((payment) => parseTypedAmount(payment.amount) ?? 0)
  const getRowAmount = (index: number) => getExactAmount(total ?? 0, shareCount, amounts, index)

  function addPayment(mode: PaymentMode) {
    const amount = getRowAmount(fields.length)
    append(
      {
        id: createUuid(),
        mode,
        amount: amount > 0 ? toDecimalString(amount) : "",
        reference: null,
      },
      { shouldFocus: false },
    )
    setSelectedIndex(fields.length)
    hasNewRowRef.current = true
  }

  function handleLayout() {
    if (hasNewRowRef.current) onRowAdded()
    hasNewRowRef.current = false
  }

  return (
    <Card className="gap-3 pt-1" onLayout={handleLayout}>
      <View className="-mb-3 -mr-3 min-h-14 flex-row items-center justify-between">
        <Text role="heading" className="font-bold text-lg">
          Payment
        </Text>
        {shareCount === 1 && fields.length === 0 && (
          <Button variant="text" label="Split equally" onPress={() => setValue("shareCount", 2)} />
        )}
      </View>
      {shareCount > 1 && total !== null && (
        <EqualShares
          total={total}
          shareCount={shareCount}
          onChange={(count) => setValue("shareCount", count)}
        />
      )}
      <View className="flex-row gap-2">
        {PAYMENT_MODE_OPTIONS.map(({ value, label, icon }) => (
          <PaymentModeButton
            key={value}
            label={label}
            icon={icon}
            isDisabled={total === null || fields.length >= MAX_PAYMENTS_PER_BILL}
            onPress={() => addPayment(value)}
          />
        ))}
      </View>
      {fields.map((field, index) => {
        const payment = payments[index] ?? field
        return (
          <View key={field.id} className="gap-2">
            {index > 0 && <Divider />}
            <PaymentRow
              control={control}
              index={index}
              payment={payment}
              caption={shareCount > 1 && index < shareCount ? `Guest ${index + 1}` : undefined}
              billNumber={billNumber}
              onFocus={() => setSelectedIndex(index)}
              onRemove={() => remove(index)}
            />
            {index === activeIndex && total !== null && (
              <PaymentShortcuts
                payment={payment}
                exactAmount={getRowAmount(index)}
                onSelectAmount={(amount) =>
                  setValue(`payments.${index}.amount`, toDecimalString(amount), {
                    shouldValidate: true,
                  })
                }
                onAddReference={() => setValue(`payments.${index}.reference`, "")}
              />
            )}
          </View>
        )
      })}
    </Card>
  )
}
