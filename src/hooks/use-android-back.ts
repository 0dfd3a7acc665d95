import { useEffect, useRef } from "react"
import { BackHandler, Platform } from "react-native"

/** Calls `onBack` instead of navigating when Android's back key is pressed. */
export function useAndroidBack(onBack: () => void): void {
  const onBackRef = useRef(onBack)
  useEffect(() => {
    onBackRef.current = onBack
  })

  // The newest listener runs first, so subscribing only once keeps stacked sheets in order.
  useEffect(() => {
    if (Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBackRef.current()
      return true
    })
    return () => subscription.remove()
  }, [])
}
