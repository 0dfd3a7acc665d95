/** Keeps one socket open, and publishes its state in the connection store. */

import noop from "lodash/noop"

import type { NetworkState, SocketConnection } from "@/adapters/types"
import type { Schemas } from "@/lib/records"
import { runOnAbort } from "@/services/abortable"
import { getRetryDelayMs } from "@/services/backoff"
import type { OutletContext } from "@/services/context"

type ConnectionHandler = {
  /** Fetches what the socket has not delivered. */
  catchUp(): Promise<void>
  handleMessage(message: Schemas["ServerMessage"]): Promise<void>
  /** Makes a request that reveals whether the token and the membership are still valid. */
  checkAccess(): Promise<void>
}

export function maintainConnection(context: OutletContext, handler: ConnectionHandler): void {
  const { adapters, connectionStore, membership, options, signal, token } = context
  const baseUrl = adapters.serverUrl.replace(/^http/, "ws").replace(/\/$/, "")
  const url = `${baseUrl}/ws?outlet=${membership.outletId}`

  let currentSocket: SocketConnection | null = null
  /** The current socket's timeout or, while there is no socket, the next attempt. */
  let timer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let wasOnLocalNetwork = connectionStore.getState().isOnLocalNetwork

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer)
    timer = setTimeout(callback, delayMs)
  }

  function closeSocket(): void {
    const socket = currentSocket
    currentSocket = null
    clearTimeout(timer)
    socket?.close()
  }

  function openSocket(): void {
    closeSocket()
    let hasOpened = false

    const socket = adapters.socketFactory.openSocket(url, token, {
      onOpen() {
        if (socket !== currentSocket) return
        hasOpened = true
        restartTimer(handleFailure, options.heartbeatTimeoutMs)
        handler.catchUp().then(handleCaughtUp, handleFailure)
      },
      onMessage(data) {
        if (socket !== currentSocket) return
        restartTimer(handleFailure, options.heartbeatTimeoutMs)
        receiveMessage(data).catch(handleFailure)
      },
      onClose: handleFailure,
    })
    currentSocket = socket
    restartTimer(handleFailure, options.requestTimeoutMs)

    async function receiveMessage(data: string): Promise<void> {
      const message = JSON.parse(data) as Schemas["ServerMessage"]
      if (message.type === "ping") socket.send(JSON.stringify({ type: "pong" }))
      await handler.handleMessage(message)
    }

    function handleCaughtUp(): void {
      if (socket !== currentSocket) return
      failureCount = 0
      connectionStore.setState({ status: "online", isQueueStalled: false })
    }

    function handleFailure(): void {
      if (socket !== currentSocket) return
      closeSocket()
      failureCount += 1
      restartTimer(openSocket, getRetryDelayMs(failureCount, options))
      connectionStore.setState({ status: "offline" })
      // A refused handshake looks like a network failure. Only REST reports the 401 or 403.
      if (!hasOpened) handler.checkAccess().catch(noop)
    }
  }

  /** Android also reports networks that are not in use, which must not close a working socket. */
  function handleNetworkChange({ isOnLocalNetwork }: NetworkState): void {
    // Back on Wi-Fi, the server gets one attempt before queued KOTs print without a number.
    const hasJoinedLocalNetwork = isOnLocalNetwork && !wasOnLocalNetwork
    if (hasJoinedLocalNetwork && connectionStore.getState().status === "offline") {
      connectionStore.setState({ status: "connecting", isQueueStalled: false })
    }
    if (currentSocket === null || isOnLocalNetwork !== wasOnLocalNetwork) openSocket()
    wasOnLocalNetwork = isOnLocalNetwork
  }

  // After a suspension, a socket that still looks open may be half-open.
  runOnAbort(signal, adapters.appLifecycle.addForegroundListener(openSocket))
  runOnAbort(signal, adapters.networkMonitor.addChangeListener(handleNetworkChange))
  openSocket()
  runOnAbort(signal, closeSocket)
}
