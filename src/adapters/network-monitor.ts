import * as Network from "expo-network"

import type { NetworkMonitor, NetworkState } from "@/adapters/types"

// `isInternetReachable` is ignored: the printers still answer when the outlet's internet is down.
function toNetworkState({ type }: Network.NetworkState): NetworkState {
  const { WIFI, ETHERNET } = Network.NetworkStateType
  return { isOnLocalNetwork: type === WIFI || type === ETHERNET }
}

export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<(state: NetworkState) => void>()
  // Never removed: on iOS, removing the last native listener cancels the monitor permanently.
  Network.addNetworkStateListener((state) => {
    for (const listener of listeners) listener(toNetworkState(state))
  })

  return {
    getNetworkState: async () => toNetworkState(await Network.getNetworkStateAsync()),

    addChangeListener(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
