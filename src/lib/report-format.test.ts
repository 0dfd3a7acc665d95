import { formatReportRow, formatRoundedMoney, type ReportColumn } from "./report-format"

const COLUMNS: ReportColumn[] = [
  { key: "bill", title: "Bill", type: "text" },
  { key: "reason", title: "Reason", type: "text" },
  { key: "refunded", title: "Refunded", type: "money" },
  { key: "amount", title: "Bill total", type: "money" },
]

test("a row is split into its name, figure and details", () => {
  const row = { bill: "Bill 7", reason: "Cold food", refunded: "252.00", amount: "252.00" }

  expect(formatReportRow(row, COLUMNS, "INR")).toEqual({
    name: "Bill 7",
    figure: { title: "Bill total", text: "₹252.00" },
    details: [
      { title: "Reason", text: "Cold food" },
      { title: "Refunded", text: "₹252.00" },
    ],
  })
})

test.each([null, "0.00"])("blank text and an amount of %s are not details", (refunded) => {
  const row = { bill: "Bill 7", reason: "", refunded, amount: "252.00" }

  expect(formatReportRow(row, COLUMNS, "INR").details).toEqual([])
})

test.each([
  ["money", "-0.40", "-₹0.40"],
  ["money", "0.00", "₹0.00"],
  ["date", "2027-01-08", "Fri, 8 Jan 2027"],
  ["percent", "2.5", "2.5%"],
  ["count", 0, "0"],
  ["seconds", 45, "45 s"],
  ["seconds", 3900, "1 h 5 min"],
] as const)("a %s cell of %s reads %s", (type, cell, expectedText) => {
  const { figure } = formatReportRow({ cell }, [{ key: "cell", title: "Cell", type }], "INR")

  expect(figure.text).toBe(expectedText)
})

test("a tile's amount is rounded to whole units", () => {
  expect(formatRoundedMoney("48259.50", "INR")).toBe("₹48,260")
})
