import { useState } from "react"
import { View } from "react-native"

import { DishTotals } from "@/components/kitchen/dish-totals"
import { KotList } from "@/components/kitchen/kot-list"
import { EmptyState } from "@/components/ui/empty-state"
import { FilterChips } from "@/components/ui/filter-chips"
import { sumPendingDishes } from "@/store/kitchen-board"
import type { KotView } from "@/store/views"

type BoardView = "active" | "dishes" | "ready"

type KitchenBoardProps = { activeKots: KotView[]; readyKots: KotView[] }

const NOTHING_TO_COOK = (
  <EmptyState
    icon="flame-outline"
    title="Nothing to cook"
    message="New tickets appear here as soon as they are sent."
  />
)

const NOTHING_READY = (
  <EmptyState
    icon="checkmark-circle-outline"
    title="No ready tickets"
    message="A ticket stays here for an hour after you mark it ready."
  />
)

export function KitchenBoard({ activeKots, readyKots }: KitchenBoardProps) {
  const [view, setView] = useState<BoardView>("active")
  const options = [
    { value: "active", label: `To cook (${activeKots.length})` },
    { value: "dishes", label: "By dish" },
    { value: "ready", label: `Ready (${readyKots.length})` },
  ] as const

  function renderView() {
    if (view === "dishes") {
      const dishes = sumPendingDishes(activeKots)
      return dishes.length > 0 ? <DishTotals dishes={dishes} /> : NOTHING_TO_COOK
    }
    if (view === "ready") {
      return readyKots.length > 0 ? <KotList key={view} kots={readyKots} /> : NOTHING_READY
    }
    return activeKots.length > 0 ? <KotList key={view} kots={activeKots} /> : NOTHING_TO_COOK
  }

  return (
    <>
      <View className="pt-2">
        <FilterChips<BoardView> label="Show" options={options} value={view} onChange={setView} />
      </View>
      {renderView()}
    </>
  )
}
