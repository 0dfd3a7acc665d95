import { once } from "node:events"
import { connect } from "node:net"

import pWaitFor from "p-wait-for"

import { type SimulatedPrinter, startSimulatedPrinter } from "./simulated-printer"

const CUT = "\x1dV\x01"
const STATUS_QUERY = "\x10\x04\x01"

let printer: SimulatedPrinter

beforeEach(async () => {
  printer = await startSimulatedPrinter({ name: "Kitchen" })
})

afterEach(() => printer.stop())

function openSocket() {
  return connect(printer.port, printer.host).resume()
}

test("a ticket that arrives without paper prints after the refill", async () => {
  await printer.setFaults({ isOutOfPaper: true })
  await once(openSocket().end(`Dosa\n${CUT}`), "close")
  expect(printer.tickets).toEqual([])

  await printer.setFaults({ isOutOfPaper: false })

  expect(printer.tickets).toMatchObject([{ lines: ["Dosa"] }])
})

test("a connection that ends before the cut leaves an incomplete ticket", async () => {
  openSocket().end("Dosa\n")

  await pWaitFor(() => printer.tickets.length === 1)

  expect(printer.tickets).toMatchObject([{ lines: ["Dosa"], isComplete: false }])
})

test("a single-connection printer serves the second client after the first closes", async () => {
  await printer.setFaults({ isSingleConnection: true })
  const firstSocket = openSocket()
  await pWaitFor(() => printer.getOpenConnectionCount() === 1)
  openSocket().end(`Second\n${CUT}`)
  await pWaitFor(() => printer.getOpenConnectionCount() === 2)

  firstSocket.end(`First\n${CUT}`)

  await pWaitFor(() => printer.tickets.length === 2)
  expect(printer.tickets.flatMap((ticket) => ticket.lines)).toEqual(["First", "Second"])
})

test("a command that is split across two packets is reassembled", async () => {
  const socket = openSocket()
  socket.write(`Dosa\n${STATUS_QUERY}${CUT.slice(0, 1)}`)
  await once(socket, "data")

  await once(socket.end(CUT.slice(1)), "close")

  expect(printer.tickets).toMatchObject([{ lines: ["Dosa"], isComplete: true }])
})
