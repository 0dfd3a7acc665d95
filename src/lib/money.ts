/** Amounts are integer minor units (paise, cents). Every offered currency has two decimals. */

import type { Currency } from "@/lib/records"

type CurrencyDetails = { name: string; symbol: string; hasLakhGrouping?: true }

export const CURRENCIES: Record<Currency, CurrencyDetails> = {
  INR: { name: "Indian rupee", symbol: "₹", hasLakhGrouping: true },
  AED: { name: "UAE dirham", symbol: "AED " },
  AUD: { name: "Australian dollar", symbol: "$" },
  BDT: { name: "Bangladeshi taka", symbol: "Tk ", hasLakhGrouping: true },
  CAD: { name: "Canadian dollar", symbol: "$" },
  EUR: { name: "Euro", symbol: "€" },
  GBP: { name: "Pound sterling", symbol: "£" },
  LKR: { name: "Sri Lankan rupee", symbol: "Rs." },
  MYR: { name: "Malaysian ringgit", symbol: "RM" },
  NPR: { name: "Nepalese rupee", symbol: "Rs.", hasLakhGrouping: true },
  SGD: { name: "Singapore dollar", symbol: "$" },
  USD: { name: "US dollar", symbol: "$" },
}

const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+\.)/g
const LAKH_BOUNDARY_PATTERN = /\B(?=(\d{2})*\d{3}\.)/g

const CURRENCY_PREFIX_PATTERN = new RegExp(
  `^([₹$€£৳]|rs\\.?|rm|tk|${Object.keys(CURRENCIES).join("|")})\\s*`,
  "i",
)
const NO_PAISE_SUFFIX_PATTERN = /\s*\/[-=]$/
// Commas are accepted only where thousands or lakh grouping puts them.
const TYPED_AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})(\.\d{0,2})?$/

/** Converts one of the API's decimal strings: "252.00" is 25200. */
export function toMinorUnits(decimalString: string): number {
  const [wholeDigits = "", fractionDigits = ""] = decimalString.split(".")
  return Number(wholeDigits + fractionDigits.padEnd(2, "0").slice(0, 2))
}

/** Converts to the API's decimal string: 25200 is "252.00". */
export function toDecimalString(minorUnits: number): string {
  const digits = String(Math.abs(minorUnits)).padStart(3, "0")
  return `${minorUnits < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`
}

/** Formats without a symbol: "1,24,000.00". */
export function formatAmount(minorUnits: number, currency: Currency): string {
  const { hasLakhGrouping } = CURRENCIES[currency]
  const boundaryPattern = hasLakhGrouping ? LAKH_BOUNDARY_PATTERN : THOUSANDS_BOUNDARY_PATTERN
  return toDecimalString(minorUnits).replace(boundaryPattern, ",")
}

/** Formats with a symbol and two decimals: "₹1,240.00". */
export function formatMoney(minorUnits: number, currency: Currency): string {
  const sign = minorUnits < 0 ? "-" : ""
  return sign + CURRENCIES[currency].symbol + formatAmount(Math.abs(minorUnits), currency)
}

/** Omits the decimals of a whole amount: "₹1,240", but "₹12.50". */
export function formatCompactMoney(minorUnits: number, currency: Currency): string {
  return formatMoney(minorUnits, currency).replace(/\.00$/, "")
}

/** Formats the initial text of an amount field: "1240", or "12.50". */
export function formatAmountInput(minorUnits: number): string {
  return toDecimalString(minorUnits).replace(/\.00$/, "")
}

/** Reads "1,250", "₹120" or "120/-". Returns null for invalid or ambiguous `text`, such as "12,50". */
export function parseTypedAmount(text: string): number | null {
  const numberText = text
    .trim()
    .replace(CURRENCY_PREFIX_PATTERN, "")
    .replace(NO_PAISE_SUFFIX_PATTERN, "")
  if (!/\d/.test(numberText) || !TYPED_AMOUNT_PATTERN.test(numberText)) return null

  const minorUnits = toMinorUnits(numberText.replaceAll(",", ""))
  return Number.isSafeInteger(minorUnits) ? minorUnits : null
}
