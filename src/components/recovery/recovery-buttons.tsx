import { router } from "expo-router"
import { useState } from "react"
import { View } from "react-native"

import { ChooseTableSheet } from "@/components/recovery/choose-table-sheet"
import { DiscardButton } from "@/components/recovery/discard-button"
import { RetryButton } from "@/components/recovery/retry-button"
import { Button } from "@/components/ui/button"
import { useSendAsNewOrder } from "@/hooks/use-send-as-new-order"
import { useOutletStore } from "@/hooks/use-stores"
import { canMoveItems, selectMainRecovery, selectRejectedOrder } from "@/store/recovery-options"
import type { Rejection } from "@/store/rejections"

type RecoveryButtonsProps = { rejection: Rejection }

export function RecoveryButtons({ rejection }: RecoveryButtonsProps) {
  const order = useOutletStore((state) => selectRejectedOrder(state, rejection))
  const mainRecovery = useOutletStore((state) => selectMainRecovery(state, rejection))
  const sendAsNewOrder = useSendAsNewOrder(rejection)
  const [isChoosingTable, setIsChoosingTable] = useState(false)

  return (
    <View className="gap-2">
      {mainRecovery === "retry" && (
        <RetryButton rejection={rejection} isOrderBilled={order?.status === "billed"} />
      )}
      {mainRecovery === "sendAsNewOrder" && (
        <Button
          label="Send as a new order"
          icon="send"
          onPress={() => sendAsNewOrder(rejection.refusedEntry.orderSummary?.tableId ?? null)}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {canMoveItems(rejection) ? (
          <Button
            label="Choose a table"
            variant={mainRecovery ? "outlined" : "primary"}
            className="grow"
            onPress={() => setIsChoosingTable(true)}
          />
        ) : (
          order && (
            <Button
              label="Open order"
              variant="outlined"
              className="grow"
              onPress={() => router.push(`/orders/${order.id}`)}
            />
          )
        )}
        <DiscardButton rejection={rejection} />
      </View>
      {isChoosingTable && (
        <ChooseTableSheet onChoose={sendAsNewOrder} onClose={() => setIsChoosingTable(false)} />
      )}
    </View>
  )
}
