/**
 * Hermes cannot be relied on for `Intl` time zones, so instants are shown using the outlet's UTC
 * offset. A "date" here is a calendar date in the form "2027-01-08".
 */

import { addDays } from "date-fns/addDays"
import { addMonths } from "date-fns/addMonths"
import { format } from "date-fns/format"
import { parseISO } from "date-fns/parseISO"

import type { Outlet } from "@/lib/records"

const MS_PER_MINUTE = 60_000
const MINUTES_PER_HOUR = 60

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
type Instant = string | number

/** Returns a Date whose UTC fields hold the wall-clock time at `utcOffsetMinutes`. */
function applyOffset(instant: Instant, utcOffsetMinutes: number): Date {
  return new Date(new Date(instant).getTime() + utcOffsetMinutes * MS_PER_MINUTE)
}

export function getCalendarDate(instant: Instant, utcOffsetMinutes: number): string {
  return applyOffset(instant, utcOffsetMinutes).toISOString().slice(0, 10)
}

export function getBusinessDate(
  instant: Instant,
  outlet: Pick<Outlet, "utcOffsetMinutes" | "dayStartHour">,
): string {
  return getCalendarDate(instant, outlet.utcOffsetMinutes - outlet.dayStartHour * MINUTES_PER_HOUR)
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), "yyyy-MM-dd")
}

export function addMonthsToDate(date: string, monthCount: number): string {
  return format(addMonths(parseISO(date), monthCount), "yyyy-MM-dd")
}

/** "8 Jan 2027", unless `pattern` is another date-fns pattern. */
export function formatDate(date: string, pattern = "d MMM yyyy"): string {
  return format(parseISO(date), pattern)
}

/** "Friday, 8 January" */
export function formatLongDate(date: string): string {
  return formatDate(date, "EEEE, d MMMM")
}

/** "4 pm" */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour < 12 ? "am" : "pm"}`
}

/** "4:05 pm" */
export function formatTime(instant: Instant, utcOffsetMinutes: number): string {
  const wallClockTime = applyOffset(instant, utcOffsetMinutes)
  const minuteDigits = String(wallClockTime.getUTCMinutes()).padStart(2, "0")
  return formatHour(wallClockTime.getUTCHours()).replace(" ", `:${minuteDigits} `)
}

/** "8 Jan 2027, 4:05 pm" */
export function formatDateTime(instant: Instant, utcOffsetMinutes: number): string {
  const date = getCalendarDate(instant, utcOffsetMinutes)
  return `${formatDate(date)}, ${formatTime(instant, utcOffsetMinutes)}`
}

/** Counts whole minutes, and returns 0 when `start` is after `end`. */
export function getElapsedMinutes(start: Instant, end: Instant): number {
  const elapsedMs = new Date(end).getTime() - new Date(start).getTime()
  return Math.max(0, Math.floor(elapsedMs / MS_PER_MINUTE))
}

/** "32 min", "2 h" or "1 h 5 min" */
export function formatDuration(minuteCount: number): string {
  const roundedMinuteCount = Math.round(minuteCount)
  const hours = Math.floor(roundedMinuteCount / MINUTES_PER_HOUR)
  const minutes = roundedMinuteCount % MINUTES_PER_HOUR
  if (hours === 0) return `${minutes} min`
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`
}

/** "14:05" for 845 seconds. */
export function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`
}

/** "1 item" or "3 items" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`
}

/** "5%" for "5.00", and "2.5%" for "2.50". */
export function formatPercent(rate: string | number): string {
  return `${Number(rate)}%`
}

/** Formats the initial text of a percent field: "5" for "5.00", and blank without a rate. */
export function formatPercentInput(rate: string | null | undefined): string {
  return rate ? String(Number(rate)) : ""
}
