import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { useOutlet } from "@/hooks/use-stores"
import { formatReportRow, type ReportColumn, type ReportRow } from "@/lib/report-format"

type ReportCardProps = { row: ReportRow; columns: ReportColumn[]; isTotal?: boolean }

export function ReportCard({ row, columns, isTotal = false }: ReportCardProps) {
  const { name, figure, details } = formatReportRow(row, columns, useOutlet().currency)
  const title = isTotal ? figure.title : name
  const headingClassName = isTotal ? "font-bold text-xl text-on-secondary" : "font-semibold"

  return (
    <Card
      role="group"
      aria-label={`${title} ${figure.text}`}
      className={`gap-1 ${isTotal ? "border-accent bg-secondary" : "py-3"}`}
    >
      <View accessible className="flex-row gap-3">
        <Text className={`flex-1 ${headingClassName}`}>{title}</Text>
        <Text className={headingClassName}>{figure.text}</Text>
      </View>
      {details.map((detail) => (
        <View accessible key={detail.title} className="flex-row gap-4">
          <Text className={`text-sm ${isTotal ? "text-on-secondary" : "text-muted"}`}>
            {detail.title}
          </Text>
          <Text className={`flex-1 text-right text-sm ${isTotal ? "text-on-secondary" : ""}`}>
            {detail.text}
          </Text>
        </View>
      ))}
    </Card>
  )
}
