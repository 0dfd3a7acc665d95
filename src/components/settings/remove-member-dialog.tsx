import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useUpdateMember } from "@/hooks/use-update-member"
import type { Member } from "@/lib/records"

type RemoveMemberDialogProps = { member: Member; onRemoved(): void; onCancel(): void }

export function RemoveMemberDialog({ member, onRemoved, onCancel }: RemoveMemberDialogProps) {
  const updateMember = useUpdateMember(member.id, onRemoved)
  const isPending = member.status === "pending"
  const verb = isPending ? "Reject" : "Remove"

  return (
    <ConfirmDialog
      title={`${verb} ${member.displayName}?`}
      message={
        isPending
          ? "They can ask again with the join code."
          : "They lose access to this outlet at once. Their past orders and bills stay."
      }
      confirmLabel={verb}
      isDestructive
      action={updateMember}
      onConfirm={() => updateMember.run({ status: "removed" })}
      onCancel={onCancel}
    />
  )
}
