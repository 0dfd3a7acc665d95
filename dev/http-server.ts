import { once } from "node:events"
import { createServer, type RequestListener } from "node:http"
import type { AddressInfo } from "node:net"

export const LOOPBACK_HOST = "127.0.0.1"

/** Serves `handleRequest` on a loopback port. Port 0 picks a free one. */
export async function startHttpServer(handleRequest: RequestListener, port = 0) {
  const server = createServer(handleRequest).listen(port, LOOPBACK_HOST)
  await once(server, "listening")

  return {
    server,
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close()
      server.closeAllConnections()
      await once(server, "close")
    },
  }
}

export function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  )
}
