import { useFocusEffect } from "expo-router"
import orderBy from "lodash/orderBy"
import partition from "lodash/partition"
import { useCallback } from "react"

import { KitchenBoard } from "@/components/kitchen/kitchen-board"
import { SoldOutButton } from "@/components/kitchen/sold-out-button"
import { StationButton } from "@/components/kitchen/station-button"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { useKitchenSettings } from "@/hooks/use-kitchen-settings"
import { useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import { useAdapters } from "@/providers/adapters-provider"
import { isKotOnBoard } from "@/store/kitchen-board"
import { selectKotViews } from "@/store/selectors"

export default function KitchenScreen() {
  const { soundPlayer, wakeLock } = useAdapters()
  const { station, stationId, isMuted, setIsMuted } = useKitchenSettings()
  const kots = useOutletStore(selectKotViews).filter((kot) => isKotOnBoard(kot, stationId))
  const [readyKots, activeKots] = partition(kots, (kot) => kot.status === "ready")
  const ticketCount = formatCount(activeKots.length, "ticket")
  useFocusEffect(useCallback(() => wakeLock.keepScreenAwake(), [wakeLock]))

  function toggleSound() {
    // Playing it lets the cook check the volume.
    if (isMuted) void soundPlayer.playNewKotSound()
    setIsMuted(!isMuted)
  }

  return (
    <Screen
      title="Kitchen"
      subtitle={station ? `${station.name} · ${ticketCount}` : `${ticketCount} to cook`}
      isScrollable={false}
      actions={
        <>
          <StationButton />
          <SoldOutButton />
          <IconButton
            icon={isMuted ? "volume-mute" : "volume-high-outline"}
            color={isMuted ? "on-danger" : undefined}
            label={isMuted ? "Turn sound on" : "Turn sound off"}
            onPress={toggleSound}
          />
        </>
      }
    >
      <KitchenBoard
        activeKots={activeKots}
        readyKots={orderBy(readyKots, (kot) => Date.parse(kot.readyAt ?? kot.createdAt), "desc")}
      />
    </Screen>
  )
}
