import noop from "lodash/noop"

import type { OpenTcpConnection } from "@/adapters/tcp-connection"

import { openNodeTcpConnection } from "../../dev/printing/node-tcp-connection"
import type { AppProcess } from "./app-process"

/** Opens real TCP connections, which end at a force-quit and when the device leaves the LAN. */
export function createPrinterConnector(app: AppProcess): OpenTcpConnection {
  const { environment, network } = app

  return (options, listener) => {
    if (!app.isRunning || !network.state.isOnLocalNetwork) {
      setImmediate(listener.onClose)
      return { write: noop, close: noop }
    }

    const connection = openNodeTcpConnection(options, listener)
    function closeConnection(): void {
      app.off("quit", closeConnection)
      network.off("localNetworkChanged", closeConnection)
      connection.close()
    }
    app.on("quit", closeConnection)
    network.on("localNetworkChanged", closeConnection)

    return {
      write(bytes, onWritten) {
        if (!app.isQuitDue("printer write")) return connection.write(bytes, onWritten)
        const writtenCount = environment.random.integer({ min: 0, max: bytes.length })
        connection.write(bytes.subarray(0, writtenCount), noop)
        app.quit()
      },
      close: closeConnection,
    }
  }
}
