import sortBy from "lodash/sortBy"
import sumBy from "lodash/sumBy"
import { View } from "react-native"

import { AmountRow } from "@/components/bill/amount-row"
import { Card } from "@/components/ui/card"
import { toMinorUnits } from "@/lib/money"
import { PAYMENT_MODE_LABELS } from "@/lib/payment-modes"
import type { Currency, Schemas } from "@/lib/records"

type PaymentTotal = Schemas["PaymentTotal"]

type PaymentModesCardProps = { payments: PaymentTotal[]; currency: Currency }

/** A refund can make a mode negative. */
function getBarAmount(payment: PaymentTotal): number {
  return Math.max(0, toMinorUnits(payment.amount))
}

export function PaymentModesCard({ payments, currency }: PaymentModesCardProps) {
  const fullBarAmount = Math.max(1, sumBy(payments, getBarAmount))

  return (
    <Card title="Payments">
      <View className="gap-2.5">
        {sortBy(payments, (payment) => -getBarAmount(payment)).map((payment) => (
          <View key={payment.mode} className="gap-1">
            <AmountRow
              label={PAYMENT_MODE_LABELS[payment.mode]}
              amount={payment.amount}
              currency={currency}
            />
            <View
              className="h-1.5 rounded-full bg-accent"
              style={{ width: `${(100 * getBarAmount(payment)) / fullBarAmount}%` }}
            />
          </View>
        ))}
      </View>
    </Card>
  )
}
