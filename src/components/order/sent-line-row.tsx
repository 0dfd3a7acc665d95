import { useState } from "react"
import { View } from "react-native"

import { CancelLineSheet } from "@/components/order/cancel-line-sheet"
import { LineDescription } from "@/components/order/line-description"
import { IconButton } from "@/components/ui/icon-button"
import type { OrderEditor } from "@/hooks/use-order-editor"
import type { LineView } from "@/store/views"

type SentLineRowProps = { line: LineView; editor: OrderEditor }

export function SentLineRow({ line, editor }: SentLineRowProps) {
  const [isCancelling, setIsCancelling] = useState(false)
  const isCancelled = line.state === "cancelled"

  return (
    <View className="min-h-16 flex-row items-center border-t border-border py-2 pl-3 pr-1">
      <LineDescription
        line={line}
        remark={isCancelled ? `Cancelled: ${line.cancelReason}` : undefined}
      />
      {!isCancelled && (
        <>
          <IconButton
            icon="repeat"
            color="primary"
            label={`Repeat ${line.name}`}
            onPress={() => editor.repeatLine(line.id)}
          />
          <IconButton
            icon="close-circle-outline"
            color="on-danger"
            label={`Cancel line ${line.name}`}
            onPress={() => setIsCancelling(true)}
          />
          {isCancelling && (
            <CancelLineSheet line={line} editor={editor} onClose={() => setIsCancelling(false)} />
          )}
        </>
      )}
    </View>
  )
}
