import { useState } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { useOutlet } from "@/hooks/use-stores"
import {
  type CashCount,
  type DayClose,
  type DayClosePreview,
  describeCashDifference,
  formatPeriod,
  getExpectedCash,
} from "@/lib/day-close"
import { parseCodedError } from "@/lib/error-messages"
import { toDecimalString } from "@/lib/money"
import { useAdapters } from "@/providers/adapters-provider"
import { useServices } from "@/providers/services-provider"

const CASH_CHANGED_MESSAGE = "The expected cash just changed. Check your count again."

type CloseDayDialogProps = {
  preview: DayClosePreview
  cashCount: CashCount
  onClosed(dayClose: DayClose): void
  onFailure(): void
  onCancel(): void
}

export function CloseDayDialog({
  preview,
  cashCount,
  onClosed,
  onFailure,
  onCancel,
}: CloseDayDialogProps) {
  const { directWrites, orders } = useServices()
  const { currency } = useOutlet()
  const [id] = useState(useAdapters().createUuid)
  const expectedCash = getExpectedCash(preview, cashCount.openingCash)

  async function closeDay() {
    const body = {
      id,
      businessDate: preview.businessDate,
      openingCash: toDecimalString(cashCount.openingCash),
      countedCash: toDecimalString(cashCount.countedCash),
      expectedCash: toDecimalString(expectedCash),
      note: cashCount.note,
    }
    await orders.waitUntilSynced()
    try {
      return await directWrites.post("/day-closes", { body })
    } catch (error) {
      onFailure()
      throw error
    }
  }

  const close = useDirectWrite(closeDay, { onSuccess: onClosed })
  const hasCashChanged = parseCodedError(close.error)?.code === "total_changed"
  const difference = describeCashDifference(cashCount.countedCash - expectedCash, currency)
  const consequence =
    preview.businessDate === preview.latestClosableDate
      ? "New bills will go into the next day's sales."
      : "Today stays open."

  return (
    <ConfirmDialog
      title={`Close ${formatPeriod(preview)}?`}
      message={`${difference.label}. ${consequence} You can't undo this.`}
      confirmLabel="Yes, close"
      action={hasCashChanged ? { ...close, errorMessage: CASH_CHANGED_MESSAGE } : close}
      onConfirm={close.run}
      onCancel={onCancel}
    />
  )
}
