/** Runs the transport and the library's JavaScript on a fake of the library's Android module. */

import { DeviceEventEmitter, NativeModules } from "react-native"

import {
  CONNECT_TIMEOUT_MS,
  CONNECTION_DEADLINE_MS,
  createPrinterTransport,
} from "./printer-transport"
import type { PrinterTransport } from "./types"

const TICKET = Buffer.from("2 x Masala Dosa\n")
const READY_RESPONSE = Buffer.of(0x12, 0x12).toString("base64")

const openSocketIds = new Set<number>()
const nativeModule = {
  connect: jest.fn(),
  write: jest.fn(),
  // As on Android, neither call affects a socket that is still waiting for a connection thread.
  end: closeSocket,
  destroy: closeSocket,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}
NativeModules.TcpSockets = nativeModule
// The library reads the native module when it is imported.
const { openNativeTcpConnection } = jest.requireActual("./native-tcp-connection")

let transport: PrinterTransport

function emitEvent(name: string, payload: object) {
  setTimeout(() => DeviceEventEmitter.emit(name, payload))
}

function openSocket(id: number) {
  openSocketIds.add(id)
  emitEvent("connect", { id, connection: {} })
}

function closeSocket(id: number) {
  if (openSocketIds.delete(id)) emitEvent("close", { id })
}

function acceptWrite(id: number, _base64: string, msgId: number) {
  if (!openSocketIds.has(id)) throw new Error(`No socket with id ${id}`)
  emitEvent("written", { id, msgId })
}

function respondAsReadyPrinter(id: number, base64: string, msgId: number) {
  acceptWrite(id, base64, msgId)
  if (base64 !== TICKET.toString("base64")) emitEvent("data", { id, data: READY_RESPONSE })
}

/** Returns the delivery, or "pending" if there is none after `elapsedMs`. */
async function sendTicket(elapsedMs = CONNECTION_DEADLINE_MS) {
  const delivery = transport.send("127.0.0.1", 9100, new Uint8Array(TICKET))
  await jest.advanceTimersByTimeAsync(elapsedMs)
  return Promise.race([delivery, "pending"])
}

beforeEach(() => {
  jest.useFakeTimers()
  openSocketIds.clear()
  nativeModule.connect.mockReset().mockImplementation(openSocket)
  nativeModule.write.mockReset().mockImplementation(respondAsReadyPrinter)
  transport = createPrinterTransport(openNativeTcpConnection)
})

afterEach(() => jest.useRealTimers())

test("prints and closes the socket", async () => {
  expect(await sendTicket()).toEqual({ outcome: "printed", printerStatus: "ready" })
  expect(openSocketIds.size).toBe(0)
})

test("connects with a timeout and without binding to an interface", async () => {
  await sendTicket()

  const [, , , options] = nativeModule.connect.mock.lastCall
  expect(options).toEqual({ host: "127.0.0.1", port: 9100, connectTimeout: 5000 })
})

test("a connection error fails the ticket", async () => {
  nativeModule.connect.mockImplementation((id) => emitEvent("error", { id, error: "ECONNREFUSED" }))

  expect(await sendTicket(1)).toEqual({ outcome: "failed", printerStatus: "unreachable" })
})

describe("a connection that completes after 8 s", () => {
  beforeEach(() => {
    nativeModule.connect.mockImplementation((id) => setTimeout(() => openSocket(id), 8000))
  })

  test("fails at the connect timeout", async () => {
    const delivery = await sendTicket(CONNECT_TIMEOUT_MS)

    expect(delivery).toEqual({ outcome: "failed", printerStatus: "unreachable" })
  })

  test("is closed without a write", async () => {
    await sendTicket()

    expect(nativeModule.write).not.toHaveBeenCalled()
    expect(openSocketIds.size).toBe(0)
  })
})

test("writes nothing more after the printer closes the connection", async () => {
  nativeModule.write.mockImplementationOnce((id, base64, msgId) => {
    acceptWrite(id, base64, msgId)
    emitEvent("end", { id })
  })

  expect(await sendTicket()).toEqual({ outcome: "failed", printerStatus: "unreachable" })
  expect(nativeModule.write).toHaveBeenCalledTimes(1)
})

test("a ticket write that stalls is uncertain at the deadline", async () => {
  nativeModule.write.mockImplementationOnce(respondAsReadyPrinter).mockImplementation(() => {})

  expect(await sendTicket()).toEqual({ outcome: "uncertain", printerStatus: "interrupted" })
  expect(openSocketIds.size).toBe(0)
})

test("a ticket is uncertain if the printer stops responding after it", async () => {
  nativeModule.write.mockImplementationOnce(respondAsReadyPrinter).mockImplementation(acceptWrite)

  expect(await sendTicket()).toEqual({ outcome: "uncertain", printerStatus: "interrupted" })
})

test("a ticket is uncertain if the paper ends during it", async () => {
  nativeModule.write
    .mockImplementationOnce(respondAsReadyPrinter)
    .mockImplementationOnce(acceptWrite)
    .mockImplementationOnce((id, base64, msgId) => {
      acceptWrite(id, base64, msgId)
      emitEvent("data", { id, data: Buffer.of(0x32, 0x72).toString("base64") })
    })

  expect(await sendTicket()).toEqual({ outcome: "uncertain", printerStatus: "paperOut" })
})

test("a printer that was silent before gets a shorter status timeout", async () => {
  nativeModule.write.mockImplementation(acceptWrite)
  expect(await sendTicket(1000)).toBe("pending")
  await jest.runAllTimersAsync()

  expect(await sendTicket(1000)).toEqual({ outcome: "printed", printerStatus: "ready" })
})

describe("after a printer has answered a status query", () => {
  beforeEach(async () => {
    await sendTicket()
    nativeModule.write.mockImplementation(acceptWrite)
  })

  test("a connection without an answer fails the ticket", async () => {
    expect(await sendTicket()).toEqual({ outcome: "failed", printerStatus: "unreachable" })
  })

  test("a second connection without an answer prints", async () => {
    await sendTicket()

    expect(await sendTicket()).toEqual({ outcome: "printed", printerStatus: "ready" })
  })
})

test("a ticket fails if the app was suspended past the deadline before writing it", async () => {
  nativeModule.connect.mockImplementation((id) => {
    jest.setSystemTime(Date.now() + CONNECTION_DEADLINE_MS)
    openSocket(id)
  })

  expect(await sendTicket()).toEqual({ outcome: "failed", printerStatus: "unreachable" })
})
