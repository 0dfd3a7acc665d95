import { type PropsWithChildren, useEffect, useState } from "react"
import { type FieldValues, FormProvider, type UseFormReturn } from "react-hook-form"

import { Screen } from "@/components/ui/screen"
import { navigateBack } from "@/components/ui/screen-header"
import { SubmitButton } from "@/components/ui/submit-button"
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { useOutlet } from "@/hooks/use-stores"
import type { Schemas } from "@/lib/records"
import { useServices } from "@/providers/services-provider"
import { showToast } from "@/providers/toast"

type OutletChanges = Schemas["UpdateOutletRequest"]

type OutletFormScreenProps<Values extends FieldValues, Output> = PropsWithChildren<{
  title: string
  form: UseFormReturn<Values, unknown, Output>
}>

/** A screen that saves its form to the outlet and then closes. */
export function OutletFormScreen<Values extends FieldValues, Output extends OutletChanges>({
  title,
  form,
  children,
}: OutletFormScreenProps<Values, Output>) {
  const { directWrites } = useServices()
  const outlet = useOutlet()
  const [isSaved, setIsSaved] = useState(false)
  const { isDirty, dirtyFields } = form.formState

  function sendChanges(values: Output) {
    // Unchanged fields are omitted, so that another owner's edits to them are kept.
    const body = Object.fromEntries(Object.entries(values).filter(([name]) => name in dirtyFields))
    return directWrites.patch("/outlets/{outlet_id}", { path: { outlet_id: outlet.id }, body })
  }

  const saveChanges = useDirectWrite(sendChanges, { form, onSuccess: () => setIsSaved(true) })

  // Leaving from an effect lets UnsavedChangesGuard render its release first.
  useEffect(() => {
    if (!isSaved) return
    showToast({ type: "success", title: "Changes saved" })
    navigateBack()
  }, [isSaved])

  return (
    <Screen
      title={title}
      subtitle={outlet.name}
      footer={
        <SubmitButton
          label="Save"
          action={saveChanges}
          isDisabled={!isDirty}
          onPress={form.handleSubmit(saveChanges.run)}
        />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  )
}
