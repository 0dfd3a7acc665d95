import { advanceTime, openRestaurant, SEND_KOT_ROUTE, sendItem, tea } from "@test/restaurant"

test("stopping leaves no timer or socket, even during a backoff", async () => {
  const { waiter } = await openRestaurant()
  waiter.link.failNextRequests(SEND_KOT_ROUTE, "loseRequest")
  await sendItem(waiter, tea)

  await waiter.services.stop()
  await advanceTime()

  expect(jest.getTimerCount()).toBe(0)
})

test("stopped services ignore a return to the foreground", async () => {
  const { waiter } = await openRestaurant()
  await waiter.services.stop()

  waiter.adapters.appLifecycle.enterForeground()

  expect(waiter.link.connectionAttemptCount).toBe(1)
})

test("an action without an open outlet is refused", async () => {
  const { waiter } = await openRestaurant()
  await waiter.services.session.signOut()

  await expect(sendItem(waiter, tea)).rejects.toMatchObject({ code: "outlet_forbidden" })
})
