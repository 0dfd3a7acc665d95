/** Timers and subscriptions that end when an AbortSignal aborts. */

import type { StoreApi } from "zustand/vanilla"

// A signal gets one listener for all of its callbacks, because Node reports more than ten as a leak.
const callbacksBySignal = new WeakMap<AbortSignal, (() => void)[]>()

export function runOnAbort(signal: AbortSignal, callback: () => void): void {
  if (signal.aborted) return callback()
  const callbacks = callbacksBySignal.get(signal) ?? []
  if (callbacks.length === 0) {
    callbacksBySignal.set(signal, callbacks)
    signal.addEventListener("abort", () => callbacks.forEach((runCallback) => runCallback()))
  }
  callbacks.push(callback)
}

export function startInterval(signal: AbortSignal, intervalMs: number, callback: () => void): void {
  const timer = setInterval(callback, intervalMs)
  runOnAbort(signal, () => clearInterval(timer))
}

/** Resolves to true once `isMet` holds, or to false at the timeout or the abort. */
export function waitForState<State>(
  store: StoreApi<State>,
  isMet: (state: State) => boolean,
  { timeoutMs, signal }: { timeoutMs: number; signal: AbortSignal },
): Promise<boolean> {
  if (signal.aborted || isMet(store.getState())) return Promise.resolve(!signal.aborted)

  return new Promise((resolve) => {
    const resolveUnmet = () => finishWaiting(false)
    const timer = setTimeout(resolveUnmet, timeoutMs)
    const unsubscribe = store.subscribe((state) => {
      if (isMet(state)) finishWaiting(true)
    })
    signal.addEventListener("abort", resolveUnmet)

    function finishWaiting(result: boolean): void {
      clearTimeout(timer)
      unsubscribe()
      signal.removeEventListener("abort", resolveUnmet)
      resolve(result)
    }
  })
}
