import { ScrollView, View } from "react-native"

import { Chip } from "@/components/ui/chip"
import type { IconName } from "@/components/ui/icon"

export type ChoiceOption<Value> = { value: Value; label: string; icon?: IconName }

type FilterChipsProps<Value> = {
  /** The accessible name of the group. */
  label: string
  options: readonly ChoiceOption<Value>[]
  value: Value
  onChange(value: Value): void
}

/** One scrolling row that runs to the screen's edges. Render it outside padded content. */
export function FilterChips<Value>({ label, options, value, onChange }: FilterChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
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
      </ScrollView>
    </View>
  )
}
