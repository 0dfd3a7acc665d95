import { readFile } from "node:fs/promises"
import type { IncomingMessage, ServerResponse } from "node:http"
import { join } from "node:path"

import { FAULT_LABELS } from "./faults"
import type { SimulatedPrinter } from "./simulated-printer"
import { renderTicketPng } from "./ticket-image"

const VISIBLE_TICKET_COUNT = 30

type SimulatorPageOptions = { printers: SimulatedPrinter[]; basePath: string }
type Reply = { statusCode: number; contentType?: string; body?: string | Uint8Array }

const NO_CONTENT: Reply = { statusCode: 204 }
const NOT_FOUND: Reply = { statusCode: 404 }

function describePrinter({ name, host, port, columnCount, faults, tickets }: SimulatedPrinter) {
  const recentTickets = tickets
    .slice(-VISIBLE_TICKET_COUNT)
    .reverse()
    .map(({ id, printedAt, isComplete, lines }) => ({ id, printedAt, isComplete, lines }))
  return { name, host, port, columnCount, faults, tickets: recentTickets }
}

/** Serves `GET tickets/:id`, `DELETE tickets`, and `PUT` or `DELETE faults/:name`. */
async function routePrinterRequest(
  printer: SimulatedPrinter,
  method: string | undefined,
  [collection, key = ""]: string[],
): Promise<Reply> {
  switch (`${method} ${collection}`) {
    case "GET tickets": {
      const ticket = printer.tickets.find(({ id }) => id === key)
      if (!ticket) return NOT_FOUND
      const body = await renderTicketPng(ticket.bytes, printer.columnCount)
      return { statusCode: 200, contentType: "image/png", body }
    }
    case "DELETE tickets":
      printer.clearTickets()
      return NO_CONTENT
    case "PUT faults":
    case "DELETE faults":
      if (!Object.hasOwn(FAULT_LABELS, key)) return NOT_FOUND
      await printer.setFaults({ [key]: method === "PUT" })
      return NO_CONTENT
    default:
      return NOT_FOUND
  }
}

async function routeRequest(
  printers: SimulatedPrinter[],
  method: string | undefined,
  [resource, ...segments]: string[],
): Promise<Reply> {
  if (!resource) {
    const body = await readFile(join(__dirname, "page.html"))
    return { statusCode: 200, contentType: "text/html; charset=utf-8", body }
  }
  if (resource === "state") {
    const state = { faultLabels: FAULT_LABELS, printers: printers.map(describePrinter) }
    return { statusCode: 200, contentType: "application/json", body: JSON.stringify(state) }
  }
  const printer = printers.find(({ port }) => String(port) === resource)
  return printer ? routePrinterRequest(printer, method, segments) : NOT_FOUND
}

/** Serves the simulator's page at `${basePath}/`, and the calls that the page makes. */
export function createSimulatorRequestHandler({ printers, basePath }: SimulatorPageOptions) {
  return async (request: IncomingMessage, response: ServerResponse): Promise<void> => {
    const [path = ""] = (request.url ?? "").split("?")
    if (path === basePath) {
      // The page's URLs are relative, so its own must end with a slash.
      response.writeHead(302, { Location: `${basePath}/` }).end()
      return
    }
    const segments = path.slice(basePath.length + 1).split("/")
    const { statusCode, contentType, body } = await routeRequest(printers, request.method, segments)
    response.writeHead(statusCode, contentType ? { "Content-Type": contentType } : {}).end(body)
  }
}
