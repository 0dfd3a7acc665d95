import noop from "lodash/noop"
import { WebSocket } from "ws"

import type { SocketFactory } from "@/adapters/types"

import type { AppProcess } from "./app-process"

/** Opens real WebSockets, which the device's network can drop or leave half-open. */
export function createSocketFactory(app: AppProcess): SocketFactory {
  const { network } = app

  return {
    openSocket(url, token, listener) {
      if (!app.isRunning || !network.state.canReachServer) {
        setImmediate(listener.onClose)
        return { send: noop, close: noop }
      }

      const socket = new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } })
      let isHalfOpen = false
      const isDelivering = () => app.isRunning && !isHalfOpen
      const terminateSocket = () => socket.terminate()
      function silenceSocket(): void {
        isHalfOpen = true
      }

      app.on("quit", terminateSocket)
      network.on("socketsDropped", terminateSocket).on("socketsSilenced", silenceSocket)
      // A `close` event follows every `error` event.
      socket.on("error", noop)
      socket.on("open", () => {
        if (isDelivering()) listener.onOpen()
      })
      socket.on("message", (data) => {
        if (isDelivering()) listener.onMessage(String(data))
      })
      socket.on("close", () => {
        app.off("quit", terminateSocket)
        network.off("socketsDropped", terminateSocket).off("socketsSilenced", silenceSocket)
        if (isDelivering()) listener.onClose()
      })

      return {
        send(data) {
          if (isDelivering() && socket.readyState === WebSocket.OPEN) socket.send(data)
        },
        close: terminateSocket,
      }
    },
  }
}
