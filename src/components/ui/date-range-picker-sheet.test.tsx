import { render, screen } from "@testing-library/react-native"

import { DateRangePickerSheet } from "@/components/ui/date-range-picker-sheet"
import { ThemeProvider } from "@/providers/theme-provider"
import { pressButton } from "@test/user-actions"

const TODAY = "2027-01-08"

function renderPicker() {
  const onSelect = jest.fn()
  render(
    <DateRangePickerSheet
      value={{ from: TODAY, to: TODAY }}
      today={TODAY}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
    { wrapper: ThemeProvider },
  )
  return onSelect
}

test("a preset selects its range with one tap", async () => {
  const onSelect = renderPicker()

  await pressButton("Last 7 days")

  expect(onSelect).toHaveBeenCalledWith({ from: "2027-01-02", to: TODAY })
})

test("two days in different months make a range, whichever is tapped first", async () => {
  const onSelect = renderPicker()

  await pressButton("3 January 2027")
  await pressButton("Previous month")
  await pressButton("28 December 2026")
  await pressButton(/^Show/)

  expect(onSelect).toHaveBeenCalledWith({ from: "2026-12-28", to: "2027-01-03" })
})

test("a day after today is disabled", async () => {
  renderPicker()

  expect(await screen.findByRole("button", { name: "9 January 2027" })).toBeDisabled()
})
