import { type FieldValues, useController } from "react-hook-form"

import { FieldFrame } from "@/components/ui/field-frame"
import type { FormFieldProps } from "@/components/ui/form-field-props"
import { type ChoiceOption, RadioChips } from "@/components/ui/radio-chips"

type FormChoiceFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  label: string
  hint?: string
  options: readonly ChoiceOption<unknown>[]
}

/** One choice among a few, shown as chips. For a long list, use FormSelectField. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FormChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name })

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
      className="gap-0.5"
    >
      <RadioChips label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  )
}
