import { View } from "react-native"

import { RecoveryButtons } from "@/components/recovery/recovery-buttons"
import {
  describeWrite,
  explainRejection,
  formatRejectionTitle,
} from "@/components/recovery/rejection-text"
import { Card } from "@/components/ui/card"
import { Notice } from "@/components/ui/notice"
import { StatusPill } from "@/components/ui/status-pill"
import { Text } from "@/components/ui/text"
import { useOutlet } from "@/hooks/use-stores"
import { formatDateTime } from "@/lib/formatters"
import { hasPrintedTicket, type Rejection } from "@/store/rejections"

type RejectionCardProps = { rejection: Rejection }

function describePrintedTicket(rejection: Rejection): string | null {
  if (hasPrintedTicket(rejection, "sendKot")) {
    return "The ticket printed, so the kitchen may be making this."
  }
  return hasPrintedTicket(rejection, "cancelLine")
    ? "The cancel ticket printed, but the item is still on the order."
    : null
}

export function RejectionCard({ rejection }: RejectionCardProps) {
  const { utcOffsetMinutes } = useOutlet()
  const title = formatRejectionTitle(rejection)
  const changes = rejection.entries.flatMap((entry) => describeWrite(entry.write))

  return (
    <Card role="group" aria-label={title} className="gap-3">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text role="heading" className="font-bold text-xl">
            {title}
          </Text>
          <Text className="text-sm text-muted">
            {formatDateTime(rejection.refusedEntry.queuedAt, utcOffsetMinutes)}
          </Text>
        </View>
        <StatusPill label="Not saved" tone="danger" icon="alert-circle" />
      </View>
      <Text>{explainRejection(rejection)}</Text>
      <View className="gap-2 rounded-xl bg-background p-3">
        {changes.map(({ summary, details }, index) => (
          <View key={index}>
            <Text className="font-semibold">{summary}</Text>
            {details ? <Text className="text-sm text-muted">{details}</Text> : null}
          </View>
        ))}
      </View>
      <Notice tone="warning" icon="print" message={describePrintedTicket(rejection)} />
      <RecoveryButtons rejection={rejection} />
    </Card>
  )
}
