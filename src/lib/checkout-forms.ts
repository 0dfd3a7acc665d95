/** What staff enter on the Bill screen, and the requests that it becomes. */

import { z } from "zod"

import {
  allowBlank,
  amountRule,
  createPercentRule,
  gstinRule,
  nameRule,
  noteRule,
  reasonRule,
} from "@/lib/form-rules"
import { toDecimalString } from "@/lib/money"
import { PAYMENT_MODE_LABELS } from "@/lib/payment-modes"
import type { Bill, PaymentMode } from "@/lib/records"

export const paymentModeRule = z.enum(
  Object.keys(PAYMENT_MODE_LABELS) as PaymentMode[],
  "Choose a payment mode",
)

export const discountFormSchema = z.discriminatedUnion("unit", [
  z.object({ unit: z.literal("percent"), value: createPercentRule(), reason: noteRule }),
  z.object({
    unit: z.literal("amount"),
    value: amountRule.transform(toDecimalString),
    reason: noteRule,
  }),
])

export const customerFormSchema = z
  .object({ customerName: allowBlank(nameRule), customerGstin: allowBlank(gstinRule) })
  .refine((customer) => customer.customerGstin === null || customer.customerName !== null, {
    path: ["customerName"],
    error: "Enter the name that goes with this GSTIN",
  })

export const paymentFormSchema = z.object({
  shareCount: z.number(),
  payments: z.array(
    z.object({
      id: z.string(),
      mode: paymentModeRule,
      amount: amountRule,
      reference: noteRule.nullable(),
    }),
  ),
})

export const correctionFormSchema = z.object({
  mode: paymentModeRule,
  reference: noteRule,
  reason: reasonRule,
})

export type Discount = z.output<typeof discountFormSchema>
export type Customer = z.output<typeof customerFormSchema>
export type PaymentFormValues = z.input<typeof paymentFormSchema>
export type PaymentFormOutput = z.output<typeof paymentFormSchema>
export type PaymentRowValues = PaymentFormValues["payments"][number]

export type CheckoutDraft = PaymentFormValues & { discount: Discount | null; customer: Customer }

export function hasDiscount(bill: Bill, { unit, value }: Discount): boolean {
  return Number(unit === "percent" ? bill.discountPercent : bill.discount) === Number(value)
}

export function toDiscountFields(discount: Discount | null) {
  if (!discount) return {}
  return discount.unit === "percent"
    ? { discountPercent: discount.value }
    : { discountAmount: discount.value }
}
