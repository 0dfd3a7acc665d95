import { DEVICE_ID_KEY, SESSION_KEY } from "@/services/session/session-storage"
import { serializeValue } from "@/services/stored-values"

import type { Staff } from "../../dev/api/accounts"
import { getData } from "../../dev/api/api-client"
import { LOCAL_STORAGE_KEYS } from "../../dev/browser/test-interface"

/** What the app stores at sign-in, so that a test can skip the sign-in screen. */
export async function createStoredSession({ api, session }: Staff, outletId: string) {
  const { items: memberships } = await getData(api.GET("/memberships"))
  return {
    [LOCAL_STORAGE_KEYS.token]: session.token,
    [DEVICE_ID_KEY]: serializeValue(session.deviceId),
    [SESSION_KEY]: serializeValue({ user: session.user, memberships, outletId }),
  }
}
