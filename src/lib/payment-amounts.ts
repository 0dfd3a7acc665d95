/** Arithmetic for the payments being entered. Every amount is in minor units. */

import range from "lodash/range"
import sum from "lodash/sum"
import sumBy from "lodash/sumBy"
import uniq from "lodash/uniq"

import type { Currency, PaymentMode } from "@/lib/records"

const CASH_SUGGESTION_COUNT = 3
const LARGE_BANKNOTES = [100_00, 200_00, 500_00, 1000_00]
const SMALL_BANKNOTES = [5_00, 10_00, 20_00, 50_00, 100_00]
const LARGE_BANKNOTE_CURRENCIES: Currency[] = ["INR", "BDT", "LKR", "NPR"]

type TenderedPayment = { mode: PaymentMode; amount: number }

export type PaymentBalance =
  | { status: "covered"; change: number }
  | { status: "shortfall"; amountDue: number }
  | { status: "nonCashExcess" }
  | { status: "invalid" }

/** `payments` is undefined while an amount is blank or unreadable. */
export function calculateBalance(
  total: number,
  payments: readonly TenderedPayment[] | undefined,
): PaymentBalance {
  if (!payments) return { status: "invalid" }
  const nonCashPayments = payments.filter((payment) => payment.mode !== "cash")
  if (sumBy(nonCashPayments, "amount") > total) return { status: "nonCashExcess" }

  const tenderedAmount = sumBy(payments, "amount")
  return tenderedAmount < total
    ? { status: "shortfall", amountDue: total - tenderedAmount }
    : { status: "covered", change: tenderedAmount - total }
}

/** The first shares are one minor unit larger when `total` does not divide evenly. */
export function splitEqually(total: number, shareCount: number): number[] {
  const smallestShare = Math.floor(total / shareCount)
  return range(shareCount).map((index) => smallestShare + (index < total % shareCount ? 1 : 0))
}

/** Returns what the payment at `index` should be: its share, or what the other `amounts` leave. */
export function getExactAmount(
  total: number,
  shareCount: number,
  amounts: readonly number[],
  index: number,
): number {
  const otherAmounts = amounts.filter((_, otherIndex) => otherIndex !== index)
  const amountDue = Math.max(0, total - sum(otherAmounts))
  const share = shareCount > 1 ? splitEqually(total, shareCount)[index] : undefined
  if (share === undefined) return amountDue
  // A guest who hands over extra cash gets change, so that does not reduce the last share.
  return index === shareCount - 1 ? Math.max(share, amountDue) : share
}

/** Lists the round amounts above `amountDue` that a guest is likely to hand over. */
export function listCashSuggestions(amountDue: number, currency: Currency): number[] {
  const banknotes = LARGE_BANKNOTE_CURRENCIES.includes(currency) ? LARGE_BANKNOTES : SMALL_BANKNOTES
  return uniq(banknotes.map((banknote) => Math.ceil(amountDue / banknote) * banknote))
    .filter((amount) => amount > amountDue)
    .sort((first, second) => first - second)
    .slice(0, CASH_SUGGESTION_COUNT)
}
