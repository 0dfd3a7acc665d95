import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { useOutlet } from "@/hooks/use-stores"
import { formatReportRow, type ReportColumn, type ReportRow } from "@/lib/report-format"

type ReportTotalsCardProps = { totals: ReportRow; columns: ReportColumn[] }

export function ReportTotalsCard({ totals, columns }: ReportTotalsCardProps) {
  const { figure, details } = formatReportRow(totals, columns, useOutlet().currency)

  return (
    <Card className="gap-1 border-accent bg-secondary">
      {[figure, ...details].map(({ title, text }, index) => {
        const textClassName = `text-on-secondary ${index === 0 ? "font-bold text-xl" : "text-sm"}`
        return (
          <View
            key={title}
            accessible
            role="group"
            aria-label={`${title} ${text}`}
            className="flex-row gap-3"
          >
            <Text className={`flex-1 ${textClassName}`}>{title}</Text>
            <Text className={textClassName}>{text}</Text>
          </View>
        )
      })}
    </Card>
  )
}
