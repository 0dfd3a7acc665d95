import { createStore, type StoreApi } from "zustand/vanilla"

import { createCollections, type ById, type ServerRecords } from "@/store/server-records"
import type { KotView, OrderView, TableView } from "@/store/views"
import type { QueueEntry } from "@/store/writes"

export type SyncPosition = {
  cursor: number
  epoch: string | null
  /** The server's business date at the last GET /sync. */
  syncedBusinessDate: string | null
  /** The server's clock minus this device's. */
  clockOffsetMs: number
}

/** The state that the views are derived from. */
export type SourceState = ServerRecords &
  SyncPosition & {
    /** The records have been read from the cache or the server. */
    isLoaded: boolean
    pendingWrites: readonly QueueEntry[]
    /** The writes that the server refused, and the later writes of their orders. */
    rejectedWrites: readonly QueueEntry[]
  }

export type Views = {
  orderViews: ById<OrderView>
  /** Maps each alias to the id of the order that it joined. */
  orderAliases: ById<string>
  tableViews: ById<TableView>
  kotViews: ById<KotView>
}

export type OutletState = SourceState & Views

export type OutletStore = StoreApi<OutletState>

export function createOutletStore(): OutletStore {
  return createStore<OutletState>(() => ({
    isLoaded: false,
    cursor: 0,
    epoch: null,
    syncedBusinessDate: null,
    clockOffsetMs: 0,
    outlet: null,
    ...createCollections(() => []),
    pendingWrites: [],
    rejectedWrites: [],
    orderViews: {},
    orderAliases: {},
    tableViews: {},
    kotViews: {},
  }))
}

export function resolveOrderId(state: Pick<Views, "orderAliases">, orderId: string): string {
  return state.orderAliases[orderId] ?? orderId
}
