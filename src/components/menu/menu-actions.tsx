import { router } from "expo-router"

import { OverflowMenu } from "@/components/ui/overflow-menu"
import { useCsvSharing } from "@/hooks/use-csv-sharing"
import { useServices } from "@/providers/services-provider"

export function MenuActions() {
  const { api } = useServices()
  const sharing = useCsvSharing("menu.csv", () => api.download("/menu-items/export"))
  return (
    <OverflowMenu
      items={[
        {
          label: "Import spreadsheet",
          icon: "cloud-upload-outline",
          onPress: () => router.push("/settings/menu/import"),
        },
        {
          label: "Export spreadsheet",
          icon: "share-outline",
          isDisabled: sharing.isDisabled,
          onPress: () => sharing.run(),
        },
        {
          label: "Options",
          icon: "options-outline",
          onPress: () => router.push("/settings/options"),
        },
      ]}
    />
  )
}
