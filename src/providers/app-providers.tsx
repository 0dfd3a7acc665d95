import type { PropsWithChildren } from "react"
import { KeyboardProvider } from "react-native-keyboard-controller"

import type { Adapters } from "@/adapters/types"
import { AdaptersProvider } from "@/providers/adapters-provider"
import { QueryProvider } from "@/providers/query-provider"
import { ServicesProvider } from "@/providers/services-provider"
import type { Services } from "@/services/create-services"

type AppProvidersProps = PropsWithChildren<{ adapters: Adapters; services: Services }>

export function AppProviders({ adapters, services, children }: AppProvidersProps) {
  return (
    <AdaptersProvider adapters={adapters}>
      <ServicesProvider services={services}>
        <QueryProvider>
          <KeyboardProvider>{children}</KeyboardProvider>
        </QueryProvider>
      </ServicesProvider>
    </AdaptersProvider>
  )
}
