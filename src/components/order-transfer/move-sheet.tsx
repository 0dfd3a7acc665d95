import { useState } from "react"

import { TablePicker } from "@/components/floor/table-picker"
import type { LineSelection } from "@/components/order-transfer/line-selection-sheet"
import { ActionNotice } from "@/components/ui/action-notice"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Sheet } from "@/components/ui/sheet"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { useServices } from "@/providers/services-provider"
import { showToast } from "@/providers/toast"
import { isRefusal } from "@/services/api/errors"
import type { OrderView, TableView } from "@/store/views"

type MoveSheetProps = {
  order: OrderView
  /** Without it, the whole order moves. */
  lines?: LineSelection[]
  onMoved(targetOrderId: string): void
  onClose(): void
}

/** A table as the user saw it when choosing it, and the cursor at that time. */
type MoveTarget = TableView & { baseCursor: number }

export function MoveSheet({ order, lines, onMoved, onClose }: MoveSheetProps) {
  const { directWrites, orders, outletStore } = useServices()
  const [unconfirmedTarget, setUnconfirmedTarget] = useState<MoveTarget>()
  const [requestedTarget, setRequestedTarget] = useState<MoveTarget>()

  const move = useDirectWrite(
    async (target: MoveTarget) => {
      const { table, state, baseCursor } = target
      setRequestedTarget(target)
      await orders.waitUntilSynced(order.id)
      const path = { order_id: order.id }
      const body = { tableId: table.id, allowMerge: state !== "free", baseCursor }
      return lines
        ? directWrites.post("/orders/{order_id}/move-lines", { path, body: { ...body, lines } })
        : directWrites.post("/orders/{order_id}/move", { path, body })
    },
    {
      onSuccess(targetOrder, { table }) {
        showToast({ type: "success", title: `Moved to ${table.label}` })
        onMoved(targetOrder.id)
      },
    },
  )

  function listConsequences(target: TableView): string[] {
    const isMerge = target.state !== "free"
    const changesThisOrder = isMerge || lines !== undefined
    const voidsBill =
      (changesThisOrder && order.status === "billed") || target.orders[0]?.status === "billed"
    return [
      isMerge ? `${target.table.label} already has an order. The items join it on one bill.` : [],
      voidsBill ? "The unpaid bill is voided." : [],
    ].flat()
  }

  function selectTable(tableView: TableView) {
    // Only an identical request reuses the Idempotency-Key, which stops items from moving twice.
    const isOutcomeUnknown = move.error !== null && !isRefusal(move.error)
    if (isOutcomeUnknown && requestedTarget?.table.id === tableView.table.id) {
      return move.run(requestedTarget)
    }

    const target = { ...tableView, baseCursor: outletStore.getState().cursor }
    if (listConsequences(target).length > 0) setUnconfirmedTarget(target)
    else move.run(target)
  }

  return (
    <>
      <Sheet
        title="Move to table"
        subtitle="Choose an occupied table to merge with its order."
        footer={move.errorMessage && <ActionNotice action={move} />}
        onClose={onClose}
      >
        <TablePicker
          // A split part may choose its own table, which joins it to the main order again.
          excludedTableId={order.parentOrderId === null ? order.tableId : null}
          isDisabled={move.isDisabled || move.isPending}
          onSelect={selectTable}
        />
      </Sheet>
      {unconfirmedTarget && (
        <ConfirmDialog
          title={`Move to ${unconfirmedTarget.table.label}?`}
          message={listConsequences(unconfirmedTarget).join(" ")}
          confirmLabel={unconfirmedTarget.state === "free" ? "Move" : "Merge"}
          action={move}
          onConfirm={() => move.run(unconfirmedTarget)}
          onCancel={() => setUnconfirmedTarget(undefined)}
        />
      )}
    </>
  )
}
