/** Runs the app's printer transport against the simulator, over loopback TCP. */

import { printTicket } from "@test/print-ticket"
import pWaitFor from "p-wait-for"

import { createPrinterTransport } from "@/adapters/printer-transport"
import type { PrinterTransport } from "@/adapters/types"

import {
  type SimulatedPrinter,
  startSimulatedPrinter,
} from "../printer-simulator/simulated-printer"
import { openNodeTcpConnection } from "./node-tcp-connection"

const TICKET_LINES = ["Table T1", "2 x Masala Dosa", "1 x Masala Chai"]

let printer: SimulatedPrinter
let transport: PrinterTransport

beforeEach(async () => {
  printer = await startSimulatedPrinter({ name: "Kitchen" })
  transport = createPrinterTransport(openNodeTcpConnection)
})

afterEach(() => printer.stop())

async function sendTicket() {
  const text = TICKET_LINES.join("\n")
  const { bytes } = await printTicket({ title: "KOT 1", blocks: [{ type: "text", text }] })
  return transport.send(printer.host, printer.port, bytes)
}

test.each([
  [{}, "ready"],
  [{ isPaperLow: true }, "paperLow"],
  [{ isSlow: true }, "ready"],
  [{ ignoresStatusQueries: true }, "ready"],
])("a ticket prints with faults=%j", async (faults, printerStatus) => {
  await printer.setFaults(faults)

  expect(await sendTicket()).toEqual({ outcome: "printed", printerStatus })
  await pWaitFor(() => printer.getOpenConnectionCount() === 0)
  expect(printer.tickets).toMatchObject([{ lines: TICKET_LINES, isComplete: true }])
})

describe.each([
  ["isPoweredOff", "unreachable"],
  ["isOutOfPaper", "paperOut"],
  ["isCoverOpen", "coverOpen"],
])("with %s", (fault, printerStatus) => {
  beforeEach(() => printer.setFaults({ [fault]: true }))

  test(`queryStatus returns ${printerStatus}`, async () => {
    expect(await transport.queryStatus(printer.host, printer.port)).toBe(printerStatus)
  })

  test("a ticket fails", async () => {
    expect(await sendTicket()).toEqual({ outcome: "failed", printerStatus })
  })

  test("a retry after the fault is cleared prints one ticket", async () => {
    await sendTicket()
    await printer.setFaults({ [fault]: false })

    await sendTicket()

    expect(printer.tickets).toHaveLength(1)
  })
})

test("a refused connection fails", async () => {
  await printer.stop()

  expect(await sendTicket()).toEqual({ outcome: "failed", printerStatus: "unreachable" })
})

test.each([false, true])(
  "a disconnection mid-ticket is uncertain with ignoresStatusQueries=%s",
  async (ignoresStatusQueries) => {
    await printer.setFaults({ disconnectsMidTicket: true, ignoresStatusQueries })

    expect(await sendTicket()).toEqual({ outcome: "uncertain", printerStatus: "interrupted" })
  },
)

test("200 jobs to a single-connection printer print 200 tickets and leave no open socket", async () => {
  await printer.setFaults({ isSingleConnection: true })

  const deviceRuns = Array.from({ length: 4 }, async () => {
    for (let jobIndex = 0; jobIndex < 50; jobIndex++) await sendTicket()
  })
  await Promise.all(deviceRuns)

  expect(printer.tickets).toHaveLength(200)
  await pWaitFor(() => printer.getOpenConnectionCount() === 0)
})
