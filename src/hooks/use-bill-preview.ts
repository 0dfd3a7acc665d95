import { keepPreviousData, useQuery } from "@tanstack/react-query"

import { useOutlet, useOutletStore } from "@/hooks/use-stores"
import { type Discount, toDiscountFields } from "@/lib/checkout-forms"
import { useServices } from "@/providers/services-provider"
import type { OrderView } from "@/store/views"

export type BillPreview = ReturnType<typeof useBillPreview>

/** Asks the server for an open order's totals whenever the order, outlet or discount changes. */
export function useBillPreview(order: OrderView, discount: Discount | null) {
  const { api } = useServices()
  const outletVersion = useOutlet().version
  const orderVersion = useOutletStore((state) => state.orders[order.id]?.version)

  function fetchPreview(requestedDiscount: Discount | null) {
    return api.get("/orders/{order_id}/bill-preview", {
      path: { order_id: order.id },
      query: toDiscountFields(requestedDiscount),
    })
  }

  const isSynced = !order.hasQueuedWrite && !order.hasRejectedWrite
  const query = useQuery({
    queryKey: ["bill-preview", order.id, orderVersion, outletVersion, discount],
    queryFn: () => fetchPreview(discount),
    enabled: order.status === "open" && isSynced,
    placeholderData: keepPreviousData,
    gcTime: 0,
  })

  return {
    amounts: query.data,
    /** False while `amounts` belongs to an earlier state of the order. */
    isCurrent: isSynced && query.isSuccess && !query.isPlaceholderData,
    error: query.isFetching ? null : query.error,
    refetch: () => void query.refetch(),
    /** Rejects with the server's reason if it refuses the discount. */
    validateDiscount: fetchPreview,
  }
}
