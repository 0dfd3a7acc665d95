import { z } from "zod"

import { allowBlank, createIntegerRule, labelRule } from "@/lib/form-rules"
import { MAX_LABEL_LENGTH, MAX_TABLES_PER_OUTLET } from "@/lib/limits"
import { isSameName } from "@/lib/names"

export const DEFAULT_TABLE_PREFIX = "T"
export const DEFAULT_SEAT_COUNT = 4
export const SECTION_HINT = "Optional. Groups tables on Floor, such as Patio."

const MAX_SEAT_COUNT = 99
const MAX_PREFIX_LENGTH = MAX_LABEL_LENGTH - " 1000".length
const NUMBERED_LABEL_PATTERN = /^(.*?)(\d+)$/

const tableFields = { seats: createIntegerRule(1, MAX_SEAT_COUNT), section: allowBlank(labelRule) }

export const tableSchema = z.object({ label: labelRule, ...tableFields })

export const tableNumberingSchema = z.object({
  tableCount: createIntegerRule(1, MAX_TABLES_PER_OUTLET),
  prefix: z.string().trim().max(MAX_PREFIX_LENGTH, `Use ${MAX_PREFIX_LENGTH} characters or fewer`),
})

export const tableBatchSchema = tableNumberingSchema.extend(tableFields)

/** Continues after the highest number that `prefix` has in `existingLabels`: "T5", "Patio 3". */
export function generateTableLabels(
  { prefix, tableCount }: z.output<typeof tableNumberingSchema>,
  existingLabels: string[],
): string[] {
  const usedNumbers = existingLabels.map((label) => {
    const [, labelPrefix = "", digits = "0"] = NUMBERED_LABEL_PATTERN.exec(label) ?? []
    return isSameName(labelPrefix, prefix) ? Number(digits) : 0
  })
  const firstNumber = Math.max(0, ...usedNumbers) + 1
  const separator = prefix.length > 2 || /\d$/.test(prefix) ? " " : ""
  return Array.from(
    { length: tableCount },
    (_, index) => prefix + separator + (firstNumber + index),
  )
}
