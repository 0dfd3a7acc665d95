import { useIsFocused } from "@react-navigation/native"
import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query"
import { useCallback, useEffect } from "react"

import type { Bill, PaymentMode } from "@/lib/records"
import { useServices } from "@/providers/services-provider"
import type { OutletState } from "@/store/outlet-store"

const HISTORY_QUERY_KEY = "bill-history"

export type BillFilters = { status?: Bill["status"]; mode?: PaymentMode }

/** Print progress also changes a bill, but the history does not show it. */
function hasHistoryChanged(state: OutletState, previousState: OutletState): boolean {
  if (state.bills === previousState.bills) return false
  return Object.values(state.bills).some(({ id, status, payments }) => {
    const previousBill = previousState.bills[id]
    return previousBill?.status !== status || previousBill.payments.length !== payments.length
  })
}

/** Loads a business date's bills and totals, and reloads them when any device changes a bill. */
export function useBillHistory(date: string, filters: BillFilters, canReadTotals: boolean) {
  const { api, outletStore } = useServices()
  const queryClient = useQueryClient()
  // A tab stays mounted while hidden, when it should make no requests.
  const subscribed = useIsFocused()

  const reload = useCallback(
    () => void queryClient.invalidateQueries({ queryKey: [HISTORY_QUERY_KEY] }),
    [queryClient],
  )
  useEffect(
    () =>
      outletStore.subscribe((state, previousState) => {
        if (hasHistoryChanged(state, previousState)) reload()
      }),
    [outletStore, reload],
  )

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
