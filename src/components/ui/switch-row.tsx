import { Pressable, View } from "react-native"

import { Text } from "@/components/ui/text"
import { Toggle } from "@/components/ui/toggle"

export type SwitchRowProps = {
  label: string
  description?: string
  value: boolean
  onChange(value: boolean): void
  isDisabled?: boolean
}

export function SwitchRow({ label, description, value, onChange, isDisabled }: SwitchRowProps) {
  return (
    <View className="flex-row items-center gap-4">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        className="min-h-12 flex-1 justify-center active:opacity-70"
      >
        <Text className="font-semibold">{label}</Text>
        {description !== undefined && <Text className="text-sm text-muted">{description}</Text>}
      </Pressable>
      <Toggle label={label} value={value} onChange={onChange} isDisabled={isDisabled} />
    </View>
  )
}
