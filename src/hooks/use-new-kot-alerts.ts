import { useEffect, useRef } from "react"
import { Linking } from "react-native"

import { useKitchenSettings } from "@/hooks/use-kitchen-settings"
import type { Kot } from "@/lib/records"
import { useAdapters } from "@/providers/adapters-provider"
import { useServices } from "@/providers/services-provider"
import { showToast } from "@/providers/toast"
import { formatKotLines, formatKotTitle, isKotOnBoard } from "@/store/kitchen-board"

function describeKots(firstKot: Kot, otherKots: Kot[]) {
  if (otherKots.length > 0) {
    const kots = [firstKot, ...otherKots]
    return { title: `${kots.length} new KOTs`, body: kots.map(formatKotTitle).join(", ") }
  }
  const heading = firstKot.kind === "cancel" ? "Cancelled" : `New KOT ${firstKot.number}`
  return { title: `${heading} · ${formatKotTitle(firstKot)}`, body: formatKotLines(firstKot) }
}

function showPermissionDenial() {
  showToast({
    type: "info",
    title: "Notifications are off",
    message: "Tap to allow them for new KOTs.",
    onPress: () => void Linking.openSettings(),
  })
}

/** Plays the sound and shows a notification when KOTs arrive for this device's board. */
export function useNewKotAlerts(isEnabled: boolean): void {
  const { notifier, soundPlayer } = useAdapters()
  const { events } = useServices()
  const { stationId, isMuted } = useKitchenSettings()
  const hasRequestedPermissionRef = useRef(false)

  useEffect(() => {
    if (!isEnabled || hasRequestedPermissionRef.current) return
    hasRequestedPermissionRef.current = true
    void notifier.requestPermission().then((status) => {
      if (status === "denied") showPermissionDenial()
    })
  }, [isEnabled, notifier])

  useEffect(() => {
    if (!isEnabled) return

    function announceKots(kots: Kot[]) {
      const [firstKot, ...otherKots] = kots.filter((kot) => isKotOnBoard(kot, stationId))
      if (!firstKot) return
      if (!isMuted) void soundPlayer.playNewKotSound()
      void notifier.showNotification(describeKots(firstKot, otherKots))
    }

    events.on("kotsReceived", announceKots)
    return () => void events.off("kotsReceived", announceKots)
  }, [events, isEnabled, isMuted, notifier, soundPlayer, stationId])
}
