import { usePathname } from "expo-router"

import { useNewKotAlerts } from "@/hooks/use-new-kot-alerts"
import { useReadyAlerts } from "@/hooks/use-ready-alerts"
import { useMembership } from "@/hooks/use-stores"

/** Kitchen staff hear new KOTs on every screen; an owner hears them only at the board. */
export function StaffAlerts() {
  const { role } = useMembership()
  const pathname = usePathname()
  useNewKotAlerts(role === "kitchen" || pathname === "/kitchen")
  useReadyAlerts()
  return null
}
