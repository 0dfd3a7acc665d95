import noop from "lodash/noop"

import type { NetworkState } from "@/adapters/types"
import { runOnAbort } from "@/services/abortable"
import type { OutletContext } from "@/services/context"

/** Tracks whether this device can reach printers at all. If not, it must claim no job. */
export function watchLocalNetwork({ adapters, connectionStore, signal }: OutletContext): void {
  const { appLifecycle, networkMonitor, printerDiscovery } = adapters

  async function refreshAccess(): Promise<void> {
    const access = await printerDiscovery.checkLocalNetworkAccess()
    connectionStore.setState({ isLocalNetworkDenied: access === "denied" })
  }

  function applyNetworkState({ isOnLocalNetwork }: NetworkState): void {
    connectionStore.setState({ isOnLocalNetwork })
    if (isOnLocalNetwork) refreshAccess().catch(noop)
  }

  function refreshNetworkState(): void {
    networkMonitor.getNetworkState().then(applyNetworkState, noop)
  }

  runOnAbort(signal, networkMonitor.addChangeListener(applyNetworkState))
  // The user may have granted access in the system's settings.
  runOnAbort(signal, appLifecycle.addForegroundListener(refreshNetworkState))
  refreshNetworkState()
}
