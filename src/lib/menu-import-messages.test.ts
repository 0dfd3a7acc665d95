import {
  formatImportChange,
  formatImportFileError,
  formatImportRowError,
} from "@/lib/menu-import-messages"

const LOCATION = { sheet: null, row: 2 }
const DOSA = { name: "Dosa", price: "120.00", category: "Mains", isVeg: true, available: true }

test.each([
  [{ price: "130.00", category: "MAINS", isVeg: null, available: null }, "₹120 → ₹130"],
  [{ category: "Tiffin" }, "Mains → Tiffin"],
  [{ name: "DOSA" }, "Was “Dosa”"],
  [{ isVeg: false, available: false }, "Now non-veg · Now sold out"],
])("the change %j reads %p", (fileValues, expectedText) => {
  const change = { ...LOCATION, previousValues: DOSA, values: { ...DOSA, ...fileValues } }

  expect(formatImportChange(change, "INR")).toBe(expectedText)
})

test("a row error names the column, the value and the remedy", () => {
  const error = {
    ...LOCATION,
    column: "veg",
    value: "maybe",
    cause: "invalid",
    message: "",
  } as const

  expect(formatImportRowError(error)).toBe("Veg “maybe” isn't clear. Write Veg or Non-veg.")
})

test("a file error names the ambiguous columns", () => {
  const details = { cause: "ambiguousColumns", columns: ["Price (half)", "Price (full)"] }

  expect(formatImportFileError({ code: "import_file_invalid", details })).toContain(
    "“Price (half)”, “Price (full)”",
  )
})

test("a file error names the row with an unclosed quote", () => {
  const details = { cause: "unclosedQuote", columns: [], row: 7 }

  expect(formatImportFileError({ code: "import_file_invalid", details })).toMatch(/^Row 7 /)
})

test("an error that is not about the file has no message", () => {
  expect(formatImportFileError({ code: "role_forbidden", details: {} })).toBeUndefined()
})
