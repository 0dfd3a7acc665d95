import { EventEmitter } from "eventemitter3"

import type { Adapters } from "@/adapters/types"
import { ActionError } from "@/services/api/errors"
import { createWriteCalls } from "@/services/api/operations"
import { createClock } from "@/services/clock"
import type { DeviceContext } from "@/services/context"
import type { ServiceEvents } from "@/services/events"
import { DEFAULT_OPTIONS, type ServiceOptions } from "@/services/options"
import { cancelLine, sendKot, setKotStatus } from "@/services/orders/kot-actions"
import { addItem, removeLine, repeatLine, updateLine } from "@/services/orders/line-actions"
import { cancelOrder, setCustomerName, waitUntilSynced } from "@/services/orders/order-actions"
import {
  discardRejection,
  retryRejection,
  sendAsNewOrder,
} from "@/services/orders/recovery-actions"
import { createOutletLifecycle } from "@/services/outlet-lifecycle"
import type { OutletRuntime } from "@/services/outlet-runtime"
import {
  printDocument,
  printTestPage,
  reprintBill,
  reprintKot,
} from "@/services/printing/print-actions"
import { createSessionService } from "@/services/session/session-service"
import { createConnectionStore, selectCanUsePrinters } from "@/store/connection-store"
import { createOutletStore } from "@/store/outlet-store"
import { createSessionStore } from "@/store/session-store"

export type Services = ReturnType<typeof createServices>

/** Creates one device's stores and services. Instances share nothing, and each starts only once. */
export function createServices(adapters: Adapters, overrides: Partial<ServiceOptions> = {}) {
  const options = { ...DEFAULT_OPTIONS, ...overrides }
  const stores = {
    sessionStore: createSessionStore(),
    connectionStore: createConnectionStore(),
    outletStore: createOutletStore(),
  }
  const events = new EventEmitter<ServiceEvents>()
  const clock = createClock(stores.outletStore, options.now)
  const context: DeviceContext = { adapters, options, events, clock, ...stores }

  const stopController = new AbortController()
  const session = createSessionService(context, stopController.signal)
  const lifecycle = createOutletLifecycle(context, session, stopController.signal)

  function getRuntime(): OutletRuntime {
    const runtime = lifecycle.findRuntime()
    if (!runtime) throw new ActionError("outlet_forbidden", "no outlet is open")
    return runtime
  }

  function bindAction<Arguments extends unknown[], Result>(
    action: (runtime: OutletRuntime, ...args: Arguments) => Promise<Result>,
  ) {
    return async (...args: Arguments) => action(getRuntime(), ...args)
  }

  return {
    ...stores,
    events,
    clock,
    api: session.api,
    directWrites: createWriteCalls(async (...request) => getRuntime().sendDirectWrite(...request)),
    session: session.actions,

    orders: {
      addItem: bindAction(addItem),
      updateLine: bindAction(updateLine),
      removeLine: bindAction(removeLine),
      repeatLine: bindAction(repeatLine),
      setCustomerName: bindAction(setCustomerName),
      sendKot: bindAction(sendKot),
      cancelLine: bindAction(cancelLine),
      cancelOrder: bindAction(cancelOrder),
      setKotStatus: bindAction(setKotStatus),
      waitUntilSynced: bindAction(waitUntilSynced),
    },

    recovery: {
      retryRejection: bindAction(retryRejection),
      sendAsNewOrder: bindAction(sendAsNewOrder),
      discardRejection: bindAction(discardRejection),
    },

    printing: {
      canClaimPrint: () => selectCanUsePrinters(stores.connectionStore.getState()),
      reprintKot: bindAction(reprintKot),
      reprintBill: bindAction(reprintBill),
      printTestPage: bindAction(printTestPage),
      printDocument: bindAction(printDocument),
    },

    /** Restores the session, the cache and the queue. It does not wait for the network. */
    async start(): Promise<void> {
      await session.restoreSession()
      await lifecycle.waitForTransition()
    },

    /** Ends every timer, socket and request, and waits for the storage writes already begun. */
    async stop(): Promise<void> {
      stopController.abort()
      await lifecycle.waitForTransition()
      await session.waitForStorage()
    },
  }
}
