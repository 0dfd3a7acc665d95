/** Rules shared by forms. Each takes the typed text and returns the value to save. */

import { z } from "zod"

import { isValidGstin } from "@/lib/gstin"
import {
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PARAGRAPH_LENGTH,
  MAX_PRICE,
} from "@/lib/limits"
import { parseTypedAmount, toDecimalString, toMinorUnits } from "@/lib/money"

const PERCENT_PATTERN = /^(\d+(\.\d{0,2})?|\.\d{1,2})$/

function createTextRule(maxLength: number) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`)
}

export const nameRule = createTextRule(MAX_NAME_LENGTH).min(1, "Enter a name")
export const labelRule = createTextRule(MAX_LABEL_LENGTH).min(1, "Enter a name")
export const noteRule = createTextRule(MAX_NOTE_LENGTH)
export const reasonRule = noteRule.min(1, "Give a reason")
export const paragraphRule = createTextRule(MAX_PARAGRAPH_LENGTH)

/** Accepts a code in any case, with or without spaces and hyphens. */
export const identifierRule = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, "").toUpperCase())

export const gstinRule = identifierRule.refine(
  isValidGstin,
  "This GSTIN isn't valid. Check all 15 characters.",
)

/** Returns minor units. */
export const amountRule = z
  .string()
  .transform(parseTypedAmount)
  .pipe(z.number("Enter an amount like 120 or 120.50"))

/** Returns minor units. */
export const priceRule = amountRule.refine(
  (minorUnits) => minorUnits <= toMinorUnits(MAX_PRICE),
  `The price can't be more than ${MAX_PRICE}`,
)

/** Returns the API's decimal string: "5%" becomes "5.00". */
export function createPercentRule(maxPercent = 100) {
  const message = `Enter a percentage from 0 to ${maxPercent}`
  return z
    .string()
    .overwrite((text) => text.trim().replace(/\s*%$/, ""))
    .refine((text) => PERCENT_PATTERN.test(text) && Number(text) <= maxPercent, message)
    .transform((text) => toDecimalString(toMinorUnits(text)))
}

export function createIntegerRule(min: number, max: number) {
  const message = `Enter a number from ${min} to ${max}`
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(min, message).max(max, message))
}

/** Returns null for blank text, and applies `rule` to any other text. */
export function allowBlank<Output>(rule: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(rule.nullable())
}
