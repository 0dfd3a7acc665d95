import { useState } from "react"

import { TablePicker } from "@/components/floor/table-picker"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Sheet } from "@/components/ui/sheet"
import type { TableView } from "@/store/views"

type ChooseTableSheetProps = {
  /** `tableId` is null for a takeaway. */
  onChoose(tableId: string | null): void
  onClose(): void
}

export function ChooseTableSheet({ onChoose, onClose }: ChooseTableSheetProps) {
  const [occupiedTable, setOccupiedTable] = useState<TableView>()

  function selectTable(tableView: TableView) {
    if (tableView.state === "free") onChoose(tableView.table.id)
    else setOccupiedTable(tableView)
  }

  return (
    <>
      <Sheet
        title="Choose a table"
        subtitle="Where are these guests now?"
        footer={
          <Button label="Send as takeaway" variant="outlined" onPress={() => onChoose(null)} />
        }
        onClose={onClose}
      >
        <TablePicker onSelect={selectTable} />
      </Sheet>
      {occupiedTable && (
        <ConfirmDialog
          title={`Add to ${occupiedTable.table.label}?`}
          message={
            occupiedTable.orders[0]?.status === "billed"
              ? "The items join this table's order, and its unpaid bill is voided."
              : "The items go on the bill of the guests who are at this table now."
          }
          confirmLabel="Add"
          onConfirm={() => onChoose(occupiedTable.table.id)}
          onCancel={() => setOccupiedTable(undefined)}
        />
      )}
    </>
  )
}
