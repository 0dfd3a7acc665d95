import { z } from "zod"

import {
  allowBlank,
  createIntegerRule,
  createPercentRule,
  labelRule,
  nameRule,
  priceRule,
} from "@/lib/form-rules"
import { formatPercentInput } from "@/lib/formatters"
import { MAX_OPTION_GROUPS_PER_ITEM, MAX_OPTIONS_PER_GROUP } from "@/lib/limits"
import { formatAmountInput, toDecimalString, toMinorUnits } from "@/lib/money"
import type { Category, MenuItem, OptionGroup } from "@/lib/records"

function formatPriceInput(price: string): string {
  return formatAmountInput(toMinorUnits(price))
}

export const itemSchema = z.object({
  name: nameRule,
  price: priceRule.transform(toDecimalString),
  categoryName: nameRule,
  isVeg: z.boolean(),
  available: z.boolean(),
  optionGroupIds: z
    .array(z.string())
    .max(MAX_OPTION_GROUPS_PER_ITEM, `Choose up to ${MAX_OPTION_GROUPS_PER_ITEM}`),
})

export type ItemFormValues = z.input<typeof itemSchema>
export type ItemFormOutput = z.output<typeof itemSchema>

export function toItemFormValues(item: Partial<MenuItem>, categoryName: string): ItemFormValues {
  return {
    name: item.name ?? "",
    price: item.price ? formatPriceInput(item.price) : "",
    categoryName,
    isVeg: item.isVeg ?? true,
    available: item.available ?? true,
    optionGroupIds: item.optionGroupIds ?? [],
  }
}

export const categorySchema = z
  .object({
    name: nameRule,
    stationId: z.string().nullable(),
    taxName: allowBlank(labelRule),
    taxRate: allowBlank(createPercentRule()),
  })
  .refine(({ taxName, taxRate }) => taxName === null || taxRate !== null, {
    path: ["taxRate"],
    message: "Enter this tax's rate",
  })

export function toCategoryFormValues(category: Partial<Category>): z.input<typeof categorySchema> {
  return {
    name: category.name ?? "",
    stationId: category.stationId ?? null,
    taxName: category.taxName ?? "",
    taxRate: formatPercentInput(category.taxRate),
  }
}

export const stationSchema = z.object({ name: labelRule })

const optionSchema = z
  .object({
    // useFieldArray reserves the name `id` for its row keys.
    optionId: z.string().nullable(),
    name: nameRule,
    price: allowBlank(priceRule),
  })
  .transform(({ optionId, name, price }) => ({
    id: optionId,
    name,
    price: toDecimalString(price ?? 0),
  }))

export const optionGroupSchema = z
  .object({
    name: nameRule,
    minChoices: createIntegerRule(0, MAX_OPTIONS_PER_GROUP),
    maxChoices: createIntegerRule(1, MAX_OPTIONS_PER_GROUP),
    options: z.array(optionSchema),
  })
  .refine((group) => group.minChoices <= group.maxChoices, {
    path: ["minChoices"],
    message: "Can't be more than the maximum",
  })
  .refine((group) => group.minChoices <= group.options.length, {
    path: ["minChoices"],
    message: "There aren't this many options",
  })

export type OptionGroupFormValues = z.input<typeof optionGroupSchema>
export type OptionGroupFormOutput = z.output<typeof optionGroupSchema>

export const BLANK_OPTION = { optionId: null, name: "", price: "" }

export function toOptionGroupFormValues(group: Partial<OptionGroup>): OptionGroupFormValues {
  const options = group.options?.map(({ id, name, price }) => ({
    optionId: id,
    name,
    price: formatPriceInput(price),
  }))
  return {
    name: group.name ?? "",
    minChoices: String(group.minChoices ?? 0),
    maxChoices: String(group.maxChoices ?? 1),
    options: options ?? [BLANK_OPTION],
  }
}
