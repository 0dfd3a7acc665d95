import { Mutex } from "async-mutex"
import noop from "lodash/noop"

import type { Member, Schemas } from "@/lib/records"
import { createApiClient, type ApiClient, type Credentials } from "@/services/api/client"
import type { ApiError } from "@/services/api/errors"
import { createRetryKeyTracker } from "@/services/api/retry-key"
import type { DeviceContext } from "@/services/context"
import * as sessionStorage from "@/services/session/session-storage"
import type { Membership, SessionState } from "@/store/session-store"

export type SessionService = ReturnType<typeof createSessionService>

export function createSessionService(context: DeviceContext, signal: AbortSignal) {
  const { adapters, options, events, sessionStore } = context
  const storageMutex = new Mutex()
  const sendWithRetryKey = createRetryKeyTracker(adapters.createUuid)
  let token: string | null = null
  let refreshCount = 0
  let appliedRefreshNumber = 0

  const api = createClient(() => ({ token, outletId: sessionStore.getState().outletId }))

  function createClient(getCredentials: () => Credentials, clientSignal = signal): ApiClient {
    return createApiClient({
      serverUrl: adapters.serverUrl,
      options,
      signal: clientSignal,
      getCredentials,
      onAccessError: handleAccessError,
    })
  }

  function handleAccessError(error: ApiError, credentials: Credentials): void {
    if (token === null || credentials.token !== token) return
    if (error.code === "invalid_token") {
      void endSession("sessionExpired")
      return
    }
    const { memberships } = sessionStore.getState()
    void setMemberships(memberships.filter(({ outletId }) => outletId !== credentials.outletId))
  }

  async function accessStorage(operation: () => Promise<void>): Promise<void> {
    try {
      await storageMutex.runExclusive(operation)
    } catch (error) {
      events.emit("storageFailed", error)
    }
  }

  async function updateSession(changes: Partial<SessionState>): Promise<void> {
    sessionStore.setState(changes)
    await accessStorage(() => sessionStorage.saveSession(adapters, sessionStore.getState()))
  }

  /** The write queue stays in storage for the same user's next sign-in. */
  async function endSession(notice: SessionState["notice"]): Promise<void> {
    token = null
    sessionStore.setState({ user: null, memberships: [], outletId: null, notice })
    await accessStorage(() => sessionStorage.replaceToken(adapters, null))
  }

  async function setMemberships(memberships: Membership[]): Promise<void> {
    const { outletId } = sessionStore.getState()
    if (outletId === null || memberships.some((membership) => membership.outletId === outletId)) {
      await updateSession({ memberships })
    } else {
      await updateSession({ memberships, outletId: null, notice: "removedFromOutlet" })
    }
  }

  async function restoreSession(): Promise<void> {
    const restoredState: Partial<SessionState> = { deviceId: adapters.createUuid() }
    await accessStorage(async () => {
      restoredState.deviceId = await sessionStorage.loadDeviceId(adapters)
      const stored = await sessionStorage.loadSession(adapters)
      token = stored?.token ?? null
      Object.assign(restoredState, stored?.session)
    })
    sessionStore.setState({ ...restoredState, isRestored: true })
  }

  /** Keeps the stored membership equal to the synchronized records. */
  async function applyOwnMember(member: Member, outletName: string): Promise<void> {
    const { memberships } = sessionStore.getState()
    await setMemberships(
      memberships.map((membership) =>
        membership.id === member.id && membership.version <= member.version
          ? { ...member, outletName }
          : membership,
      ),
    )
  }

  async function requestCode(email: string): Promise<Schemas["RequestCodeResponse"]> {
    return api.post("/auth/request-code", { body: { email } })
  }

  async function verifyCode(email: string, code: string): Promise<void> {
    const body = { email, code, deviceId: sessionStore.getState().deviceId }
    // If either request gets no answer, the same key lets the user submit the same code again.
    const { session, memberships } = await sendWithRetryKey(body, async (idempotencyKey) => {
      const session = await api.post("/auth/verify", { body, idempotencyKey })
      const userApi = createClient(() => ({ token: session.token, outletId: null }))
      return { session, memberships: (await userApi.get("/memberships")).items }
    })

    await accessStorage(() => sessionStorage.replaceToken(adapters, session.token))
    token = session.token
    const onlyMembership = memberships.length === 1 ? memberships[0] : undefined
    const outletId = onlyMembership?.outletId ?? null
    await updateSession({ user: session.user, memberships, outletId, notice: null })
  }

  async function refreshMemberships(): Promise<void> {
    const requestToken = token
    const refreshNumber = (refreshCount += 1)
    const { items } = await api.get("/memberships")
    // A slow response from before a join must not replace the list that has the new membership.
    if (token !== requestToken || refreshNumber < appliedRefreshNumber) return
    appliedRefreshNumber = refreshNumber
    await setMemberships(items)
  }

  async function selectOutlet(outletId: string | null): Promise<void> {
    await updateSession({ outletId, notice: null })
  }

  async function createOutlet(body: Schemas["CreateOutletRequest"]): Promise<void> {
    await sendWithRetryKey(body, async (idempotencyKey) => {
      const outlet = await api.post("/outlets", { body, idempotencyKey })
      await refreshMemberships()
      await selectOutlet(outlet.id)
    })
  }

  async function joinOutlet(body: Schemas["JoinOutletRequest"]): Promise<void> {
    await sendWithRetryKey(body, async (idempotencyKey) => {
      const member = await api.post("/outlets/join", { body, idempotencyKey })
      await refreshMemberships()
      await selectOutlet(member.outletId)
    })
  }

  /** Works offline too: the device forgets the token even if the server cannot revoke it. */
  async function signOut(): Promise<void> {
    const revocation = api.post("/auth/sign-out").catch(noop)
    await endSession(null)
    await revocation
  }

  return {
    api,
    createClient,
    getToken: () => token,
    restoreSession,
    applyOwnMember,
    waitForStorage: () => storageMutex.waitForUnlock(),
    actions: {
      requestCode,
      verifyCode,
      refreshMemberships,
      selectOutlet,
      createOutlet,
      joinOutlet,
      signOut,
    },
  }
}
