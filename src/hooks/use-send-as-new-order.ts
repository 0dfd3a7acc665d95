import { useAction } from "@/hooks/use-action"
import { formatOrderTitle } from "@/lib/order-title"
import { useServices } from "@/providers/services-provider"
import { showToast } from "@/providers/toast"
import type { Rejection } from "@/store/rejections"

/** Returns a function that sends the rejected items to a table, or as a takeaway for null. */
export function useSendAsNewOrder(rejection: Rejection): (tableId: string | null) => void {
  const { outletStore, recovery } = useServices()

  async function sendItems(tableId: string | null): Promise<void> {
    await recovery.sendAsNewOrder(rejection.id, tableId)
    const tableLabel = outletStore.getState().tables[tableId ?? ""]?.label ?? null
    const orderTitle = formatOrderTitle({ tableLabel, tokenNumber: null })
    showToast({ type: "success", title: `Added to ${orderTitle}` })
  }

  return useAction(sendItems, { errorToastTitle: "Couldn't send the order" }).run
}
