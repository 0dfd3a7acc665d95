import { NetworkError } from "@/services/api/errors"
import type { Services } from "@/services/create-services"
import type { OutletState } from "@/store/outlet-store"
import { selectActiveOrders } from "@/store/selectors"
import type { LineView, OrderView } from "@/store/views"

import type { Journal } from "../journal"

/** A person at one device, who sees only that device's state. */
export type User = {
  deviceName: string
  services: Services
  random: Chance.Chance
  journal: Journal
  getState(): OutletState
}

/** The device shows nothing that the chosen action applies to. */
export class NoCandidateError extends Error {}

export function pickCandidate<T>({ random }: User, candidates: T[]): T {
  if (candidates.length === 0) throw new NoCandidateError()
  return random.pickone(candidates)
}

export function pickOrder(user: User, isCandidate: (order: OrderView) => boolean = () => true) {
  return pickCandidate(user, selectActiveOrders(user.getState()).filter(isCandidate))
}

export function pickLine(user: User, isCandidate: (line: LineView) => boolean) {
  const order = pickOrder(user, ({ lines }) => lines.some(isCandidate))
  return { order, line: pickCandidate(user, order.lines.filter(isCandidate)) }
}

/** Taps the button a second time if the first request got no answer. */
export async function retryOnce<T>(sendWrite: () => Promise<T>): Promise<T> {
  try {
    return await sendWrite()
  } catch (error) {
    if (error instanceof NetworkError) return sendWrite()
    throw error
  }
}
