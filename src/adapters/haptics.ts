import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics"
import { Vibration } from "react-native"

import type { Haptics } from "@/adapters/types"

// Haptic feedback is meant for a finger on the screen, and is too faint for an alert.
const ALERT_DURATION_MS = 600

// Many tablets have no vibration motor, and the feedback is optional.
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined)
}

export function createHaptics(): Haptics {
  return {
    signalSelection: () => ignoreFailure(selectionAsync()),
    signalSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
    signalAlert: () => Vibration.vibrate(ALERT_DURATION_MS),
  }
}
