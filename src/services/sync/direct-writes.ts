import noop from "lodash/noop"

import type { SendWrite } from "@/services/api/operations"
import { createRetryKeyTracker } from "@/services/api/retry-key"
import type { OutletContext } from "@/services/context"
import type { EventStream } from "@/services/sync/event-stream"
import type { Replica } from "@/services/sync/replica"
import { isSyncRecord } from "@/store/server-records"

/** Sends the writes that bypass the queue because the user waits for the server's answer. */
export function createDirectWriteSender(
  context: OutletContext,
  replica: Replica,
  eventStream: EventStream,
): SendWrite {
  const sendWithRetryKey = createRetryKeyTracker(context.adapters.createUuid)

  return async function sendDirectWrite(method, path, input) {
    const sendRequest = (idempotencyKey: string) =>
      context.api.sendWrite(method, path, { idempotencyKey, ...input })
    const response = await sendWithRetryKey([method, path, input], sendRequest)

    // The write has succeeded, so its other events are awaited briefly and cannot fail it.
    if (isSyncRecord(response)) {
      replica.applyRecords([response])
      if (await eventStream.waitForCursor(response.version)) return response
    }
    eventStream.catchUp().catch(noop)
    return response
  }
}
