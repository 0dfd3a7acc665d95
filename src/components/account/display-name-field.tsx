import type { FieldValues } from "react-hook-form"

import type { FormFieldProps } from "@/components/ui/form-field-props"
import { FormTextField } from "@/components/ui/form-text-field"

export function DisplayNameField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      {...props}
      label="Your name"
      hint="Printed on the KOTs and bills you make."
      autoCapitalize="words"
      autoComplete="given-name"
    />
  )
}
