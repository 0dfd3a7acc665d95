import groupBy from "lodash/groupBy"

import type { Evidence } from "./evidence"

/** Otherwise a user who retries after a lost response is told that an applied write failed. */
export function* findChangedResponses({ writeResponses }: Evidence) {
  for (const [key, responses] of Object.entries(groupBy(writeResponses, "idempotencyKey"))) {
    const firstSuccess = responses.find(({ status }) => status < 300)
    if (!firstSuccess) continue
    for (const { startTime, status, body } of responses) {
      if (startTime > firstSuccess.endTime && status < 500 && body !== firstSuccess.body) {
        yield `a repeat of idempotencyKey=${key} got another response, with status=${status}`
      }
    }
  }
}
