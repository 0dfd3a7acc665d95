import { router } from "expo-router"

import { CashMovements } from "@/components/day-close/cash-movements"
import { EmptyState } from "@/components/ui/empty-state"
import { FormSection } from "@/components/ui/form-section"
import type { DayClosePreview } from "@/lib/day-close"
import { formatLongDate } from "@/lib/formatters"

type ClosedDayProps = { preview: DayClosePreview; onMovementSaved(): void }

export function ClosedDay({ preview, onMovementSaved }: ClosedDayProps) {
  return (
    <>
      <EmptyState
        icon="checkmark"
        tone="success"
        title="Today is closed"
        message={`New bills count on ${formatLongDate(preview.businessDate)}.`}
        action={{
          label: "See summaries",
          variant: "outlined",
          onPress: () => router.push("/day-closes"),
        }}
      />
      <FormSection title="Cash since closing">
        <CashMovements preview={preview} onChange={onMovementSaved} />
      </FormSection>
    </>
  )
}
