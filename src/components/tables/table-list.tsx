import { EditorRow } from "@/components/editor/editor-row"
import { GroupedList } from "@/components/editor/grouped-list"
import { SetupSteps } from "@/components/editor/setup-steps"
import { useTableSections } from "@/hooks/use-table-sections"
import { formatCount } from "@/lib/formatters"
import type { Table } from "@/lib/records"

type TableListProps = { tables: Table[]; onSelect(table: Table): void }

export function TableList({ tables, onSelect }: TableListProps) {
  const { sections } = useTableSections()
  const groups = [null, ...sections].map((section) => ({
    title: section ?? undefined,
    items: tables.filter((table) => table.section === section),
  }))
  return (
    <GroupedList
      groups={groups}
      header={<SetupSteps className="mb-4" />}
      renderItem={(table) => (
        <EditorRow
          title={table.label}
          description={
            formatCount(table.seats, "seat") + (table.state === "free" ? "" : " · In use")
          }
          onPress={() => onSelect(table)}
        />
      )}
    />
  )
}
