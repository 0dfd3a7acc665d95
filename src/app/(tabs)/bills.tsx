import { useState } from "react"

import { BillList } from "@/components/bill-history/bill-list"
import { DatePickerSheet } from "@/components/ui/date-picker-sheet"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { useBusinessDate } from "@/hooks/use-business-date"
import { useMembership } from "@/hooks/use-stores"
import { formatLongDate } from "@/lib/formatters"

export default function BillsScreen() {
  const today = useBusinessDate()
  const isWaiter = useMembership().role === "waiter"
  // Null follows the current date when the next business day starts.
  const [pastDate, setPastDate] = useState<string | null>(null)
  const [isPickingDate, setIsPickingDate] = useState(false)
  const date = pastDate === null || isWaiter ? today : pastDate

  return (
    <Screen
      title="Bills"
      subtitle={(date === today ? "Today · " : "") + formatLongDate(date)}
      isScrollable={false}
      actions={
        !isWaiter && (
          <IconButton
            icon="calendar-outline"
            label="Choose a date"
            onPress={() => setIsPickingDate(true)}
          />
        )
      }
    >
      <BillList date={date} canReadTotals={!isWaiter} />
      {isPickingDate && (
        <DatePickerSheet
          value={date}
          today={today}
          onSelect={(selectedDate) => setPastDate(selectedDate === today ? null : selectedDate)}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  )
}
