import { AppState } from "react-native"

import type { AppLifecycle } from "@/adapters/types"

export function createAppLifecycle(): AppLifecycle {
  return {
    addForegroundListener(listener) {
      const subscription = AppState.addEventListener("change", (status) => {
        if (status === "active") listener()
      })
      return () => subscription.remove()
    },
  }
}
