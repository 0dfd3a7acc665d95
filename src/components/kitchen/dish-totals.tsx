import { ScrollView, View } from "react-native"

import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import type { DishTotal } from "@/store/kitchen-board"

type DishTotalsProps = { dishes: DishTotal[] }

export function DishTotals({ dishes }: DishTotalsProps) {
  return (
    <ScrollView contentContainerClassName="w-full max-w-2xl self-center px-4 pb-4 pt-1.5">
      <Card role="list" aria-label="Dishes to cook" className="px-4 py-0">
        {dishes.map(({ name, qty }, index) => (
          <View
            key={name}
            role="listitem"
            className={`min-h-14 flex-row items-center gap-3 py-2 ${index > 0 ? "border-t border-border" : ""}`}
          >
            <Text className="min-w-12 font-bold text-xl text-primary">{qty} ×</Text>
            <Text className="flex-1 text-lg leading-6">{name}</Text>
          </View>
        ))}
      </Card>
    </ScrollView>
  )
}
