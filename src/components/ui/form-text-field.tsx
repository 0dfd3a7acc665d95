import { type FieldValues, useController } from "react-hook-form"

import type { FormFieldProps } from "@/components/ui/form-field-props"
import { TextField, type TextFieldProps } from "@/components/ui/text-field"

export type FormTextFieldProps<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> &
  Omit<TextFieldProps, "value" | "onChangeText" | "onBlur" | "errorMessage" | "ref">

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name })

  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  )
}
