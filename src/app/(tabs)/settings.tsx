import { useState } from "react"

import { DisplayNameSheet } from "@/components/account/display-name-sheet"
import { MemberRow } from "@/components/account/member-row"
import { SignOutRow } from "@/components/account/sign-out-row"
import { SwitchOutletRow } from "@/components/account/switch-outlet-row"
import { SettingsLinkRow } from "@/components/settings/settings-link-row"
import { SETTINGS_LINK_GROUPS } from "@/components/settings/settings-links"
import { Screen } from "@/components/ui/screen"
import { SettingsGroup } from "@/components/ui/settings-group"
import { useMembership, useOutlet } from "@/hooks/use-stores"
import { canOpenRoute } from "@/lib/route-access"

export default function SettingsScreen() {
  const outlet = useOutlet()
  const membership = useMembership()
  const [isEditingName, setIsEditingName] = useState(false)

  const linkGroups = SETTINGS_LINK_GROUPS.map((group) => ({
    ...group,
    links: group.links.filter((link) => canOpenRoute(membership.role, link.routeName)),
  })).filter((group) => group.links.length > 0)

  return (
    <Screen title="Settings" subtitle={outlet.name}>
      <SettingsGroup>
        <MemberRow
          member={membership}
          description="Your name on tickets"
          onPress={() => setIsEditingName(true)}
        />
      </SettingsGroup>
      {linkGroups.map(({ title, tone, links }) => (
        <SettingsGroup key={title} title={title}>
          {links.map((link) => (
            <SettingsLinkRow key={link.routeName} link={link} tone={tone} />
          ))}
        </SettingsGroup>
      ))}
      <SettingsGroup title="Account">
        <SwitchOutletRow />
        <SignOutRow />
      </SettingsGroup>
      {isEditingName && <DisplayNameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  )
}
