import { isRefusal } from "@/services/api/errors"

/**
 * Gives a request the previous Idempotency-Key if it repeats a request whose outcome is unknown.
 * Only the latest request is remembered: after a different one, the same request is a new change.
 */
export function createRetryKeyTracker(createUuid: () => string) {
  let unresolved: { fingerprint: string; idempotencyKey: string } | null = null

  return async function sendWithRetryKey<T>(
    request: unknown,
    send: (idempotencyKey: string) => Promise<T>,
  ): Promise<T> {
    const fingerprint = JSON.stringify(request)
    if (unresolved?.fingerprint !== fingerprint) {
      unresolved = { fingerprint, idempotencyKey: createUuid() }
    }
    const attempt = unresolved

    function forgetAttempt(): void {
      if (unresolved === attempt) unresolved = null
    }

    try {
      const result = await send(attempt.idempotencyKey)
      forgetAttempt()
      return result
    } catch (error) {
      if (isRefusal(error)) forgetAttempt()
      throw error
    }
  }
}
