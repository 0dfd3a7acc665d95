import { useState } from "react"

import { CategorySheet } from "@/components/menu/category-sheet"
import { StationList } from "@/components/menu/station-list"
import { StationSheet } from "@/components/menu/station-sheet"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { useOutletStore } from "@/hooks/use-stores"
import type { Category, Station } from "@/lib/records"
import { selectStations } from "@/store/selectors"

export default function StationsScreen() {
  const stations = useOutletStore(selectStations)
  const [editedStation, setEditedStation] = useState<Partial<Station> | null>(null)
  const [editedCategory, setEditedCategory] = useState<Category | null>(null)

  return (
    <Screen
      title="Stations"
      subtitle="Each station gets its own KOT"
      isScrollable={stations.length === 0}
      footer={<Button icon="add" label="Add station" onPress={() => setEditedStation({})} />}
    >
      {stations.length > 0 ? (
        <StationList
          stations={stations}
          onSelectStation={setEditedStation}
          onSelectCategory={setEditedCategory}
        />
      ) : (
        <EmptyState
          icon="flame-outline"
          title="One kitchen for everything"
          message="Every KOT prints on every kitchen printer. Add stations to send drinks to the bar and breads to the tandoor."
        />
      )}
      {editedStation && (
        <StationSheet station={editedStation} onClose={() => setEditedStation(null)} />
      )}
      {editedCategory && (
        <CategorySheet category={editedCategory} onClose={() => setEditedCategory(null)} />
      )}
    </Screen>
  )
}
