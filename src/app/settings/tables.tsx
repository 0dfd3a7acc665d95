import sumBy from "lodash/sumBy"
import { useState } from "react"
import { View } from "react-native"

import { TableBatchSheet } from "@/components/tables/table-batch-sheet"
import { TableList } from "@/components/tables/table-list"
import { TableSheet } from "@/components/tables/table-sheet"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import type { Table } from "@/lib/records"
import { DEFAULT_TABLE_PREFIX, generateTableLabels } from "@/lib/table-forms"
import { selectTables } from "@/store/selectors"

export default function TablesScreen() {
  const tables = useOutletStore(selectTables)
  const [editedTable, setEditedTable] = useState<Partial<Table> | null>(null)
  const [isAddingBatch, setIsAddingBatch] = useState(false)
  const labels = tables.map(({ label }) => label)
  const totals = `${formatCount(tables.length, "table")} · ${formatCount(sumBy(tables, "seats"), "seat")}`

  function addTable() {
    const [label] = generateTableLabels({ prefix: DEFAULT_TABLE_PREFIX, tableCount: 1 }, labels)
    setEditedTable({ label })
  }

  return (
    <Screen
      title="Tables"
      subtitle={tables.length > 0 ? totals : undefined}
      isScrollable={tables.length === 0}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outlined"
            label="Add several"
            className="grow"
            onPress={() => setIsAddingBatch(true)}
          />
          <Button icon="add" label="Add table" className="grow" onPress={addTable} />
        </View>
      }
    >
      {tables.length > 0 ? (
        <TableList tables={tables} onSelect={setEditedTable} />
      ) : (
        <EmptyState
          icon="grid-outline"
          title="Add your tables"
          message="Add them all at once, or one by one. Takeaway orders need no table."
        />
      )}
      {editedTable && <TableSheet table={editedTable} onClose={() => setEditedTable(null)} />}
      {isAddingBatch && (
        <TableBatchSheet existingLabels={labels} onClose={() => setIsAddingBatch(false)} />
      )}
    </Screen>
  )
}
