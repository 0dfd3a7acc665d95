import { router, useNavigation } from "expo-router"

import type { BillPreview } from "@/hooks/use-bill-preview"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { type CheckoutDraft, paymentFormSchema, toDiscountFields } from "@/lib/checkout-forms"
import { toDecimalString } from "@/lib/money"
import type { Bill } from "@/lib/records"
import { useAdapters } from "@/providers/adapters-provider"
import { useServices } from "@/providers/services-provider"
import { isLineUnsent } from "@/store/order-lines"
import type { OrderView } from "@/store/views"

export type Checkout = {
  order: OrderView
  bill: Bill | undefined
  preview: BillPreview
  draft: CheckoutDraft
}

export function hasUnsentLines(order: OrderView): boolean {
  return order.lines.some(isLineUnsent)
}

/** Sends unsent lines and generates the bill if the order has none, then optionally settles it. */
export function useCheckoutAction({ order, bill, preview, draft }: Checkout) {
  const { createUuid } = useAdapters()
  const { directWrites, orders, printing } = useServices()
  const navigation = useNavigation()

  async function generateBill(): Promise<Bill> {
    if (hasUnsentLines(order)) await orders.sendKot(order.id, { includeHeld: true })
    await orders.waitUntilSynced(order.id)
    try {
      return await directWrites.post("/orders/{order_id}/bill", {
        path: { order_id: order.id },
        body: {
          id: createUuid(),
          expectedTotal: preview.amounts?.total,
          ...toDiscountFields(draft.discount),
          discountReason: draft.discount?.reason,
          ...draft.customer,
          claimPrint: printing.canClaimPrint(),
        },
      })
    } catch (error) {
      // A category's tax can change the total without changing the order's version.
      preview.refetch()
      throw error
    }
  }

  async function settleBill(billId: string): Promise<Bill> {
    const payments = paymentFormSchema
      .parse(draft)
      .payments.map((payment) => ({ ...payment, amount: toDecimalString(payment.amount) }))
    await orders.waitUntilSynced(order.id)
    return directWrites.post("/bills/{bill_id}/payments", {
      path: { bill_id: billId },
      body: { payments },
    })
  }

  return useDirectWrite(async ({ shouldSettle }: { shouldSettle: boolean }) => {
    const unpaidBill = bill ?? (await generateBill())
    if (!shouldSettle) return
    await settleBill(unpaidBill.id)
    if (navigation.isFocused()) router.dismissTo(`/floor?settledBillId=${unpaidBill.id}`)
  })
}
