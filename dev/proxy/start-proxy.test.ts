import { once } from "node:events"
import type { IncomingMessage } from "node:http"

import { WebSocket, WebSocketServer } from "ws"

import { createRelayedPrinterTransport } from "../browser/printer-adapters"
import { createCleanupStack } from "../cleanup-stack"
import { startHttpServer } from "../http-server"
import { startSimulatedPrinter } from "../printer-simulator/simulated-printer"
import { startProxy } from "./start-proxy"

const cleanup = createCleanupStack()

afterEach(cleanup.stop)

async function startNetwork() {
  const api = cleanup.add(await startHttpServer((_request, response) => response.end()))
  const printer = cleanup.add(await startSimulatedPrinter({ name: "Kitchen printer" }))
  const proxy = cleanup.add(await startProxy({ apiUrl: api.url, printers: [printer] }))
  return { api, printer, proxy, transport: createRelayedPrinterTransport(proxy.url) }
}

test("a socket's token moves from its URL to the bearer header", async () => {
  const { api, proxy } = await startNetwork()
  const connection = once(new WebSocketServer({ server: api.server }), "connection")

  await once(new WebSocket(`${proxy.url}/ws?outlet=1&token=secret`), "open")

  const request: IncomingMessage = (await connection)[1]
  expect([request.url, request.headers.authorization]).toEqual(["/ws?outlet=1", "Bearer secret"])
})

test.each([
  ["http://waiter.localhost:8081", true],
  ["http://localhost.example.com:8081", false],
])("origin %s is allowed: %s", async (origin, isAllowed) => {
  const { proxy } = await startNetwork()

  const response = await fetch(proxy.url, { headers: { Origin: origin } })

  expect(response.headers.has("Access-Control-Allow-Origin")).toBe(isAllowed)
})

test("the relay refuses a printer that it was not given", async () => {
  const { transport } = await startNetwork()
  const { host, port } = cleanup.add(await startSimulatedPrinter({ name: "Unlisted printer" }))

  const delivery = await transport.send(host, port, Uint8Array.of(0x0a))

  expect(delivery).toEqual({ outcome: "failed", printerStatus: "unreachable" })
})

test("an unreachable server is a network error", async () => {
  const { proxy } = await startNetwork()

  proxy.setReachability({ canReachServer: false, canReachPrinters: true })

  await expect(fetch(proxy.url)).rejects.toThrow("fetch failed")
})

test.each([
  [true, "ready"],
  [false, "unreachable"],
])("without the server, canReachPrinters=%s gives status %s", async (canReachPrinters, status) => {
  const { printer, proxy, transport } = await startNetwork()

  proxy.setReachability({ canReachServer: false, canReachPrinters })

  expect(await transport.queryStatus(printer.host, printer.port)).toBe(status)
})
