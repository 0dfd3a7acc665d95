import { AmountRow } from "@/components/bill/amount-row"
import { BillLines } from "@/components/bill/bill-lines"
import { Card } from "@/components/ui/card"
import { Divider } from "@/components/ui/divider"
import { useOutlet } from "@/hooks/use-stores"
import { toDecimalString } from "@/lib/money"
import { listActiveLines } from "@/store/order-lines"
import type { OrderView } from "@/store/views"

type OrderSubtotalProps = { order: OrderView; isCollapsible: boolean }

/** What this device knows of a bill until the server supplies its tax and total. */
export function OrderSubtotal({ order, isCollapsible }: OrderSubtotalProps) {
  const { currency } = useOutlet()
  const lines = listActiveLines(order).map(({ name, options, qty, unitPrice }) => ({
    name,
    optionNames: options.map((option) => option.name),
    qty,
    amount: toDecimalString(qty * unitPrice),
  }))

  return (
    <Card className="gap-3">
      <BillLines lines={lines} currency={currency} isCollapsible={isCollapsible} />
      <Divider />
      <AmountRow
        label="Subtotal"
        description="Waiting for tax and total"
        amount={toDecimalString(order.subtotal)}
        currency={currency}
        textClassName="font-semibold"
      />
    </Card>
  )
}
