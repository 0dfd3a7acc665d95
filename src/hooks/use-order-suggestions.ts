import { useQuery } from "@tanstack/react-query"
import uniq from "lodash/uniq"

import { useOutletStore } from "@/hooks/use-stores"
import type { Schemas } from "@/lib/records"
import { useServices } from "@/providers/services-provider"
import { selectKotViews } from "@/store/selectors"

const STALE_TIME_MS = 10 * 60_000
const MAX_RECENT_NOTE_COUNT = 6
const NO_SUGGESTIONS: Schemas["OrderSuggestionsResponse"] = {
  popularMenuItemIds: [],
  recentNotes: [],
}

/** Suggestions are shortcuts, so ordering works without them when the request fails. */
export function useOrderSuggestions() {
  const { api } = useServices()
  const { data } = useQuery({
    queryKey: ["order-suggestions"],
    queryFn: () => api.get("/order-suggestions"),
    staleTime: STALE_TIME_MS,
    gcTime: Infinity,
  })
  return data ?? NO_SUGGESTIONS
}

/** Lists the notes on the latest KOTs, newest first. */
export function useRecentNotes(): string[] {
  const { recentNotes } = useOrderSuggestions()
  const kots = useOutletStore(selectKotViews)
  const boardNotes = kots.flatMap((kot) => kot.lines.flatMap((line) => line.note || [])).reverse()
  return uniq([...boardNotes, ...recentNotes]).slice(0, MAX_RECENT_NOTE_COUNT)
}
