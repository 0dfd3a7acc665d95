import { DeviceEventEmitter, NativeModules } from "react-native"

import { createSocketFactory } from "@/adapters/socket-factory"

const SOCKET_URL = "wss://pos.example.com/ws"

// React Native's own WebSocket class runs here, on a mock of its native module.
const nativeModule = NativeModules.WebSocketModule
globalThis.WebSocket = jest.requireActual("react-native/Libraries/WebSocket/WebSocket").default

function openSocket() {
  const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() }
  const connection = createSocketFactory().openSocket(SOCKET_URL, "secret-token", listener)
  const [url, , options, id] = nativeModule.connect.mock.lastCall
  const emitEvent = (name: string, event = {}) => DeviceEventEmitter.emit(name, { id, ...event })
  return { listener, connection, handshake: { url, ...options }, emitEvent }
}

beforeEach(() => jest.clearAllMocks())

test("the handshake carries the token as a bearer header", () => {
  expect(openSocket().handshake).toEqual({
    url: SOCKET_URL,
    headers: { Authorization: "Bearer secret-token" },
  })
})

test("a text message reaches the listener", () => {
  const { listener, emitEvent } = openSocket()

  emitEvent("websocketOpen")
  emitEvent("websocketMessage", { type: "text", data: "ping" })

  expect(listener.onMessage).toHaveBeenCalledWith("ping")
})

test("an open socket sends", () => {
  const { connection, emitEvent } = openSocket()
  emitEvent("websocketOpen")

  connection.send("pong")

  expect(nativeModule.send).toHaveBeenCalledWith("pong", expect.any(Number))
})

test("a refused handshake closes the socket once", () => {
  const { listener, emitEvent } = openSocket()

  emitEvent("websocketFailed", { message: "401 Unauthorized" })

  expect(listener.onClose).toHaveBeenCalledTimes(1)
})

test("a message is dropped while the socket is connecting", () => {
  openSocket().connection.send("pong")

  expect(nativeModule.send).not.toHaveBeenCalled()
})

test("a socket that opens after it was closed is closed again", () => {
  const { connection, emitEvent } = openSocket()
  connection.close()

  emitEvent("websocketOpen")

  expect(nativeModule.close).toHaveBeenCalledTimes(2)
})
