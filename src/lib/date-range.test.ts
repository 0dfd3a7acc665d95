import { formatDateRange, getDateRangePresets, listMonthWeeks } from "@/lib/date-range"

test.each([
  ["2027-01-08", "2027-01-08", "8 Jan 2027"],
  ["2027-01-02", "2027-01-08", "2 Jan – 8 Jan 2027"],
  ["2026-12-30", "2027-01-08", "30 Dec 2026 – 8 Jan 2027"],
])("formatDateRange shows %s to %s as %s", (from, to, expected) => {
  expect(formatDateRange({ from, to })).toBe(expected)
})

test("in January, the last month is December of the previous year", () => {
  expect(getDateRangePresets("2027-01-08")).toContainEqual({
    label: "Last month",
    range: { from: "2026-12-01", to: "2026-12-31" },
  })
})

test.each([
  ["2027-02-01", 0],
  ["2027-01-01", 4],
  ["2027-08-01", 6],
])("listMonthWeeks puts %s in column %i", (monthStart, expectedIndex) => {
  expect(listMonthWeeks(monthStart)[0].indexOf(monthStart)).toBe(expectedIndex)
})

test.each([
  ["2028-02-01", 29],
  ["2027-08-01", 31],
])("listMonthWeeks of %s has %i dates", (monthStart, expectedCount) => {
  expect(listMonthWeeks(monthStart).flat().filter(Boolean)).toHaveLength(expectedCount)
})
