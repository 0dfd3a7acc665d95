import { createApiError } from "@test/event-server"
import { buildKot } from "@test/factories"
import {
  addItem,
  advanceTime,
  dosa,
  getOrderView,
  openRestaurant,
  otherTable,
  reconnect,
  SAVE_LINE_ROUTE,
  SEND_KOT_ROUTE,
  sendItem,
  sendKot,
  tea,
  switchToMobileData,
} from "@test/restaurant"

test("an offline KOT is numbered after one that was sent online meanwhile", async () => {
  const { server, waiter, addDevice } = await openRestaurant()
  server.publish(buildKot({ number: 176 }))
  await waiter.goOffline()
  const offline = await sendItem(waiter, tea)
  const online = await sendItem(await addDevice("waiter"), dosa, { at: otherTable })

  await reconnect(waiter)

  const { kotViews } = waiter.getState()
  expect([kotViews[online.kotId]?.number, kotViews[offline.kotId]?.number]).toEqual([177, 178])
})

test("five writes, interrupted after two by a restart, arrive once each and in order", async () => {
  const { server, waiter } = await openRestaurant()
  await waiter.goOffline()
  await sendItem(waiter, tea, { note: "first" })
  const { orderId } = await addItem(waiter, dosa, { held: true })
  await sendItem(waiter, tea, { orderId, note: "last" })
  waiter.link.failNextRequests("POST /orders", "deliver", "loseRequest")
  await reconnect(waiter)
  expect(waiter.getState().pendingWrites).toHaveLength(3)

  await waiter.restart()
  await advanceTime()

  const writes = server.requests.filter(({ route }) => route.includes("/orders"))
  expect(writes).toMatchObject([
    { route: "POST /orders" },
    { body: { lines: [{ note: "first" }] } },
    { route: "POST /orders" },
    { route: SAVE_LINE_ROUTE },
    { body: { lines: [{ note: "last" }] } },
  ])
})

test("a request is repeated unchanged after a restart on another network", async () => {
  const { server, waiter } = await openRestaurant()
  waiter.link.failNextRequests(SEND_KOT_ROUTE, "loseResponse")
  await sendItem(waiter, tea)
  await waiter.goOffline()
  await switchToMobileData(waiter)

  await waiter.restart()
  await reconnect(waiter)

  const [first, second] = server.listRequests(SEND_KOT_ROUTE)
  expect(second).toEqual(first)
})

test.each([
  [429, "rate_limited"],
  [503, "service_unavailable"],
] as const)("status %i is retried without limit", async (status, code) => {
  const { waiter, listKots } = await openRestaurant()
  waiter.link.failNextRequests(SEND_KOT_ROUTE, ...Array(10).fill(createApiError(status, code)))

  await sendItem(waiter, tea)
  await advanceTime(10 * 30_000)

  expect(listKots()).toHaveLength(1)
})

test.each([
  { failureCount: 5, rejectedCount: 0 },
  { failureCount: 6, rejectedCount: 1 },
])("$failureCount internal errors reject $rejectedCount writes", async (expected) => {
  const { waiter } = await openRestaurant()
  const errors = Array(expected.failureCount).fill(createApiError(500, "internal_error"))
  waiter.link.failNextRequests(SEND_KOT_ROUTE, ...errors)

  await sendItem(waiter, tea)
  await advanceTime(5 * 30_000)

  expect(waiter.getState().pendingWrites).toEqual([])
  expect(waiter.getState().rejectedWrites).toHaveLength(expected.rejectedCount)
})

test("a reconnect ends the backoff", async () => {
  const { waiter, listKots } = await openRestaurant()
  waiter.link.failNextRequests(SEND_KOT_ROUTE, "loseRequest")
  await sendItem(waiter, tea)

  await reconnect(waiter)

  expect(listKots()).toHaveLength(1)
})

test("a sent line never shows as unsent while its event is missing", async () => {
  const { waiter } = await openRestaurant()
  const { orderId } = await addItem(waiter, tea)
  waiter.link.isSocketSilent = true
  const states = new Set<string | undefined>()
  waiter.services.outletStore.subscribe(() =>
    states.add(getOrderView(waiter, orderId)?.lines[0]?.state),
  )

  await sendKot(waiter, orderId)
  await advanceTime(1_000)

  expect([...states]).toEqual(["queued", "sent"])
})

test("a table can be reopened after this device's own queued cancellation", async () => {
  const { waiter, listOrders } = await openRestaurant()
  const { orderId } = await addItem(waiter, dosa)
  await waiter.goOffline()
  await waiter.services.orders.cancelOrder(orderId)
  await sendItem(waiter, tea)

  await reconnect(waiter)

  expect(listOrders()).toMatchObject([
    { status: "cancelled" },
    { status: "open", lines: [{ nameSnapshot: "Tea" }] },
  ])
})

test("two quick edits of another device's line do not conflict with each other", async () => {
  const { waiter, addDevice, listOrders } = await openRestaurant()
  const { orderId, lineId } = await addItem(await addDevice("waiter"), tea)

  await Promise.all(
    [2, 3].map((qty) => waiter.services.orders.updateLine(orderId, lineId, { qty })),
  )
  await advanceTime()

  expect(listOrders()).toMatchObject([{ lines: [{ qty: 3 }] }])
})

test("a rejected write blocks only its own order", async () => {
  const { waiter, listKots } = await openRestaurant()
  waiter.link.failNextRequests(SEND_KOT_ROUTE, createApiError(422, "limit_exceeded"))
  const { orderId } = await sendItem(waiter, tea)

  await sendItem(waiter, dosa, { orderId })
  await sendItem(waiter, dosa, { at: otherTable })

  expect(listKots()).toMatchObject([{ tableLabel: "T2" }])
})
