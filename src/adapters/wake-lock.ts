import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"

import type { WakeLock } from "@/adapters/types"

// Android rejects both calls when the activity is gone, and then there is no screen to keep awake.
const ignoreMissingActivity = () => undefined

export function createWakeLock(): WakeLock {
  let lockCount = 0

  return {
    keepScreenAwake() {
      // The screen stays awake until every tag is released.
      const tag = `wake-lock-${++lockCount}`
      const activation = activateKeepAwakeAsync(tag).catch(ignoreMissingActivity)
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreMissingActivity)
    },
  }
}
