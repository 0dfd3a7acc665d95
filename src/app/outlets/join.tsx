import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"

import { DisplayNameField } from "@/components/account/display-name-field"
import { Card } from "@/components/ui/card"
import { FormTextField } from "@/components/ui/form-text-field"
import { Screen } from "@/components/ui/screen"
import { SubmitButton } from "@/components/ui/submit-button"
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard"
import { useAction } from "@/hooks/use-action"
import { joinFormSchema } from "@/lib/account-forms"
import type { Schemas } from "@/lib/records"
import { useServices } from "@/providers/services-provider"

export default function JoinOutletScreen() {
  const { session } = useServices()
  const form = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { code: "", displayName: "" },
  })
  const joinOutlet = useAction((body: Schemas["JoinOutletRequest"]) => session.joinOutlet(body), {
    form,
  })

  return (
    <Screen
      title="Join an outlet"
      subtitle="The owner approves your request"
      footer={
        <SubmitButton
          label="Ask to join"
          action={joinOutlet}
          onPress={form.handleSubmit(joinOutlet.run)}
        />
      }
    >
      <Card className="gap-4">
        <FormTextField
          control={form.control}
          name="code"
          label="Join code"
          hint="The owner finds it in Settings, under Staff."
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("displayName")}
        />
        <DisplayNameField control={form.control} name="displayName" />
      </Card>
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty} />
    </Screen>
  )
}
