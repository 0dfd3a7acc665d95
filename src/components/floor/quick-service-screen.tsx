import { router } from "expo-router"
import { useState } from "react"

import { SettlementBanner } from "@/components/bill/settlement-banner"
import { OpenOrdersButton } from "@/components/floor/open-orders-button"
import { OrderScreen } from "@/components/order/order-screen"
import { useOutletStore } from "@/hooks/use-stores"
import { useAdapters } from "@/providers/adapters-provider"
import { selectOrderView } from "@/store/selectors"

/** The Floor of an outlet without tables: the menu, always ready for the next takeaway. */
export function QuickServiceScreen() {
  const { createUuid } = useAdapters()
  const [orderId, setOrderId] = useState(createUuid)
  const status = useOutletStore((state) => selectOrderView(state, orderId)?.status ?? "open")
  const startNextOrder = () => setOrderId(createUuid())
  if (status !== "open") startNextOrder()

  return (
    <OrderScreen
      key={orderId}
      isQuickService
      target={{ orderId, tableId: null }}
      banner={<SettlementBanner />}
      headerAction={<OpenOrdersButton excludedOrderId={orderId} />}
      onOpenOrder={(otherOrderId) => router.push(`/orders/${otherOrderId}`)}
      onLeave={startNextOrder}
    />
  )
}
