import { router } from "expo-router"
import { Pressable, View } from "react-native"

import { TABLE_STYLES } from "@/components/floor/table-styles"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard"
import { useOutlet, useOutletStore } from "@/hooks/use-stores"
import { formatCount, formatDuration, getElapsedMinutes } from "@/lib/formatters"
import { formatCompactMoney } from "@/lib/money"
import { useAdapters } from "@/providers/adapters-provider"
import { selectRunningTotal } from "@/store/order-selectors"
import type { TableView } from "@/store/views"

const MAX_LARGE_LABEL_LENGTH = 4

export type TableTileProps = { tableView: TableView; hasReadyFood: boolean; serverTime: number }

function describeProgress(tableView: TableView, serverTime: number): string {
  if (tableView.hasRejectedWrite) return "Not synced"
  if (tableView.hasQueuedKot) return "Queued"
  if (tableView.openedAt === null) return formatCount(tableView.table.seats, "seat")
  if (tableView.state === "billed") return "Billed"
  return formatDuration(getElapsedMinutes(tableView.openedAt, serverTime))
}

export function TableTile({ tableView, hasReadyFood, serverTime }: TableTileProps) {
  const { createUuid } = useAdapters()
  const { currency } = useOutlet()
  const { table, state, orders, hasQueuedKot, hasRejectedWrite } = tableView
  const amount = useOutletStore((outletState) => selectRunningTotal(outletState, orders))
  const { label: stateLabel, tileClassName, textClassName } = TABLE_STYLES[state]
  const headline = state === "free" ? stateLabel : formatCompactMoney(amount, currency)
  const progress = describeProgress(tableView, serverTime)
  const spokenParts = new Set([
    stateLabel,
    headline,
    progress,
    ...(hasReadyFood ? ["Food ready"] : []),
  ])

  const openOrder = useDoubleTapGuard(() => {
    const [order] = orders
    router.push(
      order ? `/orders/${order.id}` : `/orders/${createUuid()}?type=dineIn&tableId=${table.id}`,
    )
  })

  return (
    <Pressable
      role="button"
      aria-label={[table.label, ...spokenParts].join(", ")}
      onPress={openOrder}
      className={`min-h-[104px] grow justify-between gap-1 rounded-xl border p-3 active:opacity-70 ${tileClassName}`}
    >
      <View className="flex-row items-start">
        <Text
          numberOfLines={3}
          className={`flex-1 font-bold ${table.label.length > MAX_LARGE_LABEL_LENGTH ? "leading-5" : "text-xl leading-6"} ${textClassName}`}
        >
          {table.label}
        </Text>
        {hasRejectedWrite && <Icon name="alert-circle" color="on-danger" />}
        {hasQueuedKot && <Icon name="cloud-upload-outline" color="on-secondary" />}
        {hasReadyFood && <Icon name="notifications" color="on-success" />}
      </View>
      <View>
        <Text
          numberOfLines={1}
          adjustsFontSizeToFit
          className={`font-semibold leading-5 ${textClassName}`}
        >
          {headline}
        </Text>
        <Text className={`text-sm ${textClassName}`}>{progress}</Text>
      </View>
    </Pressable>
  )
}
