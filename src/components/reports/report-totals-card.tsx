import { Card } from "@/components/ui/card"
import { FigureRow } from "@/components/ui/figure-row"
import { useOutlet } from "@/hooks/use-stores"
import { formatReportRow, type ReportColumn, type ReportRow } from "@/lib/report-format"

type ReportTotalsCardProps = { totals: ReportRow; columns: ReportColumn[] }

export function ReportTotalsCard({ totals, columns }: ReportTotalsCardProps) {
  const { figure, details } = formatReportRow(totals, columns, useOutlet().currency)

  return (
    <Card className="gap-1 border-accent bg-secondary">
      {[figure, ...details].map(({ title, text }, index) => (
        <FigureRow
          key={title}
          label={title}
          value={text}
          textClassName={`text-on-secondary ${index === 0 ? "font-bold text-lg" : "text-sm"}`}
        />
      ))}
    </Card>
  )
}
