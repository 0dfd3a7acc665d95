import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"

import { OutletBasicsFields } from "@/components/settings/outlet-basics-fields"
import { OutletFormScreen } from "@/components/settings/outlet-form-screen"
import { TimeZoneField } from "@/components/settings/time-zone-field"
import { FormSection } from "@/components/ui/form-section"
import { FormSelectField } from "@/components/ui/form-select-field"
import { FormTextField } from "@/components/ui/form-text-field"
import { useOutlet } from "@/hooks/use-stores"
import { formatHour } from "@/lib/formatters"
import {
  getOutletSettingsValues,
  MAX_DAY_START_HOUR,
  outletSettingsSchema,
} from "@/lib/outlet-forms"

const DAY_START_OPTIONS = Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => ({
  value: hour,
  label: hour === 0 ? "Midnight" : formatHour(hour),
}))

export default function OutletSettingsScreen() {
  const outlet = useOutlet()
  const form = useForm({
    resolver: zodResolver(outletSettingsSchema),
    defaultValues: getOutletSettingsValues(outlet),
  })

  return (
    <OutletFormScreen title="Outlet" form={form}>
      <FormSection title="Basics">
        <OutletBasicsFields />
      </FormSection>
      <FormSection title="Business day">
        <TimeZoneField />
        <FormSelectField
          control={form.control}
          name="dayStartHour"
          label="Day starts at"
          hint="Earlier sales count towards the day before. KOT numbers restart at this time."
          options={DAY_START_OPTIONS}
        />
      </FormSection>
      <FormSection title="Discounts">
        <FormTextField
          control={form.control}
          name="staffDiscountLimitPercent"
          label="Staff discount limit"
          hint="The most that waiters and the counter can take off a bill. Owners have no limit."
          placeholder="No limit"
          suffix="%"
          inputMode="decimal"
        />
      </FormSection>
    </OutletFormScreen>
  )
}
