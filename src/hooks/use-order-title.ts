import { useOutletStore } from "@/hooks/use-stores"
import { formatOrderTitle } from "@/lib/order-title"

/** "Table T1", "Token 14" or "Takeaway" */
export function useOrderTitle(order: { tableId: string | null; tokenNumber?: number | null }) {
  const table = useOutletStore((state) => state.tables[order.tableId ?? ""])
  return formatOrderTitle({
    tableLabel: table?.label ?? null,
    tokenNumber: order.tokenNumber ?? null,
  })
}
