import type { FieldValues } from "react-hook-form"

import { FormTextField, type FormTextFieldProps } from "@/components/ui/form-text-field"
import { CURRENCIES } from "@/lib/money"
import type { Currency } from "@/lib/records"

type FormAmountFieldProps<Values extends FieldValues, Output> = FormTextFieldProps<
  Values,
  Output
> & { currency: Currency }

/** Holds the typed text. Validate it with `amountRule` or `priceRule`. */
export function FormAmountField<Values extends FieldValues, Output>({
  currency,
  ...fieldProps
}: FormAmountFieldProps<Values, Output>) {
  return (
    <FormTextField
      prefix={CURRENCIES[currency].symbol.trim()}
      inputMode="decimal"
      selectTextOnFocus
      {...fieldProps}
    />
  )
}
