import * as Network from "expo-network"

import type { NetworkMonitor, NetworkState } from "@/adapters/types"

// `isInternetReachable` is ignored: the printers still answer when the outlet's internet is down.
function toNetworkState({ type }: Network.NetworkState): NetworkState {
  const { WIFI, ETHERNET } = Network.NetworkStateType
  return { isOnLocalNetwork: type === WIFI || type === ETHERNET }
}

export function createNetworkMonitor(): NetworkMonitor {
  return {
    getNetworkState: async () => toNetworkState(await Network.getNetworkStateAsync()),

    addChangeListener(listener) {
      const subscription = Network.addNetworkStateListener((state) =>
        listener(toNetworkState(state)),
      )
      return () => subscription.remove()
    },
  }
}
