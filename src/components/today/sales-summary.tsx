import { View } from "react-native"

import { HourlySalesChart } from "@/components/today/hourly-sales-chart"
import { PaymentModesCard } from "@/components/today/payment-modes-card"
import { SummaryTile } from "@/components/today/summary-tile"
import { Card } from "@/components/ui/card"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { useOutlet, useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import { formatMoney, toMinorUnits } from "@/lib/money"
import type { Schemas } from "@/lib/records"
import { formatRoundedMoney, formatSeconds } from "@/lib/report-format"
import { selectActiveOrders } from "@/store/selectors"

type SalesSummaryProps = { summary: Schemas["SalesSummaryResponse"]; isPastDate: boolean }

function formatAverageDuration(secondCount: number | null): string {
  return secondCount === null ? "–" : formatSeconds(secondCount)
}

export function SalesSummary({ summary, isPastDate }: SalesSummaryProps) {
  const { currency } = useOutlet()
  const openOrderCount = useOutletStore((state) => selectActiveOrders(state).length)
  const refundsText = formatMoney(toMinorUnits(summary.refunds), currency)

  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <SummaryTile
          label="Sales"
          value={formatRoundedMoney(summary.netSales, currency)}
          icon="cash-outline"
          tone="success"
        />
        <SummaryTile
          label="Bills"
          value={`${summary.billCount}`}
          icon="receipt-outline"
          tone="info"
        />
      </View>
      <View className="flex-row gap-3">
        <SummaryTile
          label={isPastDate ? "Open now" : "Open orders"}
          value={`${openOrderCount}`}
          icon="time-outline"
          tone="warning"
        />
        <SummaryTile
          label="Average bill"
          value={formatRoundedMoney(summary.averageBill, currency)}
          icon="stats-chart-outline"
          tone="danger"
        />
      </View>
      {summary.refundCount > 0 && (
        <Notice
          tone="neutral"
          message={`Sales are after ${formatCount(summary.refundCount, "refund")} of ${refundsText}.`}
        />
      )}
      {summary.hourlySales.length === 0 ? (
        <Card title={isPastDate ? "No sales on this day" : "No sales yet"}>
          <Text className="text-muted">Sales by hour appear here as bills are settled.</Text>
        </Card>
      ) : (
        <HourlySalesChart hourlySales={summary.hourlySales} currency={currency} />
      )}
      {summary.payments.some(({ amount }) => toMinorUnits(amount) !== 0) && (
        <PaymentModesCard payments={summary.payments} currency={currency} />
      )}
      <View className="flex-row gap-3">
        <SummaryTile
          label="Table turnover"
          value={formatAverageDuration(summary.tableTurnoverSeconds)}
          icon="sync-outline"
          tone="brand"
        />
        <SummaryTile
          label="KOT to ready"
          value={formatAverageDuration(summary.kitchenTimeSeconds)}
          icon="flame-outline"
          tone="brand"
        />
      </View>
    </View>
  )
}
