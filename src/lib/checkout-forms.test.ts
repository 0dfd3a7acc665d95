import { customerFormSchema, discountFormSchema, toDiscountFields } from "@/lib/checkout-forms"

test.each([
  ["percent", "12.5%", { discountPercent: "12.50" }],
  ["amount", "₹1,250", { discountAmount: "1250.00" }],
])("reads the %s discount %s as its request field", (unit, value, expectedFields) => {
  const discount = discountFormSchema.parse({ unit, value, reason: "" })

  expect(toDiscountFields(discount)).toEqual(expectedFields)
})

test.each([
  ["percent", "101"],
  ["amount", "12,50"],
  ["amount", "-5"],
])("refuses the %s discount %s", (unit, value) => {
  expect(discountFormSchema.safeParse({ unit, value, reason: "" }).success).toBe(false)
})

test("requires a customer name with a GSTIN", () => {
  const result = customerFormSchema.safeParse({
    customerName: " ",
    customerGstin: "27AAPFU0939F1ZV",
  })

  expect(result.error?.issues.map((issue) => issue.path)).toEqual([["customerName"]])
})
