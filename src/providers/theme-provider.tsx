import Ionicons from "@expo/vector-icons/Ionicons"
import { ThemeProvider as NavigationThemeProvider } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import type { ComponentProps, PropsWithChildren } from "react"
import { useColorScheme } from "react-native"
import { PaperProvider, type ProviderProps } from "react-native-paper"

import { DARK_THEMES, LIGHT_THEMES } from "@/providers/themes"

const PAPER_SETTINGS: ProviderProps["settings"] = {
  icon: ({ name, color, size }) => (
    <Ionicons
      aria-hidden
      name={name as ComponentProps<typeof Ionicons>["name"]}
      color={color}
      size={size}
    />
  ),
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const themes = useColorScheme() === "dark" ? DARK_THEMES : LIGHT_THEMES

  return (
    <NavigationThemeProvider value={themes.navigation}>
      <PaperProvider theme={themes.paper} settings={PAPER_SETTINGS}>
        <StatusBar style="auto" />
        {children}
      </PaperProvider>
    </NavigationThemeProvider>
  )
}
