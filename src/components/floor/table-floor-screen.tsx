import { router } from "expo-router"
import { useState } from "react"
import { View } from "react-native"
import { useShallow } from "zustand/react/shallow"

import { SettlementBanner } from "@/components/bill/settlement-banner"
import { FloorList } from "@/components/floor/floor-list"
import { SoldOutButton } from "@/components/kitchen/sold-out-button"
import { Button } from "@/components/ui/button"
import { FilterChips } from "@/components/ui/filter-chips"
import { Screen } from "@/components/ui/screen"
import { useMembership, useOutlet, useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import { useAdapters } from "@/providers/adapters-provider"
import { listSections } from "@/store/floor-rows"
import {
  selectActiveOrders,
  selectTables,
  selectTableViews,
  selectTakeawayOrders,
} from "@/store/selectors"

export function TableFloorScreen() {
  const { createUuid } = useAdapters()
  const outlet = useOutlet()
  const { role } = useMembership()
  const tables = useOutletStore(selectTables)
  const orderCount = useOutletStore((state) => selectActiveOrders(state).length)
  const freeCount = useOutletStore(
    (state) => selectTableViews(state).filter((view) => view.state === "free").length,
  )
  const [filterValue, setFilterValue] = useState("tables")

  const defaultFilter = {
    value: "tables",
    label: "Tables",
    tables,
    selectOrders: selectTakeawayOrders,
  }
  const filters = [
    defaultFilter,
    {
      value: "orders",
      label: `Open orders (${orderCount})`,
      tables: [],
      selectOrders: selectActiveOrders,
    },
    ...listSections(tables).map((section) => ({
      value: `section:${section}`,
      label: section,
      tables: tables.filter((table) => table.section === section),
      selectOrders: () => [],
    })),
  ]
  const filter = filters.find(({ value }) => value === filterValue) ?? defaultFilter
  // Floor stays mounted under Order, so it subscribes only to the orders that it lists.
  const orders = useOutletStore(useShallow(filter.selectOrders))

  return (
    <Screen
      title="Floor"
      subtitle={`${outlet.name} · ${freeCount} of ${formatCount(tables.length, "table")} free`}
      isScrollable={false}
      actions={role === "counter" && <SoldOutButton />}
      floatingAction={
        <Button
          isRound
          icon="add"
          label="Takeaway"
          onPress={() => router.push(`/orders/${createUuid()}?type=takeaway`)}
        />
      }
    >
      <SettlementBanner />
      <View className="pt-2">
        <FilterChips
          label="Show"
          options={filters}
          value={filter.value}
          onChange={setFilterValue}
        />
      </View>
      <FloorList key={filter.value} tables={filter.tables} orders={orders} />
    </Screen>
  )
}
