import { render, screen } from "@testing-library/react-native"

import { ReasonSheet } from "@/components/ui/reason-sheet"
import { ThemeProvider } from "@/providers/theme-provider"
import { pressButton, selectRadio } from "@test/user-actions"

function renderReasonSheet() {
  const onConfirm = jest.fn()
  render(
    <ReasonSheet
      title="Void bill 12"
      suggestions={["Wrong table"]}
      confirmLabel="Void"
      onConfirm={onConfirm}
      onClose={jest.fn()}
    />,
    { wrapper: ThemeProvider },
  )
  return onConfirm
}

test("a reason is required", async () => {
  const onConfirm = renderReasonSheet()

  await pressButton("Void")

  expect(await screen.findByRole("alert")).toHaveTextContent("Give a reason")
  expect(onConfirm).not.toHaveBeenCalled()
})

test("a suggestion becomes the reason", async () => {
  const onConfirm = renderReasonSheet()

  await selectRadio("Wrong table")
  await pressButton("Void")

  expect(onConfirm).toHaveBeenCalledWith("Wrong table")
})
