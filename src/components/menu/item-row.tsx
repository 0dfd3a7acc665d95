import { memo } from "react"
import { View } from "react-native"

import { EditorRow } from "@/components/editor/editor-row"
import { AvailabilityToggle } from "@/components/menu/availability-toggle"
import { VegMark } from "@/components/ui/veg-mark"
import { useOutlet } from "@/hooks/use-stores"
import { formatCompactMoney, toMinorUnits } from "@/lib/money"
import type { MenuItem } from "@/lib/records"

type ItemRowProps = { item: MenuItem; onPress(item: MenuItem): void }

export const ItemRow = memo(function ItemRow({ item, onPress }: ItemRowProps) {
  const { currency } = useOutlet()
  const details = [
    formatCompactMoney(toMinorUnits(item.price), currency),
    item.optionGroupIds.length > 0 && "Has options",
    !item.available && "Sold out",
  ]
  return (
    <EditorRow
      title={item.name}
      description={details.filter(Boolean).join(" · ")}
      leading={<VegMark isVeg={item.isVeg} />}
      controls={
        <View className="pl-2 pr-4">
          <AvailabilityToggle key={item.id} item={item} />
        </View>
      }
      onPress={() => onPress(item)}
    />
  )
})
