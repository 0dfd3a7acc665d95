import range from "lodash/range"
import sum from "lodash/sum"

import {
  calculateBalance,
  getExactAmount,
  listCashSuggestions,
  splitEqually,
} from "@/lib/payment-amounts"

describe("calculateBalance", () => {
  test("reports cash above the amount due as change", () => {
    const balance = calculateBalance(252_00, [
      { mode: "upi", amount: 200_00 },
      { mode: "cash", amount: 100_00 },
    ])

    expect(balance).toEqual({ status: "covered", change: 48_00 })
  })

  test("reports a shortfall of one minor unit", () => {
    const balance = calculateBalance(252_00, [{ mode: "cash", amount: 251_99 }])

    expect(balance).toEqual({ status: "shortfall", amountDue: 1 })
  })

  test("refuses UPI and card payments that together exceed the total", () => {
    const balance = calculateBalance(252_00, [
      { mode: "upi", amount: 200_00 },
      { mode: "card", amount: 52_01 },
    ])

    expect(balance).toEqual({ status: "nonCashExcess" })
  })

  test("covers a zero total without payments", () => {
    expect(calculateBalance(0, [])).toEqual({ status: "covered", change: 0 })
  })
})

describe("splitEqually", () => {
  test("gives the remainder to the first shares", () => {
    expect(splitEqually(100_01, 3)).toEqual([33_34, 33_34, 33_33])
  })

  test.each([1, 252_00, 9_999_99])("returns shares that sum to %i for every count", (total) => {
    const sums = range(1, 51).map((shareCount) => sum(splitEqually(total, shareCount)))

    expect(new Set(sums)).toEqual(new Set([total]))
  })
})

describe("getExactAmount", () => {
  test("returns what the other payments leave", () => {
    expect(getExactAmount(252_00, 1, [200_00, 100_00], 1)).toBe(52_00)
  })

  test("returns zero when the other payments exceed the total", () => {
    expect(getExactAmount(252_00, 1, [500_00], 1)).toBe(0)
  })

  test("returns the share of a split bill", () => {
    expect(getExactAmount(252_00, 3, [], 0)).toBe(84_00)
  })

  test("does not reduce the last share by another guest's change", () => {
    expect(getExactAmount(252_00, 3, [100_00, 84_00], 2)).toBe(84_00)
  })

  test("adds an earlier shortfall to the last share", () => {
    expect(getExactAmount(252_00, 3, [80_00, 84_00], 2)).toBe(88_00)
  })
})

describe("listCashSuggestions", () => {
  test.each([
    [52_00, [100_00, 200_00, 500_00]],
    [252_00, [300_00, 400_00, 500_00]],
    [450_00, [500_00, 600_00, 1000_00]],
    [1000_00, []],
  ])("rounds %i paise up to rupee notes", (amountDue, expectedAmounts) => {
    expect(listCashSuggestions(amountDue, "INR")).toEqual(expectedAmounts)
  })

  test("uses smaller notes for dollars", () => {
    expect(listCashSuggestions(12_50, "USD")).toEqual([15_00, 20_00, 50_00])
  })
})
