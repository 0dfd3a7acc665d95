import { KotStatusPill } from "@/components/kitchen/kot-status-pill"
import { StatusPill } from "@/components/ui/status-pill"
import { useServerTime } from "@/hooks/use-server-time"
import { useOutletStore } from "@/hooks/use-stores"
import { selectCurrentKot, selectHasFailedPrint } from "@/store/order-selectors"
import type { OrderView } from "@/store/views"

type OrderProgressPillProps = { order: OrderView }

/** Shows that one of the order's tickets did not print, or else the status of its current KOT. */
export function OrderProgressPill({ order }: OrderProgressPillProps) {
  const serverTime = useServerTime()
  const hasFailedPrint = useOutletStore((state) => selectHasFailedPrint(state, order, serverTime))
  const kot = useOutletStore((state) => selectCurrentKot(state, order))

  if (hasFailedPrint) return <StatusPill label="Print failed" tone="danger" icon="print" />
  return kot && <KotStatusPill kot={kot} />
}
