import { View } from "react-native"
import { useShallow } from "zustand/react/shallow"

import { FilterChips } from "@/components/ui/filter-chips"
import { useOutlet, useOutletStore } from "@/hooks/use-stores"
import { formatCompactMoney } from "@/lib/money"
import { selectOrderParts } from "@/store/order-selectors"
import type { OrderView } from "@/store/views"

type OrderPartChipsProps = { order: OrderView; onOpenOrder(orderId: string): void }

/** Switches between the separately billed parts of a split order. */
export function OrderPartChips({ order, onOpenOrder }: OrderPartChipsProps) {
  const { currency } = useOutlet()
  const parts = useOutletStore(useShallow((state) => selectOrderParts(state, order)))
  if (parts.every((part) => part.id === order.id)) return null

  const options = parts.map((part, index) => ({
    value: part.id,
    label: `Part ${index + 1} · ${formatCompactMoney(part.subtotal, currency)}`,
    icon: part.status === "billed" ? ("receipt-outline" as const) : undefined,
  }))
  return (
    <View className="border-b border-border bg-card py-1">
      <FilterChips
        label="Parts of the bill"
        options={options}
        value={order.id}
        onChange={onOpenOrder}
      />
    </View>
  )
}
