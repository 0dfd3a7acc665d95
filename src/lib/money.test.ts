import fc from "fast-check"

import {
  CURRENCIES,
  formatAmountInput,
  formatCompactMoney,
  formatMoney,
  parseTypedAmount,
  toDecimalString,
  toMinorUnits,
} from "@/lib/money"
import type { Currency } from "@/lib/records"

const PROPERTY_OPTIONS = { seed: 1 }

describe("parseTypedAmount", () => {
  test.each([
    ["120", 12000],
    [" 120.5 ", 12050],
    ["120.", 12000],
    [".5", 50],
    ["1,250", 125000],
    ["1,25,000.75", 12500075],
    ["1,250,000", 125000000],
    ["₹120", 12000],
    ["Rs. 120", 12000],
    ["Rs.50", 5000],
    ["inr 120", 12000],
    ["120/-", 12000],
  ])("reads %j as %i minor units", (text, expected) => {
    expect(parseTypedAmount(text)).toBe(expected)
  })

  test.each(["12,50", "1.250", "0,500", "1.250,00", "12 50"])(
    "rejects the ambiguous %j",
    (text) => {
      expect(parseTypedAmount(text)).toBeNull()
    },
  )

  test.each(["", ".", "₹", "-5", "1e3", "12abc", "9".repeat(20)])(
    "rejects the invalid %j",
    (text) => {
      expect(parseTypedAmount(text)).toBeNull()
    },
  )

  test("reads every formatted amount", () => {
    const currencies = fc.constantFrom(...(Object.keys(CURRENCIES) as Currency[]))
    fc.assert(
      fc.property(fc.maxSafeNat(), currencies, (minorUnits, currency) => {
        expect(parseTypedAmount(formatMoney(minorUnits, currency))).toBe(minorUnits)
      }),
      PROPERTY_OPTIONS,
    )
  })
})

test("toMinorUnits inverts toDecimalString", () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), (minorUnits) => {
      expect(toMinorUnits(toDecimalString(minorUnits))).toBe(minorUnits)
    }),
    PROPERTY_OPTIONS,
  )
})

test.each<[number, Currency, string]>([
  [5, "INR", "₹0.05"],
  [25200, "INR", "₹252.00"],
  [1234567800, "INR", "₹1,23,45,678.00"],
  [1234567800, "USD", "$12,345,678.00"],
  [-124000, "INR", "-₹1,240.00"],
])("formatMoney shows %i in %s as %s", (minorUnits, currency, expected) => {
  expect(formatMoney(minorUnits, currency)).toBe(expected)
})

test.each([
  [124000, "₹1,240"],
  [1250, "₹12.50"],
])("formatCompactMoney shows %i as %s", (minorUnits, expected) => {
  expect(formatCompactMoney(minorUnits, "INR")).toBe(expected)
})

test("formatAmountInput omits grouping and zero decimals", () => {
  expect(formatAmountInput(124000)).toBe("1240")
})
