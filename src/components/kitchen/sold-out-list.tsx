import { FlashList } from "@shopify/flash-list"
import sortBy from "lodash/sortBy"
import { useMemo, useState } from "react"
import { useWindowDimensions, View } from "react-native"

import { AvailabilityToggle } from "@/components/menu/availability-toggle"
import { EmptyState } from "@/components/ui/empty-state"
import { SearchField } from "@/components/ui/search-field"
import { StatusPill } from "@/components/ui/status-pill"
import { Text } from "@/components/ui/text"
import { VegMark } from "@/components/ui/veg-mark"
import { useOutletStore } from "@/hooks/use-stores"
import { createMenuSearch } from "@/lib/menu-search"
import type { MenuItem } from "@/lib/records"
import { selectMenuItems } from "@/store/selectors"

function renderItem({ item }: { item: MenuItem }) {
  return (
    <View className="min-h-14 flex-row items-center gap-2.5 border-b border-border py-1">
      <VegMark isVeg={item.isVeg} />
      <Text className="flex-1 font-semibold leading-5">{item.name}</Text>
      {!item.available && <StatusPill label="Sold out" />}
      <AvailabilityToggle key={item.id} item={item} />
    </View>
  )
}

/** Lists first the items that were sold out when it opened, so a row never moves under a tap. */
export function SoldOutList() {
  const { height } = useWindowDimensions()
  const items = useOutletStore(selectMenuItems)
  const [query, setQuery] = useState("")
  const [leadingIds] = useState(
    () => new Set(items.flatMap((item) => (item.available ? [] : item.id))),
  )
  const menuSearch = useMemo(
    () => createMenuSearch(sortBy(items, (item) => !leadingIds.has(item.id))),
    [items, leadingIds],
  )

  return (
    <View className="shrink gap-1 pt-2" style={{ height }}>
      <View className="px-4">
        <SearchField placeholder="Search items" value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={menuSearch.findItems(query)}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        ListEmptyComponent={<EmptyState icon="search" title="No matching items" />}
      />
    </View>
  )
}
