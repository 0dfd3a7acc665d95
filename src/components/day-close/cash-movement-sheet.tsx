import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm } from "react-hook-form"
import type { z } from "zod"

import { FormAmountField } from "@/components/ui/form-amount-field"
import { FormTextField } from "@/components/ui/form-text-field"
import { Sheet } from "@/components/ui/sheet"
import { SubmitButton } from "@/components/ui/submit-button"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { useOutlet } from "@/hooks/use-stores"
import { CASH_DIRECTION_LABELS, type CashDirection, cashMovementSchema } from "@/lib/day-close"
import { formatLongDate } from "@/lib/formatters"
import { toDecimalString } from "@/lib/money"
import { useAdapters } from "@/providers/adapters-provider"
import { useServices } from "@/providers/services-provider"

const REASON_HINTS: Record<CashDirection, string> = {
  in: "For example, change from the bank",
  out: "For example, milk or a bank deposit",
}

type CashMovementSheetProps = {
  direction: CashDirection
  businessDate: string
  onSaved(): void
  onClose(): void
}

export function CashMovementSheet({
  direction,
  businessDate,
  onSaved,
  onClose,
}: CashMovementSheetProps) {
  const { directWrites } = useServices()
  const { currency } = useOutlet()
  const [id] = useState(useAdapters().createUuid)
  const form = useForm({
    resolver: zodResolver(cashMovementSchema),
    defaultValues: { amount: "", reason: "" },
  })
  const save = useDirectWrite(
    ({ amount, reason }: z.output<typeof cashMovementSchema>) =>
      directWrites.post("/cash-movements", {
        body: { id, direction, businessDate, amount: toDecimalString(amount), reason },
      }),
    { form, onSuccess: onSaved },
  )

  return (
    <Sheet
      title={CASH_DIRECTION_LABELS[direction]}
      subtitle={`Counts on ${formatLongDate(businessDate)}`}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton label="Save" action={save} onPress={form.handleSubmit(save.run)} />}
    >
      <FormAmountField control={form.control} name="amount" label="Amount" currency={currency} />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={REASON_HINTS[direction]}
      />
    </Sheet>
  )
}
