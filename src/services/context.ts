import type { Adapters } from "@/adapters/types"
import type { ApiClient } from "@/services/api/client"
import type { Clock } from "@/services/clock"
import type { ServiceEventEmitter } from "@/services/events"
import type { ServiceOptions } from "@/services/options"
import type { ConnectionStore } from "@/store/connection-store"
import type { OutletStore, SourceState } from "@/store/outlet-store"
import type { Author } from "@/store/projection/order-view"
import type { Membership, SessionStore } from "@/store/session-store"

/** What every service of one device shares. */
export type DeviceContext = {
  adapters: Adapters
  options: ServiceOptions
  events: ServiceEventEmitter
  clock: Clock
  sessionStore: SessionStore
  connectionStore: ConnectionStore
  outletStore: OutletStore
}

/** What the services share while one user works in one outlet with one role. */
export type OutletContext = DeviceContext & {
  /** Aborts at sign-out, at a change of outlet or role, and when the services stop. */
  signal: AbortSignal
  membership: Membership
  token: string
  /** Bound to `token` and this outlet, so a write can never be sent as another user. */
  api: ApiClient
  getAuthor(): Author
  /** Changes the outlet store and derives its views. It has no effect after `signal` aborts. */
  updateState(changes: Partial<SourceState>): void
}
