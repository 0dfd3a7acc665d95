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

export function renderRadioChip<Value>(
  option: ChoiceOption<Value>,
  { value, onChange }: RadioChipsProps<Value>,
) {
  return (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  )
}

/** One choice among a few, on as many lines as they need. */
export function RadioChips<Value>(props: RadioChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-x-2">
      {props.options.map((option) => renderRadioChip(option, props))}
    </View>
  )
}
