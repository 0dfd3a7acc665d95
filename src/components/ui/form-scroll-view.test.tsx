import { fireEvent, render, screen } from "@testing-library/react-native"
import { DeviceEventEmitter, ScrollView, TextInput } from "react-native"

import { FormScrollView } from "@/components/ui/form-scroll-view"

/** Opens the keyboard for a 50 dp field in a view that is then 300 dp high. */
function showKeyboard({ fieldTop }) {
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, fieldTop, 320, 50),
  })
  render(<FormScrollView />)
  const scrollView = screen.UNSAFE_getByType(ScrollView)
  scrollView.instance.scrollTo.mockClear()

  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 300 } } })
  DeviceEventEmitter.emit("keyboardDidShow")
  return scrollView.instance.scrollTo
}

test("a field that the keyboard hides scrolls into view", () => {
  expect(showKeyboard({ fieldTop: 400 })).toHaveBeenCalledWith({ y: 182 })
})

test("a visible field does not move", () => {
  expect(showKeyboard({ fieldTop: 100 })).not.toHaveBeenCalled()
})
