import { addDaysToDate, formatDate } from "@/lib/formatters"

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
