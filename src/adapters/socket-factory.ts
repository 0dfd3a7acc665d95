import type { SocketFactory } from "@/adapters/types"

/** React Native's constructor takes a third argument, which the DOM's type lacks. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket

export function createSocketFactory(): SocketFactory {
  return {
    openSocket(url, token, listener) {
      const headers = { Authorization: `Bearer ${token}` }
      const socket = new (WebSocket as NativeWebSocketConstructor)(url, undefined, { headers })
      let isCloseRequested = false
      // Android ignores close() during the handshake.
      socket.onopen = () => (isCloseRequested ? socket.close() : listener.onOpen())
      socket.onmessage = ({ data }) => {
        if (typeof data === "string") listener.onMessage(data)
      }
      // A `close` event follows every `error` event, including that of a refused handshake.
      socket.onclose = () => listener.onClose()

      return {
        send(data) {
          if (socket.readyState === WebSocket.OPEN) socket.send(data)
        },
        close() {
          isCloseRequested = true
          socket.close()
        },
      }
    },
  }
}
