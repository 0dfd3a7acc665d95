import { buildStation } from "@test/factories"
import {
  addItem,
  advanceTime,
  dosa,
  drinks,
  getOrderView,
  openRestaurant,
  reconnect,
  SEND_KOT_ROUTE,
  sendItem,
  sendKot,
  tea,
} from "@test/restaurant"

describe("sendKot", () => {
  test("a double tap sends one KOT", async () => {
    const { waiter, listKots } = await openRestaurant()
    const { orderId } = await addItem(waiter, tea)
    const { orders } = waiter.services

    await Promise.all([orders.sendKot(orderId), orders.sendKot(orderId)])
    await advanceTime()

    expect(listKots()).toHaveLength(1)
  })

  test("each station gets its own KOT", async () => {
    const { server, waiter, listKots } = await openRestaurant()
    const bar = buildStation({ name: "Bar" })
    server.publish(bar, { ...drinks, stationId: bar.id })
    const { orderId } = await addItem(waiter, dosa)

    await sendItem(waiter, tea, { orderId })

    expect(listKots()).toMatchObject([
      { stationId: null, lines: [{ name: "Masala Dosa" }] },
      { stationId: bar.id, lines: [{ name: "Tea" }] },
    ])
  })

  test.each([
    { includeHeld: false, kotCount: 0 },
    { includeHeld: true, kotCount: 1 },
  ])("a held line with includeHeld=$includeHeld makes $kotCount KOTs", async (expected) => {
    const { waiter } = await openRestaurant()
    const { orderId } = await addItem(waiter, tea, { held: true })

    expect(await waiter.services.orders.sendKot(orderId, expected)).toHaveLength(expected.kotCount)
  })

  test("another device's line is sent with its version", async () => {
    const { server, waiter, addDevice } = await openRestaurant()
    const { orderId } = await addItem(await addDevice("waiter"), tea)
    const expectedVersion = server.database.cursor

    await sendKot(waiter, orderId)

    expect(server.listRequests(SEND_KOT_ROUTE)[0]?.body.lines).toMatchObject([{ expectedVersion }])
  })

  test("offline, another device's line is left unsent", async () => {
    const { waiter, addDevice, listKots } = await openRestaurant()
    const { orderId } = await addItem(await addDevice("waiter"), tea)
    await waiter.goOffline()

    await sendItem(waiter, dosa, { orderId })
    await reconnect(waiter)

    expect(listKots()).toMatchObject([{ lines: [{ name: "Masala Dosa" }] }])
  })
})

describe("cancelLine", () => {
  test("the subtotal changes once while a partial cancellation syncs", async () => {
    const { waiter } = await openRestaurant()
    const { orderId, lineId } = await sendItem(waiter, tea, { qty: 3 })
    const subtotals = new Set<number | undefined>()
    waiter.services.outletStore.subscribe(() =>
      subtotals.add(getOrderView(waiter, orderId)?.subtotal),
    )

    await waiter.services.orders.cancelLine(orderId, lineId, { qty: 1, reason: "Too many" })
    await advanceTime()

    expect([...subtotals]).toEqual([8000])
  })

  test("a queued cancellation strikes the line on its card", async () => {
    const { waiter } = await openRestaurant()
    const { orderId, lineId, kotId } = await sendItem(waiter, tea, { qty: 3 })
    await waiter.goOffline()

    await waiter.services.orders.cancelLine(orderId, lineId, { qty: 1, reason: "Too many" })

    expect(waiter.getState().kotViews[kotId]?.lines).toMatchObject([{ cancelledQty: 1 }])
  })

  test.each([
    [{ qty: 1, reason: " " }, "validation_failed"],
    [{ qty: 2, reason: "Too many" }, "qty_exceeds_line"],
  ])("%j is refused as %s", async (cancellation, code) => {
    const { waiter } = await openRestaurant()
    const { orderId, lineId } = await sendItem(waiter, tea)

    const result = waiter.services.orders.cancelLine(orderId, lineId, cancellation)

    await expect(result).rejects.toMatchObject({ code })
  })
})

test("a card shows its queued status", async () => {
  const { waiter, addDevice } = await openRestaurant()
  const { kotId } = await sendItem(waiter, tea)
  const kitchen = await addDevice("kitchen")
  await kitchen.goOffline()

  await kitchen.services.orders.setKotStatus(kotId, "preparing")

  expect(kitchen.getState().kotViews[kotId]?.status).toBe("preparing")
})
