import { useState } from "react"
import { View } from "react-native"

import { AuditEntryCard } from "@/components/audit/audit-entry-card"
import { MemberFilterSheet } from "@/components/audit/member-filter-sheet"
import { Button } from "@/components/ui/button"
import { DateRangePickerSheet } from "@/components/ui/date-range-picker-sheet"
import { EmptyState } from "@/components/ui/empty-state"
import { FilterChips } from "@/components/ui/filter-chips"
import { IconButton } from "@/components/ui/icon-button"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { useBusinessDate } from "@/hooks/use-business-date"
import { usePagedQuery } from "@/hooks/use-paged-query"
import { useOutletStore } from "@/hooks/use-stores"
import { AUDIT_ACTION_STYLES, type AuditAction } from "@/lib/audit-entries"
import { type DateRange, formatDateRange } from "@/lib/date-range"
import { useServices } from "@/providers/services-provider"

const ACTION_OPTIONS = [
  { value: undefined, label: "All" },
  ...Object.entries(AUDIT_ACTION_STYLES).map(([action, { label }]) => ({
    value: action as AuditAction,
    label,
  })),
]

type AuditFilters = { action?: AuditAction; memberId?: string; range?: DateRange }

export default function AuditScreen() {
  const { api } = useServices()
  const today = useBusinessDate()
  const [filters, setFilters] = useState<AuditFilters>({})
  const [openSheet, setOpenSheet] = useState<"member" | "dates" | null>(null)
  const { action, memberId, range } = filters
  const hasFilter = Object.values(filters).some(Boolean)
  const member = useOutletStore((state) => (memberId ? state.members[memberId] : undefined))
  const query = usePagedQuery(["audit-entries", filters], (cursor) =>
    api.get("/audit-entries", {
      query: { action, memberId, startDate: range?.from, endDate: range?.to, cursor },
    }),
  )

  return (
    <Screen
      title="Audit log"
      subtitle={`${member?.displayName ?? "Everyone"} · ${range ? formatDateRange(range) : "all dates"}`}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="person-outline"
            label="Choose staff"
            onPress={() => setOpenSheet("member")}
          />
          <IconButton
            icon="calendar-outline"
            label="Choose dates"
            onPress={() => setOpenSheet("dates")}
          />
        </>
      }
      footer={
        hasFilter && (
          <Button label="Clear filters" variant="outlined" onPress={() => setFilters({})} />
        )
      }
    >
      <View className="pt-2">
        <FilterChips
          label="Action"
          options={ACTION_OPTIONS}
          value={action}
          onChange={(value) => setFilters({ ...filters, action: value })}
        />
      </View>
      <PagedList
        key={JSON.stringify(filters)}
        query={query}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={hasFilter ? "Nothing matches" : "Nothing recorded yet"}
            message="Cancellations, discounts, voids, reprints and changes of price or role appear here."
          />
        }
        renderItem={(entry) => <AuditEntryCard entry={entry} />}
      />
      {openSheet === "member" && (
        <MemberFilterSheet
          memberId={memberId}
          onSelect={(value) => setFilters({ ...filters, memberId: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "dates" && (
        <DateRangePickerSheet
          value={range ?? { from: today, to: today }}
          today={today}
          onSelect={(value) => setFilters({ ...filters, range: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  )
}
