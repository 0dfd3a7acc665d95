import { View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { MAX_QTY } from "@/lib/limits"

type QuantityStepperProps = {
  /** Names what is counted. The buttons read "Increase <label>" and "Decrease <label>". */
  label: string
  value: number
  onChange(value: number): void
  min?: number
  max?: number
  isDisabled?: boolean
}

export function QuantityStepper({
  label,
  value,
  onChange,
  min = 0,
  max = MAX_QTY,
  isDisabled = false,
}: QuantityStepperProps) {
  return (
    <View className="flex-row items-center rounded-xl bg-secondary">
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        color="on-secondary"
        isDisabled={isDisabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        accessibilityLiveRegion="polite"
        className="min-w-5 text-center font-bold text-on-secondary"
      >
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        color="on-secondary"
        isDisabled={isDisabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  )
}
