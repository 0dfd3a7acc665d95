import { randomUUID } from "node:crypto"

import { getBusinessDate } from "@/lib/formatters"
import type { Schemas } from "@/lib/records"
import { COLLECTION_NAMES } from "@/store/server-records"
import { isOrderActive } from "@/store/views"
import { createApiError, type Database } from "@test/event-server/database"
import type { Router, Session } from "@test/event-server/router"
import { buildMember } from "@test/factories"

export const SIGN_IN_CODE = "123456"

export function addAccountRoutes(
  router: Router,
  database: Database,
  sessions: Map<string, Session>,
) {
  const { records, publish } = database

  router.handle("POST /auth/request-code", () => ({ expiresInSeconds: 600 }))

  router.handle<Schemas["VerifyCodeRequest"]>("POST /auth/verify", ({ body }) => {
    const { email, code } = body
    if (code !== SIGN_IN_CODE) throw createApiError(401, "invalid_code")
    const member =
      Object.values(records.members).find((other) => other.email === email) ??
      buildMember({ email })
    const token = randomUUID()
    const deviceId = body.deviceId ?? randomUUID()
    sessions.set(token, { member, deviceId })
    return { token, deviceId, user: { id: member.userId, email } }
  })

  router.handle("POST /auth/sign-out", () => undefined)

  router.handle("GET /memberships", ({ session }) => {
    const member = records.members[session.member.id]
    return {
      items: member ? [{ ...member, outletName: records.outlet?.name }] : [],
      nextCursor: null,
    }
  })

  router.handle<Schemas["CreateOutletRequest"]>("POST /outlets", ({ body, session }) => {
    const { displayName, ...settings } = body
    const { member } = session
    return publish(
      { ...records.outlet!, ...settings },
      { ...member, role: "owner", displayName: displayName ?? member.displayName },
    )
  })

  router.handle<Schemas["JoinOutletRequest"]>("POST /outlets/join", ({ body, session }) => {
    if (body.code.toUpperCase() !== records.outlet?.joinCode) {
      throw createApiError(422, "invalid_join_code", { fields: { code: ["code is unknown"] } })
    }
    return publish({ ...session.member, status: "pending" })
  })

  router.handle("GET /sync", ({ query }) => {
    const { cursor, epoch, writeLog } = database
    const outlet = records.outlet!
    const position: Omit<Schemas["EventPageResponse"], "events" | "hasMore"> = {
      cursor,
      epoch,
      serverTime: new Date().toISOString(),
      businessDate: getBusinessDate(Date.now(), outlet),
      utcOffsetMinutes: outlet.utcOffsetMinutes,
    }
    if (query.since === undefined) {
      const lists = COLLECTION_NAMES.map((name) => [name, Object.values(records[name])])
      const orders = Object.values(records.orders).filter(isOrderActive)
      return { ...position, outlet, ...Object.fromEntries(lists), orders }
    }
    if (query.epoch !== epoch) throw createApiError(410, "cursor_expired")
    const writes = writeLog.filter((write) => write.cursor > Number(query.since))
    return { ...position, events: writes.flatMap((write) => write.events), hasMore: false }
  })
}
