import { useFormContext, useWatch } from "react-hook-form"

import { FormSelectField } from "@/components/ui/form-select-field"
import type { OutletBasicsValues } from "@/lib/outlet-forms"
import { listTimeZoneOptions } from "@/lib/time-zones"

/** Requires a FormProvider. */
export function TimeZoneField() {
  const { control } = useFormContext<OutletBasicsValues>()
  const timeZone = useWatch({ control, name: "timeZone" })
  return (
    <FormSelectField
      control={control}
      name="timeZone"
      label="Time zone"
      options={listTimeZoneOptions(timeZone)}
    />
  )
}
