import { router } from "expo-router"
import { useState } from "react"
import { View } from "react-native"

import { SalesSummary } from "@/components/today/sales-summary"
import { SalesSummarySkeleton } from "@/components/today/sales-summary-skeleton"
import { SetupChecklist } from "@/components/today/setup-checklist"
import { Button } from "@/components/ui/button"
import { DatePickerSheet } from "@/components/ui/date-picker-sheet"
import { IconButton } from "@/components/ui/icon-button"
import { Notice } from "@/components/ui/notice"
import { QueryResult } from "@/components/ui/query-result"
import { Screen } from "@/components/ui/screen"
import { StaleDataNotice } from "@/components/ui/stale-data-notice"
import { useSalesSummary } from "@/hooks/use-sales-summary"
import { useOutlet } from "@/hooks/use-stores"
import { useToday } from "@/hooks/use-today"
import { formatLongDate } from "@/lib/formatters"

export default function TodayScreen() {
  const outlet = useOutlet()
  const today = useToday()
  // Null follows the clock, so a screen that is left open moves on to the next day.
  const [pastDate, setPastDate] = useState<string | null>(null)
  const [isPickingDate, setIsPickingDate] = useState(false)
  const date = pastDate ?? today
  const query = useSalesSummary(date)
  const isNewOutlet = outlet.billCounter === 0 && !query.data?.billCount

  return (
    <Screen
      title={pastDate ? "Sales" : "Today"}
      subtitle={formatLongDate(date)}
      actions={
        <>
          {pastDate && <Button label="Today" variant="text" onPress={() => setPastDate(null)} />}
          <IconButton
            icon="calendar-outline"
            label="Choose a date"
            onPress={() => setIsPickingDate(true)}
          />
        </>
      }
    >
      {isNewOutlet && !pastDate && <SetupChecklist />}
      {!pastDate && outlet.lastClosedBusinessDate === today && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          message="Today is closed. New bills go into the next day's sales."
        />
      )}
      <StaleDataNotice query={query} />
      <QueryResult query={query} skeleton={<SalesSummarySkeleton />}>
        {(summary) => <SalesSummary key={date} summary={summary} isPastDate={pastDate !== null} />}
      </QueryResult>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Reports"
          icon="bar-chart-outline"
          variant="outlined"
          className="grow"
          onPress={() => router.push("/reports")}
        />
        <Button
          label="Day close"
          icon="cash-outline"
          className="grow"
          onPress={() => router.push("/day-close")}
        />
      </View>
      {isPickingDate && (
        <DatePickerSheet
          value={date}
          today={today}
          onSelect={(selectedDate) => setPastDate(selectedDate < today ? selectedDate : null)}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  )
}
