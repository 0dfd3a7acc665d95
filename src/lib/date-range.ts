import chunk from "lodash/chunk"
import range from "lodash/range"

import { addDaysToDate, formatDate } from "@/lib/formatters"

const DAYS_PER_WEEK = 7
const MAX_WEEKS_PER_MONTH = 6

/** Both dates are inclusive, in the form "2027-01-08". */
export type DateRange = { from: string; to: string }

/** "8 Jan 2027", or "2 Jan – 8 Jan 2027". */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(from)
  const isSameYear = from.slice(0, 4) === to.slice(0, 4)
  return `${isSameYear ? formatDate(from, "d MMM") : formatDate(from)} – ${formatDate(to)}`
}

export function getMonthStart(date: string): string {
  return formatDate(date, "yyyy-MM-01")
}

/** Always returns six weeks, Monday first. A day outside the month is null. */
export function listMonthWeeks(monthStart: string): (string | null)[][] {
  const isoWeekday = Number(formatDate(monthStart, "i"))
  const dates = range(DAYS_PER_WEEK * MAX_WEEKS_PER_MONTH).map((index) => {
    const date = addDaysToDate(monthStart, index + 1 - isoWeekday)
    return getMonthStart(date) === monthStart ? date : null
  })
  return chunk(dates, DAYS_PER_WEEK)
}

export function getDateRangePresets(today: string): { label: string; range: DateRange }[] {
  const yesterday = addDaysToDate(today, -1)
  const lastMonthEnd = addDaysToDate(getMonthStart(today), -1)
  return [
    { label: "Today", range: { from: today, to: today } },
    { label: "Yesterday", range: { from: yesterday, to: yesterday } },
    { label: "Last 7 days", range: { from: addDaysToDate(today, -6), to: today } },
    { label: "This month", range: { from: getMonthStart(today), to: today } },
    { label: "Last month", range: { from: getMonthStart(lastMonthEnd), to: lastMonthEnd } },
  ]
}
