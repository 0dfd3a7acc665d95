import { use, useRef } from "react"
import type { GestureResponderEvent } from "react-native"

import { BlockTouchesContext, DOUBLE_TAP_INTERVAL_MS } from "@/providers/double-tap-provider"

/**
 * Returns a press handler for which a double tap counts once. The second tap reaches neither this
 * control nor the one that replaces it, such as "Generate bill" after "Bill".
 */
export function useDoubleTapGuard(onPress: () => void) {
  const blockTouches = use(BlockTouchesContext)
  const lastTimestampRef = useRef(-Infinity)

  return function handlePress({ nativeEvent }: GestureResponderEvent) {
    // A press from a screen reader or a keyboard has no position and no timestamp.
    const { pageX = 0, pageY = 0, timestamp } = nativeEvent
    // On a slow phone, both taps can occur before the overlay is drawn.
    if (timestamp - lastTimestampRef.current < DOUBLE_TAP_INTERVAL_MS) return
    lastTimestampRef.current = timestamp
    blockTouches({ pageX, pageY })
    onPress()
  }
}
