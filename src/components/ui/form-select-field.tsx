import { useState } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { Pressable } from "react-native"

import { FieldFrame } from "@/components/ui/field-frame"
import type { FormFieldProps } from "@/components/ui/form-field-props"
import { Icon } from "@/components/ui/icon"
import { RadioList, type RadioOption } from "@/components/ui/radio-list"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"

type FormSelectFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & {
  label: string
  hint?: string
  options: readonly RadioOption<unknown>[]
  className?: string
}

/** One choice among many, picked in a sheet. */
export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  className,
}: FormSelectFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  const [isOpen, setIsOpen] = useState(false)
  const selectedLabel = options.find((option) => option.value === field.value)?.label ?? "Choose"

  function selectValue(value: unknown) {
    field.onChange(value)
    setIsOpen(false)
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
      className={className}
    >
      <Pressable
        role="button"
        aria-label={`${label}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        className="min-h-[50px] flex-row items-center gap-2 rounded-xl border border-outline bg-card px-4 active:bg-subtle"
      >
        <Text numberOfLines={1} className="flex-1">
          {selectedLabel}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </Pressable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RadioList label={label} options={options} value={field.value} onChange={selectValue} />
        </Sheet>
      )}
    </FieldFrame>
  )
}
