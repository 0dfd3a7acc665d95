/** Connects one device to the event server, and injects network faults. */

import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios"

import type { SocketFactory } from "@/adapters/types"
import type { Schemas } from "@/lib/records"
import { ApiError } from "@/services/api/errors"
import type { EventServer, IncomingRequest } from "@test/event-server"
import type { Route } from "@test/event-server/router"

const PING_INTERVAL_MS = 10_000
const RESPONSE_DELAY_MS = 5_000

/** An ApiError is returned without running the route. */
type Fault = "deliver" | "delayResponse" | "loseRequest" | "loseResponse" | ApiError

export function createNetworkLink(server: EventServer) {
  const { database } = server
  const socketClosers = new Set<() => void>()
  const faults: { route: Route; fault: Fault }[] = []

  async function sendRequest(request: IncomingRequest): Promise<unknown> {
    if (!link.isConnected) throw new AxiosError("Network Error")
    const index = faults.findIndex(({ route }) => route === server.findRoute(request.requestLine))
    const fault = index === -1 ? undefined : faults.splice(index, 1)[0]?.fault

    if (fault instanceof ApiError) throw fault
    if (fault === "loseRequest") throw new AxiosError("timeout exceeded")
    const response = await server.answerRequest(request)
    if (fault === "loseResponse") throw new AxiosError("timeout exceeded")
    if (fault === "delayResponse") {
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS))
    }
    return response
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const createResponse = (status: number, body: unknown) => {
      const isBinary = ArrayBuffer.isView(body) || body instanceof ArrayBuffer
      const data = isBinary ? body : JSON.stringify(body)
      return { status, data, statusText: "", headers: {}, config }
    }
    try {
      const body = await sendRequest(toIncomingRequest(config))
      return createResponse(body === undefined ? 204 : 200, body)
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      const { status, code, message, details } = error
      const body = { code, message, details }
      const expectsBytes = config.responseType === "arraybuffer"
      return createResponse(status, expectsBytes ? Buffer.from(JSON.stringify(body)) : body)
    }
  }

  const openSocket: SocketFactory["openSocket"] = (_url, token, listener) => {
    const deferCall = (callback: () => void) => void Promise.resolve().then(callback)
    const pingTimer = setInterval(
      () => deliverMessage({ type: "ping", cursor: database.cursor }),
      PING_INTERVAL_MS,
    )

    function deliverMessage(message: Schemas["ServerMessage"]): void {
      if (!link.isSocketSilent) deferCall(() => listener.onMessage(JSON.stringify(message)))
    }

    function closeSocket(): void {
      clearInterval(pingTimer)
      database.writeListeners.delete(deliverMessage)
      if (socketClosers.delete(closeSocket)) deferCall(listener.onClose)
    }

    link.connectionAttemptCount += 1
    socketClosers.add(closeSocket)
    database.writeListeners.add(deliverMessage)
    const isMember = (server.sessions.get(token)?.member.id ?? "") in server.records.members
    if (link.isConnected && isMember) deferCall(listener.onOpen)
    else closeSocket()
    return { send: (data) => void link.sentMessages.push(data), close: closeSocket }
  }

  const link = {
    httpAdapter,
    socketFactory: { openSocket },
    isConnected: true,
    /** The socket stays open but delivers nothing, as when it is half-open. */
    isSocketSilent: false,
    connectionAttemptCount: 0,
    sentMessages: [] as string[],

    closeSockets: () => socketClosers.forEach((closeSocket) => closeSocket()),

    /** Each fault applies to one request. */
    failNextRequests(route: Route, ...routeFaults: Fault[]): void {
      faults.push(...routeFaults.map((fault) => ({ route, fault })))
    },
  }
  return link
}

function toIncomingRequest(config: InternalAxiosRequestConfig): IncomingRequest {
  const { method = "get", url, params, data, headers } = config
  return {
    requestLine: `${method.toUpperCase()} ${url}`,
    token: String(headers.Authorization).replace("Bearer ", ""),
    query: params ?? {},
    body: typeof data === "string" ? JSON.parse(data) : data,
    idempotencyKey: headers["Idempotency-Key"],
  }
}
