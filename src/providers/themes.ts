import type { Theme as NavigationTheme } from "@react-navigation/native"
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper"

import {
  CORNER_RADIUS,
  DARK_COLORS,
  FONT_FAMILIES,
  LIGHT_COLORS,
  type ThemeColors,
} from "@/lib/theme"

function createPaperTheme(baseTheme: MD3Theme, colors: ThemeColors): MD3Theme {
  const { card } = colors
  return {
    ...baseTheme,
    roundness: CORNER_RADIUS,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.normal, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors["on-primary"],
      primaryContainer: colors.secondary,
      onPrimaryContainer: colors["on-secondary"],
      secondaryContainer: colors.secondary,
      onSecondaryContainer: colors["on-secondary"],
      background: colors.background,
      onBackground: colors.foreground,
      surface: card,
      onSurface: colors.foreground,
      surfaceVariant: colors.subtle,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.subtle,
      onSurfaceDisabled: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors["on-danger"],
      backdrop: colors.backdrop,
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  }
}

function createNavigationTheme(isDark: boolean, colors: ThemeColors): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.card,
      text: colors.foreground,
      border: colors.border,
      notification: colors.primary,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.normal, fontWeight: "400" },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: "400" },
      bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: "400" },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: "400" },
    },
  }
}

export const LIGHT_THEMES = {
  paper: createPaperTheme(MD3LightTheme, LIGHT_COLORS),
  navigation: createNavigationTheme(false, LIGHT_COLORS),
}

export const DARK_THEMES = {
  paper: createPaperTheme(MD3DarkTheme, DARK_COLORS),
  navigation: createNavigationTheme(true, DARK_COLORS),
}
