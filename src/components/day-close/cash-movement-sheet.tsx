import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm } from "react-hook-form"
import type { z } from "zod"

import { FormAmountField } from "@/components/ui/form-amount-field"
import { FormSheet } from "@/components/ui/form-sheet"
import { FormTextField } from "@/components/ui/form-text-field"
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

  async function saveMovement({ amount, reason }: z.output<typeof cashMovementSchema>) {
    await directWrites.post("/cash-movements", {
      body: { id, direction, businessDate, amount: toDecimalString(amount), reason },
    })
    onSaved()
  }

  return (
    <FormSheet
      title={CASH_DIRECTION_LABELS[direction]}
      subtitle={`Counts on ${formatLongDate(businessDate)}`}
      form={form}
      saveValues={saveMovement}
      onClose={onClose}
    >
      <FormAmountField control={form.control} name="amount" label="Amount" currency={currency} />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={REASON_HINTS[direction]}
      />
    </FormSheet>
  )
}
