import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { z } from "zod"

import { FormTextField } from "@/components/ui/form-text-field"
import { Sheet } from "@/components/ui/sheet"
import { SubmitButton } from "@/components/ui/submit-button"
import { useAction } from "@/hooks/use-action"
import { allowBlank, labelRule } from "@/lib/form-rules"
import { useServices } from "@/providers/services-provider"
import type { OrderView } from "@/store/views"

const nameFormSchema = z.object({ name: allowBlank(labelRule) })

type CustomerNameSheetProps = { order: OrderView; onClose(): void }

export function CustomerNameSheet({ order, onClose }: CustomerNameSheetProps) {
  const { orders } = useServices()
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: order.customerName ?? "" },
  })
  const save = useAction((name: string | null) => orders.setCustomerName(order.id, name), {
    onSuccess: onClose,
  })
  const submitName = handleSubmit(({ name }) => save.run(name))

  return (
    <Sheet
      title="Customer name"
      subtitle="Shown on the kitchen ticket and the bill."
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton label="Save" action={save} onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={submitName}
      />
    </Sheet>
  )
}
