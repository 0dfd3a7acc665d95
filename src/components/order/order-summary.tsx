import { Pressable, View } from "react-native"

import { OrderProgressPill } from "@/components/order/order-progress-pill"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useOutlet, useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import { formatCompactMoney } from "@/lib/money"
import { countItems, isLineLocked, isLineUnsent, sumLineAmounts } from "@/store/order-lines"
import { selectCurrentKot } from "@/store/order-selectors"
import type { OrderView } from "@/store/views"

type OrderSummaryProps = { order: OrderView; isExpanded: boolean; onToggle(): void }

/** Counts the sent and unsent items, and switches between the menu and the order's lines. */
export function OrderSummary({ order, isExpanded, onToggle }: OrderSummaryProps) {
  const { currency } = useOutlet()
  const kot = useOutletStore((state) => selectCurrentKot(state, order))
  const sentCount = countItems(order.lines.filter(isLineLocked))
  const unsentLines = order.lines.filter(isLineUnsent)
  const heldCount = countItems(unsentLines.filter((line) => line.held))
  const unsentDetail =
    heldCount > 0
      ? `${heldCount} on hold`
      : formatCompactMoney(sumLineAmounts(unsentLines), currency)

  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      accessibilityHint={isExpanded ? "Shows the menu" : "Shows the order"}
      onPress={onToggle}
      className="-mt-1 min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1 gap-0.5">
        {(sentCount > 0 || unsentLines.length === 0) && (
          <View className="flex-row items-center gap-2">
            <Icon name="lock-closed-outline" size={18} color="muted" />
            <Text className="flex-1">
              {formatCount(sentCount, "item")} sent{kot?.number ? ` · KOT ${kot.number}` : ""}
            </Text>
            <OrderProgressPill order={order} />
          </View>
        )}
        {unsentLines.length > 0 && (
          <View className="flex-row items-center gap-2">
            <Icon name="create-outline" size={18} />
            <Text className="flex-1 font-semibold">
              {formatCount(countItems(unsentLines), "item")} not sent · {unsentDetail}
            </Text>
          </View>
        )}
      </View>
      <Icon name={isExpanded ? "chevron-down" : "chevron-up"} />
    </Pressable>
  )
}
