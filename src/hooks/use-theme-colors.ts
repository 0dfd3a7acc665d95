import { useTheme } from "react-native-paper"

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from "@/lib/theme"

/** Returns color values for props that cannot take a class name. */
export function useThemeColors(): ThemeColors {
  return useTheme().dark ? DARK_COLORS : LIGHT_COLORS
}
