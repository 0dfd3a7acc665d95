import { createApiError } from "@test/event-server"
import {
  addItem,
  advanceTime,
  openRestaurant,
  otherTable,
  SEND_KOT_ROUTE,
  sendItem,
  sendKot,
  tea,
} from "@test/restaurant"

test("a name that was set offline is on the offline ticket", async () => {
  const { waiter, printer } = await openRestaurant()
  await waiter.goOffline()
  const { orderId } = await addItem(waiter, tea, { at: null })

  await waiter.services.orders.setCustomerName(orderId, "Asha")
  await sendKot(waiter, orderId)

  expect(printer.tickets).toEqual([expect.stringContaining("Asha")])
})

test("an order with a queued KOT cannot be cancelled", async () => {
  const { waiter } = await openRestaurant()
  await waiter.goOffline()
  const { orderId } = await sendItem(waiter, tea)

  const cancellation = waiter.services.orders.cancelOrder(orderId)

  await expect(cancellation).rejects.toMatchObject({ code: "order_has_sent_lines" })
})

describe("waitUntilSynced", () => {
  test("resolves only when the server has the order's writes", async () => {
    const { waiter, listKots } = await openRestaurant()
    waiter.link.failNextRequests(SEND_KOT_ROUTE, "loseRequest")
    const { orderId } = await sendItem(waiter, tea)

    const kotsWhenSynced = waiter.services.orders.waitUntilSynced(orderId).then(listKots)
    await advanceTime(2_000)

    expect(await kotsWhenSynced).toHaveLength(1)
  })

  test("rejects while the order has a rejected write", async () => {
    const { waiter } = await openRestaurant()
    waiter.link.failNextRequests(SEND_KOT_ROUTE, createApiError(422, "limit_exceeded"))
    const { orderId } = await sendItem(waiter, tea)

    const result = waiter.services.orders.waitUntilSynced(orderId)

    await expect(result).rejects.toMatchObject({ code: "needs_attention" })
  })

  test("ignores another order's writes", async () => {
    const { waiter } = await openRestaurant()
    const { orderId } = await sendItem(waiter, tea)
    await waiter.goOffline()
    await addItem(waiter, tea, { at: otherTable })

    await expect(waiter.services.orders.waitUntilSynced(orderId)).resolves.toBeUndefined()
  })

  test("without an order id, rejects while the offline device has any queued write", async () => {
    const { waiter } = await openRestaurant()
    await waiter.goOffline()
    await addItem(waiter, tea)

    await expect(waiter.services.orders.waitUntilSynced()).rejects.toMatchObject({
      code: "offline",
    })
  })
})
