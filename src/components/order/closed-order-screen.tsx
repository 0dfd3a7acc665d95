import { router } from "expo-router"

import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"

export function ClosedOrderScreen() {
  return (
    <Screen title="Order">
      <EmptyState
        icon="checkmark-done"
        title="This order is closed"
        message="It was settled or cancelled. Start a new order from Floor."
        action={{ label: "Back to Floor", onPress: () => router.dismissTo("/floor") }}
      />
    </Screen>
  )
}
