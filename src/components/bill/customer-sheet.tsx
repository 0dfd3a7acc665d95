import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"

import { Button } from "@/components/ui/button"
import { FormTextField } from "@/components/ui/form-text-field"
import { Sheet } from "@/components/ui/sheet"
import { useOutlet } from "@/hooks/use-stores"
import { type Customer, customerFormSchema } from "@/lib/checkout-forms"

type CustomerSheetProps = {
  customer: Customer
  onChange(customer: Customer): void
  onClose(): void
}

export function CustomerSheet({ customer, onChange, onClose }: CustomerSheetProps) {
  const outlet = useOutlet()
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(customerFormSchema),
    defaultValues: {
      customerName: customer.customerName ?? "",
      customerGstin: customer.customerGstin ?? "",
    },
  })
  const saveCustomer = handleSubmit((newCustomer) => {
    onChange(newCustomer)
    onClose()
  })

  return (
    <Sheet
      title="Customer"
      subtitle="Printed on the bill"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={saveCustomer} />}
    >
      <FormTextField control={control} name="customerName" label="Name" autoCapitalize="words" />
      {outlet.gstin !== null && (
        <FormTextField
          control={control}
          name="customerGstin"
          label="GSTIN (optional)"
          hint="For a customer who is registered for GST"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </Sheet>
  )
}
