import { useQuery } from "@tanstack/react-query"
import { router } from "expo-router"

import { SignOutRow } from "@/components/account/sign-out-row"
import { Notice } from "@/components/ui/notice"
import { Screen } from "@/components/ui/screen"
import { SettingsGroup } from "@/components/ui/settings-group"
import { SettingsRow } from "@/components/ui/settings-row"
import { useSelectOutlet } from "@/hooks/use-select-outlet"
import { useSessionStore } from "@/hooks/use-stores"
import { getErrorMessage } from "@/lib/error-messages"
import { ROLE_NAMES } from "@/lib/roles"
import { useServices } from "@/providers/services-provider"

export default function OutletsScreen() {
  const { session } = useServices()
  const selectOutlet = useSelectOutlet()
  const memberships = useSessionStore((state) => state.memberships)
  const wasRemoved = useSessionStore((state) => state.notice === "removedFromOutlet")
  const refresh = useQuery({
    queryKey: ["memberships"],
    // The result goes to the session store. A query must not resolve to undefined.
    queryFn: () => session.refreshMemberships().then(() => null),
  })
  const hasOutlets = memberships.length > 0

  return (
    <Screen
      title={hasOutlets ? "Choose an outlet" : "Welcome to Parchi"}
      subtitle={
        hasOutlets ? "Where are you working today?" : "Create your outlet, or join your team's"
      }
      hasBackButton={false}
    >
      {wasRemoved && (
        <Notice
          tone="warning"
          message="You don't have access to that outlet now. To get in, ask its owner for the join code."
        />
      )}
      {refresh.error && (
        <Notice
          message={getErrorMessage(refresh.error)}
          action={{ label: "Retry", onPress: refresh.refetch }}
        />
      )}
      {hasOutlets && (
        <SettingsGroup title="Your outlets">
          {memberships.map(({ outletId, outletName, role, status }) => (
            <SettingsRow
              key={outletId}
              icon={status === "pending" ? "hourglass-outline" : "storefront-outline"}
              title={outletName}
              description={status === "pending" ? "Waiting for approval" : ROLE_NAMES[role]}
              onPress={() => selectOutlet(outletId)}
            />
          ))}
        </SettingsGroup>
      )}
      <SettingsGroup title={hasOutlets ? "Add another" : "Get started"}>
        <SettingsRow
          icon="add"
          tone="success"
          title="Create an outlet"
          description="For owners. Set up your restaurant, cafe or kitchen."
          onPress={() => router.navigate("/outlets/new")}
        />
        <SettingsRow
          icon="people-outline"
          tone="info"
          title="Join an outlet"
          description="For staff. Enter the join code that the owner gave you."
          onPress={() => router.navigate("/outlets/join")}
        />
      </SettingsGroup>
      <SettingsGroup title="Account">
        <SignOutRow />
      </SettingsGroup>
    </Screen>
  )
}
