import type { PropsWithChildren } from "react"
import type { FieldValues, UseFormReturn } from "react-hook-form"

import { Sheet } from "@/components/ui/sheet"
import { SubmitButton } from "@/components/ui/submit-button"
import { useDirectWrite } from "@/hooks/use-direct-write"

type FormSheetProps<Values extends FieldValues, Output> = PropsWithChildren<{
  title: string
  subtitle?: string
  form: UseFormReturn<Values, unknown, Output>
  saveLabel?: string
  saveValues(values: Output): Promise<unknown>
  onClose(): void
}>

/** A sheet that saves its form to the server and then closes. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  saveLabel = "Save",
  saveValues,
  ...sheetProps
}: FormSheetProps<Values, Output>) {
  const save = useDirectWrite(saveValues, { form, onSuccess: sheetProps.onClose })

  return (
    <Sheet
      {...sheetProps}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <SubmitButton label={saveLabel} action={save} onPress={form.handleSubmit(save.run)} />
      }
    />
  )
}
