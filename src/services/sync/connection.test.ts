import type { Device } from "@test/device"
import { advanceTime, openRestaurant } from "@test/restaurant"

const getStatus = (device: Device) => device.services.connectionStore.getState().status

test("a ping is answered", async () => {
  const { waiter } = await openRestaurant()

  await advanceTime(10_000)

  expect(waiter.link.sentMessages).toEqual(['{"type":"pong"}'])
})

test("a socket that receives pings stays open", async () => {
  const { waiter } = await openRestaurant()

  await advanceTime(120_000)

  expect(waiter.link.connectionAttemptCount).toBe(1)
})

test("a half-open socket is detected after 25 seconds", async () => {
  const { waiter } = await openRestaurant()
  waiter.link.isSocketSilent = true

  await advanceTime(25_000)

  expect(getStatus(waiter)).toBe("offline")
})

test("a dropped socket reconnects by itself", async () => {
  const { waiter } = await openRestaurant()
  await waiter.goOffline()

  waiter.link.isConnected = true
  await advanceTime(2_000)

  expect(getStatus(waiter)).toBe("online")
})

test.each<[string, (adapters: Device["adapters"]) => void]>([
  ["a return to the foreground", ({ appLifecycle }) => appLifecycle.enterForeground()],
  [
    "a network change",
    ({ networkMonitor }) => networkMonitor.setNetworkState({ isOnLocalNetwork: true }),
  ],
])("%s reconnects at once", async (_name, triggerReconnect) => {
  const { waiter } = await openRestaurant()
  await waiter.goOffline()
  await advanceTime(120_000)
  waiter.link.isConnected = true

  triggerReconnect(waiter.adapters)
  await advanceTime()

  expect(getStatus(waiter)).toBe("online")
})

test("a repeated report of the same network keeps the socket", async () => {
  const { waiter } = await openRestaurant()

  waiter.adapters.networkMonitor.setNetworkState({ isOnLocalNetwork: true })

  expect(waiter.link.connectionAttemptCount).toBe(1)
})

test("a device that cannot catch up is offline although its socket opens", async () => {
  const { waiter } = await openRestaurant()
  waiter.link.failNextRequests("GET /sync", "loseRequest", "loseRequest")

  waiter.adapters.appLifecycle.enterForeground()
  await advanceTime()

  expect(getStatus(waiter)).toBe("offline")
})
