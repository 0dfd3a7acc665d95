import { BalanceBanner } from "@/components/bill/balance-banner"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { type Checkout, hasUnsentLines, useCheckoutAction } from "@/hooks/use-checkout-action"
import { useOutlet } from "@/hooks/use-stores"
import { paymentFormSchema } from "@/lib/checkout-forms"
import { ERROR_MESSAGES, getErrorMessage } from "@/lib/error-messages"
import { formatMoney } from "@/lib/money"
import { calculateBalance } from "@/lib/payment-amounts"

type CheckoutFooterProps = {
  checkout: Checkout
  /** Minor units. Null until the server has computed it. */
  total: number | null
  acceptsPayment: boolean
}

export function CheckoutFooter({ checkout, total, acceptsPayment }: CheckoutFooterProps) {
  const { order, bill, preview, draft } = checkout
  const { currency } = useOutlet()
  const action = useCheckoutAction(checkout)

  const payments = paymentFormSchema.safeParse(draft).data?.payments
  const balance = acceptsPayment && total !== null ? calculateBalance(total, payments) : null
  const isCovered = balance?.status === "covered"
  const shouldSettle = bill !== undefined || isCovered

  function getButtonLabel() {
    const sendsKot = !bill && hasUnsentLines(order)
    if (!shouldSettle || total === null) {
      return sendsKot ? "Send KOT and generate bill" : "Generate bill"
    }
    return `${sendsKot ? "Send KOT and settle" : "Settle"} ${formatMoney(total, currency)}`
  }

  function renderNotice() {
    if (action.isDisabled) {
      const message = "Billing needs a connection. It resumes when you're back online."
      return <Notice tone="warning" icon="cloud-offline-outline" message={message} />
    }
    if (order.hasRejectedWrite) return <Notice message={ERROR_MESSAGES.needs_attention} />
    if (order.hasQueuedWrite && !action.isPending) {
      return (
        <Notice tone="neutral" icon="cloud-upload-outline" message="Saving this order's changes…" />
      )
    }
    if (!bill && preview.error) {
      const retryAction = { label: "Retry", onPress: preview.refetch }
      return <Notice message={getErrorMessage(preview.error, currency)} action={retryAction} />
    }
    return <Notice message={action.errorMessage} />
  }

  const isBlocked = action.isDisabled || order.hasRejectedWrite || total === null
  return (
    <>
      {renderNotice()}
      {balance && draft.payments.length > 0 && <BalanceBanner balance={balance} />}
      <Button
        label={getButtonLabel()}
        isLoading={action.isPending}
        isDisabled={isBlocked || (shouldSettle && !isCovered)}
        onPress={() => action.run({ shouldSettle })}
      />
    </>
  )
}
