import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { SkeletonList } from "@/components/ui/skeleton-list"
import { useSelectOutlet } from "@/hooks/use-select-outlet"
import { useIsOffline, useMembership } from "@/hooks/use-stores"
import { NETWORK_ERROR_MESSAGE } from "@/lib/error-messages"

/** Shown until this device has the outlet's first snapshot. */
export function OutletLoadingScreen() {
  const { outletName } = useMembership()
  const selectOutlet = useSelectOutlet()
  const isOffline = useIsOffline()

  return (
    <Screen
      title={outletName}
      subtitle="Getting the menu and tables"
      hasBackButton={false}
      footer={
        isOffline && (
          <Button
            variant="outlined"
            label="Choose another outlet"
            onPress={() => selectOutlet(null)}
          />
        )
      }
    >
      {isOffline ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={NETWORK_ERROR_MESSAGE}
          message="Opening an outlet for the first time needs a connection. Parchi keeps trying."
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  )
}
