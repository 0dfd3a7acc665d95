import noop from "lodash/noop"

import { startInterval } from "@/services/abortable"
import type { OutletContext } from "@/services/context"
import type { EventStream } from "@/services/sync/event-stream"
import type { Replica } from "@/services/sync/replica"
import { selectIsOnline } from "@/store/connection-store"

const MAX_TIMER_DRIFT_MS = 5_000

/**
 * Evicts expired records, but only while the server's time is known. After the device's clock
 * jumps, the old offset would make live cards and leases look expired.
 */
export function startEviction(context: OutletContext, replica: Replica, eventStream: EventStream) {
  const { connectionStore, options, signal } = context
  let previousTime = options.now()
  let isClockOffsetStale = false

  async function refreshClockOffset(): Promise<void> {
    await eventStream.catchUp()
    isClockOffsetStale = false
  }

  startInterval(signal, options.evictionIntervalMs, () => {
    const driftMs = options.now() - previousTime - options.evictionIntervalMs
    previousTime = options.now()
    isClockOffsetStale ||= Math.abs(driftMs) > MAX_TIMER_DRIFT_MS

    if (!selectIsOnline(connectionStore.getState())) return
    if (isClockOffsetStale) refreshClockOffset().catch(noop)
    else replica.evictExpiredRecords()
  })
}
