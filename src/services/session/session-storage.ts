import { z } from "zod"

import type { Adapters } from "@/adapters/types"
import { parseStoredValue, serializeValue } from "@/services/stored-values"
import type { SessionState } from "@/store/session-store"

export const DEVICE_ID_KEY = "parchi:device-id"
export const SESSION_KEY = "parchi:session"

type StoredSession = Pick<SessionState, "user" | "memberships" | "outletId">

const storedSessionSchema = z.object({
  user: z.object({ id: z.string() }),
  memberships: z.array(z.object({ outletId: z.string(), role: z.string() })),
  outletId: z.string().nullable(),
})

export async function loadDeviceId({ keyValueStorage, createUuid }: Adapters): Promise<string> {
  const text = await keyValueStorage.getItem(DEVICE_ID_KEY)
  const storedId = parseStoredValue<string>(text, z.string())
  if (storedId !== null) return storedId

  // A stored session belongs to the previous device id.
  await keyValueStorage.removeItem(SESSION_KEY)
  const deviceId = createUuid()
  await keyValueStorage.setItem(DEVICE_ID_KEY, serializeValue(deviceId))
  return deviceId
}

/** A token without a session is ignored, because iOS keeps the token across a reinstall. */
export async function loadSession(
  adapters: Adapters,
): Promise<{ token: string; session: StoredSession } | null> {
  const [token, text] = await Promise.all([
    adapters.tokenStorage.readToken(),
    adapters.keyValueStorage.getItem(SESSION_KEY),
  ])
  const session = parseStoredValue<StoredSession>(text, storedSessionSchema)
  return token !== null && session !== null ? { token, session } : null
}

export async function saveSession(adapters: Adapters, session: StoredSession): Promise<void> {
  const { user, memberships, outletId } = session
  const text = serializeValue({ user, memberships, outletId })
  await adapters.keyValueStorage.setItem(SESSION_KEY, text)
}

/** Removes the session first, so that a force-quit cannot pair it with another user's token. */
export async function replaceToken(adapters: Adapters, token: string | null): Promise<void> {
  await adapters.keyValueStorage.removeItem(SESSION_KEY)
  if (token === null) await adapters.tokenStorage.deleteToken()
  else await adapters.tokenStorage.saveToken(token)
}
