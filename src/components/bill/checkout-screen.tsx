import { router } from "expo-router"
import { useRef } from "react"
import type { ScrollView } from "react-native"

import { BillDetails } from "@/components/bill/bill-details"
import { BillMenu } from "@/components/bill/bill-menu"
import { BillPreviewSection } from "@/components/bill/bill-preview-section"
import { BillPrintStatus } from "@/components/bill/bill-print-status"
import { BillSummary } from "@/components/bill/bill-summary"
import { CheckoutFooter } from "@/components/bill/checkout-footer"
import { PaymentEditor } from "@/components/bill/payment-editor"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Screen } from "@/components/ui/screen"
import { useBillPreview } from "@/hooks/use-bill-preview"
import { useCheckoutDraft } from "@/hooks/use-checkout-draft"
import { useOutletStore } from "@/hooks/use-stores"
import { type CheckoutDraft, hasDiscount } from "@/lib/checkout-forms"
import { toMinorUnits } from "@/lib/money"
import { formatOrderTitle } from "@/lib/order-title"
import { selectOrderBill } from "@/store/selectors"
import type { OrderView } from "@/store/views"

const SETTLED_ELSEWHERE_MESSAGE =
  "This bill was settled on another device. The payments entered here weren't recorded."
const MISSING_DISCOUNT_MESSAGE =
  "This bill was generated without the discount entered here. To apply it, the owner voids the bill."

type CheckoutScreenProps = { order: OrderView; initialDraft: CheckoutDraft }

/** Takes an order from its preview, through its unpaid bill, to settlement. */
export function CheckoutScreen({ order, initialDraft }: CheckoutScreenProps) {
  const bill = useOutletStore((state) => selectOrderBill(state, order.id))
  const tableLabel = useOutletStore((state) => state.tables[order.tableId ?? ""]?.label ?? null)
  const { draft, paymentForm, setDiscount, setCustomer } = useCheckoutDraft(order.id, initialDraft)
  const preview = useBillPreview(order, draft.discount)
  const scrollViewRef = useRef<ScrollView>(null)

  const headerProps = {
    title: bill ? `Bill ${bill.number}` : "Bill",
    subtitle: formatOrderTitle({ tableLabel, tokenNumber: order.tokenNumber }),
    actions: bill && <BillMenu bill={bill} />,
  }

  if (bill?.status === "settled") {
    const recordedIds = bill.payments.map((payment) => payment.id)
    const hasUnrecordedPayments =
      draft.payments.length > 0 && !draft.payments.some(({ id }) => recordedIds.includes(id))
    return (
      <Screen
        {...headerProps}
        footer={<Button label="Back to Floor" onPress={() => router.dismissTo("/floor")} />}
      >
        {hasUnrecordedPayments && <Notice tone="warning" message={SETTLED_ELSEWHERE_MESSAGE} />}
        <BillDetails bill={bill} />
      </Screen>
    )
  }

  const checkout = { order, bill, preview, draft }
  const currentAmounts = bill ?? (preview.isCurrent ? preview.amounts : undefined)
  const total = currentAmounts ? toMinorUnits(currentAmounts.total) : null
  // A takeaway is often paid first, so one button can send, generate and settle it.
  const acceptsPayment = bill !== undefined || order.type === "takeaway"

  return (
    <Screen
      {...headerProps}
      scrollViewRef={scrollViewRef}
      footer={<CheckoutFooter checkout={checkout} total={total} acceptsPayment={acceptsPayment} />}
    >
      {bill && draft.discount && !hasDiscount(bill, draft.discount) && (
        <Notice tone="warning" message={MISSING_DISCOUNT_MESSAGE} />
      )}
      {bill ? (
        <BillSummary amounts={bill} format={bill.header} isCollapsible>
          <BillPrintStatus bill={bill} />
        </BillSummary>
      ) : (
        <BillPreviewSection
          checkout={checkout}
          isCollapsible={acceptsPayment}
          onChangeDiscount={setDiscount}
          onChangeCustomer={setCustomer}
        />
      )}
      {acceptsPayment && (
        <PaymentEditor
          form={paymentForm}
          total={total}
          billNumber={bill?.number ?? null}
          onRowAdded={() => scrollViewRef.current?.scrollToEnd()}
        />
      )}
    </Screen>
  )
}
