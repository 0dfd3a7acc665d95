import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"

import { Button } from "@/components/ui/button"
import { FormChoiceField } from "@/components/ui/form-choice-field"
import { FormTextField } from "@/components/ui/form-text-field"
import { Sheet } from "@/components/ui/sheet"
import { SubmitButton } from "@/components/ui/submit-button"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { useOutlet } from "@/hooks/use-stores"
import { type Discount, discountFormSchema } from "@/lib/checkout-forms"
import { CURRENCIES } from "@/lib/money"

const UNIT_OPTIONS = [
  { value: "percent", label: "Percent" },
  { value: "amount", label: "Amount" },
]

type DiscountSheetProps = {
  discount: Discount | null
  validateDiscount(discount: Discount): Promise<unknown>
  onChange(discount: Discount | null): void
  onClose(): void
}

export function DiscountSheet({
  discount,
  validateDiscount,
  onChange,
  onClose,
}: DiscountSheetProps) {
  const { currency } = useOutlet()
  const { control, formState, handleSubmit, watch } = useForm<Discount>({
    resolver: zodResolver(discountFormSchema),
    defaultValues: discount ?? { unit: "percent", value: "", reason: "" },
  })
  const isPercent = watch("unit") === "percent"

  function applyDiscount(newDiscount: Discount | null) {
    onChange(newDiscount)
    onClose()
  }

  const validation = useDirectWrite(validateDiscount, {
    onSuccess: (_, newDiscount) => applyDiscount(newDiscount),
  })

  return (
    <Sheet
      title="Discount"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            label="Apply discount"
            action={validation}
            onPress={handleSubmit(validation.run)}
          />
          {discount && (
            <Button
              variant="danger-text"
              label="Remove discount"
              onPress={() => applyDiscount(null)}
            />
          )}
        </>
      }
    >
      <FormChoiceField control={control} name="unit" label="Type" options={UNIT_OPTIONS} />
      <FormTextField
        control={control}
        name="value"
        label={isPercent ? "Percent off" : "Amount off"}
        prefix={isPercent ? undefined : CURRENCIES[currency].symbol.trim()}
        suffix={isPercent ? "%" : undefined}
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormTextField control={control} name="reason" label="Reason (optional)" />
    </Sheet>
  )
}
