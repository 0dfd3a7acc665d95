import { useIsFocused } from "@react-navigation/native"
import { useInfiniteQuery, useQuery } from "@tanstack/react-query"

import { useBillChangeReload } from "@/hooks/use-bill-change-reload"
import type { Bill, PaymentMode } from "@/lib/records"
import { useServices } from "@/providers/services-provider"

const HISTORY_QUERY_KEY = "bill-history"

export type BillFilters = { status?: Bill["status"]; mode?: PaymentMode }

/** Loads a business date's bills and totals, and reloads them when any device changes a bill. */
export function useBillHistory(date: string, filters: BillFilters, canReadTotals: boolean) {
  const { api } = useServices()
  const reload = useBillChangeReload(HISTORY_QUERY_KEY)
  // A tab stays mounted while hidden, when it should make no requests.
  const subscribed = useIsFocused()

  const billsQuery = useInfiniteQuery({
    queryKey: [HISTORY_QUERY_KEY, "bills", date, filters],
    queryFn: ({ pageParam }) =>
      api.get("/bills", { query: { date, ...filters, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    subscribed,
  })
  const totalsQuery = useQuery({
    queryKey: [HISTORY_QUERY_KEY, "totals", date],
    queryFn: () => api.get("/bills/day-totals", { query: { date } }),
    enabled: canReadTotals,
    subscribed,
  })
  return { billsQuery, totalsQuery, reload }
}
