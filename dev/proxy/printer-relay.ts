import express, { Router } from "express"

import { createPrinterTransport } from "@/adapters/printer-transport"
import type { DiscoveredPrinter } from "@/adapters/types"

import { openNodeTcpConnection } from "../printing/node-tcp-connection"

/** Opens TCP connections on a browser's behalf, only to the addresses in `listPrinters()`. */
export function createPrinterRelay(listPrinters: () => DiscoveredPrinter[]): Router {
  const transport = createPrinterTransport(openNodeTcpConnection)
  const router = Router()

  router.get("/", (_request, response) => {
    response.json(listPrinters().map(({ name, host, port }) => ({ name, host, port })))
  })

  router
    .route("/:host/:port")
    .all(({ params }, response, next) => {
      const isListed = listPrinters().some(
        ({ host, port }) => host === params.host && port === Number(params.port),
      )
      if (isListed) next()
      else response.sendStatus(404)
    })
    .get(async ({ params }, response) => {
      response.json(await transport.queryStatus(params.host, Number(params.port)))
    })
    .post(express.raw({ limit: "10mb" }), async ({ params, body }, response) => {
      response.json(await transport.send(params.host, Number(params.port), body))
    })

  return router
}
