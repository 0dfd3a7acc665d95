import { zodResolver } from "@hookform/resolvers/zod"
import type { PropsWithChildren } from "react"
import { useForm } from "react-hook-form"
import { z } from "zod"

import { Button } from "@/components/ui/button"
import { FormChoiceField } from "@/components/ui/form-choice-field"
import { FormTextField } from "@/components/ui/form-text-field"
import { Notice } from "@/components/ui/notice"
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
  const { control, handleSubmit, watch } = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: "" },
  })
  const submitReason = handleSubmit(({ reason }) => onConfirm(reason))
  const hasTypedReason = !["", ...suggestions].includes(watch("reason"))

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
        <FormChoiceField
          control={control}
          name="reason"
          label="What happened?"
          options={suggestions.map((value) => ({ value, label: value }))}
        />
      )}
      <FormTextField control={control} name="reason" label="Reason" />
    </Sheet>
  )
}
