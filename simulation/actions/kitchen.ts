import { getPrintState } from "@/store/print-state"
import { selectKotViews, selectMenuItems } from "@/store/selectors"

import { pickCandidate, retryOnce, type User } from "./user"

const RECENT_KOT_COUNT = 5

export async function advanceKotStatus(user: User): Promise<void> {
  const kots = selectKotViews(user.getState())
  const unfinishedKots = kots.filter((kot) => !kot.isQueued && kot.status !== "ready")
  const kot = pickCandidate(user, unfinishedKots)
  const isStarting = kot.kind === "new" && kot.status === "sent" && user.random.bool()
  await user.services.orders.setKotStatus(kot.id, isStarting ? "preparing" : "ready")
}

/** A recent KOT may still be queued or printing, so the reprint races with its first ticket. */
export async function reprintRecentKot(user: User): Promise<void> {
  const kot = pickCandidate(user, selectKotViews(user.getState()).slice(-RECENT_KOT_COUNT))
  await user.services.printing.reprintKot(kot.id)
}

export async function reprintFailedKot(user: User): Promise<void> {
  const { clock, printing } = user.services
  const failedKots = selectKotViews(user.getState()).filter(
    (kot) => getPrintState(kot, clock.getServerTime()) === "failed",
  )
  await printing.reprintKot(pickCandidate(user, failedKots).id)
}

export function markItemSoldOut(user: User): Promise<void> {
  return setItemAvailability(user, false)
}

export function markItemAvailable(user: User): Promise<void> {
  return setItemAvailability(user, true)
}

async function setItemAvailability(user: User, available: boolean): Promise<void> {
  const items = selectMenuItems(user.getState()).filter((item) => item.available !== available)
  const input = { path: { item_id: pickCandidate(user, items).id }, body: { available } }
  await retryOnce(() => user.services.directWrites.put("/menu-items/{item_id}/availability", input))
}
