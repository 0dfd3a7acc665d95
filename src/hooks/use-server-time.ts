import { useEffect, useState } from "react"

import { useServices } from "@/providers/services-provider"

const REFRESH_INTERVAL_MS = 15_000

/** Returns the server's time in epoch milliseconds, and renders again as it advances. */
export function useServerTime(): number {
  const { clock } = useServices()
  const [serverTime, setServerTime] = useState(clock.getServerTime)

  useEffect(() => {
    const timer = setInterval(() => setServerTime(clock.getServerTime()), REFRESH_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [clock])
  return serverTime
}
