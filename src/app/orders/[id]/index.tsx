import type { NavigationProp } from "@react-navigation/native"
import { router, useLocalSearchParams, useNavigation } from "expo-router"
import { useEffect } from "react"

import { ClosedOrderScreen } from "@/components/order/closed-order-screen"
import { OrderScreen } from "@/components/order/order-screen"
import { useOutletStore } from "@/hooks/use-stores"
import type { Order } from "@/lib/records"
import { selectOrderView } from "@/store/selectors"
import { isOrderActive } from "@/store/views"

/** `type` and `tableId` describe an order that does not exist yet. */
type OrderParams = { id: string; type?: Order["type"]; tableId?: string }

export default function OrderRoute() {
  const { id, type, tableId = null } = useLocalSearchParams<OrderParams>()
  // Another device may occupy the table while this screen is open.
  const order = useOutletStore(
    (state) => selectOrderView(state, id) ?? state.tableViews[tableId ?? ""]?.orders[0],
  )
  const savedOrderId = useOutletStore((state) => state.orders[order?.id ?? ""]?.id)
  const navigation = useNavigation<NavigationProp<{ order: OrderParams }>>()

  // Once saved, the order is identified by its id alone. Its table may later seat another party.
  useEffect(() => {
    if (!savedOrderId || !type) return
    navigation.setParams({ id: savedOrderId, type: undefined, tableId: undefined })
  }, [navigation, savedOrderId, type])

  // The store forgets a closed order after a few minutes.
  const isClosed = order ? !isOrderActive(order) : !type
  if (isClosed) return <ClosedOrderScreen />

  return (
    <OrderScreen
      target={{ orderId: order?.id ?? id, tableId: order ? order.tableId : tableId }}
      onOpenOrder={(orderId) => router.setParams({ id: orderId })}
      onLeave={() => router.dismissTo("/floor")}
    />
  )
}
