import groupBy from "lodash/groupBy"
import { useDeferredValue, useMemo, useState } from "react"
import { View } from "react-native"

import { GroupedList } from "@/components/editor/grouped-list"
import { SetupSteps } from "@/components/editor/setup-steps"
import { ItemRow } from "@/components/menu/item-row"
import { EmptyState } from "@/components/ui/empty-state"
import { FilterChips } from "@/components/ui/filter-chips"
import { SearchField } from "@/components/ui/search-field"
import { useOutletStore } from "@/hooks/use-stores"
import { createMenuSearch } from "@/lib/menu-search"
import type { MenuItem } from "@/lib/records"
import { selectCategories, selectMenuItems } from "@/store/selectors"

type ItemListProps = {
  /** Undefined selects every category. A search always covers the whole menu. */
  categoryId: string | undefined
  onSelectCategory(categoryId: string | undefined): void
  onSelectItem(item: MenuItem): void
}

export function ItemList({ categoryId, onSelectCategory, onSelectItem }: ItemListProps) {
  const categories = useOutletStore(selectCategories)
  const items = useOutletStore(selectMenuItems)
  const [searchText, setSearchText] = useState("")
  const query = useDeferredValue(searchText.trim())

  const menuSearch = useMemo(() => createMenuSearch(items), [items])
  const groups = useMemo(() => {
    const itemsByCategoryId = groupBy(menuSearch.findItems(query), "categoryId")
    return categories
      .filter(({ id }) => query !== "" || categoryId === undefined || id === categoryId)
      .map(({ id, name }) => ({ title: name, items: itemsByCategoryId[id] ?? [] }))
  }, [categories, menuSearch, categoryId, query])

  function selectCategory(selectedId: string | undefined) {
    setSearchText("")
    onSelectCategory(selectedId)
  }

  return (
    <>
      <View className="w-full max-w-2xl gap-1 self-center pt-3">
        <View className="px-4">
          <SearchField placeholder="Search menu" value={searchText} onChangeText={setSearchText} />
        </View>
        <FilterChips
          label="Categories"
          options={[
            { value: undefined, label: "All" },
            ...categories.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={query ? undefined : categoryId}
          onChange={selectCategory}
        />
      </View>
      <GroupedList
        // A new filter starts at the top of the list.
        key={query ? "search" : categoryId}
        groups={groups}
        renderItem={(item) => <ItemRow item={item} onPress={onSelectItem} />}
        header={query ? undefined : <SetupSteps className="mb-4" />}
        emptyState={
          query ? (
            <EmptyState
              icon="search"
              title="No matching items"
              message="Check the spelling, or add the item."
            />
          ) : (
            <EmptyState
              icon="restaurant-outline"
              title="No items here yet"
              message="Add the first item of this category."
            />
          )
        }
      />
    </>
  )
}
