import { useIsFocused } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"

import { useBillChangeReload } from "@/hooks/use-bill-change-reload"
import { usePagedQuery } from "@/hooks/use-paged-query"
import type { Bill, PaymentMode } from "@/lib/records"
import { useServices } from "@/providers/services-provider"

const HISTORY_QUERY_KEY = "bill-history"

export type BillFilters = { status?: Bill["status"]; mode?: PaymentMode }

/** Loads a business date's bills and totals, and reloads them when any device changes a bill. */
export function useBillHistory(date: string, filters: BillFilters, canReadTotals: boolean) {
  const { api } = useServices()
  useBillChangeReload(HISTORY_QUERY_KEY)

  const billsQuery = usePagedQuery([HISTORY_QUERY_KEY, "bills", date, filters], (cursor) =>
    api.get("/bills", { query: { date, ...filters, cursor } }),
  )
  const totalsQuery = useQuery({
    queryKey: [HISTORY_QUERY_KEY, "totals", date],
    queryFn: () => api.get("/bills/day-totals", { query: { date } }),
    enabled: canReadTotals,
    subscribed: useIsFocused(),
  })
  return { billsQuery, totalsQuery }
}
