import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { StatusPill } from "@/components/ui/status-pill"
import { SwitchRow } from "@/components/ui/switch-row"
import { Text } from "@/components/ui/text"
import { formatCount } from "@/lib/formatters"
import type { Schemas } from "@/lib/records"

export type ImportSummaryProps = {
  summary: Schemas["ImportMenuResponse"]
  defaultIsVeg: boolean
  onChangeDefaultIsVeg(defaultIsVeg: boolean): void
}

function getHeadline({ errors, additions, changes }: ImportSummaryProps["summary"]): string {
  if (errors.length > 0) return "Fix the file, then choose it again"
  return additions.length + changes.length > 0 ? "Ready to import" : "The menu already matches"
}

export function ImportSummary({ summary, defaultIsVeg, onChangeDefaultIsVeg }: ImportSummaryProps) {
  const { errors, additions, changes, unchangedCount } = summary
  const unmarkedCount = additions.filter(({ values }) => values.isVeg === null).length
  const nameLists = [
    { label: "New categories", names: summary.newCategories },
    { label: "Columns not used", names: summary.ignoredColumns },
    { label: "Sheets not used", names: summary.ignoredSheets },
  ].filter(({ names }) => names.length > 0)

  return (
    <Card title={getHeadline(summary)} className="mb-4">
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          {errors.length > 0 && (
            <StatusPill tone="danger" label={formatCount(errors.length, "problem")} />
          )}
          {additions.length > 0 && <StatusPill tone="success" label={`${additions.length} new`} />}
          {changes.length > 0 && <StatusPill tone="info" label={`${changes.length} changed`} />}
          {unchangedCount > 0 && <StatusPill label={`${unchangedCount} unchanged`} />}
        </View>
        {nameLists.map(({ label, names }) => (
          <Text key={label} numberOfLines={4} className="text-sm text-muted">
            {label}: {names.join(", ")}
          </Text>
        ))}
        {unmarkedCount > 0 && errors.length === 0 && (
          <SwitchRow
            label={`Mark ${formatCount(unmarkedCount, "item")} as veg`}
            description="The file doesn't say veg or non-veg."
            value={defaultIsVeg}
            onChange={onChangeDefaultIsVeg}
          />
        )}
      </View>
    </Card>
  )
}
