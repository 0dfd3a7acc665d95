import { type ReactNode, useCallback, useState } from "react"
import { Keyboard } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"

import { OrderActionsMenu } from "@/components/order/order-actions-menu"
import { OrderButtons } from "@/components/order/order-buttons"
import { OrderLines } from "@/components/order/order-lines"
import { OrderPartChips } from "@/components/order/order-part-chips"
import { OrderSummary } from "@/components/order/order-summary"
import { CustomizeSheet } from "@/components/order-menu/customize-sheet"
import { OrderMenu } from "@/components/order-menu/order-menu"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Screen } from "@/components/ui/screen"
import { useOrderEditor } from "@/hooks/use-order-editor"
import { useOrderTitle } from "@/hooks/use-order-title"
import { useClearReadyMark } from "@/hooks/use-ready-marks"
import { useServerTime } from "@/hooks/use-server-time"
import { useOutlet, useOutletStore } from "@/hooks/use-stores"
import { formatDuration, getElapsedMinutes } from "@/lib/formatters"
import { formatCompactMoney } from "@/lib/money"
import type { Currency, MenuItem } from "@/lib/records"
import type { OrderTarget } from "@/services/orders/line-actions"
import { selectOrderView } from "@/store/selectors"
import type { LineView, OrderView } from "@/store/views"

type OrderScreenProps = {
  /** The order does not exist until its first item is added. */
  target: OrderTarget
  headerAction?: ReactNode
  banner?: ReactNode
  /** Offers "Next customer", which leaves the order open and calls `onLeave`. */
  isQuickService?: boolean
  onOpenOrder(orderId: string): void
  onLeave(): void
}

function formatSubtitle(order: OrderView, serverTime: number, currency: Currency): string {
  const elapsedTime = formatDuration(getElapsedMinutes(order.openedAt, serverTime))
  const progress = order.status === "billed" ? "Billed" : elapsedTime
  const parts = [order.customerName, progress, formatCompactMoney(order.subtotal, currency)]
  return parts.filter(Boolean).join(" · ")
}

export function OrderScreen({
  target,
  headerAction,
  banner,
  isQuickService = false,
  onOpenOrder,
  onLeave,
}: OrderScreenProps) {
  const { currency } = useOutlet()
  const serverTime = useServerTime()
  // On a small phone, the keyboard and the summary would leave no room for search results.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const order = useOutletStore((state) => selectOrderView(state, target.orderId))
  const title = useOrderTitle(order ?? target)
  const { editor, confirmation } = useOrderEditor(target)
  const [isShowingLines, setIsShowingLines] = useState(order?.status === "billed")
  const [customization, setCustomization] = useState<{ item: MenuItem; line?: LineView }>()
  const openCustomization = useCallback(
    (item: MenuItem, line?: LineView) => setCustomization({ item, line }),
    [],
  )
  useClearReadyMark(order?.id ?? target.orderId)

  const hasLines = order !== undefined && order.lines.length > 0
  if (isShowingLines && !hasLines) setIsShowingLines(false)

  function toggleLines() {
    Keyboard.dismiss()
    setIsShowingLines(!isShowingLines)
  }

  function openOrderLines(orderId: string) {
    setIsShowingLines(true)
    onOpenOrder(orderId)
  }

  return (
    <Screen
      title={title}
      subtitle={hasLines ? formatSubtitle(order, serverTime, currency) : "New order"}
      isScrollable={false}
      actions={
        <>
          {headerAction}
          <OrderActionsMenu order={order} onOpenOrder={openOrderLines} onLeave={onLeave} />
        </>
      }
      footer={
        <>
          {hasLines && !isKeyboardVisible && (
            <OrderSummary order={order} isExpanded={isShowingLines} onToggle={toggleLines} />
          )}
          <OrderButtons
            order={order}
            editor={editor}
            onNextCustomer={isQuickService ? onLeave : undefined}
          />
        </>
      }
    >
      {banner}
      {order && <OrderPartChips order={order} onOpenOrder={openOrderLines} />}
      {hasLines && isShowingLines ? (
        <OrderLines
          order={order}
          editor={editor}
          onCustomize={openCustomization}
          onShowMenu={toggleLines}
        />
      ) : (
        <OrderMenu orderId={target.orderId} editor={editor} onCustomize={openCustomization} />
      )}
      {customization && (
        <CustomizeSheet
          {...customization}
          editor={editor}
          onClose={() => setCustomization(undefined)}
        />
      )}
      {confirmation && (
        <ConfirmDialog
          title="Change this billed order?"
          message="Its unpaid bill is voided. You generate a new bill afterwards."
          confirmLabel="Void bill and change"
          cancelLabel="Keep bill"
          {...confirmation}
        />
      )}
    </Screen>
  )
}
