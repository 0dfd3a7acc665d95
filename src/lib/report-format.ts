import { formatDate, formatDuration, formatPercent } from "@/lib/formatters"
import { formatCompactMoney, formatMoney, toMinorUnits } from "@/lib/money"
import type { Currency, Schemas } from "@/lib/records"

const SECONDS_PER_MINUTE = 60
const MINOR_UNITS_PER_UNIT = 100

export type ReportColumn = Schemas["ReportColumn"]
export type ReportRow = Schemas["ReportResponse"]["totals"]

/** "45 s", "12 min" or "1 h 5 min" */
export function formatSeconds(secondCount: number): string {
  if (secondCount < SECONDS_PER_MINUTE) return `${secondCount} s`
  return formatDuration(secondCount / SECONDS_PER_MINUTE)
}

/** "₹766" for "765.50". */
export function formatRoundedMoney(decimalString: string, currency: Currency): string {
  const units = Math.round(toMinorUnits(decimalString) / MINOR_UNITS_PER_UNIT)
  return formatCompactMoney(units * MINOR_UNITS_PER_UNIT, currency)
}

function formatCell(cell: string | number, type: ReportColumn["type"], currency: Currency): string {
  switch (type) {
    case "money":
      return formatMoney(toMinorUnits(String(cell)), currency)
    case "date":
      return formatDate(String(cell), "EEE, d MMM yyyy")
    case "percent":
      return formatPercent(cell)
    case "seconds":
      return formatSeconds(Number(cell))
    case "count":
    case "text":
      return String(cell)
  }
}

/** Splits a row into its name, its main figure, and the details that are neither blank nor 0.00. */
export function formatReportRow(row: ReportRow, columns: ReportColumn[], currency: Currency) {
  const cells = columns.map(({ key, title, type }) => {
    const cell = row[key] ?? ""
    const text = cell === "" ? "" : formatCell(cell, type, currency)
    return { title, text, isEmpty: cell === "" || (type === "money" && Number(cell) === 0) }
  })
  return {
    name: cells.at(0)?.text ?? "",
    figure: { title: cells.at(-1)?.title ?? "", text: cells.at(-1)?.text ?? "" },
    details: cells.slice(1, -1).flatMap(({ isEmpty, ...detail }) => (isEmpty ? [] : detail)),
  }
}
