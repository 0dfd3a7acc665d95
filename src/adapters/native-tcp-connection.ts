import TcpSocket from "react-native-tcp-socket"

import type { OpenTcpConnection } from "./tcp-connection"

export const openNativeTcpConnection: OpenTcpConnection = (options, listener) => {
  let isConnected = false
  let isCloseRequested = false

  // `interface: "wifi"` is omitted because on Android it binds the whole process to that network.
  const socket = TcpSocket.createConnection(
    { host: options.host, port: options.port, connectTimeout: options.connectTimeoutMs },
    () => {
      isConnected = true
      if (isCloseRequested) socket.destroy()
      else listener.onConnect()
    },
  )
  socket.on("data", (data) => {
    if (typeof data !== "string") listener.onData(data)
  })
  // On Android, "close" can be long delayed after "end" or "error".
  socket.on("end", listener.onClose)
  socket.on("error", listener.onClose)
  socket.on("close", listener.onClose)

  return {
    write(bytes, onWritten) {
      socket.write(bytes, undefined, (error) => (error ? listener.onClose() : onWritten()))
    },
    close() {
      isCloseRequested = true
      // Android can complete a connection after destroy(), and the library ignores a second call.
      // A pending connection is therefore left to complete or to reach connectTimeout.
      if (isConnected) socket.destroy()
    },
  }
}
