import { type FieldValues, useController } from "react-hook-form"
import { View } from "react-native"

import { Chip } from "@/components/ui/chip"
import { FieldFrame } from "@/components/ui/field-frame"
import type { ChoiceOption } from "@/components/ui/filter-chips"
import type { FormFieldProps } from "@/components/ui/form-field-props"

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
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  )
}
