import { FlashList } from "@shopify/flash-list"
import { router } from "expo-router"
import { View } from "react-native"

import { NoOpenOrders } from "@/components/floor/no-open-orders"
import { OpenOrderRow } from "@/components/floor/open-order-row"
import { TableCell } from "@/components/floor/table-cell"
import { SectionTitle } from "@/components/ui/section-title"
import { useColumnCount } from "@/hooks/use-column-count"
import { useMarkedTableIds } from "@/hooks/use-ready-marks"
import { useServerTime } from "@/hooks/use-server-time"
import type { Table } from "@/lib/records"
import { buildOrderRows, buildTableRows, type FloorRow } from "@/store/floor-rows"
import type { OrderView } from "@/store/views"

const MIN_TILE_WIDTH = 118
const MAX_COLUMN_COUNT = 6
/** Leaves room for the floating Takeaway button below the last row. */
const CONTENT_STYLE = { paddingHorizontal: 11, paddingBottom: 80 }

type FloorListProps = { tables: Table[]; orders: OrderView[] }

function openOrder(orderId: string) {
  router.push(`/orders/${orderId}`)
}

/** Shows a grid of tables, followed by a list of orders. */
export function FloorList({ tables, orders }: FloorListProps) {
  const columnCount = Math.min(useColumnCount(MIN_TILE_WIDTH), MAX_COLUMN_COUNT)
  const markedTableIds = useMarkedTableIds()
  const serverTime = useServerTime()

  function renderCell({ id }: Table) {
    return (
      <TableCell
        key={id}
        tableId={id}
        columnCount={columnCount}
        hasReadyFood={markedTableIds.includes(id)}
        serverTime={serverTime}
      />
    )
  }

  function renderRow(row: FloorRow) {
    if (row.type === "tables") return <View className="flex-row">{row.tables.map(renderCell)}</View>
    return (
      <View className="p-[5px]">
        {row.type === "heading" ? (
          <SectionTitle title={row.title} />
        ) : (
          <OpenOrderRow order={row.order} onOpenOrder={openOrder} />
        )}
      </View>
    )
  }

  return (
    <FlashList
      data={[...buildTableRows(tables, columnCount), ...buildOrderRows(orders)]}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_STYLE}
      ListEmptyComponent={NoOpenOrders}
    />
  )
}
