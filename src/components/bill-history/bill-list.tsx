import { useState } from "react"
import { View } from "react-native"

import { BillFilterChips } from "@/components/bill-history/bill-filter-chips"
import { BillRow } from "@/components/bill-history/bill-row"
import { DayTotalsCard } from "@/components/bill-history/day-totals-card"
import { EmptyState } from "@/components/ui/empty-state"
import { PagedList } from "@/components/ui/paged-list"
import { QueryResult } from "@/components/ui/query-result"
import { Skeleton } from "@/components/ui/skeleton"
import { StaleDataNotice } from "@/components/ui/stale-data-notice"
import { type BillFilters, useBillHistory } from "@/hooks/use-bill-history"
import { toMinorUnits } from "@/lib/money"

type BillListProps = { date: string; canReadTotals: boolean }

export function BillList({ date, canReadTotals }: BillListProps) {
  const [filters, setFilters] = useState<BillFilters>({})
  const { billsQuery, totalsQuery } = useBillHistory(date, filters, canReadTotals)
  const hasFilters = Boolean(filters.status ?? filters.mode)
  // A day without bills can still have a refund or a correction from a closed day.
  const hasPayments = totalsQuery.data?.payments.some(({ amount }) => toMinorUnits(amount) !== 0)
  const isEmptyDay = billsQuery.data?.pages[0]?.items.length === 0 && !hasFilters && !hasPayments

  // When both requests fail, only the list reports it.
  const header = (
    <View className="pt-2">
      {canReadTotals && !billsQuery.isLoadingError && (
        <View className="gap-2 py-2">
          {!billsQuery.isError && <StaleDataNotice query={totalsQuery} />}
          <QueryResult query={totalsQuery} skeleton={<Skeleton className="h-48" />}>
            {(totals) => <DayTotalsCard totals={totals} />}
          </QueryResult>
        </View>
      )}
      <BillFilterChips filters={filters} onChange={setFilters} />
    </View>
  )

  const emptyState = hasFilters ? (
    <EmptyState
      icon="funnel-outline"
      title="No bills match"
      action={{ label: "Clear filters", variant: "outlined", onPress: () => setFilters({}) }}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title="No bills on this day"
      message="To make one, open an order on Floor and tap Bill."
    />
  )

  return (
    <PagedList
      query={billsQuery}
      header={isEmptyDay ? <View className="h-16" /> : header}
      emptyState={emptyState}
      renderItem={(bill) => <BillRow bill={bill} />}
    />
  )
}
