import { router } from "expo-router"
import { useState } from "react"
import { View } from "react-native"

import { NoOpenOrders } from "@/components/floor/no-open-orders"
import { OpenOrderRow } from "@/components/floor/open-order-row"
import { Chip } from "@/components/ui/chip"
import { Sheet } from "@/components/ui/sheet"
import { useOutletStore } from "@/hooks/use-stores"
import { selectActiveOrders } from "@/store/selectors"

type OpenOrdersButtonProps = { excludedOrderId: string }

export function OpenOrdersButton({ excludedOrderId }: OpenOrdersButtonProps) {
  const orders = useOutletStore(selectActiveOrders).filter(({ id }) => id !== excludedOrderId)
  const [isOpen, setIsOpen] = useState(false)

  function openOrder(orderId: string) {
    setIsOpen(false)
    router.push(`/orders/${orderId}`)
  }

  return (
    <View className="pr-2">
      <Chip
        icon="bag-handle-outline"
        label={`Open (${orders.length})`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Open orders" onClose={() => setIsOpen(false)}>
          {orders.length === 0 && <NoOpenOrders />}
          <View className="gap-2">
            {orders.map((order) => (
              <OpenOrderRow key={order.id} order={order} onOpenOrder={openOrder} />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  )
}
