import { fireEvent, render, screen } from "@testing-library/react-native"

import { Button } from "@/components/ui/button"
import { DOUBLE_TAP_INTERVAL_MS } from "@/providers/double-tap-provider"
import { ThemeProvider } from "@/providers/theme-provider"

jest.unmock("@/hooks/use-double-tap-guard")

function countPresses(timestamps: (number | undefined)[]): number {
  const onPress = jest.fn()
  render(<Button label="Takeaway" onPress={onPress} />, { wrapper: ThemeProvider })
  for (const timestamp of timestamps) {
    fireEvent.press(screen.getByRole("button"), { nativeEvent: { timestamp } })
  }
  return onPress.mock.calls.length
}

test("a double tap counts once", () => {
  expect(countPresses([0, DOUBLE_TAP_INTERVAL_MS - 1])).toBe(1)
})

test("a tap after the interval counts", () => {
  expect(countPresses([0, DOUBLE_TAP_INTERVAL_MS])).toBe(2)
})

test("every press without a timestamp counts", () => {
  expect(countPresses([undefined, undefined])).toBe(2)
})
