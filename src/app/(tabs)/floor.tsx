import { QuickServiceScreen } from "@/components/floor/quick-service-screen"
import { TableFloorScreen } from "@/components/floor/table-floor-screen"
import { useOutletStore } from "@/hooks/use-stores"
import { selectTables } from "@/store/selectors"

export default function FloorScreen() {
  const hasTables = useOutletStore((state) => selectTables(state).length > 0)
  return hasTables ? <TableFloorScreen /> : <QuickServiceScreen />
}
