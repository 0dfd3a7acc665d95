import { useFormContext } from "react-hook-form"

import { FormSelectField } from "@/components/ui/form-select-field"
import { FormTextField } from "@/components/ui/form-text-field"
import { CURRENCIES } from "@/lib/money"
import type { OutletBasicsValues } from "@/lib/outlet-forms"

const CURRENCY_OPTIONS = Object.entries(CURRENCIES).map(([code, { name }]) => ({
  value: code,
  label: `${name} (${code})`,
}))

/** The fields that outlet setup and outlet settings share. Requires a FormProvider. */
export function OutletBasicsFields() {
  const { control } = useFormContext<OutletBasicsValues>()

  return (
    <>
      <FormTextField control={control} name="name" label="Outlet name" autoCapitalize="words" />
      <FormSelectField
        control={control}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
      />
      <FormTextField
        control={control}
        name="taxRate"
        label="Tax rate"
        hint="From 0 to 28. Use 0 if you charge no tax."
        suffix="%"
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="billFooter"
        label="Bill footer"
        hint="Optional. Printed at the end of every bill."
        placeholder="Thank you. Visit again!"
        multiline
      />
    </>
  )
}
