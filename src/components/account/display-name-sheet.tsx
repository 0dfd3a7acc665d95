import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"

import { DisplayNameField } from "@/components/account/display-name-field"
import { Sheet } from "@/components/ui/sheet"
import { SubmitButton } from "@/components/ui/submit-button"
import { useMembership } from "@/hooks/use-stores"
import { useUpdateMember } from "@/hooks/use-update-member"
import { displayNameFormSchema } from "@/lib/account-forms"

type DisplayNameSheetProps = { onClose(): void }

export function DisplayNameSheet({ onClose }: DisplayNameSheetProps) {
  const { id, displayName } = useMembership()
  const form = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  })
  const saveName = useUpdateMember(id, onClose)

  return (
    <Sheet
      title="Change your name"
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton label="Save" action={saveName} onPress={form.handleSubmit(saveName.run)} />
      }
    >
      <DisplayNameField control={form.control} name="displayName" />
    </Sheet>
  )
}
