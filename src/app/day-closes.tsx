import { useState } from "react"

import { DayCloseRow } from "@/components/day-close/day-close-row"
import { DaySummarySheet } from "@/components/day-close/day-summary-sheet"
import { EmptyState } from "@/components/ui/empty-state"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { usePagedQuery } from "@/hooks/use-paged-query"
import type { DayClose } from "@/lib/day-close"
import { useServices } from "@/providers/services-provider"

export default function DayClosesScreen() {
  const { api } = useServices()
  const [selectedClose, setSelectedClose] = useState<DayClose | null>(null)
  const query = usePagedQuery(["day-closes"], (cursor) =>
    api.get("/day-closes", { query: { cursor } }),
  )

  return (
    <Screen title="Past closes" isScrollable={false}>
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon="cash-outline"
            title="No closed days yet"
            message="Close a day, and its summary is kept here."
          />
        }
        renderItem={(dayClose) => (
          <DayCloseRow dayClose={dayClose} onPress={() => setSelectedClose(dayClose)} />
        )}
      />
      {selectedClose && (
        <DaySummarySheet dayClose={selectedClose} onClose={() => setSelectedClose(null)} />
      )}
    </Screen>
  )
}
