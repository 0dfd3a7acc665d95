import { Pressable } from "react-native"

import { Icon, type IconName } from "@/components/ui/icon"
import type { ColorToken } from "@/lib/theme"

type IconButtonProps = {
  icon: IconName
  /** The accessible name. */
  label: string
  onPress(): void
  color?: ColorToken
  isDisabled?: boolean
}

export function IconButton({ icon, label, onPress, color, isDisabled = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:bg-subtle ${isDisabled ? "opacity-30" : ""}`}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  )
}
