import { EditorRow } from "@/components/editor/editor-row"
import { GroupedList } from "@/components/editor/grouped-list"
import { useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import type { Category, Station } from "@/lib/records"
import { selectCategories, selectPrinters } from "@/store/selectors"

type StationListProps = {
  stations: Station[]
  onSelectStation(station: Station): void
  onSelectCategory(category: Category): void
}

export function StationList({ stations, onSelectStation, onSelectCategory }: StationListProps) {
  const categories = useOutletStore(selectCategories)
  const printers = useOutletStore(selectPrinters)

  function renderStation(station: Station) {
    const isAssigned = ({ stationId }: { stationId: string | null }) => stationId === station.id
    const categoryCount = formatCount(
      categories.filter(isAssigned).length,
      "category",
      "categories",
    )
    const printerNames = printers.filter(isAssigned).map(({ name }) => name)
    return (
      <EditorRow
        title={station.name}
        description={`${categoryCount} · ${printerNames.join(", ") || "No printer of its own"}`}
        onPress={() => onSelectStation(station)}
      />
    )
  }

  function renderCategory(category: Category) {
    const station = stations.find(({ id }) => id === category.stationId)
    return (
      <EditorRow
        title={category.name}
        description={station ? `Goes to ${station.name}` : "No station"}
        onPress={() => onSelectCategory(category)}
      />
    )
  }

  return (
    <GroupedList<Station | Category>
      groups={[{ items: stations }, { title: "Where each category goes", items: categories }]}
      renderItem={(record) =>
        record.recordType === "station" ? renderStation(record) : renderCategory(record)
      }
    />
  )
}
