import { z } from "zod"

import { formatDateRange } from "@/lib/date-range"
import { amountRule, noteRule, reasonRule } from "@/lib/form-rules"
import { formatMoney, toMinorUnits } from "@/lib/money"
import type { Currency, Schemas } from "@/lib/records"
import type { Tone } from "@/lib/theme"

export type DayClose = Schemas["DayCloseResponse"]
export type DayClosePreview = Schemas["DayClosePreviewResponse"]
export type CashDirection = Schemas["CashDirection"]

export const CASH_DIRECTION_LABELS: Record<CashDirection, string> = {
  in: "Cash in",
  out: "Cash out",
}

export const cashCountSchema = z.object({
  openingCash: amountRule,
  countedCash: amountRule,
  note: noteRule,
})

export type CashCountInput = z.input<typeof cashCountSchema>
export type CashCount = z.output<typeof cashCountSchema>

export const cashMovementSchema = z.object({
  amount: amountRule.refine((minorUnits) => minorUnits > 0, "Enter more than 0"),
  reason: reasonRule,
})

/** Takes and returns minor units. */
export function getExpectedCash(preview: DayClosePreview, openingCash: number): number {
  return openingCash + toMinorUnits(preview.netCashFlow)
}

/** `difference` is counted minus expected cash, in minor units. */
export function describeCashDifference(
  difference: number,
  currency: Currency,
): { label: string; tone: Tone } {
  if (difference === 0) return { label: "Cash matches", tone: "success" }
  const amountText = formatMoney(Math.abs(difference), currency)
  return difference < 0
    ? { label: `Short by ${amountText}`, tone: "danger" }
    : { label: `Over by ${amountText}`, tone: "warning" }
}

export function formatPeriod(period: Pick<DayClose, "startDate" | "businessDate">): string {
  return formatDateRange({ from: period.startDate, to: period.businessDate })
}
