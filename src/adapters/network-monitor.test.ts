import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network"

import { createNetworkMonitor } from "@/adapters/network-monitor"

jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}))

test.each([
  [NetworkStateType.WIFI, true],
  [NetworkStateType.ETHERNET, true],
  [NetworkStateType.CELLULAR, false],
  [NetworkStateType.NONE, false],
])("%s without internet access has isOnLocalNetwork=%s", async (type, isOnLocalNetwork) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type, isInternetReachable: false })

  expect(await createNetworkMonitor().getNetworkState()).toEqual({ isOnLocalNetwork })
})

test("a change of network reaches the listener", () => {
  const listener = jest.fn()
  createNetworkMonitor().addChangeListener(listener)

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ type: NetworkStateType.CELLULAR })

  expect(listener).toHaveBeenCalledWith({ isOnLocalNetwork: false })
})

test("removing the last listener keeps the native subscription", () => {
  const subscription = { remove: jest.fn() }
  jest.mocked(addNetworkStateListener).mockReturnValue(subscription)
  const unsubscribe = createNetworkMonitor().addChangeListener(jest.fn())

  unsubscribe()

  expect(subscription.remove).not.toHaveBeenCalled()
})
