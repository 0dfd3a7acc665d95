import express, { Router, type Express } from "express"

import { FAULT_LABELS } from "./faults"
import type { SimulatedPrinter } from "./simulated-printer"
import { renderTicketPng } from "./ticket-image"

const VISIBLE_TICKET_COUNT = 30

type SimulatorPageOptions = { printers: SimulatedPrinter[]; basePath: string }

function describePrinter({ name, host, port, columnCount, faults, tickets }: SimulatedPrinter) {
  const recentTickets = tickets
    .slice(-VISIBLE_TICKET_COUNT)
    .reverse()
    .map(({ id, printedAt, isComplete, lines }) => ({ id, printedAt, isComplete, lines }))
  return { name, host, port, columnCount, faults, tickets: recentTickets }
}

function createPrinterRouter(printer: SimulatedPrinter): Router {
  const router = Router()
  router.get("/tickets/:id", async ({ params }, response, next) => {
    const ticket = printer.tickets.find(({ id }) => id === params.id)
    if (ticket) response.type("png").end(await renderTicketPng(ticket.bytes, printer.columnCount))
    else next()
  })
  router.delete("/tickets", (_request, response) => {
    printer.clearTickets()
    response.sendStatus(204)
  })
  for (const faultName of Object.keys(FAULT_LABELS)) {
    for (const method of ["put", "delete"] as const) {
      router[method](`/faults/${faultName}`, async (_request, response) => {
        await printer.setFaults({ [faultName]: method === "put" })
        response.sendStatus(204)
      })
    }
  }
  return router
}

/** Serves the simulator's page at `${basePath}/`, and the calls that the page makes. */
export function createSimulatorRequestHandler({
  printers,
  basePath,
}: SimulatorPageOptions): Express {
  const app = express()
  app.use(basePath, express.static(__dirname, { index: "page.html" }))
  app.get(`${basePath}/state`, (_request, response) => {
    response.json({ faultLabels: FAULT_LABELS, printers: printers.map(describePrinter) })
  })
  for (const printer of printers) {
    app.use(`${basePath}/${printer.port}`, createPrinterRouter(printer))
  }
  return app
}
