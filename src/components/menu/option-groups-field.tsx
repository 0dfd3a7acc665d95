import xor from "lodash/xor"
import { type Control, useController } from "react-hook-form"
import { View } from "react-native"

import { Chip } from "@/components/ui/chip"
import { FieldFrame } from "@/components/ui/field-frame"
import { useOutletStore } from "@/hooks/use-stores"
import type { ItemFormOutput, ItemFormValues } from "@/lib/menu-forms"
import { selectOptionGroups } from "@/store/selectors"

type OptionGroupsFieldProps = { control: Control<ItemFormValues, unknown, ItemFormOutput> }

export function OptionGroupsField({ control }: OptionGroupsFieldProps) {
  const groups = useOutletStore(selectOptionGroups)
  const { field, fieldState } = useController({ control, name: "optionGroupIds" })
  if (groups.length === 0) return null

  return (
    <FieldFrame label="Options" errorMessage={fieldState.error?.message} className="gap-0.5">
      <View className="flex-row flex-wrap gap-x-2">
        {groups.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={field.value.includes(id) ? "checkmark" : "add"}
            isSelected={field.value.includes(id)}
            onPress={() => field.onChange(xor(field.value, [id]))}
          />
        ))}
      </View>
    </FieldFrame>
  )
}
