import { z } from "zod"

import { type DeviceSetting, useDeviceSetting } from "@/hooks/use-device-setting"
import { useOutletStore } from "@/hooks/use-stores"

const STATION_SETTING: DeviceSetting<string | null> = {
  name: "kitchenStationId",
  schema: z.string().nullable(),
  defaultValue: null,
}

const MUTED_SETTING: DeviceSetting<boolean> = {
  name: "isKitchenMuted",
  schema: z.boolean(),
  defaultValue: false,
}

/** The station that this device's board shows, and whether new KOTs are silent. */
export function useKitchenSettings() {
  const [storedStationId, setStationId] = useDeviceSetting(STATION_SETTING)
  const [isMuted, setIsMuted] = useDeviceSetting(MUTED_SETTING)
  // A station that was deleted, or that belongs to another outlet, filters nothing.
  const station = useOutletStore((state) => state.stations[storedStationId ?? ""])

  return { station, stationId: station?.id ?? null, setStationId, isMuted, setIsMuted }
}
