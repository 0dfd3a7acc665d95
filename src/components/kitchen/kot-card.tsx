import { memo } from "react"
import { View } from "react-native"

import { KotCardFooter } from "@/components/kitchen/kot-card-footer"
import { KotCardLine } from "@/components/kitchen/kot-card-line"
import { KotStatusPill } from "@/components/kitchen/kot-status-pill"
import { PrintProblem } from "@/components/kitchen/print-problem"
import { Card } from "@/components/ui/card"
import { StatusPill } from "@/components/ui/status-pill"
import { Text } from "@/components/ui/text"
import { formatDuration } from "@/lib/formatters"
import { formatOrderTitle } from "@/lib/order-title"
import { formatKotTitle, getWaitingMinutes, isKotLate } from "@/store/kitchen-board"
import { listFailedJobs } from "@/store/print-state"
import type { KotView } from "@/store/views"

type KotCardProps = { kot: KotView; serverTime: number }

export const KotCard = memo(function KotCard({ kot, serverTime }: KotCardProps) {
  const { header } = kot
  const isLate = isKotLate(kot, serverTime)
  const isCancelKot = kot.kind === "cancel"
  const failedJobs = listFailedJobs(kot, serverTime)
  const kotName = kot.number === null ? "KOT" : `KOT ${kot.number}`
  const hasMoved = kot.tableLabel !== header.tableLabel
  const titleParts = [kot.tableLabel ?? formatKotTitle(kot), header.customerName]
  const detailParts = [
    kotName,
    `#${kot.shortId}`,
    header.stationName,
    header.waiterName,
    hasMoved && `Moved from ${formatOrderTitle(header)}`,
  ]

  return (
    <Card
      role="group"
      aria-label={`${kotName}, ${formatKotTitle(kot)}`}
      className={`p-0 ${isLate ? "border-2 border-on-danger" : ""}`}
    >
      <View className="gap-2 px-3.5 py-3">
        <View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text className="font-bold text-xl">{titleParts.filter(Boolean).join(" · ")}</Text>
            <View className="flex-row flex-wrap gap-1.5">
              {failedJobs.length > 0 && (
                <StatusPill label="Print failed" tone="danger" icon="print" />
              )}
              <KotStatusPill kot={kot} />
              <StatusPill
                label={formatDuration(getWaitingMinutes(kot, serverTime))}
                tone={isLate ? "danger" : "neutral"}
                icon={isLate ? "alarm" : "time-outline"}
              />
            </View>
          </View>
          <Text className="text-sm text-muted">
            {detailParts.filter(Boolean).join(" · ")}
            {isLate && <Text className="font-semibold text-sm text-on-danger"> · Late</Text>}
          </Text>
        </View>
        {kot.lines.map((line) => (
          <KotCardLine key={line.id} line={line} isCancelKot={isCancelKot} />
        ))}
        {isCancelKot && (
          <Text className="text-muted">
            {header.originalKotNumber !== null && `From KOT ${header.originalKotNumber}: `}
            {header.cancelReason}
          </Text>
        )}
        {failedJobs.map((job) => (
          <PrintProblem key={job.printerId} job={job} />
        ))}
      </View>
      <KotCardFooter key={kot.id} kot={kot} />
    </Card>
  )
})
