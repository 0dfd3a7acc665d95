import type { PropsWithChildren } from "react"
import { View } from "react-native"

import { AmountRow } from "@/components/bill/amount-row"
import { BillLines } from "@/components/bill/bill-lines"
import { Card } from "@/components/ui/card"
import { Divider } from "@/components/ui/divider"
import { type BillAmounts, type BillFormat, listTotalRows } from "@/lib/bill-totals"

type BillSummaryProps = PropsWithChildren<{
  amounts: BillAmounts
  format: BillFormat
  isCollapsible?: boolean
}>

export function BillSummary({ amounts, format, isCollapsible, children }: BillSummaryProps) {
  const { currency } = format

  return (
    <Card className="gap-3">
      <BillLines lines={amounts.lines} currency={currency} isCollapsible={isCollapsible} />
      <Divider />
      <View className="gap-1">
        {listTotalRows(amounts, format).map((row, index) => (
          <AmountRow key={index} {...row} currency={currency} textClassName="text-sm text-muted" />
        ))}
        <AmountRow
          label="Total"
          amount={amounts.total}
          currency={currency}
          textClassName="font-bold text-2xl"
        />
      </View>
      {children}
    </Card>
  )
}
