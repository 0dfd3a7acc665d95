import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { memo, useEffect, useRef } from "react"
import { View } from "react-native"

import { EmptyMenu } from "@/components/order-menu/empty-menu"
import { type MenuItemActions, MenuItemRow } from "@/components/order-menu/menu-item-row"
import { Chip } from "@/components/ui/chip"
import { EmptyState } from "@/components/ui/empty-state"
import { FilterChips } from "@/components/ui/filter-chips"
import { SearchField } from "@/components/ui/search-field"
import { useMenuFilter } from "@/hooks/use-menu-filter"
import type { MenuItem } from "@/lib/records"

export const OrderMenu = memo(function OrderMenu(itemActions: MenuItemActions) {
  const filter = useMenuFilter()
  const { items, tab, query, isVegOnly } = filter
  const listRef = useRef<FlashListRef<MenuItem>>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [isVegOnly, query, tab?.value])

  if (!tab) return <EmptyMenu />

  return (
    <View className="flex-1 gap-1 pt-3">
      <View className="flex-row items-center gap-2 px-4">
        <View className="flex-1">
          <SearchField placeholder="Search menu" value={query} onChangeText={filter.setQuery} />
        </View>
        {filter.hasNonVegItems && (
          <Chip
            role="checkbox"
            label="Veg"
            icon={isVegOnly ? "leaf" : "leaf-outline"}
            isSelected={isVegOnly}
            onPress={() => filter.setIsVegOnly(!isVegOnly)}
          />
        )}
      </View>
      <FilterChips
        label="Category"
        options={filter.tabs}
        value={tab.value}
        onChange={filter.selectTab}
      />
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 }}
        renderItem={({ item, index }) => (
          <MenuItemRow
            item={item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            {...itemActions}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No matching items"
            message={
              isVegOnly ? "Only veg items are shown." : "Try fewer letters, or the initials."
            }
          />
        }
      />
    </View>
  )
})
