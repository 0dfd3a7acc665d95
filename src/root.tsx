import "@/global.css"

import { useFonts } from "expo-font"
import { ExpoRoot } from "expo-router"
import * as SplashScreen from "expo-splash-screen"
import { useEffect, useState } from "react"

import type { Adapters } from "@/adapters/types"
import { AppProviders } from "@/providers/app-providers"
import { FONT_SOURCES } from "@/providers/fonts"
import { createServices } from "@/services/create-services"

const routeContext = require.context("./app")

/** Starts the services and returns the component that an entry point registers. */
export function createRootComponent(adapters: Adapters) {
  void SplashScreen.preventAutoHideAsync()
  const services = createServices(adapters)
  const startup = services.start()

  return function Root() {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
    const [hasStarted, setHasStarted] = useState(false)
    // Without its fonts, the app is still usable in the system's font.
    const isReady = hasStarted && (areFontsLoaded || fontError !== null)

    useEffect(() => void startup.finally(() => setHasStarted(true)), [])

    useEffect(() => {
      if (isReady) SplashScreen.hide()
    }, [isReady])

    if (!isReady) return null

    return (
      <AppProviders adapters={adapters} services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    )
  }
}
