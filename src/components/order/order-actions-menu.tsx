import { useState } from "react"

import { SoldOutSheet } from "@/components/kitchen/sold-out-sheet"
import { CancelOrderDialog } from "@/components/order/cancel-order-dialog"
import { CustomerNameSheet } from "@/components/order/customer-name-sheet"
import { MoveItemsSheet } from "@/components/order-transfer/move-items-sheet"
import { MoveSheet } from "@/components/order-transfer/move-sheet"
import { SplitSheet } from "@/components/order-transfer/split-sheet"
import { OverflowMenu, type OverflowMenuItem } from "@/components/ui/overflow-menu"
import { useMembership, useOutletStore } from "@/hooks/use-stores"
import { ERROR_MESSAGES } from "@/lib/error-messages"
import { showToast } from "@/providers/toast"
import { countItems, isLineLocked, listActiveLines } from "@/store/order-lines"
import { selectTables } from "@/store/selectors"
import type { OrderView } from "@/store/views"

const ACTIONS = [
  { name: "setName", label: "Customer name", icon: "person-outline" },
  { name: "moveOrder", label: "Move to table", icon: "swap-horizontal" },
  { name: "moveItems", label: "Move items", icon: "arrow-redo-outline" },
  { name: "split", label: "Split bill by items", icon: "git-branch-outline" },
  { name: "markSoldOut", label: "Sold-out items", icon: "ban-outline" },
  { name: "cancel", label: "Cancel order", icon: "trash-outline", isDestructive: true },
] as const

type ActionName = (typeof ACTIONS)[number]["name"]

type OrderActionsMenuProps = {
  order: OrderView | undefined
  onOpenOrder(orderId: string): void
  onLeave(): void
}

export function OrderActionsMenu({ order, onOpenOrder, onLeave }: OrderActionsMenuProps) {
  const { role } = useMembership()
  const hasTables = useOutletStore((state) => selectTables(state).length > 0)
  const [openAction, setOpenAction] = useState<ActionName>()
  const closeAction = () => setOpenAction(undefined)
  const itemCount = countItems(listActiveLines(order))

  const isOffered: Record<ActionName, boolean> = {
    setName: order?.type === "takeaway",
    moveOrder: hasTables && itemCount > 0,
    moveItems: hasTables && itemCount > 1,
    split: itemCount > 1,
    markSoldOut: role !== "waiter",
    cancel: order !== undefined,
  }
  const items = ACTIONS.filter(({ name }) => isOffered[name]).map((action): OverflowMenuItem => ({
    ...action,
    onPress: () => startAction(action.name),
  }))

  function startAction(name: ActionName) {
    if (name === "cancel" && order?.lines.some(isLineLocked)) {
      showToast({ type: "info", title: ERROR_MESSAGES.order_has_sent_lines })
    } else {
      setOpenAction(name)
    }
  }

  function finishTransfer(targetOrderId: string) {
    closeAction()
    onOpenOrder(targetOrderId)
  }

  return (
    <>
      {items.length > 0 && <OverflowMenu items={items} />}
      {openAction === "markSoldOut" && <SoldOutSheet onClose={closeAction} />}
      {order && openAction === "setName" && (
        <CustomerNameSheet order={order} onClose={closeAction} />
      )}
      {order && openAction === "moveOrder" && (
        <MoveSheet order={order} onMoved={finishTransfer} onClose={closeAction} />
      )}
      {order && openAction === "moveItems" && (
        <MoveItemsSheet order={order} onClose={closeAction} />
      )}
      {order && openAction === "split" && (
        <SplitSheet order={order} onSplit={finishTransfer} onClose={closeAction} />
      )}
      {order && openAction === "cancel" && (
        <CancelOrderDialog order={order} onCancelled={onLeave} onClose={closeAction} />
      )}
    </>
  )
}
