import { act, fireEvent, screen, userEvent } from "@testing-library/react-native"

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }))
}

export async function selectRadio(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("radio", { name }))
}

/** Replaces the text of the field that has this label. */
export async function enterText(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}
