import { EventEmitter } from "eventemitter3"

export const NETWORK_MODES = {
  online: { canReachServer: true, isOnLocalNetwork: true },
  "Wi-Fi without internet": { canReachServer: false, isOnLocalNetwork: true },
  "mobile data": { canReachServer: true, isOnLocalNetwork: false },
  "no network": { canReachServer: false, isOnLocalNetwork: false },
}

export type NetworkMode = keyof typeof NETWORK_MODES

type NetworkEvents = {
  localNetworkChanged: () => void
  /** Open WebSockets close, and both ends notice. */
  socketsDropped: () => void
  /** Open WebSockets carry nothing more, and neither end notices. */
  socketsSilenced: () => void
}

/** One device's connectivity. It outlives a restart of the app. */
export class Network extends EventEmitter<NetworkEvents> {
  state = NETWORK_MODES.online

  setMode(mode: NetworkMode): void {
    const wasOnLocalNetwork = this.state.isOnLocalNetwork
    this.state = NETWORK_MODES[mode]
    if (!this.state.canReachServer) this.emit("socketsDropped")
    if (this.state.isOnLocalNetwork !== wasOnLocalNetwork) this.emit("localNetworkChanged")
  }
}
