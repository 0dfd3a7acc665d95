import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { StatusPill } from "@/components/ui/status-pill"
import { Text } from "@/components/ui/text"
import { useOutlet } from "@/hooks/use-stores"
import { AUDIT_ACTION_STYLES, type AuditEntry, formatValueChange } from "@/lib/audit-entries"
import { formatDateTime } from "@/lib/formatters"
import { formatMoney, toMinorUnits } from "@/lib/money"

type AuditEntryCardProps = { entry: AuditEntry }

export function AuditEntryCard({ entry }: AuditEntryCardProps) {
  const { currency, utcOffsetMinutes } = useOutlet()
  const { label, tone } = AUDIT_ACTION_STYLES[entry.action]
  const valueChange = formatValueChange(entry, currency)

  return (
    <Card role="group" aria-label={`${label}: ${entry.subject}`} className="gap-1 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <StatusPill label={label} tone={tone} />
        {entry.amount !== null && (
          <Text className="font-semibold">{formatMoney(toMinorUnits(entry.amount), currency)}</Text>
        )}
      </View>
      <Text className="font-semibold">{entry.subject}</Text>
      {valueChange !== null && <Text>{valueChange}</Text>}
      {entry.reason !== "" && <Text>{entry.reason}</Text>}
      <Text className="text-sm text-muted">
        {entry.memberName} · {formatDateTime(entry.createdAt, utcOffsetMinutes)}
      </Text>
    </Card>
  )
}
