import { type Ref, useEffect, useImperativeHandle, useRef } from "react"
import { Keyboard, ScrollView, TextInput, View, type ViewProps } from "react-native"

/** Leaves room for the hint or error below a field. */
const FIELD_MARGIN = 32

type FormScrollViewProps = Pick<ViewProps, "className" | "children"> & {
  ref?: Ref<ScrollView | null>
}

/**
 * Scrolls to the focused field once the keyboard has made the view shorter, which iOS does not do
 * by itself. `className` styles the content.
 */
export function FormScrollView({ ref, ...contentProps }: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const viewportRef = useRef({ offset: 0, height: 0 })
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current)

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return
      // The callback does not run for a field outside the content.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const y = top + height + FIELD_MARGIN - viewportRef.current.height
          if (y > viewportRef.current.offset) scrollViewRef.current?.scrollTo({ y })
        },
      )
    })
    return () => subscription.remove()
  }, [])

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
    >
      <View ref={contentRef} {...contentProps} />
    </ScrollView>
  )
}
