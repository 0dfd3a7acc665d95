import { useState } from "react"
import { View } from "react-native"

import { BillSummary } from "@/components/bill/bill-summary"
import { CustomerSheet } from "@/components/bill/customer-sheet"
import { DiscountSheet } from "@/components/bill/discount-sheet"
import { OrderSubtotal } from "@/components/bill/order-subtotal"
import { VoidedBillNotice } from "@/components/bill/voided-bill-notice"
import { Chip } from "@/components/ui/chip"
import type { Checkout } from "@/hooks/use-checkout-action"
import { useOutlet } from "@/hooks/use-stores"
import { getPreviewFormat } from "@/lib/bill-totals"
import type { Customer, Discount } from "@/lib/checkout-forms"

type BillPreviewSectionProps = {
  checkout: Checkout
  isCollapsible: boolean
  onChangeDiscount(discount: Discount | null): void
  onChangeCustomer(customer: Customer): void
}

export function BillPreviewSection({
  checkout: { order, preview, draft },
  isCollapsible,
  onChangeDiscount,
  onChangeCustomer,
}: BillPreviewSectionProps) {
  const format = getPreviewFormat(useOutlet())
  const [openSheet, setOpenSheet] = useState<"discount" | "customer" | null>(null)
  const customerName = draft.customer.customerName ?? order.customerName

  return (
    <View className="gap-2">
      <VoidedBillNotice orderId={order.id} />
      {preview.amounts ? (
        <BillSummary amounts={preview.amounts} format={format} isCollapsible={isCollapsible} />
      ) : (
        <OrderSubtotal order={order} isCollapsible={isCollapsible} />
      )}
      <View className="-mb-2 flex-row flex-wrap gap-x-2">
        <Chip
          icon="pricetag-outline"
          label={draft.discount ? "Edit discount" : "Discount"}
          onPress={() => setOpenSheet("discount")}
        />
        <Chip
          icon="person-outline"
          label={customerName ?? "Customer"}
          onPress={() => setOpenSheet("customer")}
        />
      </View>
      {openSheet === "discount" && (
        <DiscountSheet
          discount={draft.discount}
          validateDiscount={preview.validateDiscount}
          onChange={onChangeDiscount}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "customer" && (
        <CustomerSheet
          customer={{ ...draft.customer, customerName }}
          onChange={onChangeCustomer}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  )
}
