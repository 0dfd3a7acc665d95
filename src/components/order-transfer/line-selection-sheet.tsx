import sumBy from "lodash/sumBy"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { LineDescription } from "@/components/order/line-description"
import { QuantityStepper } from "@/components/ui/quantity-stepper"
import { Sheet } from "@/components/ui/sheet"
import type { Schemas } from "@/lib/records"
import { isLineUnsent, listActiveLines } from "@/store/order-lines"
import type { LineView, OrderView } from "@/store/views"

export type LineSelection = Schemas["LineSelection"]

type LineSelectionSheetProps = {
  title: string
  subtitle: string
  order: OrderView
  renderFooter(selections: LineSelection[], itemCount: number): ReactNode
  onClose(): void
}

export function LineSelectionSheet({
  order,
  renderFooter,
  ...sheetProps
}: LineSelectionSheetProps) {
  const [qtyByLineId, setQtyByLineId] = useState<Record<string, number>>({})
  const lines = listActiveLines(order)
  const getSelectedQty = (line: LineView) => Math.min(qtyByLineId[line.id] ?? 0, line.qty)
  const selections = lines
    .map((line) => ({ lineId: line.id, qty: getSelectedQty(line) }))
    .filter(({ qty }) => qty > 0)

  function selectQty(line: LineView, qty: number) {
    // The server moves an unsent line only as a whole.
    const wholeQty = qty > getSelectedQty(line) ? line.qty : 0
    setQtyByLineId({ ...qtyByLineId, [line.id]: isLineUnsent(line) ? wholeQty : qty })
  }

  return (
    <Sheet {...sheetProps} footer={renderFooter(selections, sumBy(selections, "qty"))}>
      {lines.map((line) => (
        <View key={line.id} className="flex-row items-center gap-2">
          <LineDescription line={line} remark={isLineUnsent(line) ? "Not sent" : undefined} />
          <QuantityStepper
            label={line.name}
            value={getSelectedQty(line)}
            max={line.qty}
            onChange={(qty) => selectQty(line, qty)}
          />
        </View>
      ))}
    </Sheet>
  )
}
