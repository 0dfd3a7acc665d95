import { createStore, type StoreApi } from "zustand/vanilla"

import type { Role, Schemas } from "@/lib/records"

export type Membership = Schemas["MembershipResponse"]

export type SessionState = {
  isRestored: boolean
  /** Identifies this installation across sign-ins. Empty until the session is restored. */
  deviceId: string
  user: Schemas["UserResponse"] | null
  memberships: Membership[]
  outletId: string | null
  /** Why the server ended the last session or membership. */
  notice: "sessionExpired" | "removedFromOutlet" | null
}

export type SessionStore = StoreApi<SessionState>

type SessionStage = "restoring" | "signedOut" | "choosingOutlet" | "pending" | "active"

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    isRestored: false,
    deviceId: "",
    user: null,
    memberships: [],
    outletId: null,
    notice: null,
  }))
}

export function selectMembership(state: SessionState): Membership | undefined {
  return state.memberships.find((membership) => membership.outletId === state.outletId)
}

export function selectRole(state: SessionState): Role | undefined {
  return selectMembership(state)?.role
}

export function selectSessionStage(state: SessionState): SessionStage {
  if (!state.isRestored) return "restoring"
  if (!state.user) return "signedOut"
  const membership = selectMembership(state)
  if (!membership) return "choosingOutlet"
  return membership.status === "active" ? "active" : "pending"
}
