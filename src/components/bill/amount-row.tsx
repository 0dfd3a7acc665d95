import { FigureRow, type FigureRowProps } from "@/components/ui/figure-row"
import { formatMoney, toMinorUnits } from "@/lib/money"
import type { Currency } from "@/lib/records"

type AmountRowProps = Omit<FigureRowProps, "value"> & {
  /** One of the API's decimal strings. */
  amount: string
  currency: Currency
}

export function AmountRow({ amount, currency, ...rowProps }: AmountRowProps) {
  return <FigureRow {...rowProps} value={formatMoney(toMinorUnits(amount), currency)} />
}
