import { View } from "react-native"

import { Chip } from "@/components/ui/chip"
import { MonthCalendar } from "@/components/ui/month-calendar"
import { Sheet } from "@/components/ui/sheet"
import { addDaysToDate } from "@/lib/formatters"

type DatePickerSheetProps = {
  value: string
  /** The current business date, which is the latest that can be picked. */
  today: string
  onSelect(date: string): void
  onClose(): void
}

export function DatePickerSheet({ value, today, onSelect, onClose }: DatePickerSheetProps) {
  const yesterday = addDaysToDate(today, -1)

  function selectDate(date: string) {
    onSelect(date)
    onClose()
  }

  return (
    <Sheet title="Choose a date" onClose={onClose}>
      <View>
        <View className="flex-row gap-2">
          <Chip label="Today" isSelected={value === today} onPress={() => selectDate(today)} />
          <Chip
            label="Yesterday"
            isSelected={value === yesterday}
            onPress={() => selectDate(yesterday)}
          />
        </View>
        <MonthCalendar
          selection={{ from: value, to: value }}
          maxDate={today}
          onSelectDate={selectDate}
        />
      </View>
    </Sheet>
  )
}
