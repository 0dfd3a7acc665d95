import { useMemo } from "react"
import { View } from "react-native"

import { GroupedList } from "@/components/editor/grouped-list"
import { ImportSummary, type ImportSummaryProps } from "@/components/menu/import-summary"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { VegMark } from "@/components/ui/veg-mark"
import { useOutlet } from "@/hooks/use-stores"
import { formatImportChange, formatImportRowError } from "@/lib/menu-import-messages"
import { formatCompactMoney, toMinorUnits } from "@/lib/money"
import type { Currency, Schemas } from "@/lib/records"

type PreviewEntry = {
  id: string
  title: string
  description: string
  /** Absent for an error. A null `isVeg` takes the owner's default. */
  item?: { location: string; isVeg: boolean | null }
}

function formatLocation({ sheet, row }: Pick<Schemas["ImportRow"], "sheet" | "row">): string {
  return sheet === null ? `Row ${row}` : `${sheet}, row ${row}`
}

function createItemEntry(
  row: Schemas["ImportRow"],
  description: string,
  isVeg: boolean | null,
): PreviewEntry {
  const location = formatLocation(row)
  return { id: location, title: row.values.name, description, item: { location, isVeg } }
}

function createGroups(summary: Schemas["ImportMenuResponse"], currency: Currency) {
  const errors = summary.errors.map<PreviewEntry>((error, index) => ({
    id: `error ${index}`,
    title: formatLocation(error),
    description: formatImportRowError(error),
  }))
  const changes = summary.changes.map((row) =>
    createItemEntry(
      row,
      formatImportChange(row, currency),
      row.values.isVeg ?? row.previousValues.isVeg,
    ),
  )
  const additions = summary.additions.map((row) => {
    const { price, category, isVeg, available } = row.values
    const details = [formatCompactMoney(toMinorUnits(price), currency), category]
    if (available === false) details.push("Sold out")
    return createItemEntry(row, details.join(" · "), isVeg)
  })
  return [
    { title: "Problems", items: errors },
    { title: "Changed items", items: changes },
    { title: "New items", items: additions },
  ]
}

export function ImportPreview(props: ImportSummaryProps) {
  const { currency } = useOutlet()
  const groups = useMemo(() => createGroups(props.summary, currency), [props.summary, currency])
  return (
    <GroupedList
      groups={groups}
      header={<ImportSummary {...props} />}
      renderItem={({ title, description, item }) => (
        <View accessible className="flex-row items-center gap-3 px-4 py-2.5">
          {item ? (
            <VegMark isVeg={item.isVeg ?? props.defaultIsVeg} />
          ) : (
            <Icon name="alert-circle" size={16} color="on-danger" />
          )}
          <View className="flex-1">
            <Text className="font-semibold">{title}</Text>
            <Text className={`text-sm ${item ? "text-muted" : "text-on-danger"}`}>
              {description}
            </Text>
          </View>
          {item && <Text className="max-w-24 text-right text-xs text-muted">{item.location}</Text>}
        </View>
      )}
    />
  )
}
