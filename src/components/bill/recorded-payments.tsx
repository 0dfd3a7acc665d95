import { useState } from "react"
import { View } from "react-native"

import { AmountRow } from "@/components/bill/amount-row"
import { CorrectPaymentSheet } from "@/components/bill/correct-payment-sheet"
import { Card } from "@/components/ui/card"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useMembership } from "@/hooks/use-stores"
import { formatMoney, toMinorUnits } from "@/lib/money"
import { PAYMENT_MODE_LABELS } from "@/lib/payment-modes"
import type { Bill, Payment } from "@/lib/records"

function describePayment({ voided, reference }: Payment): string | undefined {
  if (voided) return "Entered by mistake"
  return reference ? `Ref. ${reference}` : undefined
}

type RecordedPaymentsProps = { bill: Bill }

export function RecordedPayments({ bill }: RecordedPaymentsProps) {
  const canCorrect = useMembership().role === "owner" && bill.status === "settled"
  const [selectedPayment, setSelectedPayment] = useState<Payment | null>(null)
  const { currency } = bill.header
  const change = toMinorUnits(bill.changeAmount)

  return (
    <Card title="Payments" className="gap-1">
      {bill.payments.map((payment) => (
        <View key={payment.id} className={`flex-row items-center ${canCorrect ? "-mr-3" : ""}`}>
          <View className="flex-1">
            <AmountRow
              label={PAYMENT_MODE_LABELS[payment.mode]}
              description={describePayment(payment)}
              amount={payment.amount}
              currency={currency}
              textClassName={payment.voided ? "text-muted line-through" : "font-medium"}
            />
          </View>
          {canCorrect && (
            <IconButton
              icon="create-outline"
              label={`Correct ${PAYMENT_MODE_LABELS[payment.mode]} payment`}
              color="primary"
              isDisabled={payment.voided}
              onPress={() => setSelectedPayment(payment)}
            />
          )}
        </View>
      ))}
      {change > 0 && (
        <Text className="text-sm text-muted">{formatMoney(change, currency)} given as change</Text>
      )}
      {selectedPayment && (
        <CorrectPaymentSheet
          payment={selectedPayment}
          currency={currency}
          onClose={() => setSelectedPayment(null)}
        />
      )}
    </Card>
  )
}
