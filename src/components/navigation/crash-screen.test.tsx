import { render } from "@testing-library/react-native"

import { CrashScreen } from "@/components/navigation/crash-screen"
import { pressButton } from "@test/user-actions"

test("Try again works without any of the app's providers", async () => {
  const retry = jest.fn()
  render(<CrashScreen error={new TypeError("x is undefined")} retry={retry} />)

  await pressButton("Try again")

  expect(retry).toHaveBeenCalledTimes(1)
})
