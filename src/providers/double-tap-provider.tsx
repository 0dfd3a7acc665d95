import noop from "lodash/noop"
import { createContext, type PropsWithChildren, useEffect, useState } from "react"
import { View } from "react-native"

export const DOUBLE_TAP_INTERVAL_MS = 400
const OVERLAY_SIZE = 64

type TapPosition = { pageX: number; pageY: number }

/** Holds a function that blocks touches around a position for `DOUBLE_TAP_INTERVAL_MS`. */
export const BlockTouchesContext = createContext<(position: TapPosition) => void>(noop)

export function DoubleTapProvider({ children }: PropsWithChildren) {
  const [position, setPosition] = useState<TapPosition | null>(null)

  useEffect(() => {
    if (!position) return
    const timer = setTimeout(() => setPosition(null), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [position])

  return (
    <BlockTouchesContext value={setPosition}>
      {children}
      {position && (
        <View
          // React Native removes an empty view from the native tree, and it then receives no touch.
          collapsable={false}
          style={{
            position: "absolute",
            left: position.pageX - OVERLAY_SIZE / 2,
            top: position.pageY - OVERLAY_SIZE / 2,
            width: OVERLAY_SIZE,
            height: OVERLAY_SIZE,
          }}
        />
      )}
    </BlockTouchesContext>
  )
}
