import { Stack } from "expo-router"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { Portal } from "react-native-paper"

import { StaffAlerts } from "@/components/navigation/staff-alerts"
import { ToastHost } from "@/components/ui/toast-host"
import { useAccessLevel } from "@/hooks/use-access-level"
import { useServiceToasts } from "@/hooks/use-service-toasts"
import { canOpenRoute, listForbiddenRoutes } from "@/lib/route-access"
import { DoubleTapProvider } from "@/providers/double-tap-provider"
import { ThemeProvider } from "@/providers/theme-provider"

export { CrashScreen as ErrorBoundary } from "@/components/navigation/crash-screen"

export default function RootLayout() {
  const accessLevel = useAccessLevel()
  const isOutletOpen = canOpenRoute(accessLevel, "(tabs)")
  useServiceToasts()

  return (
    <GestureHandlerRootView>
      <DoubleTapProvider>
        <ThemeProvider>
          {/* Sheets and dialogs render in this host, so toasts appear above them. */}
          <Portal.Host>
            <Stack screenOptions={{ headerShown: false }}>
              {/* The router falls back to the first screen when the open one becomes forbidden. */}
              <Stack.Screen name="index" />
              <Stack.Protected guard={false}>
                {listForbiddenRoutes(accessLevel).map((name) => (
                  <Stack.Screen key={name} name={name} />
                ))}
              </Stack.Protected>
            </Stack>
          </Portal.Host>
          {isOutletOpen && <StaffAlerts />}
          <ToastHost />
        </ThemeProvider>
      </DoubleTapProvider>
    </GestureHandlerRootView>
  )
}
