/** Keeps the selected membership's outlet open, and closes it when the session changes. */

import { Mutex } from "async-mutex"
import noop from "lodash/noop"

import { runOnAbort } from "@/services/abortable"
import type { DeviceContext, OutletContext } from "@/services/context"
import { openOutlet, waitForApproval } from "@/services/open-outlet"
import type { OutletRuntime } from "@/services/outlet-runtime"
import { createSpooler } from "@/services/printing/spooler"
import type { SessionService } from "@/services/session/session-service"
import { deleteRecordCache } from "@/services/sync/record-cache"
import { projectState } from "@/store/projection/project-state"
import { selectMembership, type Membership, type SessionState } from "@/store/session-store"

export function createOutletLifecycle(
  device: DeviceContext,
  session: SessionService,
  stopSignal: AbortSignal,
) {
  const { connectionStore, outletStore, sessionStore } = device
  const spooler = createSpooler(device)
  const mutex = new Mutex()
  let controller = new AbortController()
  let runtime: OutletRuntime | null = null

  function createContext(
    membership: Membership,
    token: string,
    signal: AbortSignal,
  ): OutletContext {
    function getAuthor() {
      const state = sessionStore.getState()
      const { id: memberId, displayName } = selectMembership(state) ?? membership
      return { deviceId: state.deviceId, memberId, displayName }
    }

    return {
      ...device,
      signal,
      membership,
      token,
      api: session.createClient(() => ({ token, outletId: membership.outletId }), signal),
      getAuthor,
      updateState(changes) {
        if (signal.aborted) return
        outletStore.setState((previous) => projectState(previous, changes, getAuthor()), true)
      },
    }
  }

  /** Storage writes finish first, so the next runtime reads the complete queue. */
  async function replaceRuntime(signal: AbortSignal): Promise<void> {
    await runtime?.queue.waitForStorage()
    await runtime?.replica.waitForCache()
    runtime = null
    if (signal.aborted) return

    const token = session.getToken()
    if (token === null) return deleteRecordCache(device.adapters.keyValueStorage).catch(noop)
    const membership = selectMembership(sessionStore.getState())
    if (!membership) return

    const context = createContext(membership, token, signal)
    if (membership.status === "active") runtime = await openOutlet(context, session, spooler)
    else waitForApproval(context, session)
  }

  const unsubscribe = sessionStore.subscribe((state, previous) => {
    if (getRuntimeKey(state) === getRuntimeKey(previous)) return
    controller.abort()
    controller = new AbortController()
    outletStore.setState(outletStore.getInitialState(), true)
    connectionStore.setState({ status: "connecting", isQueueStalled: false })
    const { signal } = controller
    void mutex.runExclusive(() => replaceRuntime(signal))
  })

  runOnAbort(stopSignal, () => {
    unsubscribe()
    controller.abort()
    void mutex.runExclusive(() => replaceRuntime(stopSignal))
  })

  return {
    findRuntime: () => (runtime?.signal.aborted ? null : runtime),
    waitForTransition: () => mutex.runExclusive(noop),
  }
}

/** The role is part of the key because the server filters the records by it. */
function getRuntimeKey(state: SessionState): string {
  const membership = selectMembership(state)
  return [state.user?.id, membership?.id, membership?.status, membership?.role].join()
}
