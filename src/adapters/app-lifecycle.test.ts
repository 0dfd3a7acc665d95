import { AppState, type AppStateStatus } from "react-native"

import { createAppLifecycle } from "@/adapters/app-lifecycle"

test.each<[AppStateStatus, number]>([
  ["active", 1],
  ["inactive", 0],
  ["background", 0],
])("status=%s calls the foreground listener %i times", (status, callCount) => {
  const listener = jest.fn()
  createAppLifecycle().addForegroundListener(listener)

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status)

  expect(listener).toHaveBeenCalledTimes(callCount)
})
