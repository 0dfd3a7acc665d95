import type { NetworkMonitor, NetworkState, SocketFactory } from "@/adapters/types"

import { SOCKET_TOKEN_PARAMETER } from "../proxy/routes"
import { LOCAL_STORAGE_KEYS } from "./test-interface"

export const proxiedSocketFactory: SocketFactory = {
  openSocket(url, token, listener) {
    const socketUrl = new URL(url)
    socketUrl.searchParams.set(SOCKET_TOKEN_PARAMETER, token)
    const socket = new WebSocket(socketUrl)
    socket.onopen = () => listener.onOpen()
    socket.onmessage = (event) => listener.onMessage(event.data)
    socket.onclose = () => listener.onClose()
    return socket
  },
}

function readNetworkState(): NetworkState {
  const isDisabledByTest = localStorage.getItem(LOCAL_STORAGE_KEYS.isOnLocalNetwork) === "false"
  return { isOnLocalNetwork: !isDisabledByTest }
}

/** Ignores `navigator.onLine`, because loopback works on a computer without any network. */
export const browserNetworkMonitor: NetworkMonitor = {
  getNetworkState: async () => readNetworkState(),

  addChangeListener(listener) {
    const notifyListener = () => listener(readNetworkState())
    window.addEventListener("online", notifyListener)
    return () => window.removeEventListener("online", notifyListener)
  },
}
