import { useState } from "react"

import { IconButton } from "@/components/ui/icon-button"
import { RadioList } from "@/components/ui/radio-list"
import { Sheet } from "@/components/ui/sheet"
import { useKitchenSettings } from "@/hooks/use-kitchen-settings"
import { useOutletStore } from "@/hooks/use-stores"
import { selectStations } from "@/store/selectors"

/** Chooses the station that this device's board shows. */
export function StationButton() {
  const stations = useOutletStore(selectStations)
  const { stationId, setStationId } = useKitchenSettings()
  const [isOpen, setIsOpen] = useState(false)
  if (stations.length === 0) return null

  function selectStation(value: string | null) {
    setStationId(value)
    setIsOpen(false)
  }

  const options = [
    { value: null, label: "All stations" },
    ...stations.map(({ id, name }) => ({ value: id, label: name })),
  ]
  return (
    <>
      <IconButton
        icon={stationId ? "funnel" : "funnel-outline"}
        color={stationId ? "primary" : undefined}
        label="Choose station"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Station"
          subtitle="Tickets without a station show on every board."
          onClose={() => setIsOpen(false)}
        >
          <RadioList label="Station" options={options} value={stationId} onChange={selectStation} />
        </Sheet>
      )}
    </>
  )
}
