import { z } from "zod"

import {
  allowBlank,
  createPercentRule,
  gstinRule,
  identifierRule,
  labelRule,
  nameRule,
  paragraphRule,
} from "@/lib/form-rules"
import { formatPercentInput } from "@/lib/formatters"
import { CURRENCIES } from "@/lib/money"
import type { Currency, Outlet } from "@/lib/records"
import { getDefaultTimeZone } from "@/lib/time-zones"

const MAX_TAX_PERCENT = 28
export const MAX_DAY_START_HOUR = 12

const outletBasicsSchema = z.object({
  name: nameRule,
  currency: z.enum(Object.keys(CURRENCIES) as Currency[]),
  taxRate: createPercentRule(MAX_TAX_PERCENT),
  billFooter: paragraphRule,
  timeZone: z.string(),
})

export type OutletBasicsValues = z.input<typeof outletBasicsSchema>

export const outletSetupSchema = outletBasicsSchema.extend({ displayName: labelRule })

export const OUTLET_SETUP_DEFAULTS: z.input<typeof outletSetupSchema> = {
  displayName: "",
  name: "",
  currency: "INR",
  taxRate: "5",
  billFooter: "",
  timeZone: getDefaultTimeZone("INR"),
}

export const outletSettingsSchema = outletBasicsSchema.extend({
  dayStartHour: z.number(),
  staffDiscountLimitPercent: allowBlank(createPercentRule()),
})

export function getOutletSettingsValues(outlet: Outlet): z.input<typeof outletSettingsSchema> {
  return {
    name: outlet.name,
    currency: outlet.currency,
    taxRate: formatPercentInput(outlet.taxRate),
    billFooter: outlet.billFooter,
    timeZone: outlet.timeZone,
    dayStartHour: outlet.dayStartHour,
    staffDiscountLimitPercent: formatPercentInput(outlet.staffDiscountLimitPercent),
  }
}

const fssaiNumberRule = identifierRule.regex(/^\d{14}$/, "An FSSAI number has 14 digits")

const upiIdRule = z
  .string()
  .regex(/^[A-Za-z0-9._-]{2,64}@[A-Za-z0-9.]{2,32}$/, "Enter a UPI ID like name@bank")

export const invoiceSettingsSchema = z.object({
  address: paragraphRule,
  phone: allowBlank(labelRule),
  fssaiNumber: allowBlank(fssaiNumberRule),
  gstin: allowBlank(gstinRule),
  isBillOfSupply: z.boolean(),
  pricesIncludeTax: z.boolean(),
  roundTotal: z.boolean(),
  upiId: allowBlank(upiIdRule),
})

export function getInvoiceSettingsValues(outlet: Outlet): z.input<typeof invoiceSettingsSchema> {
  return {
    address: outlet.address,
    phone: outlet.phone ?? "",
    fssaiNumber: outlet.fssaiNumber ?? "",
    gstin: outlet.gstin ?? "",
    isBillOfSupply: outlet.isBillOfSupply,
    pricesIncludeTax: outlet.pricesIncludeTax,
    roundTotal: outlet.roundTotal,
    upiId: outlet.upiId ?? "",
  }
}
