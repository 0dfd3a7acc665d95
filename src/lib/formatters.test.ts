import {
  formatCountdown,
  formatDateTime,
  formatDuration,
  formatLongDate,
  formatTime,
  getBusinessDate,
  getElapsedMinutes,
} from "@/lib/formatters"

const IST_OFFSET_MINUTES = 330

test.each([
  ["2027-01-08T10:35:00Z", IST_OFFSET_MINUTES, "4:05 pm"],
  ["2027-01-08T18:30:00Z", IST_OFFSET_MINUTES, "12:00 am"],
  ["2027-01-08T17:00:00Z", -300, "12:00 pm"],
])("formatTime shows %s at offset %i as %s", (instant, utcOffsetMinutes, expected) => {
  expect(formatTime(instant, utcOffsetMinutes)).toBe(expected)
})

test("formatDateTime uses the date at the offset", () => {
  expect(formatDateTime("2027-01-08T19:15:00Z", IST_OFFSET_MINUTES)).toBe("9 Jan 2027, 12:45 am")
})

test.each([
  ["2027-01-09T03:59:59+05:30", "2027-01-08"],
  ["2027-01-09T04:00:00+05:30", "2027-01-09"],
])("getBusinessDate assigns %s to %s", (instant, expected) => {
  expect(getBusinessDate(instant, { utcOffsetMinutes: IST_OFFSET_MINUTES, dayStartHour: 4 })).toBe(
    expected,
  )
})

test("formatLongDate names the weekday", () => {
  expect(formatLongDate("2027-01-08")).toBe("Friday, 8 January")
})

test.each([
  [32, "32 min"],
  [59.6, "1 h"],
  [65, "1 h 5 min"],
])("formatDuration shows %d minutes as %s", (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected)
})

test("getElapsedMinutes is 0 for a start in the future", () => {
  expect(getElapsedMinutes("2027-01-08T10:01:00Z", "2027-01-08T10:00:00Z")).toBe(0)
})

test("formatCountdown pads the seconds", () => {
  expect(formatCountdown(845)).toBe("14:05")
})
