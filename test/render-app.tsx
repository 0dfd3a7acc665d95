import { render } from "@testing-library/react-native"
import { ExpoRoot, usePathname } from "expo-router"
import { getMockContext } from "expo-router/testing-library"
import type { PropsWithChildren, ReactElement } from "react"

import type { Adapters } from "@/adapters/types"
import { ToastHost } from "@/components/ui/toast-host"
import { AppProviders } from "@/providers/app-providers"
import { ThemeProvider } from "@/providers/theme-provider"
import type { Services } from "@/services/create-services"
import { flushPromises } from "@test/user-actions"

type RenderableDevice = { adapters: Adapters; services: Services }

let currentPathname = ""

function PathnameRecorder({ children }: PropsWithChildren) {
  currentPathname = usePathname()
  return children
}

export function getPathname(): string {
  return currentPathname
}

// expo-router's own renderRouter enables fake timers, which would stop the services.
async function renderRoutes(
  device: RenderableDevice,
  routes: Parameters<typeof getMockContext>[0],
  path: string,
) {
  render(
    <AppProviders adapters={device.adapters} services={device.services}>
      <ExpoRoot context={getMockContext(routes)} location={path} wrapper={PathnameRecorder} />
    </AppProviders>,
  )
  await flushPromises()
}

/** Renders the app's real routes and providers on a device from `@test/device`. */
export function renderApp(device: RenderableDevice, path = "/"): Promise<void> {
  return renderRoutes(device, "src/app", path)
}

/** Renders one element as the only screen of the app. */
export function renderWithProviders(
  element: ReactElement,
  device: RenderableDevice,
): Promise<void> {
  const OnlyScreen = () => (
    <ThemeProvider>
      {element}
      <ToastHost />
    </ThemeProvider>
  )
  return renderRoutes(device, { index: OnlyScreen }, "/")
}
