import maxBy from "lodash/maxBy"

import { Notice } from "@/components/ui/notice"
import { useOutletStore } from "@/hooks/use-stores"
import { describeVoid } from "@/lib/bill-status"
import { formatMoney, toMinorUnits } from "@/lib/money"

type VoidedBillNoticeProps = { orderId: string }

/** Explains why an order no longer has the bill that was recently generated for it. */
export function VoidedBillNotice({ orderId }: VoidedBillNoticeProps) {
  const lastBill = useOutletStore((state) =>
    maxBy(
      Object.values(state.bills).filter((bill) => bill.orderId === orderId),
      "number",
    ),
  )
  if (lastBill?.status !== "void") return null

  const discount = toMinorUnits(lastBill.discount)
  const discountReminder =
    discount > 0 ? `\nIt had a ${formatMoney(discount, lastBill.header.currency)} discount.` : ""
  return <Notice tone="warning" message={describeVoid(lastBill) + discountReminder} />
}
