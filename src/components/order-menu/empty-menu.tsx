import { router } from "expo-router"

import { EmptyState } from "@/components/ui/empty-state"
import { useMembership } from "@/hooks/use-stores"

export function EmptyMenu() {
  const isOwner = useMembership().role === "owner"
  const editAction = { label: "Open Menu", onPress: () => router.push("/settings/menu") }

  return (
    <EmptyState
      icon="restaurant-outline"
      title="The menu is empty"
      message={isOwner ? "Add items to start taking orders." : "Ask the owner to add items."}
      action={isOwner ? editAction : undefined}
    />
  )
}
