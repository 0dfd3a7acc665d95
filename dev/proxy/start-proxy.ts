import type { IncomingMessage } from "node:http"
import type { Writable } from "node:stream"

import cors from "cors"
import express from "express"
import { createProxyServer } from "http-proxy-3"

import type { DiscoveredPrinter } from "@/adapters/types"

import { startHttpServer } from "../http-server"
import { createPrinterRelay } from "./printer-relay"
import { PRINTER_RELAY_PATH, SOCKET_TOKEN_PARAMETER, TEXT_RASTERIZER_PATH } from "./routes"
import { textRasterizerRouter } from "./text-rasterizer"

const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|([\w-]+\.)?localhost):\d+$/
const PREFLIGHT_CACHE_SECONDS = 3_600

export type Reachability = { canReachServer: boolean; canReachPrinters: boolean }

type ProxyOptions = { apiUrl: string; printers: DiscoveredPrinter[]; port?: number }

/** Rewrites a browser's WebSocket handshake into the one that a phone sends. */
function moveTokenToHeader(request: IncomingMessage, apiUrl: string) {
  const url = new URL(request.url ?? "/", apiUrl)
  request.headers.authorization = `Bearer ${url.searchParams.get(SOCKET_TOKEN_PARAMETER)}`
  url.searchParams.delete(SOCKET_TOKEN_PARAMETER)
  request.url = url.pathname + url.search
}

/** Does for the app what a browser cannot: cross-origin calls, WebSocket headers and raw TCP. */
export async function startProxy({ apiUrl, printers, port }: ProxyOptions) {
  let reachability: Reachability = { canReachServer: true, canReachPrinters: true }
  const serverConnections = new Set<Writable>()

  // Closing the connection shows the app a network error, as a phone would see it.
  const apiProxy = createProxyServer({ target: apiUrl, changeOrigin: true })
  apiProxy.on("error", (_error, _request, connection) => connection.destroy())

  function forwardToServer(connection: Writable, forward: () => void) {
    if (!reachability.canReachServer) {
      connection.destroy()
      return
    }
    serverConnections.add(connection)
    connection.once("close", () => serverConnections.delete(connection))
    forward()
  }

  function closeServerConnections() {
    for (const connection of serverConnections) connection.destroy()
  }

  const app = express()
  app.use(cors({ origin: LOOPBACK_ORIGIN, exposedHeaders: "*", maxAge: PREFLIGHT_CACHE_SECONDS }))
  app.use(
    PRINTER_RELAY_PATH,
    createPrinterRelay(() => (reachability.canReachPrinters ? printers : [])),
  )
  app.use(TEXT_RASTERIZER_PATH, textRasterizerRouter)
  app.use((request, response) => forwardToServer(response, () => apiProxy.web(request, response)))

  const httpServer = await startHttpServer(app, port)
  httpServer.server.on("upgrade", (request, socket, head) => {
    moveTokenToHeader(request, apiUrl)
    forwardToServer(socket, () => apiProxy.ws(request, socket, head))
  })

  return {
    url: httpServer.url,

    setReachability(nextReachability: Reachability) {
      reachability = nextReachability
      if (!reachability.canReachServer) closeServerConnections()
    },

    async stop() {
      closeServerConnections()
      await httpServer.stop()
    },
  }
}
