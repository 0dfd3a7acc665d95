import { memo } from "react"
import { Pressable, View } from "react-native"

import { OrderProgressPill } from "@/components/order/order-progress-pill"
import { Icon } from "@/components/ui/icon"
import { StatusPill } from "@/components/ui/status-pill"
import { Text } from "@/components/ui/text"
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard"
import { useOrderTitle } from "@/hooks/use-order-title"
import { useOutlet, useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import { formatCompactMoney } from "@/lib/money"
import { countItems, isLineUnsent, listActiveLines } from "@/store/order-lines"
import { selectRunningTotal } from "@/store/order-selectors"
import type { OrderView } from "@/store/views"

type OpenOrderRowProps = { order: OrderView; onOpenOrder(orderId: string): void }

function renderStatus(order: OrderView) {
  if (order.hasRejectedWrite) return <StatusPill label="Not synced" tone="danger" />
  if (order.status === "billed") return <StatusPill label="Billed" tone="info" />
  if (order.lines.some((line) => isLineUnsent(line) && !line.held)) {
    return <StatusPill label="Not sent" icon="create-outline" />
  }
  return <OrderProgressPill order={order} />
}

export const OpenOrderRow = memo(function OpenOrderRow({ order, onOpenOrder }: OpenOrderRowProps) {
  const { currency } = useOutlet()
  const title = useOrderTitle(order)
  const amount = useOutletStore((state) => selectRunningTotal(state, [order]))
  const titleParts = [title, order.parentOrderId && "Split", order.customerName]
  const itemCount = countItems(listActiveLines(order))
  const openOrder = useDoubleTapGuard(() => onOpenOrder(order.id))

  return (
    <Pressable
      role="button"
      onPress={openOrder}
      className="min-h-16 flex-row items-center gap-3 rounded-xl border border-border bg-card px-3 py-2 active:bg-subtle"
    >
      <Icon
        name={order.type === "takeaway" ? "bag-handle-outline" : "restaurant-outline"}
        size={22}
      />
      <View className="flex-1">
        <Text className="font-bold leading-5">{titleParts.filter(Boolean).join(" · ")}</Text>
        <Text className="text-sm text-muted">
          {formatCount(itemCount, "item")} · {formatCompactMoney(amount, currency)} ·{" "}
          {order.waiterName}
        </Text>
      </View>
      {renderStatus(order)}
    </Pressable>
  )
})
