import { act, render, screen } from "@testing-library/react-native"
import { BackHandler, Platform } from "react-native"

import { Sheet } from "@/components/ui/sheet"
import { ThemeProvider } from "@/providers/theme-provider"
import { pressButton } from "@test/user-actions"

function renderSheet({ hasUnsavedChanges = false } = {}) {
  const onClose = jest.fn()
  render(<Sheet title="Add table" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose} />, {
    wrapper: ThemeProvider,
  })
  return onClose
}

test("a sheet with unsaved changes asks before closing", async () => {
  const onClose = renderSheet({ hasUnsavedChanges: true })

  await pressButton("Close")

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen()
  expect(onClose).not.toHaveBeenCalled()
})

test("discarding the changes closes the sheet", async () => {
  const onClose = renderSheet({ hasUnsavedChanges: true })

  await pressButton("Close")
  await pressButton("Discard")

  expect(onClose).toHaveBeenCalledTimes(1)
})

describe("on Android", () => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", "android"))
  afterEach(() => jest.replaceProperty(Platform, "OS", "ios"))

  test("the back key closes the sheet instead of the screen", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener")
    const onClose = renderSheet()

    const isHandled = await act(async () => addListener.mock.lastCall?.[1]())

    expect(isHandled).toBe(true)
    expect(onClose).toHaveBeenCalledTimes(1)
  })
})
