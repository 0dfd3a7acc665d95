import { useFocusEffect, useLocalSearchParams } from "expo-router"
import { useCallback, useState } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useOutletStore } from "@/hooks/use-stores"
import { formatMoney, toMinorUnits } from "@/lib/money"
import { formatOrderTitle } from "@/lib/order-title"

/**
 * Confirms the bill in the route's `settledBillId` until the user dismisses it or leaves the screen.
 * A toast would replace, or be replaced by, the toast of a print that fails at the same moment.
 */
export function SettlementBanner() {
  const { settledBillId = "" } = useLocalSearchParams<{ settledBillId?: string }>()
  const bill = useOutletStore((state) => state.bills[settledBillId])
  const [dismissedBillId, setDismissedBillId] = useState("")
  const dismissBanner = useCallback(() => setDismissedBillId(settledBillId), [settledBillId])
  useFocusEffect(useCallback(() => dismissBanner, [dismissBanner]))
  if (bill?.status !== "settled" || bill.id === dismissedBillId) return null

  const change = toMinorUnits(bill.changeAmount)
  return (
    <View aria-live="polite" className="flex-row items-center gap-3 bg-success pl-4 pr-1">
      <Icon name="checkmark-circle" size={24} color="on-success" />
      <View className="flex-1 py-2">
        {change > 0 && (
          <Text className="font-bold text-xl text-on-success">
            Give {formatMoney(change, bill.header.currency)} change
          </Text>
        )}
        <Text className="font-medium text-sm text-on-success">
          Bill {bill.number} settled · {formatOrderTitle(bill.header)}
        </Text>
      </View>
      <IconButton icon="close" label="Dismiss" color="on-success" onPress={dismissBanner} />
    </View>
  )
}
