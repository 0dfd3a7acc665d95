import { useMemo, useState } from "react"

import { getErrorMessage } from "@/lib/error-messages"
import { useAdapters } from "@/providers/adapters-provider"
import { useServices } from "@/providers/services-provider"
import { showToast } from "@/providers/toast"
import type { ItemChoice, LineChanges } from "@/services/orders/draft-lines"
import type { OrderTarget } from "@/services/orders/line-actions"
import { selectOrderView } from "@/store/selectors"

type OrderChange = () => Promise<unknown>

export type OrderEditor = ReturnType<typeof useOrderEditor>["editor"]

function applyChange(change: OrderChange): void {
  change().catch((error: unknown) =>
    showToast({
      type: "error",
      title: "Couldn't change the order",
      message: getErrorMessage(error),
    }),
  )
}

/**
 * Binds the line actions to one order. A change to a billed order voids its bill, so it waits in
 * `confirmation` until the user answers.
 */
export function useOrderEditor({ orderId, tableId }: OrderTarget) {
  const { haptics } = useAdapters()
  const { orders, outletStore } = useServices()
  const [confirmation, setConfirmation] = useState<{ onConfirm(): void; onCancel(): void }>()

  const editor = useMemo(() => {
    function requestChange(change: OrderChange): void {
      haptics.signalSelection()
      const isBilled = selectOrderView(outletStore.getState(), orderId)?.status === "billed"
      if (!isBilled) return applyChange(change)
      setConfirmation({
        onConfirm() {
          setConfirmation(undefined)
          applyChange(change)
        },
        onCancel: () => setConfirmation(undefined),
      })
    }

    return {
      addItem: (choice: ItemChoice) =>
        requestChange(() => orders.addItem({ orderId, tableId }, choice)),
      updateLine: (lineId: string, changes: LineChanges) =>
        requestChange(() => orders.updateLine(orderId, lineId, changes)),
      removeLine: (lineId: string) => requestChange(() => orders.removeLine(orderId, lineId)),
      repeatLine: (lineId: string) => requestChange(() => orders.repeatLine(orderId, lineId)),
      cancelLine: (lineId: string, cancellation: { qty: number; reason: string }) =>
        requestChange(() => orders.cancelLine(orderId, lineId, cancellation)),
      sendKot: () => requestChange(() => orders.sendKot(orderId).then(haptics.signalSuccess)),
    }
  }, [haptics, orderId, orders, outletStore, tableId])

  return { editor, confirmation }
}
