import { memo } from "react"
import { View } from "react-native"

import { TableTile, type TableTileProps } from "@/components/floor/table-tile"
import { useOutletStore } from "@/hooks/use-stores"

type TableCellProps = Omit<TableTileProps, "tableView"> & { tableId: string; columnCount: number }

/** Subscribes to its own table, so a change to an order does not render the rest of the grid. */
export const TableCell = memo(function TableCell({
  tableId,
  columnCount,
  ...tileProps
}: TableCellProps) {
  const tableView = useOutletStore((state) => state.tableViews[tableId])

  return (
    <View className="p-[5px]" style={{ width: `${100 / columnCount}%` }}>
      {tableView && <TableTile tableView={tableView} {...tileProps} />}
    </View>
  )
})
