import { useState } from "react"
import { Pressable, View } from "react-native"
import { Calendar, type DateData } from "react-native-calendars"

import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { type DateRange, getMonthStart } from "@/lib/date-range"
import { addDaysToDate, addMonthsToDate, formatDate } from "@/lib/formatters"

const WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 }

type MonthCalendarProps = {
  selection: DateRange
  maxDate: string
  onSelectDate(date: string): void
}

type CalendarDayProps = {
  date?: DateData
  state?: string
  marking?: { selected?: boolean; marked?: boolean }
  onPress?(date?: DateData): void
}

// The library's own day and header are smaller than a touch target.
function CalendarDay({ date, state, marking, onPress }: CalendarDayProps) {
  if (!date) return null

  const isDisabled = state === "disabled"
  const unselectedClassName = marking?.marked ? "bg-secondary" : "bg-card"
  return (
    <Pressable
      role="button"
      aria-label={formatDate(date.dateString, "d MMMM yyyy") + (marking ? ", selected" : "")}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      className={`h-12 w-full items-center justify-center active:opacity-60 ${isDisabled ? "opacity-30" : ""}`}
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${marking?.selected ? "bg-primary" : unselectedClassName}`}
      >
        <Text
          maxFontSizeMultiplier={1.4}
          className={marking?.selected ? "font-bold text-on-primary" : ""}
        >
          {date.day}
        </Text>
      </View>
    </Pressable>
  )
}

function WeekdayHeader() {
  return (
    <View className="flex-row py-1">
      {WEEKDAY_NAMES.map((name) => (
        <Text key={name} className="flex-1 text-center font-medium text-xs text-muted">
          {name}
        </Text>
      ))}
    </View>
  )
}

function getMarkedDates(monthStart: string, { from, to }: DateRange) {
  const dates = Array.from({ length: 31 }, (_, index) => addDaysToDate(monthStart, index))
  return Object.fromEntries(
    dates
      .filter((date) => from <= date && date <= to)
      .map((date) => [date, { marked: true, selected: date === from || date === to }]),
  )
}

export function MonthCalendar({ selection, maxDate, onSelectDate }: MonthCalendarProps) {
  const [monthStart, setMonthStart] = useState(getMonthStart(selection.to))
  const nextMonthStart = addMonthsToDate(monthStart, 1)

  return (
    <View className="-mx-2">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonthStart(addMonthsToDate(monthStart, -1))}
        />
        <Text aria-live="polite" className="font-semibold">
          {formatDate(monthStart, "MMMM yyyy")}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <Calendar
        key={monthStart}
        initialDate={monthStart}
        maxDate={maxDate}
        firstDay={1}
        hideExtraDays
        markedDates={getMarkedDates(monthStart, selection)}
        onDayPress={(day) => onSelectDate(day.dateString)}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        // The height of six weeks, so that the month buttons stay in position.
        style={{ minHeight: 312 }}
      />
    </View>
  )
}
