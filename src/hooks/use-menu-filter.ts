import groupBy from "lodash/groupBy"
import sortBy from "lodash/sortBy"
import { useCallback, useMemo, useState } from "react"

import { useOrderSuggestions } from "@/hooks/use-order-suggestions"
import { useOutletStore } from "@/hooks/use-stores"
import { selectMenuSearch } from "@/store/order-selectors"
import { selectCategories, selectMenuItems } from "@/store/selectors"

const ALL_TAB = { value: "all", label: "All" }
const POPULAR_TAB = { value: "popular", label: "Popular" }

/** Holds the Order screen's search text, tab and veg filter. A search covers every category. */
export function useMenuFilter() {
  const menuItems = useOutletStore(selectMenuItems)
  const categories = useOutletStore(selectCategories)
  const { findItems, prepareIndex } = useOutletStore(selectMenuSearch)
  const { popularMenuItemIds } = useOrderSuggestions()
  const [query, setQuery] = useState("")
  const [selectedTab, setSelectedTab] = useState(ALL_TAB.value)
  const [isVegOnly, setIsVegOnly] = useState(false)

  const tabs = useMemo(() => {
    const itemsByCategory = groupBy(menuItems, (item) => item.categoryId)
    const categoryTabs = categories.map(({ id, name }) => ({
      value: id,
      label: name,
      items: itemsByCategory[id] ?? [],
    }))
    const popularItems = sortBy(
      menuItems.filter((item) => popularMenuItemIds.includes(item.id)),
      (item) => popularMenuItemIds.indexOf(item.id),
    )
    return [
      { ...ALL_TAB, items: categoryTabs.flatMap((tab) => tab.items) },
      { ...POPULAR_TAB, items: popularItems },
      ...categoryTabs,
    ].filter((tab) => tab.items.length > 0)
  }, [categories, menuItems, popularMenuItemIds])

  const isSearching = query.trim() !== ""
  const tab = (!isSearching && tabs.find(({ value }) => value === selectedTab)) || tabs[0]

  const items = useMemo(() => {
    const matchingItems = isSearching ? findItems(query) : (tab?.items ?? [])
    return isVegOnly ? matchingItems.filter((item) => item.isVeg) : matchingItems
  }, [findItems, isSearching, isVegOnly, query, tab])

  const selectTab = useCallback((value: string) => {
    setQuery("")
    setSelectedTab(value)
  }, [])

  const hasNonVegItems = menuItems.some((item) => !item.isVeg)
  return {
    items,
    tabs,
    tab,
    selectTab,
    query,
    setQuery,
    prepareIndex,
    hasNonVegItems,
    isVegOnly,
    setIsVegOnly,
  }
}
