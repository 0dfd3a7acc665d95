import { useState } from "react"

import { useServices } from "@/providers/services-provider"

/**
 * Returns the cursor at which the component mounted. It stays constant so that a retried request
 * has the same body, and therefore the same Idempotency-Key.
 */
export function useBaseCursor(): number {
  const { outletStore } = useServices()
  const [baseCursor] = useState(() => outletStore.getState().cursor)
  return baseCursor
}
