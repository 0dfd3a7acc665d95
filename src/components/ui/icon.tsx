import Ionicons from "@expo/vector-icons/Ionicons"
import { type ComponentProps, memo } from "react"

import { useThemeColors } from "@/hooks/use-theme-colors"
import type { ColorToken } from "@/lib/theme"

export type IconName = ComponentProps<typeof Ionicons>["name"]

type IconProps = { name: IconName; size?: number; color?: ColorToken }

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = "foreground" }: IconProps) {
  const colors = useThemeColors()
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
})
