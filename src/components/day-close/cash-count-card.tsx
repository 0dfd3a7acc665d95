import { type Control, useWatch } from "react-hook-form"

import { AmountRow } from "@/components/bill/amount-row"
import { CashMovements } from "@/components/day-close/cash-movements"
import { Divider } from "@/components/ui/divider"
import { FormAmountField } from "@/components/ui/form-amount-field"
import { FormSection } from "@/components/ui/form-section"
import { FormTextField } from "@/components/ui/form-text-field"
import { Notice } from "@/components/ui/notice"
import { useOutlet } from "@/hooks/use-stores"
import {
  type CashCount,
  type CashCountInput,
  type DayClosePreview,
  describeCashDifference,
  getExpectedCash,
} from "@/lib/day-close"
import { formatMoney, parseTypedAmount, toDecimalString, toMinorUnits } from "@/lib/money"

type CashCountCardProps = {
  preview: DayClosePreview
  control: Control<CashCountInput, unknown, CashCount>
  onMovementSaved(): void
}

export function CashCountCard({ preview, control, onMovementSaved }: CashCountCardProps) {
  const { currency } = useOutlet()
  const openingCash = parseTypedAmount(useWatch({ control, name: "openingCash" }))
  const countedCash = parseTypedAmount(useWatch({ control, name: "countedCash" }))
  const expectedCash = getExpectedCash(preview, openingCash ?? 0)
  const difference =
    countedCash === null ? null : describeCashDifference(countedCash - expectedCash, currency)
  const openingHint =
    preview.previousCountedCash === null
      ? "In the drawer before the first bill"
      : `The last close counted ${formatMoney(toMinorUnits(preview.previousCountedCash), currency)}`

  return (
    <FormSection title="Cash drawer">
      <FormAmountField
        control={control}
        name="openingCash"
        label="Opening cash"
        hint={openingHint}
        currency={currency}
      />
      <CashMovements preview={preview} onChange={onMovementSaved} />
      <Divider />
      <AmountRow
        label="Expected cash"
        amount={toDecimalString(expectedCash)}
        currency={currency}
        textClassName="font-bold text-lg"
      />
      <FormAmountField
        control={control}
        name="countedCash"
        label="Counted cash"
        currency={currency}
      />
      <Notice message={difference?.label} tone={difference?.tone} icon="cash-outline" />
      <FormTextField control={control} name="note" label="Note (optional)" />
    </FormSection>
  )
}
