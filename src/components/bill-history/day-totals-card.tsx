import { View } from "react-native"

import { AmountRow } from "@/components/bill/amount-row"
import { Card } from "@/components/ui/card"
import { Divider } from "@/components/ui/divider"
import { useOutlet } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import { PAYMENT_MODE_LABELS } from "@/lib/payment-modes"
import type { Schemas } from "@/lib/records"

type DayTotalsCardProps = { totals: Schemas["SalesTotalsResponse"] }

export function DayTotalsCard({ totals }: DayTotalsCardProps) {
  const { currency } = useOutlet()
  const hasRefunds = totals.refundCount > 0
  const billCountText = formatCount(totals.billCount, "settled bill")
  const refundRows = [
    { label: billCountText, amount: totals.sales },
    { label: formatCount(totals.refundCount, "refund"), amount: `-${totals.refunds}` },
  ]

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <AmountRow
          label={hasRefunds ? "Net sales" : "Sales"}
          description={hasRefunds ? undefined : billCountText}
          amount={totals.netSales}
          currency={currency}
          textClassName="font-bold text-xl"
        />
        {hasRefunds &&
          refundRows.map((row) => (
            <AmountRow
              key={row.label}
              {...row}
              currency={currency}
              textClassName="text-sm text-muted"
            />
          ))}
      </View>
      <Divider />
      <View className="gap-1">
        {totals.payments.map(({ mode, amount }) => (
          <AmountRow
            key={mode}
            label={PAYMENT_MODE_LABELS[mode]}
            amount={amount}
            currency={currency}
          />
        ))}
      </View>
    </Card>
  )
}
