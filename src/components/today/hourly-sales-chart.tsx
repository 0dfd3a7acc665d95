import maxBy from "lodash/maxBy"
import { useState } from "react"
import { View } from "react-native"
import { BarChart } from "react-native-gifted-charts"

import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { formatHour } from "@/lib/formatters"
import { toMinorUnits } from "@/lib/money"
import type { Currency, Schemas } from "@/lib/records"
import { formatRoundedMoney } from "@/lib/report-format"

const CHART_HEIGHT = 110
const BAR_SPACING = 6
// Keeps the bars of a day's first hours from filling the card.
const MIN_BAR_COUNT = 7
const HOURS_PER_DAY = 24

type HourlySales = Schemas["HourlySales"]

type HourlySalesChartProps = { hourlySales: HourlySales[]; currency: Currency }

function appendEmptyHours(hourlySales: HourlySales[]): HourlySales[] {
  const firstHour = hourlySales[0]?.hour ?? 0
  return Array.from(
    { length: Math.max(hourlySales.length, MIN_BAR_COUNT) },
    (_, index) =>
      hourlySales[index] ?? { hour: (firstHour + index) % HOURS_PER_DAY, netSales: "0.00" },
  )
}

export function HourlySalesChart({ hourlySales, currency }: HourlySalesChartProps) {
  const colors = useThemeColors()
  const [width, setWidth] = useState(0)
  const [selectedHour, setSelectedHour] = useState<number>()

  const hours = appendEmptyHours(hourlySales)
  const bars = hours.map(({ hour, netSales }) => ({
    // A refund can make an hour negative.
    value: Math.max(0, toMinorUnits(netSales)),
    frontColor: hour === selectedHour ? colors.primary : colors.accent,
    onPress: () => setSelectedHour(hour),
  }))
  const labeledIndexes = [0, Math.floor(hours.length / 2), hours.length - 1]
  const selectedSales = hours.find(({ hour }) => hour === selectedHour)
  const peakSales = maxBy(hourlySales, ({ netSales }) => toMinorUnits(netSales))

  function describeSales({ hour, netSales }: HourlySales): string {
    return `${formatHour(hour)}: ${formatRoundedMoney(netSales, currency)}`
  }

  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" className="font-bold text-lg">
          Sales by hour
        </Text>
        <Text className="text-sm text-muted">
          {selectedSales
            ? describeSales(selectedSales)
            : peakSales && `Peak ${describeSales(peakSales)}`}
        </Text>
      </View>
      <View
        accessible
        role="figure"
        aria-label={hourlySales.map(describeSales).join(", ")}
        style={{ minHeight: CHART_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            data={bars}
            maxValue={Math.max(1, ...bars.map((bar) => bar.value))}
            width={width}
            height={CHART_HEIGHT}
            barWidth={(width + BAR_SPACING) / bars.length - BAR_SPACING}
            spacing={BAR_SPACING}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={5}
            barBorderTopRightRadius={5}
            hideAxesAndRules
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisLabelsHeight={0}
            disableScroll
          />
        )}
      </View>
      <View aria-hidden className="mt-1 flex-row justify-between">
        {hours
          .filter((_, index) => labeledIndexes.includes(index))
          .map(({ hour }) => (
            <Text key={hour} className="text-xs text-muted">
              {formatHour(hour)}
            </Text>
          ))}
      </View>
    </Card>
  )
}
