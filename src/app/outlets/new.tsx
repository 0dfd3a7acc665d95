import { zodResolver } from "@hookform/resolvers/zod"
import { router } from "expo-router"
import { useEffect } from "react"
import { FormProvider, useForm, useWatch } from "react-hook-form"

import { DisplayNameField } from "@/components/account/display-name-field"
import { OutletLoadingScreen } from "@/components/account/outlet-loading-screen"
import { OutletBasicsFields } from "@/components/settings/outlet-basics-fields"
import { TimeZoneField } from "@/components/settings/time-zone-field"
import { Card } from "@/components/ui/card"
import { Screen } from "@/components/ui/screen"
import { SubmitButton } from "@/components/ui/submit-button"
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard"
import { useAccessLevel } from "@/hooks/use-access-level"
import { useAction } from "@/hooks/use-action"
import { OUTLET_SETUP_DEFAULTS, outletSetupSchema } from "@/lib/outlet-forms"
import type { Schemas } from "@/lib/records"
import { getDefaultTimeZone } from "@/lib/time-zones"
import { useServices } from "@/providers/services-provider"

export default function OutletSetupScreen() {
  const { session } = useServices()
  const accessLevel = useAccessLevel()
  const form = useForm({
    resolver: zodResolver(outletSetupSchema),
    defaultValues: OUTLET_SETUP_DEFAULTS,
  })
  const currency = useWatch({ control: form.control, name: "currency" })
  const createOutlet = useAction(
    (body: Schemas["CreateOutletRequest"]) => session.createOutlet(body),
    { form },
  )

  const { setValue } = form
  useEffect(() => setValue("timeZone", getDefaultTimeZone(currency)), [setValue, currency])

  useEffect(() => {
    if (accessLevel !== "owner") return
    // Going back from the menu editor then shows the remaining setup: tables, staff and printers.
    router.replace("/settings")
    router.push("/settings/menu")
  }, [accessLevel])

  if (accessLevel !== "choosingOutlet") return <OutletLoadingScreen />

  return (
    <Screen
      title="Set up your outlet"
      subtitle="You can change all of this later"
      footer={
        <SubmitButton
          label="Create outlet"
          action={createOutlet}
          onPress={form.handleSubmit(createOutlet.run)}
        />
      }
    >
      <FormProvider {...form}>
        <Card className="gap-4">
          <DisplayNameField control={form.control} name="displayName" />
          <OutletBasicsFields />
          {currency !== OUTLET_SETUP_DEFAULTS.currency && <TimeZoneField />}
        </Card>
      </FormProvider>
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty} />
    </Screen>
  )
}
