import { createStore, type StoreApi } from "zustand/vanilla"

export type ConnectionState = {
  /**
   * `online`: the socket is open and the device has caught up.
   * `connecting`: the first attempt after starting or after joining a local network.
   */
  status: "connecting" | "online" | "offline"
  /** The write queue's last request got no definite answer, whatever the socket's state. */
  isQueueStalled: boolean
  isOnLocalNetwork: boolean
  isLocalNetworkDenied: boolean
}

export type ConnectionStore = StoreApi<ConnectionState>

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    status: "connecting",
    isQueueStalled: false,
    isOnLocalNetwork: false,
    isLocalNetworkDenied: false,
  }))
}

export function selectIsOnline(state: ConnectionState): boolean {
  return state.status === "online"
}

export function selectIsServerUnreachable(state: ConnectionState): boolean {
  return state.status === "offline" || state.isQueueStalled
}

export function selectCanUsePrinters(state: ConnectionState): boolean {
  return state.isOnLocalNetwork && !state.isLocalNetworkDenied
}
