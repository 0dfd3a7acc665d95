import { useState } from "react"
import { useStore } from "zustand"

import type { Printer } from "@/lib/records"
import { useServices } from "@/providers/services-provider"
import { type ConnectionState, selectIsOnline } from "@/store/connection-store"
import type { OutletState } from "@/store/outlet-store"
import { selectPrinters } from "@/store/selectors"
import { selectMembership, type SessionState } from "@/store/session-store"

/** `selector` must return the same reference while its data is unchanged. */
export function useOutletStore<Value>(selector: (state: OutletState) => Value): Value {
  return useStore(useServices().outletStore, selector)
}

export function useSessionStore<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useServices().sessionStore, selector)
}

export function useConnectionStore<Value>(selector: (state: ConnectionState) => Value): Value {
  return useStore(useServices().connectionStore, selector)
}

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline)
}

/** Not the opposite of `useIsOnline`: both are false during a first connection attempt. */
export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.status === "offline")
}

export function usePrinters(role: Printer["role"]): Printer[] {
  return useOutletStore(selectPrinters).filter((printer) => printer.role === role)
}

/** The current outlet. The route guards mount an outlet's screens only after it has loaded. */
export function useOutlet() {
  const outlet = useOutletStore((state) => state.outlet)
  return useRequiredValue(outlet, "outlet")
}

/** The signed-in user's membership of the current outlet. */
export function useMembership() {
  return useRequiredValue(useSessionStore(selectMembership), "membership")
}

// Signing out empties the stores one render before Paper's portal unmounts an open sheet.
function useRequiredValue<Value>(value: Value | null | undefined, name: string): Value {
  const [initialValue] = useState(value)
  const requiredValue = value ?? initialValue
  if (!requiredValue) throw new Error(`${name} is not loaded; the route needs a guard`)
  return requiredValue
}
