/** Describes the result of a menu import in the owner's words. */

import { z } from "zod"

import { MAX_NAME_LENGTH, MAX_PRICE } from "@/lib/limits"
import { formatCompactMoney, toMinorUnits } from "@/lib/money"
import { isSameName } from "@/lib/names"
import type { Currency, ErrorCode, Schemas } from "@/lib/records"

type ImportColumn = Schemas["ImportColumn"]

const COLUMN_NAMES: Record<ImportColumn, string> = {
  name: "Name",
  price: "Price",
  category: "Category",
  veg: "Veg",
  available: "Available",
}

const CORRUPTED_TEXT_MESSAGE = "can't be read. Type it again and save the file as Excel (.xlsx)."

const INVALID_VALUE_MESSAGES: Record<ImportColumn, string> = {
  name: CORRUPTED_TEXT_MESSAGE,
  price: "isn't one amount. Write it like 120 or 120.50.",
  category: CORRUPTED_TEXT_MESSAGE,
  veg: "isn't clear. Write Veg or Non-veg.",
  available: "isn't clear. Write Yes or No.",
}

const FILE_MESSAGES: Partial<Record<ErrorCode, string>> = {
  body_too_large: "This file is too large. Keep only the menu, without pictures, up to 2 MB.",
  limit_exceeded: "This file would take the menu over 10,000 items or 500 categories.",
}

const fileErrorSchema = z.object({
  code: z.custom<ErrorCode>(),
  details: z
    .object({ cause: z.string(), columns: z.array(z.string()), row: z.number().nullish() })
    .optional()
    .catch(undefined),
})

/** Returns undefined for an error that is not about the file. */
export function formatImportFileError(error: unknown): string | undefined {
  const { data } = fileErrorSchema.safeParse(error)
  if (!data) return undefined
  const columns = data.details?.columns.map((column) => `“${column}”`).join(", ")
  switch (data.details?.cause) {
    case "missingColumns":
      return `No column is headed ${columns}. Use an Excel (.xlsx) or CSV file with headings above the items.`
    case "ambiguousColumns":
      return `The columns ${columns} mean the same thing. Keep one of them.`
    case "unclosedQuote":
      return `Row ${data.details.row} has a quotation mark (") that is never closed. Close it or remove it.`
    case "noItems":
      return "This file has headings but no items."
    case "tooManyRows":
      return "This file has more than 5,000 items. Split it into smaller files."
    default:
      return FILE_MESSAGES[data.code]
  }
}

export function formatImportRowError({ column, value, cause }: Schemas["ImportRowError"]): string {
  if (column === null || cause === "extraCells") {
    return "This row has more values than headings. Check for a comma in the name or price."
  }
  const subject = `${COLUMN_NAMES[column]} “${value}”`
  switch (cause) {
    case "missing":
      return `${COLUMN_NAMES[column]} is empty. Fill it in, or delete the row.`
    case "invalid":
      return `${subject} ${INVALID_VALUE_MESSAGES[column]}`
    case "ambiguous":
      return `${subject} could mean two different amounts. Write it like 1250 or 12.50.`
    case "duplicate":
      return `“${value}” is listed twice in the same category. Keep one row.`
    case "tooLarge":
      return column === "price"
        ? `${subject} is more than ${MAX_PRICE}.`
        : `${COLUMN_NAMES[column]} is longer than ${MAX_NAME_LENGTH} characters.`
  }
}

/** Lists what differs: "₹120 → ₹130 · Now sold out". */
export function formatImportChange(
  { values, previousValues: previous }: Schemas["ImportChange"],
  currency: Currency,
): string {
  const formatPrice = (price: string) => formatCompactMoney(toMinorUnits(price), currency)
  const differences = [
    values.price !== previous.price &&
      `${formatPrice(previous.price)} → ${formatPrice(values.price)}`,
    !isSameName(values.category, previous.category) && `${previous.category} → ${values.category}`,
    values.name !== previous.name && `Was “${previous.name}”`,
    values.isVeg === !previous.isVeg && (values.isVeg ? "Now veg" : "Now non-veg"),
    values.available === !previous.available &&
      (values.available ? "Now available" : "Now sold out"),
  ]
  return differences.filter(Boolean).join(" · ")
}
