import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

export type RadioOption<Value> = { value: Value; label: string; description?: string }

type RadioListProps<Value> = {
  /** The accessible name of the group. */
  label: string
  options: readonly RadioOption<Value>[]
  value: Value
  onChange(value: Value): void
}

export function RadioList<Value>({ label, options, value, onChange }: RadioListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="-mx-2 min-h-12 flex-row items-center gap-3 rounded-xl p-2 active:bg-subtle"
          >
            <Icon
              name={isSelected ? "radio-button-on" : "radio-button-off"}
              size={24}
              color={isSelected ? "primary" : "outline"}
            />
            <View className="flex-1">
              <Text className="font-medium">{option.label}</Text>
              {option.description !== undefined && (
                <Text className="text-sm text-muted">{option.description}</Text>
              )}
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
