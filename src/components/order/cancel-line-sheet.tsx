import { useState } from "react"
import { View } from "react-native"

import { QuantityStepper } from "@/components/ui/quantity-stepper"
import { ReasonSheet } from "@/components/ui/reason-sheet"
import { Text } from "@/components/ui/text"
import type { OrderEditor } from "@/hooks/use-order-editor"
import type { LineView } from "@/store/views"

const COMMON_REASONS = [
  "Guest changed their mind",
  "Entered by mistake",
  "Took too long",
  "Sold out",
]

type CancelLineSheetProps = { line: LineView; editor: OrderEditor; onClose(): void }

export function CancelLineSheet({ line, editor, onClose }: CancelLineSheetProps) {
  const [qty, setQty] = useState(line.qty)

  function cancelLine(reason: string) {
    onClose()
    editor.cancelLine(line.id, { qty, reason })
  }

  return (
    <ReasonSheet
      title={`Cancel ${line.name}`}
      subtitle="The kitchen gets a cancel ticket."
      suggestions={COMMON_REASONS}
      confirmLabel={qty === line.qty ? "Cancel line" : `Cancel ${qty} of ${line.qty}`}
      onConfirm={cancelLine}
      onClose={onClose}
    >
      {line.qty > 1 && (
        <View className="flex-row items-center gap-2">
          <Text className="flex-1 font-semibold">How many?</Text>
          <QuantityStepper label="quantity" value={qty} min={1} max={line.qty} onChange={setQty} />
        </View>
      )}
    </ReasonSheet>
  )
}
