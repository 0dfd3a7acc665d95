import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { useOutlet } from "@/hooks/use-stores"
import { formatReportRow, type ReportColumn, type ReportRow } from "@/lib/report-format"

type ReportRowCardProps = { row: ReportRow; columns: ReportColumn[] }

export function ReportRowCard({ row, columns }: ReportRowCardProps) {
  const { name, figure, details } = formatReportRow(row, columns, useOutlet().currency)

  return (
    <Card role="group" aria-label={`${name} ${figure.text}`} className="gap-0.5 py-3">
      <View accessible className="flex-row gap-3">
        <Text className="flex-1 font-semibold">{name}</Text>
        <Text className="font-semibold">{figure.text}</Text>
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        {details.map(({ title, text }) => (
          <Text key={title} className="shrink text-sm text-muted">
            {title} <Text className="text-sm">{text}</Text>
          </Text>
        ))}
      </View>
    </Card>
  )
}
