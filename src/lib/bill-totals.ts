import compact from "lodash/compact"

import { formatPercent } from "@/lib/formatters"
import { formatAmount, toMinorUnits } from "@/lib/money"
import type { Bill, Outlet, Schemas } from "@/lib/records"

/** The lines and amounts that a bill and its preview have in common. */
export type BillAmounts = Schemas["BillPreviewResponse"]

export type BillFormat = Pick<Bill["header"], "currency" | "documentType" | "pricesIncludeTax">

type TotalRow = { label: string; amount: string }

function formatTaxLabel(tax: Schemas["BillTax"], amounts: BillAmounts, format: BillFormat): string {
  const label = `${tax.name} ${formatPercent(tax.rate)}`
  if (tax.taxableAmount === amounts.taxableAmount) return label
  return `${label} on ${formatAmount(toMinorUnits(tax.taxableAmount), format.currency)}`
}

/** Lists the rows between a bill's lines and its total, for the screen and for paper. */
export function listTotalRows(amounts: BillAmounts, format: BillFormat): TotalRow[] {
  const { subtotal, discount, discountPercent, taxableAmount, taxes, roundOff } = amounts
  const discountLabel = discountPercent ? `Discount ${formatPercent(discountPercent)}` : "Discount"
  const isTaxIncluded = format.pricesIncludeTax && taxes.length > 0
  const showsTaxableValue = isTaxIncluded || format.documentType === "taxInvoice"
  return compact([
    { label: isTaxIncluded ? "Subtotal (incl. tax)" : "Subtotal", amount: subtotal },
    toMinorUnits(discount) !== 0 && { label: discountLabel, amount: `-${discount}` },
    showsTaxableValue && { label: "Taxable value", amount: taxableAmount },
    ...taxes.map((tax) => ({ label: formatTaxLabel(tax, amounts, format), amount: tax.amount })),
    toMinorUnits(roundOff) !== 0 && { label: "Round-off", amount: roundOff },
  ])
}

/** Returns the format that a bill generated now would have. */
export function getPreviewFormat(outlet: Outlet): BillFormat {
  const { currency, pricesIncludeTax, isBillOfSupply, gstin } = outlet
  if (isBillOfSupply) return { currency, pricesIncludeTax, documentType: "billOfSupply" }
  return { currency, pricesIncludeTax, documentType: gstin ? "taxInvoice" : "bill" }
}
