import { ReportRowCard } from "@/components/reports/report-row-card"
import { REPORT_TEXTS, type ReportName } from "@/components/reports/report-texts"
import { ReportTotalsCard } from "@/components/reports/report-totals-card"
import { EmptyState } from "@/components/ui/empty-state"
import { PagedList } from "@/components/ui/paged-list"
import { Text } from "@/components/ui/text"
import { usePagedQuery } from "@/hooks/use-paged-query"
import type { DateRange } from "@/lib/date-range"
import { useServices } from "@/providers/services-provider"

type ReportListProps = { name: ReportName; range: DateRange }

export function ReportList({ name, range }: ReportListProps) {
  const { api } = useServices()
  const query = usePagedQuery(["report", name, range], (cursor) =>
    api.get("/reports/{name}", {
      path: { name },
      query: { startDate: range.from, endDate: range.to, cursor },
    }),
  )
  const { items = [], columns = [], totals = {} } = query.data?.pages[0] ?? {}
  const { explanation, emptyTitle } = REPORT_TEXTS[name]

  return (
    <PagedList
      query={query}
      header={
        items.length > 0 && (
          <>
            <ReportTotalsCard totals={totals} columns={columns} />
            <Text className="px-1 text-sm text-muted">{explanation}</Text>
          </>
        )
      }
      emptyState={
        <EmptyState icon="bar-chart-outline" title={emptyTitle} message="Try other dates." />
      }
      renderItem={(row) => <ReportRowCard row={row} columns={columns} />}
    />
  )
}
