import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics"

import type { Haptics } from "@/adapters/types"

// Many tablets have no vibration motor, and the feedback is optional.
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined)
}

export function createHaptics(): Haptics {
  return {
    signalSelection: () => ignoreFailure(selectionAsync()),
    signalSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
    signalAlert: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Warning)),
  }
}
