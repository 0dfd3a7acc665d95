import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { memo, useEffect, useRef } from "react"
import { View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"

import { EmptyMenu } from "@/components/order-menu/empty-menu"
import { type MenuItemActions, MenuItemRow } from "@/components/order-menu/menu-item-row"
import { Chip } from "@/components/ui/chip"
import { EmptyState } from "@/components/ui/empty-state"
import { FilterChips } from "@/components/ui/filter-chips"
import { SearchField } from "@/components/ui/search-field"
import { useMenuFilter } from "@/hooks/use-menu-filter"
import type { MenuItem } from "@/lib/records"

const SCROLLING_DRAW_DISTANCE = 250
/** Each keystroke replaces every row, so a search draws only one row beyond the screen. */
const SEARCH_DRAW_DISTANCE = 64

const CategoryChips = memo(FilterChips<string>)

export const OrderMenu = memo(function OrderMenu(itemActions: MenuItemActions) {
  const filter = useMenuFilter()
  const { items, tab, query, isVegOnly } = filter
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const listRef = useRef<FlashListRef<MenuItem>>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [isVegOnly, query, tab?.value])

  if (!tab) return <EmptyMenu />

  return (
    <View className="flex-1 gap-1 pt-3">
      <View className="flex-row items-center gap-2 px-4">
        <View className="flex-1">
          <SearchField
            placeholder="Search menu"
            value={query}
            onChangeText={filter.setQuery}
            onFocus={filter.prepareIndex}
          />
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
      {!isKeyboardVisible && (
        <CategoryChips
          label="Category"
          options={filter.tabs}
          value={tab.value}
          onChange={filter.selectTab}
        />
      )}
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        drawDistance={query === "" ? SCROLLING_DRAW_DISTANCE : SEARCH_DRAW_DISTANCE}
        keyboardDismissMode="on-drag"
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
