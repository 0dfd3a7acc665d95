import type { ServiceOptions } from "@/services/options"

/**
 * Doubles with each consecutive failure, from `minRetryDelayMs` to `maxRetryDelayMs`.
 * Jitter spreads the devices that a server restart disconnected together.
 */
export function getRetryDelayMs(
  failureCount: number,
  options: Pick<ServiceOptions, "minRetryDelayMs" | "maxRetryDelayMs" | "random">,
): number {
  const upperBoundMs = Math.min(
    options.minRetryDelayMs * 2 ** failureCount,
    options.maxRetryDelayMs,
  )
  return (upperBoundMs * (1 + options.random())) / 2
}
