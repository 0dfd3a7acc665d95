import {
  allowBlank,
  createIntegerRule,
  createPercentRule,
  gstinRule,
  nameRule,
  priceRule,
} from "@/lib/form-rules"

test("nameRule rejects a name of only spaces", () => {
  expect(() => nameRule.parse("   ")).toThrow("Enter a name")
})

test("nameRule names the length limit", () => {
  expect(() => nameRule.parse("a".repeat(81))).toThrow("Use 80 characters or fewer")
})

test("priceRule returns minor units", () => {
  expect(priceRule.parse("₹1,250")).toBe(125000)
})

test("priceRule rejects an ambiguous amount", () => {
  expect(() => priceRule.parse("12,50")).toThrow("Enter an amount like 120 or 120.50")
})

test("priceRule rejects a price over the limit", () => {
  expect(() => priceRule.parse("1000000")).toThrow("can't be more than 999999.99")
})

test.each([
  ["5", "5.00"],
  [" 2.5 % ", "2.50"],
  ["28", "28.00"],
])("a percent rule reads %j as %s", (text, expected) => {
  expect(createPercentRule(28).parse(text)).toBe(expected)
})

test.each(["", "28.01", "-1", "2,5", "2.555"])("a percent rule rejects %j", (text) => {
  expect(() => createPercentRule(28).parse(text)).toThrow("Enter a percentage from 0 to 28")
})

test.each(["", "0", "1.5", "51"])("an integer rule rejects %j", (text) => {
  expect(() => createIntegerRule(1, 50).parse(text)).toThrow("Enter a number from 1 to 50")
})

test("allowBlank returns null for blank text", () => {
  expect(allowBlank(gstinRule).parse("  ")).toBeNull()
})

test("gstinRule normalizes case and spaces", () => {
  expect(gstinRule.parse("27 aapfu0939f 1zv")).toBe("27AAPFU0939F1ZV")
})

test("gstinRule rejects a wrong check digit", () => {
  expect(() => gstinRule.parse("27AAPFU0939F1ZO")).toThrow("This GSTIN isn't valid")
})
