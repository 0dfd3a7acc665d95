import { useServerTime } from "@/hooks/use-server-time"
import { useOutletStore } from "@/hooks/use-stores"
import { useServices } from "@/providers/services-provider"

/** Returns the current business date, which advances with the clock and when a day is closed. */
export function useBusinessDate(): string {
  const { clock } = useServices()
  useServerTime()
  return useOutletStore(() => clock.getBusinessDate())
}
