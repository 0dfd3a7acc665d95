import { QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { type PropsWithChildren, useEffect, useState } from "react"

import { useAdapters } from "@/providers/adapters-provider"
import { useServices } from "@/providers/services-provider"
import { selectIsOnline } from "@/store/connection-store"
import { selectRole } from "@/store/session-store"

function createQueryClient() {
  // The API client retries reads, and the connection store decides what is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: "always" },
      mutations: { networkMode: "always" },
    },
  })
}

export function QueryProvider({ children }: PropsWithChildren) {
  const { appLifecycle } = useAdapters()
  const { connectionStore, sessionStore } = useServices()
  const [queryClient] = useState(createQueryClient)

  useEffect(
    () => appLifecycle.addForegroundListener(() => void queryClient.invalidateQueries()),
    [appLifecycle, queryClient],
  )

  useEffect(
    () =>
      connectionStore.subscribe((state, previousState) => {
        const hasReconnected = selectIsOnline(state) && !selectIsOnline(previousState)
        if (hasReconnected) void queryClient.invalidateQueries()
      }),
    [connectionStore, queryClient],
  )

  // Query keys name neither the outlet nor the role, but responses depend on both.
  useEffect(
    () =>
      sessionStore.subscribe((state, previousState) => {
        if (state.outletId !== previousState.outletId) queryClient.clear()
        else if (selectRole(state) !== selectRole(previousState)) void queryClient.resetQueries()
      }),
    [sessionStore, queryClient],
  )

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
