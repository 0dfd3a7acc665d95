import { useState } from "react"
import { Pressable, View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { type DateRange, getMonthStart, listMonthWeeks } from "@/lib/date-range"
import { addMonthsToDate, formatDate } from "@/lib/formatters"

const WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]

type MonthCalendarProps = {
  selection: DateRange
  maxDate: string
  onSelectDate(date: string): void
}

type CalendarDayProps = MonthCalendarProps & { date: string | null }

function CalendarDay({ date, selection, maxDate, onSelectDate }: CalendarDayProps) {
  if (date === null) return <View className="h-12 flex-1" />

  const isDisabled = date > maxDate
  const isSelected = selection.from <= date && date <= selection.to
  const isEndpoint = date === selection.from || date === selection.to
  const backgroundClassName = isSelected ? "bg-secondary" : "bg-card"
  return (
    <Pressable
      role="button"
      aria-label={formatDate(date, "d MMMM yyyy") + (isSelected ? ", selected" : "")}
      disabled={isDisabled}
      onPress={() => onSelectDate(date)}
      className={`h-12 flex-1 items-center justify-center active:opacity-60 ${isDisabled ? "opacity-30" : ""}`}
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${isEndpoint ? "bg-primary" : backgroundClassName}`}
      >
        <Text maxFontSizeMultiplier={1.4} className={isEndpoint ? "font-bold text-on-primary" : ""}>
          {formatDate(date, "d")}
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

export function MonthCalendar(props: MonthCalendarProps) {
  const { selection, maxDate } = props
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
        <Text accessibilityLiveRegion="polite" className="font-semibold">
          {formatDate(monthStart, "MMMM yyyy")}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <WeekdayHeader />
      {listMonthWeeks(monthStart).map((dates, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {dates.map((date, dayIndex) => (
            <CalendarDay key={date ?? dayIndex} date={date} {...props} />
          ))}
        </View>
      ))}
    </View>
  )
}
