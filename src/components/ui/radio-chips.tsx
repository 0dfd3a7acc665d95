import { View } from "react-native"

import { Chip } from "@/components/ui/chip"
import type { IconName } from "@/components/ui/icon"

export type ChoiceOption<Value> = { value: Value; label: string; icon?: IconName }

export type RadioChipsProps<Value> = {
  /** The accessible name of the group. */
  label: string
  options: readonly ChoiceOption<Value>[]
  value: Value
  onChange(value: Value): void
}

/** One choice among a few, on as many lines as they need. */
export function RadioChips<Value>({ label, options, value, onChange }: RadioChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}
