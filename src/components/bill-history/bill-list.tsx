import { FlashList } from "@shopify/flash-list"
import { useState } from "react"
import { View } from "react-native"

import { BillFilterChips } from "@/components/bill-history/bill-filter-chips"
import { BillRow } from "@/components/bill-history/bill-row"
import { DayTotalsCard } from "@/components/bill-history/day-totals-card"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Notice } from "@/components/ui/notice"
import { QueryResult } from "@/components/ui/query-result"
import { Skeleton } from "@/components/ui/skeleton"
import { type BillFilters, useBillHistory } from "@/hooks/use-bill-history"
import { toMinorUnits } from "@/lib/money"

type BillListProps = { date: string; canReadTotals: boolean }

export function BillList({ date, canReadTotals }: BillListProps) {
  const [filters, setFilters] = useState<BillFilters>({})
  const { billsQuery, totalsQuery, reload } = useBillHistory(date, filters, canReadTotals)
  const isOutdated = billsQuery.data !== undefined && (billsQuery.isError || totalsQuery.isError)
  const hasFilters = Boolean(filters.status ?? filters.mode)
  // A day without bills can still have a refund or a correction from a closed day.
  const hasPayments = totalsQuery.data?.payments.some(({ amount }) => toMinorUnits(amount) !== 0)
  const isEmptyDay = billsQuery.data?.length === 0 && !hasFilters && !hasPayments && !isOutdated

  function loadNextPage() {
    if (billsQuery.hasNextPage && !billsQuery.isFetching) void billsQuery.fetchNextPage()
  }

  const header = (
    <>
      {isOutdated && (
        <View className="px-4 pt-4">
          <Notice
            tone="warning"
            message="These bills may be out of date."
            action={{ label: "Retry", onPress: reload }}
          />
        </View>
      )}
      {(totalsQuery.data || totalsQuery.isLoading) && (
        <View className="px-4 pt-4">
          {totalsQuery.data ? (
            <DayTotalsCard totals={totalsQuery.data} />
          ) : (
            <Skeleton className="h-48 rounded-xl" />
          )}
        </View>
      )}
      <BillFilterChips filters={filters} onChange={setFilters} />
    </>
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
    <FlashList
      data={billsQuery.data}
      keyExtractor={(bill) => bill.id}
      renderItem={({ item }) => <BillRow bill={item} />}
      // A new bill appears at the top, where the list would otherwise keep it out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      ListHeaderComponent={isEmptyDay ? <View className="h-16" /> : header}
      ListEmptyComponent={
        <View className="px-4">
          <QueryResult query={{ ...billsQuery, refetch: reload }}>{() => emptyState}</QueryResult>
        </View>
      }
      ListFooterComponent={
        <View className="px-4 pb-2">
          {billsQuery.hasNextPage && (
            <Button
              variant="text"
              label="Show older bills"
              isLoading={billsQuery.isFetching}
              onPress={loadNextPage}
            />
          )}
        </View>
      }
    />
  )
}
