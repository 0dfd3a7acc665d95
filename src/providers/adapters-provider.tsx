import { createContext, type PropsWithChildren, use } from "react"

import type { Adapters } from "@/adapters/types"

const AdaptersContext = createContext<Adapters | null>(null)

type AdaptersProviderProps = PropsWithChildren<{ adapters: Adapters }>

export function AdaptersProvider({ adapters, children }: AdaptersProviderProps) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>
}

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext)
  if (!adapters) throw new Error("useAdapters requires an AdaptersProvider ancestor")
  return adapters
}
