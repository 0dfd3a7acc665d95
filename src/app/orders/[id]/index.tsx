import { router, useLocalSearchParams } from "expo-router"
import { useState } from "react"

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
  // The store forgets a closed order after a few minutes; its id must not start a new one.
  const [wasClosed, setWasClosed] = useState(false)
  if (order && !isOrderActive(order) && !wasClosed) setWasClosed(true)
  if (wasClosed || (!order && !type)) return <ClosedOrderScreen />

  return (
    <OrderScreen
      target={{ orderId: order?.id ?? id, tableId: order ? order.tableId : tableId }}
      onOpenOrder={(orderId) => router.setParams({ id: orderId })}
      onLeave={() => router.dismissTo("/floor")}
    />
  )
}
