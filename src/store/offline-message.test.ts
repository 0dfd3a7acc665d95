import { formatOfflineMessage } from "@/store/offline-message"
import { addItem, openRestaurant, sendItem, tea } from "@test/restaurant"

test("an empty queue mentions only the connection", () => {
  expect(formatOfflineMessage([])).toBe("Offline. Reconnecting…")
})

test.each([
  ["Offline. Changes will sync when you reconnect.", addItem],
  ["Offline. 1 KOT will sync when you reconnect.", sendItem],
])("a queued write gives %j", async (expectedMessage, queueWrite) => {
  const { waiter } = await openRestaurant()
  await waiter.goOffline()

  await queueWrite(waiter, tea)

  expect(formatOfflineMessage(waiter.getState().pendingWrites)).toBe(expectedMessage)
})
