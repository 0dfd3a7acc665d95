import countBy from "lodash/countBy"
import { View } from "react-native"

import { EditorRow } from "@/components/editor/editor-row"
import { GroupedList } from "@/components/editor/grouped-list"
import { IconButton } from "@/components/ui/icon-button"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { useOutletStore } from "@/hooks/use-stores"
import { formatCount, formatPercent } from "@/lib/formatters"
import type { Category } from "@/lib/records"
import { useServices } from "@/providers/services-provider"
import { selectMenuItems } from "@/store/selectors"

type CategoryListProps = { categories: Category[]; onSelect(category: Category): void }

export function CategoryList({ categories, onSelect }: CategoryListProps) {
  const { directWrites } = useServices()
  const stations = useOutletStore((state) => state.stations)
  const itemCounts = countBy(useOutletStore(selectMenuItems), "categoryId")

  function moveCategory({ category, offset }: { category: Category; offset: number }) {
    const categoryIds = categories.map(({ id }) => id).filter((id) => id !== category.id)
    categoryIds.splice(categories.indexOf(category) + offset, 0, category.id)
    return directWrites.put("/categories/order", { body: { categoryIds } })
  }
  const move = useDirectWrite(moveCategory, { errorToastTitle: "Couldn't change the order" })

  function describeCategory({ id, stationId, taxName, taxRate }: Category): string {
    const details = [
      formatCount(itemCounts[id] ?? 0, "item"),
      stationId && stations[stationId]?.name,
      taxRate && `${taxName ?? "Tax"} ${formatPercent(taxRate)}`,
    ]
    return details.filter(Boolean).join(" · ")
  }

  return (
    <GroupedList
      groups={[{ items: categories }]}
      renderItem={(category) => (
        <EditorRow
          title={category.name}
          description={describeCategory(category)}
          onPress={() => onSelect(category)}
          controls={
            <View className="flex-row pr-1">
              <IconButton
                icon="arrow-up"
                color="primary"
                label={`Move ${category.name} up`}
                isDisabled={move.isDisabled || category === categories[0]}
                onPress={() => move.run({ category, offset: -1 })}
              />
              <IconButton
                icon="arrow-down"
                color="primary"
                label={`Move ${category.name} down`}
                isDisabled={move.isDisabled || category === categories.at(-1)}
                onPress={() => move.run({ category, offset: 1 })}
              />
            </View>
          }
        />
      )}
    />
  )
}
