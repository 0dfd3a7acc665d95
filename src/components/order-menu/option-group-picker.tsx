import { View } from "react-native"

import { Chip } from "@/components/ui/chip"
import { Text } from "@/components/ui/text"
import { useOutlet } from "@/hooks/use-stores"
import { formatCompactMoney, toMinorUnits } from "@/lib/money"
import { countChoices, formatChoiceRule, toggleOption } from "@/lib/option-choices"
import type { OptionGroup } from "@/lib/records"

type OptionGroupPickerProps = {
  group: OptionGroup
  /** The chosen options of every group of the item. */
  optionIds: string[]
  onChange(optionIds: string[]): void
}

export function OptionGroupPicker({ group, optionIds, onChange }: OptionGroupPickerProps) {
  const { currency } = useOutlet()
  const isSingleChoice = group.maxChoices === 1
  const isFull = !isSingleChoice && countChoices(group, optionIds) >= group.maxChoices

  return (
    <View role={isSingleChoice ? "radiogroup" : "group"} aria-label={group.name}>
      <Text className="font-semibold">
        {group.name} <Text className="text-sm text-muted">· {formatChoiceRule(group)}</Text>
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {group.options.map(({ id, name, price }) => {
          const extraPrice = toMinorUnits(price)
          const isSelected = optionIds.includes(id)
          return (
            <Chip
              key={id}
              role={isSingleChoice ? "radio" : "checkbox"}
              label={extraPrice > 0 ? `${name} +${formatCompactMoney(extraPrice, currency)}` : name}
              icon={isSelected ? "checkmark" : undefined}
              isSelected={isSelected}
              isDisabled={isFull && !isSelected}
              onPress={() => onChange(toggleOption(group, optionIds, id))}
            />
          )
        })}
      </View>
    </View>
  )
}
