import { once } from "node:events"
import { createServer, type IncomingMessage, type RequestListener, type Server } from "node:http"
import type { AddressInfo } from "node:net"

import { createApiClient } from "@/services/api/client"
import { NetworkError } from "@/services/api/errors"

let server: Server

afterEach(() => {
  server.closeAllConnections()
  server.close()
})

/** Answers each request with the next listener. */
async function startApi(...listeners: RequestListener[]) {
  const requests: IncomingMessage[] = []
  server = createServer((request, response) => {
    listeners[requests.push(request) - 1]?.(request, response)
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  const api = createApiClient({
    serverUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    options: { httpAdapter: undefined, requestTimeoutMs: 60_000 },
    signal: new AbortController().signal,
    getCredentials: () => ({ token: "token", outletId: "outlet" }),
    onAccessError: jest.fn(),
  })
  return { api, requests }
}

function respondWith(status: number, body: object | string, type = "application/json") {
  const text = typeof body === "string" ? body : JSON.stringify(body)
  return ((_request, response) =>
    response.writeHead(status, { "Content-Type": type }).end(text)) satisfies RequestListener
}

const dropConnection: RequestListener = (request) => request.socket.destroy()
const notFound = { code: "not_found", message: "no such KOT", details: { id: "7" } }

test("path and query parameters are encoded", async () => {
  const { api, requests } = await startApi(respondWith(200, {}))

  await api.delete("/orders/{order_id}/lines/{line_id}", {
    path: { order_id: "a/b", line_id: "c" },
    query: { baseCursor: 7, expectedVersion: null },
  })

  expect(requests[0]?.url).toBe("/orders/a%2Fb/lines/c?baseCursor=7")
})

test("a request carries the token, the outlet and the Idempotency-Key", async () => {
  const { api, requests } = await startApi(respondWith(204, ""))

  await api.post("/auth/sign-out", { idempotencyKey: "key" })

  expect(requests[0]?.headers).toMatchObject({
    authorization: "Bearer token",
    "x-outlet-id": "outlet",
    "idempotency-key": "key",
  })
})

test("an error response becomes an ApiError", async () => {
  const { api } = await startApi(respondWith(404, notFound))

  await expect(api.get("/kots")).rejects.toMatchObject({
    name: "ApiError",
    status: 404,
    ...notFound,
  })
})

test("a read is retried once", async () => {
  const { api, requests } = await startApi(dropConnection, dropConnection, respondWith(200, {}))

  await expect(api.get("/kots")).rejects.toBeInstanceOf(NetworkError)
  expect(requests).toHaveLength(2)
})

test("a write is not retried", async () => {
  const { api } = await startApi(dropConnection, respondWith(204, ""))

  await expect(api.post("/auth/sign-out")).rejects.toBeInstanceOf(NetworkError)
})

test("a request without an answer times out", async () => {
  const { api } = await startApi()

  await expect(api.post("/auth/sign-out", { timeoutMs: 20 })).rejects.toBeInstanceOf(NetworkError)
})

test.each([200, 403, 502])("an HTML page with status %i is a network error", async (status) => {
  const { api } = await startApi(respondWith(status, "<h1>Hotel Wi-Fi</h1>", "text/html"))

  await expect(api.post("/auth/sign-out")).rejects.toBeInstanceOf(NetworkError)
})

test("a form is sent as multipart", async () => {
  const { api, requests } = await startApi(respondWith(200, {}))
  const body = new FormData()
  body.append("file", new Blob(["name,price"]), "menu.csv")

  await api.sendWrite("post", "/upload", { body })

  expect(requests[0]?.headers["content-type"]).toMatch(/^multipart\/form-data; boundary=/)
})

test("a download resolves to the file's bytes", async () => {
  const { api } = await startApi(respondWith(200, "a,b", "text/csv"))

  expect([...(await api.download("/bills"))]).toEqual([97, 44, 98])
})

test("a refused download has the API's error code", async () => {
  const { api } = await startApi(respondWith(404, notFound))

  await expect(api.download("/bills")).rejects.toMatchObject({ code: "not_found" })
})
