/** Actions on an order as a whole. */

import { MAX_LABEL_LENGTH } from "@/lib/limits"
import { waitForState } from "@/services/abortable"
import { ActionError } from "@/services/api/errors"
import { normalizeText } from "@/services/orders/draft-lines"
import { getActiveOrder, queueOrderWrites } from "@/services/orders/order-writer"
import type { OutletRuntime } from "@/services/outlet-runtime"
import { selectIsOnline } from "@/store/connection-store"
import { isLineLocked } from "@/store/order-lines"
import type { OutletState } from "@/store/outlet-store"
import { isEntryOfOrder } from "@/store/rejections"

export async function setCustomerName(
  runtime: OutletRuntime,
  orderId: string,
  name: string | null,
) {
  const order = getActiveOrder(runtime.outletStore.getState(), orderId)
  const customerName = normalizeText(name ?? "", MAX_LABEL_LENGTH) || null
  await queueOrderWrites(runtime, order, [
    { kind: "setCustomerName", orderId: order.id, customerName },
  ])
}

export async function cancelOrder(runtime: OutletRuntime, orderId: string): Promise<void> {
  const order = getActiveOrder(runtime.outletStore.getState(), orderId)
  if (order.lines.some(isLineLocked)) {
    throw new ActionError("order_has_sent_lines", `orderId=${orderId} has sent lines`)
  }
  await queueOrderWrites(runtime, order, [{ kind: "cancelOrder", orderId: order.id }])
}

/** Resolves once the server has every write of the order or, without `orderId`, of the device. */
export async function waitUntilSynced(runtime: OutletRuntime, orderId?: string): Promise<void> {
  const { connectionStore, options, outletStore, signal } = runtime
  const countWrites = (state: OutletState, list: "pendingWrites" | "rejectedWrites") =>
    state[list].filter((entry) => !orderId || isEntryOfOrder(state, entry, orderId)).length

  if (selectIsOnline(connectionStore.getState())) {
    await waitForState(outletStore, (state) => countWrites(state, "pendingWrites") === 0, {
      timeoutMs: options.requestTimeoutMs,
      signal,
    })
  }

  const rejectedCount = countWrites(outletStore.getState(), "rejectedWrites")
  if (rejectedCount > 0) {
    throw new ActionError("needs_attention", `rejectedCount=${rejectedCount} writes are unresolved`)
  }
  const pendingCount = countWrites(outletStore.getState(), "pendingWrites")
  if (pendingCount > 0 || signal.aborted) {
    throw new ActionError("offline", `pendingCount=${pendingCount} writes are still queued`)
  }
}
