import { connect } from "node:net"

import type { OpenTcpConnection } from "@/adapters/tcp-connection"

export const openNodeTcpConnection: OpenTcpConnection = ({ host, port }, listener) => {
  const socket = connect({ host, port, noDelay: true }, listener.onConnect)
  socket.on("data", listener.onData)
  socket.on("error", listener.onClose)
  socket.on("close", listener.onClose)

  return {
    write(bytes, onWritten) {
      socket.write(bytes, (error) => (error ? listener.onClose() : onWritten()))
    },
    close() {
      socket.destroy()
    },
  }
}
