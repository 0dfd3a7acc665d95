import type { ErrorBoundaryProps } from "expo-router"
import { View } from "react-native"

import { EmptyState } from "@/components/ui/empty-state"
import { ThemeProvider } from "@/providers/theme-provider"

/** Replaces the root layout after a render error. The services keep running behind it. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeProvider>
      <View className="flex-1 bg-background">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Orders you have taken are saved on this device and will keep syncing."
          action={{ label: "Try again", icon: "refresh", onPress: retry }}
        />
      </View>
    </ThemeProvider>
  )
}
