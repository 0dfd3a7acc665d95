import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm } from "react-hook-form"
import type { z } from "zod"

import { PAYMENT_MODE_OPTIONS } from "@/components/bill/payment-mode-options"
import { FormChoiceField } from "@/components/ui/form-choice-field"
import { FormSheet } from "@/components/ui/form-sheet"
import { FormTextField } from "@/components/ui/form-text-field"
import { correctionFormSchema } from "@/lib/checkout-forms"
import { formatMoney, toMinorUnits } from "@/lib/money"
import { PAYMENT_MODE_LABELS } from "@/lib/payment-modes"
import type { Currency, Payment } from "@/lib/records"
import { useAdapters } from "@/providers/adapters-provider"
import { useServices } from "@/providers/services-provider"

type CorrectPaymentSheetProps = { payment: Payment; currency: Currency; onClose(): void }

export function CorrectPaymentSheet({ payment, currency, onClose }: CorrectPaymentSheetProps) {
  const { directWrites } = useServices()
  const [replacementId] = useState(useAdapters().createUuid)
  const form = useForm({
    resolver: zodResolver(correctionFormSchema),
    defaultValues: { mode: undefined, reference: "", reason: "Wrong mode selected" },
  })

  function saveCorrection(values: z.output<typeof correctionFormSchema>) {
    return directWrites.post("/bills/{bill_id}/payments/{payment_id}/correct", {
      path: { bill_id: payment.billId, payment_id: payment.id },
      body: { id: replacementId, ...values },
    })
  }

  const amountText = formatMoney(toMinorUnits(payment.amount), currency)

  return (
    <FormSheet
      title="Correct payment mode"
      subtitle={`${amountText} was recorded as ${PAYMENT_MODE_LABELS[payment.mode]}`}
      form={form}
      saveLabel="Save correction"
      saveValues={saveCorrection}
      onClose={onClose}
    >
      <FormChoiceField
        control={form.control}
        name="mode"
        label="How did the guest pay?"
        options={PAYMENT_MODE_OPTIONS.filter((option) => option.value !== payment.mode)}
      />
      <FormTextField control={form.control} name="reference" label="Reference (optional)" />
      <FormTextField control={form.control} name="reason" label="Reason" />
    </FormSheet>
  )
}
