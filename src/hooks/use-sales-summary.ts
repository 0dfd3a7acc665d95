import { useIsFocused } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"

import { useBillChangeReload } from "@/hooks/use-bill-change-reload"
import { useServices } from "@/providers/services-provider"

const SUMMARY_QUERY_KEY = "sales-summary"

/** Loads a business date's figures, and keeps them current while the screen is visible. */
export function useSalesSummary(businessDate: string) {
  const { api } = useServices()
  useBillChangeReload(SUMMARY_QUERY_KEY)

  return useQuery({
    queryKey: [SUMMARY_QUERY_KEY, businessDate],
    queryFn: () => api.get("/sales-summary", { query: { businessDate } }),
    subscribed: useIsFocused(),
  })
}
