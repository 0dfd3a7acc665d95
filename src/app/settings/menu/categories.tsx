import { useState } from "react"

import { CategoryList } from "@/components/menu/category-list"
import { CategorySheet } from "@/components/menu/category-sheet"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { useOutletStore } from "@/hooks/use-stores"
import type { Category } from "@/lib/records"
import { selectCategories } from "@/store/selectors"

export default function CategoriesScreen() {
  const categories = useOutletStore(selectCategories)
  const [editedCategory, setEditedCategory] = useState<Partial<Category> | null>(null)

  return (
    <Screen
      title="Categories"
      subtitle="In the order that waiters see"
      isScrollable={categories.length === 0}
      footer={<Button icon="add" label="Add category" onPress={() => setEditedCategory({})} />}
    >
      {categories.length > 0 ? (
        <CategoryList categories={categories} onSelect={setEditedCategory} />
      ) : (
        <EmptyState
          icon="albums-outline"
          title="No categories yet"
          message="Categories group the menu, such as Starters, Mains and Drinks."
        />
      )}
      {editedCategory && (
        <CategorySheet category={editedCategory} onClose={() => setEditedCategory(null)} />
      )}
    </Screen>
  )
}
