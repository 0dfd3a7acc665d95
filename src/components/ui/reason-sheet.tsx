import { zodResolver } from "@hookform/resolvers/zod"
import type { PropsWithChildren } from "react"
import { useForm, useWatch } from "react-hook-form"
import { z } from "zod"

import type { ActionState } from "@/components/ui/action-notice"
import { FormTextField } from "@/components/ui/form-text-field"
import { RadioChips } from "@/components/ui/radio-chips"
import { Sheet } from "@/components/ui/sheet"
import { SubmitButton } from "@/components/ui/submit-button"
import { reasonRule } from "@/lib/form-rules"

const reasonFormSchema = z.object({ reason: reasonRule })

type ReasonSheetProps = PropsWithChildren<{
  title: string
  subtitle?: string
  /** Common reasons, each of which fills the field with one tap. */
  suggestions?: readonly string[]
  confirmLabel: string
  /** Omitted when `onConfirm` takes effect at once. */
  action?: ActionState
  onConfirm(reason: string): void
  onClose(): void
}>

/** Asks why something is being cancelled or voided. Children appear above the reason. */
export function ReasonSheet({
  title,
  subtitle,
  suggestions = [],
  confirmLabel,
  action = { isPending: false, errorMessage: null },
  onConfirm,
  onClose,
  children,
}: ReasonSheetProps) {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: "" },
  })
  const submitReason = handleSubmit(({ reason }) => onConfirm(reason))
  const reasonText = useWatch({ control, name: "reason" })
  const hasTypedReason = !["", ...suggestions].includes(reasonText)

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      hasUnsavedChanges={hasTypedReason}
      onClose={onClose}
      footer={
        <SubmitButton
          variant="danger"
          label={confirmLabel}
          action={action}
          onPress={submitReason}
        />
      }
    >
      {children}
      {suggestions.length > 0 && (
        <RadioChips
          label="Suggestions"
          value={reasonText}
          onChange={(suggestion) => setValue("reason", suggestion, { shouldValidate: true })}
          options={suggestions.map((value) => ({ value, label: value }))}
        />
      )}
      <FormTextField control={control} name="reason" label="Reason" />
    </Sheet>
  )
}
