import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useAction } from "@/hooks/use-action"
import { useServices } from "@/providers/services-provider"
import type { OrderView } from "@/store/views"

type CancelOrderDialogProps = { order: OrderView; onCancelled(): void; onClose(): void }

export function CancelOrderDialog({ order, onCancelled, onClose }: CancelOrderDialogProps) {
  const { orders } = useServices()
  const cancel = useAction(orders.cancelOrder, { onSuccess: onCancelled })

  return (
    <ConfirmDialog
      title="Cancel this order?"
      message="Items that you haven't sent are removed, and no bill is made."
      confirmLabel="Cancel order"
      cancelLabel="Keep"
      isDestructive
      action={cancel}
      onConfirm={() => cancel.run(order.id)}
      onCancel={onClose}
    />
  )
}
