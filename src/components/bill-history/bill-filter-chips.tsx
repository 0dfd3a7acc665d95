import { View } from "react-native"

import { PAYMENT_MODE_OPTIONS } from "@/components/bill/payment-mode-options"
import { FilterChips } from "@/components/ui/filter-chips"
import type { BillFilters } from "@/hooks/use-bill-history"
import { BILL_STATUS_LABELS } from "@/lib/bill-status"

const STATUS_OPTIONS = [
  { value: undefined, label: "All" },
  ...(["unpaid", "settled", "void"] as const).map((value) => ({
    value,
    label: BILL_STATUS_LABELS[value],
  })),
]
const MODE_OPTIONS = [
  { value: undefined, label: "Any mode" },
  ...PAYMENT_MODE_OPTIONS.map(({ value, label }) => ({ value, label })),
]

type BillFilterChipsProps = { filters: BillFilters; onChange(filters: BillFilters): void }

export function BillFilterChips({ filters, onChange }: BillFilterChipsProps) {
  return (
    <View className="-mx-4">
      <FilterChips
        label="Status"
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <FilterChips
        label="Payment mode"
        options={MODE_OPTIONS}
        value={filters.mode}
        onChange={(mode) => onChange({ ...filters, mode })}
      />
    </View>
  )
}
