import { zodResolver } from "@hookform/resolvers/zod"
import { router } from "expo-router"
import { useState } from "react"
import { useForm } from "react-hook-form"

import { CashCountCard } from "@/components/day-close/cash-count-card"
import { CloseDayButton } from "@/components/day-close/close-day-button"
import { CloseDayDialog } from "@/components/day-close/close-day-dialog"
import { CloseWarnings } from "@/components/day-close/close-warnings"
import { ClosedDay } from "@/components/day-close/closed-day"
import { DaySummarySheet } from "@/components/day-close/day-summary-sheet"
import { PeriodChoice } from "@/components/day-close/period-choice"
import { SummarySections } from "@/components/day-close/summary-sections"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { QueryResult } from "@/components/ui/query-result"
import { Screen } from "@/components/ui/screen"
import { StaleDataNotice } from "@/components/ui/stale-data-notice"
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard"
import { useDayClosePreview } from "@/hooks/use-day-close-preview"
import { useDayClosePrint } from "@/hooks/use-day-close-print"
import { useOutlet } from "@/hooks/use-stores"
import { type CashCount, cashCountSchema, type DayClose, formatPeriod } from "@/lib/day-close"
import { formatAmountInput, toMinorUnits } from "@/lib/money"

export default function DayCloseScreen() {
  const { currency } = useOutlet()
  const { query, selectDate, reload } = useDayClosePreview()
  const print = useDayClosePrint()
  const [submission, setSubmission] = useState<{ date: string; count: CashCount } | null>(null)
  const [newClose, setNewClose] = useState<DayClose | null>(null)

  const closablePreview = query.data?.latestClosableDate ? query.data : undefined
  const openingCash = formatAmountInput(toMinorUnits(query.data?.previousCountedCash ?? "0"))
  const form = useForm({
    resolver: zodResolver(cashCountSchema),
    values: { openingCash, countedCash: "", note: "" },
    resetOptions: { keepDirtyValues: true },
  })

  function showSummary(dayClose: DayClose) {
    form.reset(undefined, { keepDirtyValues: false })
    setSubmission(null)
    setNewClose(dayClose)
    print.run(dayClose)
  }

  return (
    <Screen
      title="Day close"
      subtitle={closablePreview && formatPeriod(closablePreview)}
      actions={
        <Button variant="text" label="Past closes" onPress={() => router.push("/day-closes")} />
      }
      footer={
        closablePreview && (
          <CloseDayButton
            onPress={form.handleSubmit((count) =>
              setSubmission({ date: closablePreview.businessDate, count }),
            )}
          />
        )
      }
    >
      <StaleDataNotice query={query} />
      <QueryResult query={query}>
        {(preview) =>
          closablePreview ? (
            <>
              <PeriodChoice preview={preview} onSelect={selectDate} />
              <CloseWarnings preview={preview} />
              <CashCountCard preview={preview} control={form.control} onMovementSaved={reload} />
              <Card>
                <SummarySections sections={preview.sections} currency={currency} />
              </Card>
              <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty} />
            </>
          ) : (
            <ClosedDay preview={preview} onMovementSaved={reload} />
          )
        }
      </QueryResult>
      {/* If another device closes the date first, the count must not apply to the next one. */}
      {submission && closablePreview?.businessDate === submission.date && (
        <CloseDayDialog
          preview={closablePreview}
          cashCount={submission.count}
          onClosed={showSummary}
          onFailure={reload}
          onCancel={() => setSubmission(null)}
        />
      )}
      {newClose && <DaySummarySheet dayClose={newClose} onClose={() => setNewClose(null)} />}
    </Screen>
  )
}
