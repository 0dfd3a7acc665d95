import { Pressable, View } from "react-native"

import { StatusPill } from "@/components/ui/status-pill"
import { Text } from "@/components/ui/text"
import { type DayClose, describeCashDifference, formatPeriod } from "@/lib/day-close"
import { formatCount } from "@/lib/formatters"
import { formatMoney, toMinorUnits } from "@/lib/money"

type DayCloseRowProps = { dayClose: DayClose; onPress(): void }

export function DayCloseRow({ dayClose, onPress }: DayCloseRowProps) {
  const { currency, totals, closedByName, cashDifference } = dayClose.summary

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="gap-1 rounded-xl border border-border bg-card px-4 py-3 active:bg-subtle"
    >
      <View className="flex-row gap-3">
        <Text className="flex-1 font-semibold">{formatPeriod(dayClose)}</Text>
        <Text className="font-semibold">
          {formatMoney(toMinorUnits(totals.netSales), currency)}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Text numberOfLines={1} className="flex-1 text-sm text-muted">
          {formatCount(totals.billCount, "bill")} · {closedByName}
        </Text>
        <StatusPill {...describeCashDifference(toMinorUnits(cashDifference), currency)} />
      </View>
    </Pressable>
  )
}
