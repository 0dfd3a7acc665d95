import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"

import { OutletFormScreen } from "@/components/settings/outlet-form-screen"
import { FormSection } from "@/components/ui/form-section"
import { FormSwitchField } from "@/components/ui/form-switch-field"
import { FormTextField } from "@/components/ui/form-text-field"
import { useOutlet } from "@/hooks/use-stores"
import { formatMoney } from "@/lib/money"
import { getInvoiceSettingsValues, invoiceSettingsSchema } from "@/lib/outlet-forms"

export default function InvoiceSettingsScreen() {
  const outlet = useOutlet()
  const form = useForm({
    resolver: zodResolver(invoiceSettingsSchema),
    defaultValues: getInvoiceSettingsValues(outlet),
  })
  const { control } = form
  const roundingExample = `${formatMoney(25160, outlet.currency)} becomes ${formatMoney(25200, outlet.currency)}`

  return (
    <OutletFormScreen title="Invoice" form={form}>
      <FormSection title="Printed on bills, if filled in">
        <FormTextField control={control} name="address" label="Address" multiline />
        <FormTextField control={control} name="phone" label="Phone" inputMode="tel" />
        <FormTextField
          control={control}
          name="fssaiNumber"
          label="FSSAI number"
          placeholder="14 digits"
          inputMode="numeric"
        />
      </FormSection>
      <FormSection title="Tax">
        <FormTextField
          control={control}
          name="gstin"
          label="GSTIN"
          hint="Makes each bill a tax invoice, with the tax split into CGST and SGST."
          placeholder="15 characters"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormSwitchField
          control={control}
          name="pricesIncludeTax"
          label="Prices include tax"
          description="Guests pay the menu price, with no tax added on top."
        />
        <FormSwitchField
          control={control}
          name="isBillOfSupply"
          label="Bill of Supply"
          description="For the composition scheme. Bills charge no tax."
        />
      </FormSection>
      <FormSection title="Payment">
        <FormTextField
          control={control}
          name="upiId"
          label="UPI ID"
          hint="Unpaid bills get a QR code for their total."
          placeholder="name@bank"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormSwitchField
          control={control}
          name="roundTotal"
          label="Round the total"
          description={`${roundingExample}, with a round-off line.`}
        />
      </FormSection>
    </OutletFormScreen>
  )
}
