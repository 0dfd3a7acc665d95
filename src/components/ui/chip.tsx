import { Pressable, View } from "react-native"

import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"

type ChipProps = {
  label: string
  onPress(): void
  /** "radio" is one choice of several, and "checkbox" is any number of them. */
  role?: "button" | "radio" | "checkbox"
  isSelected?: boolean
  isDisabled?: boolean
  icon?: IconName
}

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  isDisabled = false,
  icon,
}: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-12 max-w-full justify-center py-1 active:opacity-70 ${isDisabled ? "opacity-40" : ""}`}
    >
      <View
        className={`min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full px-4 ${isSelected ? "bg-primary" : "bg-subtle"}`}
      >
        {icon && <Icon name={icon} size={16} color={isSelected ? "on-primary" : "foreground"} />}
        <Text
          numberOfLines={1}
          className={`shrink font-semibold text-sm ${isSelected ? "text-on-primary" : ""}`}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  )
}
