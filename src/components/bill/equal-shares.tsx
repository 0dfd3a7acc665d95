import uniq from "lodash/uniq"
import { View } from "react-native"

import { QuantityStepper } from "@/components/ui/quantity-stepper"
import { Text } from "@/components/ui/text"
import { useOutlet } from "@/hooks/use-stores"
import { MAX_PAYMENTS_PER_BILL } from "@/lib/limits"
import { formatMoney } from "@/lib/money"
import { splitEqually } from "@/lib/payment-amounts"

type EqualSharesProps = { total: number; shareCount: number; onChange(shareCount: number): void }

export function EqualShares({ total, shareCount, onChange }: EqualSharesProps) {
  const { currency } = useOutlet()
  const shares = uniq(splitEqually(total, shareCount)).map((share) => formatMoney(share, currency))

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text className="font-semibold">{shares.join(" or ")} each</Text>
        <Text className="text-sm text-muted">{shareCount} guests pay in turn</Text>
      </View>
      <QuantityStepper
        label="guests"
        value={shareCount}
        min={1}
        max={MAX_PAYMENTS_PER_BILL}
        onChange={onChange}
      />
    </View>
  )
}
