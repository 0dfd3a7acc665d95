import { useState } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Chip } from "@/components/ui/chip"
import { MonthCalendar } from "@/components/ui/month-calendar"
import { Sheet } from "@/components/ui/sheet"
import { type DateRange, formatDateRange, getDateRangePresets } from "@/lib/date-range"

type DateRangePickerSheetProps = {
  value: DateRange
  /** The current business date, which is the latest that can be picked. */
  today: string
  onSelect(range: DateRange): void
  onClose(): void
}

export function DateRangePickerSheet({
  value,
  today,
  onSelect,
  onClose,
}: DateRangePickerSheetProps) {
  const [draft, setDraft] = useState(value)
  const [isPickingEnd, setIsPickingEnd] = useState(false)

  function selectRange(range: DateRange) {
    onSelect(range)
    onClose()
  }

  function selectDate(date: string) {
    const otherDate = isPickingEnd ? draft.from : date
    setDraft(date < otherDate ? { from: date, to: otherDate } : { from: otherDate, to: date })
    setIsPickingEnd(!isPickingEnd)
  }

  return (
    <Sheet
      title="Choose dates"
      subtitle={isPickingEnd ? "Now tap the last day" : "Tap the first day, then the last"}
      onClose={onClose}
      footer={
        <Button label={`Show ${formatDateRange(draft)}`} onPress={() => selectRange(draft)} />
      }
    >
      <View>
        <View className="flex-row flex-wrap gap-x-2">
          {getDateRangePresets(today).map(({ label, range }) => (
            <Chip
              key={label}
              label={label}
              isSelected={range.from === draft.from && range.to === draft.to}
              onPress={() => selectRange(range)}
            />
          ))}
        </View>
        <MonthCalendar selection={draft} maxDate={today} onSelectDate={selectDate} />
      </View>
    </Sheet>
  )
}
