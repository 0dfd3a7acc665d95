import { act, fireEvent, screen } from "@testing-library/react-native"

import { Button } from "@/components/ui/button"
import { useAction } from "@/hooks/use-action"
import { createDevice } from "@test/device"
import { createApiError, createEventServer } from "@test/event-server"
import { renderWithProviders } from "@test/render-app"
import { pressButton } from "@test/user-actions"

function SettleButton({ settleBill }: { settleBill(): Promise<unknown> }) {
  const action = useAction(settleBill, { errorToastTitle: "Couldn't settle" })
  return <Button label="Settle" isLoading={action.isPending} onPress={action.run} />
}

async function renderButton(settleBill: () => Promise<unknown>) {
  await renderWithProviders(
    <SettleButton settleBill={settleBill} />,
    await createDevice(createEventServer()),
  )
}

test("a double tap runs the action once", async () => {
  const settleBill = jest.fn(() => new Promise(() => {}))
  await renderButton(settleBill)

  await act(async () => {
    fireEvent.press(screen.getByText("Settle"))
    fireEvent.press(screen.getByText("Settle"))
  })

  await screen.findByRole("button", { disabled: true })
  expect(settleBill).toHaveBeenCalledTimes(1)
})

test("a failure is reported in the user's words", async () => {
  await renderButton(() => Promise.reject(createApiError(409, "bill_already_settled")))

  await pressButton("Settle")

  expect(await screen.findByText("This bill is already settled.")).toBeOnTheScreen()
})
