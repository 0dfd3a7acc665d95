import {
  type LineSelection,
  LineSelectionSheet,
} from "@/components/order-transfer/line-selection-sheet"
import { Notice } from "@/components/ui/notice"
import { SubmitButton } from "@/components/ui/submit-button"
import { useBaseCursor } from "@/hooks/use-base-cursor"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { formatCount } from "@/lib/formatters"
import { useServices } from "@/providers/services-provider"
import { countItems, listActiveLines } from "@/store/order-lines"
import type { OrderView } from "@/store/views"

type SplitSheetProps = { order: OrderView; onSplit(childOrderId: string): void; onClose(): void }

export function SplitSheet({ order, onSplit, onClose }: SplitSheetProps) {
  const { directWrites, orders } = useServices()
  const baseCursor = useBaseCursor()
  const totalItemCount = countItems(listActiveLines(order))

  const split = useDirectWrite(
    async (lines: LineSelection[]) => {
      await orders.waitUntilSynced(order.id)
      return directWrites.post("/orders/{order_id}/split", {
        path: { order_id: order.id },
        body: { lines, baseCursor },
      })
    },
    { onSuccess: (child) => onSplit(child.id) },
  )

  return (
    <LineSelectionSheet
      title="Split bill by items"
      subtitle="Choose the items for a separate bill."
      order={order}
      onClose={onClose}
      renderFooter={(selections, itemCount) => (
        <>
          {order.status === "billed" && (
            <Notice tone="warning" message="Splitting voids the unpaid bill." />
          )}
          {itemCount === totalItemCount && (
            <Notice tone="warning" message="Leave at least one item on this bill." />
          )}

          <SubmitButton
            label={`Split off ${formatCount(itemCount, "item")}`}
            action={split}
            isDisabled={itemCount === 0 || itemCount === totalItemCount}
            onPress={() => split.run(selections)}
          />
        </>
      )}
    />
  )
}
