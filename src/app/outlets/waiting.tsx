import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { useSelectOutlet } from "@/hooks/use-select-outlet"
import { useMembership } from "@/hooks/use-stores"
import { useServices } from "@/providers/services-provider"

export default function WaitingScreen() {
  const { api, session } = useServices()
  const { id, displayName, email, outletName } = useMembership()
  const selectOutlet = useSelectOutlet()
  const withdrawRequest = useDirectWrite(
    async () => {
      await api.delete("/memberships/{member_id}", { path: { member_id: id } })
      await session.selectOutlet(null)
    },
    { errorToastTitle: "Couldn't withdraw your request" },
  )

  return (
    <Screen
      title={outletName}
      subtitle={email}
      hasBackButton={false}
      footer={
        <>
          <Button
            variant="outlined"
            label="Choose another outlet"
            onPress={() => selectOutlet(null)}
          />
          <Button
            variant="danger-text"
            label="Withdraw request"
            isLoading={withdrawRequest.isPending}
            isDisabled={withdrawRequest.isDisabled}
            onPress={withdrawRequest.run}
          />
        </>
      }
    >
      <EmptyState
        icon="hourglass-outline"
        title="Waiting for approval"
        message={`Ask the owner to approve ${displayName} in Settings, under Staff. Parchi opens by itself when they do.`}
      />
    </Screen>
  )
}
