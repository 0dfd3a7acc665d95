import { useState } from "react"

import { RemoveMemberDialog } from "@/components/settings/remove-member-dialog"
import { Button } from "@/components/ui/button"
import { FieldFrame } from "@/components/ui/field-frame"
import { RadioList } from "@/components/ui/radio-list"
import { Sheet } from "@/components/ui/sheet"
import { SubmitButton } from "@/components/ui/submit-button"
import { useUpdateMember } from "@/hooks/use-update-member"
import type { Member } from "@/lib/records"
import { ALL_ROLES, ROLE_DESCRIPTIONS, ROLE_NAMES } from "@/lib/roles"

const ROLE_OPTIONS = ALL_ROLES.map((role) => ({
  value: role,
  label: ROLE_NAMES[role],
  description: ROLE_DESCRIPTIONS[role],
}))

type MemberSheetProps = { member: Member; onClose(): void }

/** Approves or rejects a pending member, or changes or removes an active one. */
export function MemberSheet({ member, onClose }: MemberSheetProps) {
  const [role, setRole] = useState(member.role)
  const [isRemoving, setIsRemoving] = useState(false)
  const updateMember = useUpdateMember(member.id, onClose)
  const isPending = member.status === "pending"

  return (
    <>
      <Sheet
        title={member.displayName}
        subtitle={member.email}
        onClose={onClose}
        footer={
          <>
            <SubmitButton
              label={isPending ? `Approve as ${role}` : "Change role"}
              action={updateMember}
              isDisabled={!isPending && role === member.role}
              onPress={() => updateMember.run(isPending ? { role, status: "active" } : { role })}
            />
            <Button
              variant="danger-text"
              label={isPending ? "Reject request" : "Remove from outlet"}
              isDisabled={updateMember.isDisabled}
              onPress={() => setIsRemoving(true)}
            />
          </>
        }
      >
        <FieldFrame label="Role">
          <RadioList label="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
        </FieldFrame>
      </Sheet>
      {isRemoving && (
        <RemoveMemberDialog
          member={member}
          onRemoved={onClose}
          onCancel={() => setIsRemoving(false)}
        />
      )}
    </>
  )
}
