import isEqual from "lodash/isEqual"
import { useState } from "react"
import { View } from "react-native"

import { ReportList } from "@/components/reports/report-list"
import { REPORT_OPTIONS, type ReportName } from "@/components/reports/report-texts"
import { Button } from "@/components/ui/button"
import { DateRangePickerSheet } from "@/components/ui/date-range-picker-sheet"
import { FilterChips } from "@/components/ui/filter-chips"
import { Screen } from "@/components/ui/screen"
import { useCsvSharing } from "@/hooks/use-csv-sharing"
import { useToday } from "@/hooks/use-today"
import { type DateRange, formatDateRange, getDateRangePresets } from "@/lib/date-range"
import { addDaysToDate } from "@/lib/formatters"
import { useServices } from "@/providers/services-provider"

export default function ReportsScreen() {
  const { api } = useServices()
  const today = useToday()
  const [name, setName] = useState<ReportName>("sales-by-day")
  const [range, setRange] = useState<DateRange>({ from: addDaysToDate(today, -6), to: today })
  const [isPickingRange, setIsPickingRange] = useState(false)

  const preset = getDateRangePresets(today).find((option) => isEqual(option.range, range))
  const fileName = `${name}_${range.from}_${range.to}.csv`
  const share = useCsvSharing(fileName, () =>
    api.download("/reports/{name}/export", {
      path: { name },
      query: { startDate: range.from, endDate: range.to },
    }),
  )

  return (
    <Screen
      title="Reports"
      subtitle={formatDateRange(range)}
      isScrollable={false}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={preset?.label ?? "Dates"}
            accessibilityLabel={`Choose dates: ${preset?.label ?? formatDateRange(range)}`}
            icon="calendar-outline"
            variant="outlined"
            className="grow"
            onPress={() => setIsPickingRange(true)}
          />
          <Button
            label="Share CSV"
            icon="share-outline"
            className="grow"
            isLoading={share.isPending}
            isDisabled={share.isDisabled}
            onPress={share.run}
          />
        </View>
      }
    >
      <View className="py-2">
        <FilterChips label="Report" options={REPORT_OPTIONS} value={name} onChange={setName} />
      </View>
      <ReportList key={fileName} name={name} range={range} />
      {isPickingRange && (
        <DateRangePickerSheet
          value={range}
          today={today}
          onSelect={setRange}
          onClose={() => setIsPickingRange(false)}
        />
      )}
    </Screen>
  )
}
