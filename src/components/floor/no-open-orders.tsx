import { EmptyState } from "@/components/ui/empty-state"

export function NoOpenOrders() {
  return (
    <EmptyState
      icon="receipt-outline"
      title="No open orders"
      message="An order appears here from its first item until its bill is settled."
    />
  )
}
