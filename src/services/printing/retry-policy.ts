/** As on the server: after this long, only a person may print the document again. */
export const AUTOMATIC_PRINT_PERIOD_MS = 10 * 60_000

export function isWithinAutomaticPeriod(queuedAt: string, serverTime: number): boolean {
  return serverTime - Date.parse(queuedAt) < AUTOMATIC_PRINT_PERIOD_MS
}

/** Remembers which print jobs may not be attempted again yet. */
export function createCooldowns(getTime: () => number) {
  const endTimes = new Map<string, number>()

  const isActive = (key: string) => getTime() < (endTimes.get(key) ?? -Infinity)

  return {
    isActive,
    startCooldown(key: string, durationMs: number): void {
      for (const otherKey of endTimes.keys()) if (!isActive(otherKey)) endTimes.delete(otherKey)
      endTimes.set(key, getTime() + durationMs)
    },
  }
}
