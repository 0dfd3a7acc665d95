import { createContext, type PropsWithChildren, use } from "react"

import type { Services } from "@/services/create-services"

const ServicesContext = createContext<Services | null>(null)

type ServicesProviderProps = PropsWithChildren<{ services: Services }>

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  return <ServicesContext value={services}>{children}</ServicesContext>
}

export function useServices(): Services {
  const services = use(ServicesContext)
  if (!services) throw new Error("useServices requires a ServicesProvider ancestor")
  return services
}
