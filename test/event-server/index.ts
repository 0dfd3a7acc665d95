/**
 * An in-process stand-in for the API. It follows the real server's rules only as far as the app's
 * tests need; the end-to-end tests and the fault simulation use the real server.
 */

import type { Outlet } from "@/lib/records"
import type { SyncRecord } from "@/store/server-records"
import { addAccountRoutes } from "@test/event-server/account-routes"
import { createApiError, createDatabase } from "@test/event-server/database"
import { addKotRoutes } from "@test/event-server/kot-routes"
import { addOrderRoutes } from "@test/event-server/order-routes"
import { addPrintRoutes } from "@test/event-server/print-routes"
import { createRouter, type ServerRequest, type Session } from "@test/event-server/router"
import { buildOutlet } from "@test/factories"

export { SIGN_IN_CODE } from "@test/event-server/account-routes"
export { createApiError }

const PUBLIC_ROUTE_PATTERN = /^POST \/auth\/(request-code|verify)$/
const USER_ROUTE_PATTERN = /^\w+ \/(auth\/.*|memberships.*|outlets|outlets\/join)$/

export type EventServer = ReturnType<typeof createEventServer>

export type IncomingRequest = Pick<ServerRequest, "query" | "body" | "idempotencyKey"> & {
  /** The method and the URL's path, such as "GET /sync". */
  requestLine: string
  token: string
}

export function createEventServer({
  outlet = buildOutlet(),
  records = [],
}: { outlet?: Outlet; records?: SyncRecord[] } = {}) {
  const database = createDatabase(outlet, records)
  const router = createRouter()
  const sessions = new Map<string, Session>()
  const requests: ServerRequest[] = []
  const storedResponses = new Map<string, { requestText: string; response: unknown }>()

  addAccountRoutes(router, database, sessions)
  addOrderRoutes(router, database)
  addKotRoutes(router, database)
  addPrintRoutes(router, database)

  function authorizeRequest({ requestLine, token }: IncomingRequest): void {
    if (PUBLIC_ROUTE_PATTERN.test(requestLine)) return
    const session = sessions.get(token)
    if (!session) throw createApiError(401, "invalid_token")
    const isActive = database.records.members[session.member.id]?.status === "active"
    if (!isActive && !USER_ROUTE_PATTERN.test(requestLine)) {
      throw createApiError(403, "outlet_forbidden")
    }
  }

  async function answerRequest(incoming: IncomingRequest): Promise<unknown> {
    const { requestLine, token, query, body, idempotencyKey } = incoming
    const match = router.findHandler(requestLine)
    if (!match) throw createApiError(404, "not_found")
    authorizeRequest(incoming)
    const { route, path, handler } = match
    const request = { route, path, query, body, idempotencyKey, session: sessions.get(token)! }
    requests.push(request)

    const requestText = JSON.stringify([requestLine, query, body])
    const stored = storedResponses.get(idempotencyKey ?? "")
    if (stored?.requestText === requestText) return stored.response
    if (stored) throw createApiError(422, "idempotency_key_reused")
    const response = await handler(request)
    if (idempotencyKey) storedResponses.set(idempotencyKey, { requestText, response })
    return response
  }

  return {
    database,
    /** The current records, by collection and id. */
    records: database.records,
    /** By token. */
    sessions,
    requests,
    publish: database.publish,
    handle: router.handle,
    findRoute: (requestLine: string) => router.findHandler(requestLine)?.route,
    listRequests: (route: ServerRequest["route"]) =>
      requests.filter((request) => request.route === route),
    answerRequest,
  }
}
