import { buildKot } from "@test/factories"
import {
  addItem,
  advanceTime,
  listQueuedWrites,
  openRestaurant,
  SAVE_LINE_ROUTE,
  sendItem,
  tea,
} from "@test/restaurant"

test("repeated taps on one line become one write", async () => {
  const { waiter } = await openRestaurant()
  await waiter.goOffline()

  const { orderId } = await addItem(waiter, tea)
  await addItem(waiter, tea, { orderId })
  await addItem(waiter, tea, { orderId })

  expect(listQueuedWrites(waiter)).toMatchObject([{ kind: "createOrder" }, { line: { qty: 3 } }])
})

test("a transmitted write is not changed by a later tap", async () => {
  const { server, waiter } = await openRestaurant()
  waiter.link.failNextRequests(SAVE_LINE_ROUTE, "loseResponse")
  const { orderId } = await addItem(waiter, tea)

  await addItem(waiter, tea, { orderId })
  await advanceTime(2_000)

  expect(server.listRequests(SAVE_LINE_ROUTE).map(({ body }) => body.qty)).toEqual([1, 1, 2])
})

test("a KOT replaces the untransmitted writes of its lines", async () => {
  const { waiter } = await openRestaurant()
  await waiter.goOffline()

  await sendItem(waiter, tea)

  expect(listQueuedWrites(waiter)).toMatchObject([{ kind: "createOrder" }, { kind: "sendKot" }])
})

test("only the last status of a card is sent", async () => {
  const { server, addDevice } = await openRestaurant()
  const kot = server.publish(buildKot())
  const kitchen = await addDevice("kitchen")
  await kitchen.goOffline()

  await kitchen.services.orders.setKotStatus(kot.id, "preparing")
  await kitchen.services.orders.setKotStatus(kot.id, "ready")

  expect(listQueuedWrites(kitchen)).toMatchObject([{ status: "ready" }])
})
