import type { Control, FieldPath, FieldValues } from "react-hook-form"

/** Binds a field to a react-hook-form form, whose resolver turns `Values` into `Output`. */
export type FormFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}
