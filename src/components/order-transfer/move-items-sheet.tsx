import { useState } from "react"

import {
  type LineSelection,
  LineSelectionSheet,
} from "@/components/order-transfer/line-selection-sheet"
import { MoveSheet } from "@/components/order-transfer/move-sheet"
import { Button } from "@/components/ui/button"
import { formatCount } from "@/lib/formatters"
import type { OrderView } from "@/store/views"

type MoveItemsSheetProps = { order: OrderView; onClose(): void }

/** Asks for the items, then for their table. */
export function MoveItemsSheet({ order, onClose }: MoveItemsSheetProps) {
  const [lines, setLines] = useState<LineSelection[]>()
  if (lines) return <MoveSheet order={order} lines={lines} onMoved={onClose} onClose={onClose} />

  return (
    <LineSelectionSheet
      title="Move items"
      subtitle="The kitchen doesn't make them again."
      order={order}
      onClose={onClose}
      renderFooter={(selections, itemCount) => (
        <Button
          label={`Move ${formatCount(itemCount, "item")}`}
          isDisabled={itemCount === 0}
          onPress={() => setLines(selections)}
        />
      )}
    />
  )
}
