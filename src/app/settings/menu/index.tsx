import { router } from "expo-router"
import { useState } from "react"
import { View } from "react-native"

import { ItemList } from "@/components/menu/item-list"
import { ItemSheet } from "@/components/menu/item-sheet"
import { MenuActions } from "@/components/menu/menu-actions"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import type { MenuItem } from "@/lib/records"
import { selectCategories, selectMenuItems } from "@/store/selectors"

export default function MenuScreen() {
  const itemCount = useOutletStore((state) => selectMenuItems(state).length)
  const categories = useOutletStore(selectCategories)
  const [selectedCategoryId, setSelectedCategoryId] = useState<string>()
  const [editedItem, setEditedItem] = useState<Partial<MenuItem> | null>(null)
  // The selected category may have been deleted since.
  const categoryId = categories.find(({ id }) => id === selectedCategoryId)?.id

  return (
    <Screen
      title="Menu"
      subtitle={itemCount > 0 ? formatCount(itemCount, "item") : undefined}
      actions={<MenuActions />}
      isScrollable={itemCount === 0}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outlined"
            label="Categories"
            className="grow"
            onPress={() => router.push("/settings/menu/categories")}
          />
          <Button
            icon="add"
            label="Add item"
            className="grow"
            onPress={() => setEditedItem({ categoryId })}
          />
        </View>
      }
    >
      {itemCount > 0 ? (
        <ItemList
          categoryId={categoryId}
          onSelectCategory={setSelectedCategoryId}
          onSelectItem={setEditedItem}
        />
      ) : (
        <EmptyState
          icon="restaurant-outline"
          title="Add your first item"
          message="Type your dishes one by one, or import them from Excel or CSV."
          action={{
            label: "Import spreadsheet",
            variant: "secondary",
            icon: "cloud-upload-outline",
            onPress: () => router.push("/settings/menu/import"),
          }}
        />
      )}
      {editedItem && <ItemSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </Screen>
  )
}
