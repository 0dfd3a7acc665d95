import { RadioList } from "@/components/ui/radio-list"
import { Sheet } from "@/components/ui/sheet"
import { useOutletStore } from "@/hooks/use-stores"
import { ROLE_NAMES } from "@/lib/roles"
import { selectMembers } from "@/store/selectors"

type MemberFilterSheetProps = {
  /** Undefined stands for everyone. */
  memberId: string | undefined
  onSelect(memberId: string | undefined): void
  onClose(): void
}

export function MemberFilterSheet({ memberId, onSelect, onClose }: MemberFilterSheetProps) {
  const memberOptions = useOutletStore(selectMembers)
    .filter((member) => member.status === "active")
    .map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      description: ROLE_NAMES[role],
    }))

  return (
    <Sheet title="Done by" onClose={onClose}>
      <RadioList
        label="Staff"
        options={[{ value: undefined, label: "Everyone" }, ...memberOptions]}
        value={memberId}
        onChange={(selectedId) => {
          onSelect(selectedId)
          onClose()
        }}
      />
    </Sheet>
  )
}
