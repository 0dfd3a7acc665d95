/** Keeps each order's discount, customer and payment rows on the device until it is settled. */

import pickBy from "lodash/pickBy"
import { z } from "zod"

import type { KeyValueStorage } from "@/adapters/types"
import type { CheckoutDraft } from "@/lib/checkout-forms"
import { parseStoredValue, serializeValue } from "@/services/stored-values"
import { type OutletState, resolveOrderId } from "@/store/outlet-store"
import { isOrderActive } from "@/store/views"

type DraftsByOrderId = Record<string, CheckoutDraft>

export const EMPTY_CHECKOUT_DRAFT: CheckoutDraft = {
  discount: null,
  customer: { customerName: null, customerGstin: null },
  shareCount: 1,
  payments: [],
}

const storedDraftsSchema = z.record(z.string(), z.object({ payments: z.array(z.unknown()) }))

function getStorageKey(state: OutletState): string {
  return `parchi:checkout-drafts:${state.outlet?.id}`
}

async function readDrafts(storage: KeyValueStorage, state: OutletState): Promise<DraftsByOrderId> {
  const text = await storage.getItem(getStorageKey(state))
  return parseStoredValue<DraftsByOrderId>(text, storedDraftsSchema) ?? {}
}

/** An order without a draft takes that of an order that was merged into it. */
export async function loadCheckoutDraft(
  storage: KeyValueStorage,
  state: OutletState,
  orderId: string,
): Promise<CheckoutDraft> {
  const drafts = await readDrafts(storage, state)
  const mergedEntry = Object.entries(drafts).find(([id]) => resolveOrderId(state, id) === orderId)
  return drafts[orderId] ?? mergedEntry?.[1] ?? EMPTY_CHECKOUT_DRAFT
}

/** Also deletes the drafts of orders that have closed. */
export async function saveCheckoutDraft(
  storage: KeyValueStorage,
  state: OutletState,
  orderId: string,
  draft: CheckoutDraft,
): Promise<void> {
  const activeDrafts = pickBy(await readDrafts(storage, state), (_, id) => {
    const order = state.orderViews[resolveOrderId(state, id)]
    return order !== undefined && isOrderActive(order)
  })
  await storage.setItem(getStorageKey(state), serializeValue({ ...activeDrafts, [orderId]: draft }))
}
