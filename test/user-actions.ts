import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native"

/** An async act() would end with a turn of the event loop, in which updates are outside act(). */
export function flushPromises(): Promise<void> {
  return waitFor(() => {})
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }))
}

export async function selectRadio(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("radio", { name }))
}

/** Replaces the text of the field that has this label. */
export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text)
  await flushPromises()
}
