import { FlashList } from "@shopify/flash-list"
import { router } from "expo-router"
import { View } from "react-native"

import { NoOpenOrders } from "@/components/floor/no-open-orders"
import { OpenOrderRow } from "@/components/floor/open-order-row"
import { TableTile } from "@/components/floor/table-tile"
import { SectionTitle } from "@/components/ui/section-title"
import { useColumnCount } from "@/hooks/use-column-count"
import { useMarkedOrderIds } from "@/hooks/use-ready-marks"
import { useServerTime } from "@/hooks/use-server-time"
import { buildOrderRows, buildTableRows, type FloorRow } from "@/store/floor-rows"
import type { OrderView, TableView } from "@/store/views"

const MIN_TILE_WIDTH = 118
const MAX_COLUMN_COUNT = 6
/** Leaves room for the floating Takeaway button below the last row. */
const CONTENT_STYLE = { paddingHorizontal: 11, paddingBottom: 80 }

type FloorListProps = { tables: TableView[]; orders: OrderView[] }

function openOrder(orderId: string) {
  router.push(`/orders/${orderId}`)
}

/** Shows a grid of tables, followed by a list of orders. */
export function FloorList({ tables, orders }: FloorListProps) {
  const columnCount = Math.min(useColumnCount(MIN_TILE_WIDTH), MAX_COLUMN_COUNT)
  const markedOrderIds = useMarkedOrderIds()
  const serverTime = useServerTime()

  function renderTile(tableView: TableView) {
    const hasReadyFood = tableView.orders.some((order) => markedOrderIds.has(order.id))
    return (
      <View key={tableView.table.id} className="p-[5px]" style={{ width: `${100 / columnCount}%` }}>
        <TableTile tableView={tableView} hasReadyFood={hasReadyFood} serverTime={serverTime} />
      </View>
    )
  }

  function renderRow(row: FloorRow) {
    if (row.type === "tables") return <View className="flex-row">{row.tables.map(renderTile)}</View>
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
