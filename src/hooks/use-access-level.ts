import { useOutletStore, useSessionStore } from "@/hooks/use-stores"
import type { AccessLevel } from "@/lib/route-access"
import { selectRole, selectSessionStage } from "@/store/session-store"

export function useAccessLevel(): AccessLevel {
  const stage = useSessionStore(selectSessionStage)
  const role = useSessionStore(selectRole)
  const isOutletLoaded = useOutletStore((state) => state.isLoaded && state.outlet !== null)

  if (stage === "restoring") return "signedOut"
  if (stage !== "active") return stage
  return role && isOutletLoaded ? role : "loadingOutlet"
}
