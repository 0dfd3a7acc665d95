import { router, useLocalSearchParams } from "expo-router"

import { CheckoutScreen } from "@/components/bill/checkout-screen"
import { VoidedBillNotice } from "@/components/bill/voided-bill-notice"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { SkeletonList } from "@/components/ui/skeleton-list"
import { useStoredCheckoutDraft } from "@/hooks/use-checkout-draft"
import { useOutletStore } from "@/hooks/use-stores"
import { listActiveLines } from "@/store/order-lines"
import { selectOrderBill, selectOrderView } from "@/store/selectors"
import { isOrderActive } from "@/store/views"

export default function BillScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const order = useOutletStore((state) => selectOrderView(state, id))
  const hasBill = useOutletStore((state) => selectOrderBill(state, id) !== undefined)
  const orderId = order?.id ?? id
  const storedDraft = useStoredCheckoutDraft(orderId)

  const isActive = order !== undefined && isOrderActive(order)
  const isBillable = isActive && listActiveLines(order).length > 0
  if (!order || !(isBillable || hasBill)) {
    return (
      <Screen title="Bill">
        <VoidedBillNotice orderId={orderId} />
        <EmptyState
          icon="receipt-outline"
          title="Nothing to bill"
          message={isActive ? "This order has no items." : "This order is closed."}
          action={{ label: "Back to Floor", onPress: () => router.dismissTo("/floor") }}
        />
      </Screen>
    )
  }
  if (!storedDraft) {
    return (
      <Screen title="Bill">
        <SkeletonList rowCount={2} />
      </Screen>
    )
  }
  return <CheckoutScreen key={order.id} order={order} initialDraft={storedDraft} />
}
