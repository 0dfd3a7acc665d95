import { useQueryClient } from "@tanstack/react-query"
import { useCallback, useEffect } from "react"

import { useServices } from "@/providers/services-provider"
import type { OutletState } from "@/store/outlet-store"

/** Print progress also changes a bill, but affects no list or total. */
function hasBillChanged(state: OutletState, previousState: OutletState): boolean {
  if (state.bills === previousState.bills) return false
  return Object.values(state.bills).some(({ id, status, payments }) => {
    const previousBill = previousState.bills[id]
    return previousBill?.status !== status || previousBill.payments.length !== payments.length
  })
}

/** Reloads the queries under `queryKey` when any device changes a bill, and returns that reload. */
export function useBillChangeReload(queryKey: string): () => void {
  const { outletStore } = useServices()
  const queryClient = useQueryClient()
  const reload = useCallback(() => {
    const filters = { queryKey: [queryKey] }
    // Invalidation alone would keep a first request that started before the change.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters))
  }, [queryClient, queryKey])

  useEffect(
    () =>
      outletStore.subscribe((state, previousState) => {
        if (hasBillChanged(state, previousState)) reload()
      }),
    [outletStore, reload],
  )
  return reload
}
