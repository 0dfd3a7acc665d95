import { useEffect } from "react"

import { useMembership } from "@/hooks/use-stores"
import type { Kot } from "@/lib/records"
import { useAdapters } from "@/providers/adapters-provider"
import { useServices } from "@/providers/services-provider"
import { showToast } from "@/providers/toast"
import { formatKotLines, formatKotTitle, isFoodReady } from "@/store/kitchen-board"
import { selectOrderView } from "@/store/selectors"

/** Vibrates and names the table when food that this member ordered or serves becomes ready. */
export function useReadyAlerts(): void {
  const { haptics } = useAdapters()
  const { events, outletStore } = useServices()
  const memberId = useMembership().id

  useEffect(() => {
    function announceReadyKot(kot: Kot) {
      const waiterId = selectOrderView(outletStore.getState(), kot.orderId)?.waiterId
      if (!isFoodReady(kot) || ![kot.createdBy, waiterId].includes(memberId)) return
      haptics.signalAlert()
      const title = `${formatKotTitle(kot)} is ready`
      showToast({ type: "info", title, message: formatKotLines(kot) })
    }

    events.on("kotReady", announceReadyKot)
    return () => void events.off("kotReady", announceReadyKot)
  }, [events, haptics, memberId, outletStore])
}
