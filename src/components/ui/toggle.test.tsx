import { render, screen } from "@testing-library/react-native"

import { Toggle } from "@/components/ui/toggle"
import { ThemeProvider } from "@/providers/theme-provider"

test("the native switch receives the label", () => {
  render(<Toggle label="Available" value onChange={jest.fn()} />, { wrapper: ThemeProvider })

  expect(screen.getByRole("switch")).toHaveProp("accessibilityLabel", "Available")
})
