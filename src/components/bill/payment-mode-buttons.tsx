import { Pressable, View } from "react-native"

import { PAYMENT_MODE_OPTIONS } from "@/components/bill/payment-mode-options"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { PaymentMode } from "@/lib/records"

type PaymentModeButtonsProps = { isDisabled: boolean; onSelect(mode: PaymentMode): void }

// Three of Paper's buttons with icons are wider than a 360 dp screen.
export function PaymentModeButtons({ isDisabled, onSelect }: PaymentModeButtonsProps) {
  return (
    <View className={`flex-row gap-2 ${isDisabled ? "opacity-40" : ""}`}>
      {PAYMENT_MODE_OPTIONS.map(({ value, label, icon }) => (
        <Pressable
          key={value}
          role="button"
          disabled={isDisabled}
          onPress={() => onSelect(value)}
          className="min-h-12 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-2 rounded-xl border border-accent active:bg-secondary"
        >
          <Icon name={icon} color="primary" />
          <Text className="font-semibold text-primary">{label}</Text>
        </Pressable>
      ))}
    </View>
  )
}
