import { type FieldValues, useController } from "react-hook-form"

import type { FormFieldProps } from "@/components/ui/form-field-props"
import { SwitchRow, type SwitchRowProps } from "@/components/ui/switch-row"

type FormSwitchFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<SwitchRowProps, "value" | "onChange">

export function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormSwitchFieldProps<Values, Output>) {
  const { field } = useController({ control, name })
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
}
