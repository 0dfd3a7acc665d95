import { Pressable, View } from "react-native"

import { TABLE_STYLES } from "@/components/floor/table-styles"
import { Text } from "@/components/ui/text"
import { useOutletStore } from "@/hooks/use-stores"
import { selectTableViews } from "@/store/selectors"
import type { TableView } from "@/store/views"

type TablePickerProps = {
  excludedTableId?: string | null
  isDisabled?: boolean
  onSelect(tableView: TableView): void
}

/** A compact grid of tables with their states, for use inside a sheet. */
export function TablePicker({ excludedTableId, isDisabled = false, onSelect }: TablePickerProps) {
  const tableViews = useOutletStore(selectTableViews).filter(
    ({ table }) => table.id !== excludedTableId,
  )
  if (tableViews.length === 0) return <Text className="text-muted">There is no other table.</Text>

  return (
    <View className={`-m-1 flex-row flex-wrap ${isDisabled ? "opacity-40" : ""}`}>
      {tableViews.map((tableView) => {
        const { label, tileClassName, textClassName } = TABLE_STYLES[tableView.state]
        return (
          <View key={tableView.table.id} className="w-1/3 p-1">
            <Pressable
              role="button"
              aria-label={`${tableView.table.label}, ${label}`}
              disabled={isDisabled}
              onPress={() => onSelect(tableView)}
              className={`min-h-16 grow items-center justify-center rounded-xl border p-2 active:opacity-70 ${tileClassName}`}
            >
              <Text numberOfLines={2} className={`text-center font-bold ${textClassName}`}>
                {tableView.table.label}
              </Text>
              <Text className={`text-xs ${textClassName}`}>{label}</Text>
            </Pressable>
          </View>
        )
      })}
    </View>
  )
}
