import { type PropsWithChildren, useEffect, useState } from "react"
import { Animated, Easing } from "react-native"

const SLIDE_DISTANCE = 48
const SLIDE_DURATION_MS = 180

/** Moves its children up into position when it mounts. */
export function SlideIn({ children }: PropsWithChildren) {
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE))

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    })
    animation.start()
    return () => animation.stop()
  }, [translateY])

  return (
    <Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>{children}</Animated.View>
  )
}
