import { router } from "expo-router"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import type { OrderEditor } from "@/hooks/use-order-editor"
import { useIsOnline, useOutletStore } from "@/hooks/use-stores"
import { countItems, listActiveLines } from "@/store/order-lines"
import { listSendableLines, type OrderView } from "@/store/views"

type OrderButtonsProps = {
  order: OrderView | undefined
  editor: OrderEditor
  onNextCustomer?(): void
}

export function OrderButtons({ order, editor, onNextCustomer }: OrderButtonsProps) {
  const isOnline = useIsOnline()
  const sendableLines = order ? listSendableLines(order, { isOnline }) : []
  const soldOutLine = useOutletStore((state) =>
    sendableLines.find((line) => !state.menuItems[line.menuItemId]?.available),
  )
  const sendableCount = countItems(sendableLines)
  const hasItems = listActiveLines(order).length > 0

  return (
    <>
      {soldOutLine && (
        <Notice
          message={`${soldOutLine.name} is sold out.`}
          action={{ label: "Remove", onPress: () => editor.removeLine(soldOutLine.id) }}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant={order?.status === "billed" ? "primary" : "outlined"}
          label="Bill"
          isDisabled={!hasItems}
          onPress={() => router.push(`/orders/${order?.id}/bill`)}
        />
        {onNextCustomer && hasItems && sendableCount === 0 ? (
          <Button
            className="flex-[2]"
            variant="secondary"
            label="Next customer"
            onPress={onNextCustomer}
          />
        ) : (
          <Button
            className="flex-[2]"
            icon="send"
            label={sendableCount > 0 ? `Send KOT (${sendableCount})` : "Send KOT"}
            isDisabled={sendableCount === 0 || soldOutLine !== undefined}
            onPress={editor.sendKot}
          />
        )}
      </View>
    </>
  )
}
