import { keepPreviousData, useQuery } from "@tanstack/react-query"
import { useState } from "react"

import { useBillChangeReload } from "@/hooks/use-bill-change-reload"
import { useOutlet } from "@/hooks/use-stores"
import { useServices } from "@/providers/services-provider"

const PREVIEW_QUERY_KEY = "day-close-preview"
// No event reports another device's cash entry or its reconnection.
const REFRESH_INTERVAL_MS = 15_000

export function useDayClosePreview() {
  const { api } = useServices()
  const lastClosedDate = useOutlet().lastClosedBusinessDate ?? ""
  const [selectedDate, selectDate] = useState("")
  const businessDate = selectedDate > lastClosedDate ? selectedDate : undefined

  const reload = useBillChangeReload(PREVIEW_QUERY_KEY)
  const query = useQuery({
    queryKey: [PREVIEW_QUERY_KEY, lastClosedDate, businessDate],
    queryFn: () => api.get("/day-closes/preview", { query: { businessDate } }),
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_INTERVAL_MS,
  })
  return { query, selectDate, reload }
}
