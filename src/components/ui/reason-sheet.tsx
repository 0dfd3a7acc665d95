import { zodResolver } from "@hookform/resolvers/zod"
import type { PropsWithChildren } from "react"
import { useForm, useWatch } from "react-hook-form"
import { z } from "zod"

import { Button } from "@/components/ui/button"
import { FormTextField } from "@/components/ui/form-text-field"
import { Notice } from "@/components/ui/notice"
import { RadioChips } from "@/components/ui/radio-chips"
import { Sheet } from "@/components/ui/sheet"
import { reasonRule } from "@/lib/form-rules"

const reasonFormSchema = z.object({ reason: reasonRule })

type ReasonSheetProps = PropsWithChildren<{
  title: string
  subtitle?: string
  /** Common reasons, each of which fills the field with one tap. */
  suggestions?: readonly string[]
  confirmLabel: string
  isLoading?: boolean
  isDisabled?: boolean
  errorMessage?: string | null
  onConfirm(reason: string): void
  onClose(): void
}>

/** Asks why something is being cancelled or voided. Children appear above the reason. */
export function ReasonSheet({
  title,
  subtitle,
  suggestions = [],
  confirmLabel,
  isLoading,
  isDisabled,
  errorMessage,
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
        <>
          <Notice message={errorMessage} />
          <Button
            variant="danger"
            label={confirmLabel}
            isLoading={isLoading}
            isDisabled={isDisabled}
            onPress={submitReason}
          />
        </>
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
