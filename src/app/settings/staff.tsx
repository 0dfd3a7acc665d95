import { useState } from "react"

import { MemberRow } from "@/components/account/member-row"
import { JoinCodeCard } from "@/components/settings/join-code-card"
import { MemberSheet } from "@/components/settings/member-sheet"
import { Screen } from "@/components/ui/screen"
import { SettingsGroup } from "@/components/ui/settings-group"
import { useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import type { Member } from "@/lib/records"
import { selectMembers } from "@/store/selectors"

export default function StaffScreen() {
  const members = useOutletStore(selectMembers)
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const selectedMember = members.find((member) => member.id === selectedId)
  const pendingMembers = members.filter((member) => member.status === "pending")
  const activeMembers = members.filter((member) => member.status === "active")

  const renderMember = (member: Member) => (
    <MemberRow key={member.id} member={member} onPress={() => setSelectedId(member.id)} />
  )

  return (
    <Screen title="Staff" subtitle={formatCount(activeMembers.length, "person", "people")}>
      {pendingMembers.length > 0 && (
        <SettingsGroup title="Asking to join">{pendingMembers.map(renderMember)}</SettingsGroup>
      )}
      <JoinCodeCard />
      <SettingsGroup title="Team">{activeMembers.map(renderMember)}</SettingsGroup>
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  )
}
