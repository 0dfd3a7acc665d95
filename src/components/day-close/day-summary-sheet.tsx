import { View } from "react-native"

import { SummarySections } from "@/components/day-close/summary-sections"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"
import { useAction } from "@/hooks/use-action"
import { useDayClosePrint } from "@/hooks/use-day-close-print"
import { type DayClose, formatPeriod } from "@/lib/day-close"
import { formatDateTime } from "@/lib/formatters"
import { useAdapters } from "@/providers/adapters-provider"
import { layoutDayClose } from "@/services/documents/day-close-layout"
import { renderHtml } from "@/services/documents/html-renderer"

type DaySummarySheetProps = { dayClose: DayClose; onClose(): void }

export function DaySummarySheet({ dayClose, onClose }: DaySummarySheetProps) {
  const { fileSharing } = useAdapters()
  const { summary } = dayClose
  const print = useDayClosePrint()
  const share = useAction(
    () =>
      fileSharing.sharePdf({
        name: `day-close-${dayClose.businessDate}.pdf`,
        html: renderHtml(layoutDayClose(dayClose)),
      }),
    { errorToastTitle: "Couldn't share the summary" },
  )

  return (
    <Sheet
      title={`Summary of ${formatPeriod(dayClose)}`}
      subtitle={`Closed by ${summary.closedByName} · ${formatDateTime(dayClose.closedAt, summary.utcOffsetMinutes)}`}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Share PDF"
            icon="share-outline"
            variant="outlined"
            className="grow"
            isLoading={share.isPending}
            onPress={share.run}
          />
          {print.hasPrinter && (
            <Button
              label="Print"
              icon="print-outline"
              className="grow"
              isLoading={print.isPending}
              onPress={() => print.run(dayClose)}
            />
          )}
        </View>
      }
    >
      <SummarySections sections={summary.sections} currency={summary.currency} />
      <Notice tone="neutral" message={summary.notes.join("\n")} />
    </Sheet>
  )
}
