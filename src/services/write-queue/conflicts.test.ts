import { selectRejections } from "@/store/rejections"
import type { EventServer } from "@test/event-server"
import { buildOrder } from "@test/factories"
import {
  addItem,
  advanceTime,
  dosa,
  openRestaurant,
  otherTable,
  reconnect,
  SAVE_LINE_ROUTE,
  SEND_KOT_ROUTE,
  sendItem,
  sendKot,
  spyOnEvent,
  table,
  tea,
  switchToMobileData,
} from "@test/restaurant"

function moveLineToOtherTable(server: EventServer, orderId: string, lineId: string): void {
  const order = server.records.orders[orderId]!
  server.publish(
    { ...order, lines: order.lines.filter((line) => line.id !== lineId) },
    buildOrder({ tableId: otherTable.id, lines: order.lines.filter((line) => line.id === lineId) }),
  )
}

describe("a queued KOT that arrives late", () => {
  test("is rejected, and not added to the next party, if its order was settled", async () => {
    const { waiter, addDevice, setOrderStatus } = await openRestaurant()
    const { orderId } = await sendItem(waiter, dosa)
    await waiter.goOffline()
    await sendItem(waiter, tea, { orderId })
    setOrderStatus(orderId, "settled")
    await addItem(await addDevice("waiter"), dosa)

    await reconnect(waiter)

    const { rejectedWrites, tableViews } = waiter.getState()
    expect(rejectedWrites).toMatchObject([{ rejectionCode: "order_closed" }])
    expect(tableViews[table.id]?.orders).toMatchObject([{ lines: [{ name: "Masala Dosa" }] }])
  })

  test("does not join a party that sat down after an unseen one left", async () => {
    const { waiter, addDevice, setOrderStatus } = await openRestaurant()
    const otherWaiter = await addDevice("waiter")
    await waiter.goOffline()
    await sendItem(waiter, tea)
    setOrderStatus((await sendItem(otherWaiter, dosa)).orderId, "settled")
    await advanceTime()
    await addItem(otherWaiter, dosa)

    await reconnect(waiter)

    const { orders } = waiter.getState().tableViews[table.id]!
    expect(orders).toMatchObject([{ lines: [{ name: "Masala Dosa" }] }])
  })

  test("does not void a bill", async () => {
    const { waiter, setOrderStatus, listOrders } = await openRestaurant()
    const { orderId } = await sendItem(waiter, dosa)
    await waiter.goOffline()
    await sendItem(waiter, tea, { orderId })
    setOrderStatus(orderId, "billed")

    await reconnect(waiter)

    expect(listOrders()).toMatchObject([{ status: "billed" }])
  })

  test("emits writeRejected", async () => {
    const { server, waiter } = await openRestaurant()
    const onWriteRejected = spyOnEvent(waiter, "writeRejected")
    await waiter.goOffline()
    await sendItem(waiter, tea)
    server.publish({ ...table, deleted: true })

    await reconnect(waiter)

    expect(onWriteRejected.mock.calls).toMatchObject([[{ rejectionCode: "table_deleted" }]])
  })
})

test("a refused order whose lines were all removed needs no attention", async () => {
  const { server, waiter } = await openRestaurant()
  await waiter.goOffline()
  const { orderId, lineId } = await addItem(waiter, tea)
  await waiter.services.orders.removeLine(orderId, lineId)
  server.publish({ ...table, deleted: true })

  await reconnect(waiter)

  expect(waiter.getState()).toMatchObject({ pendingWrites: [], rejectedWrites: [] })
})

describe("a party seated after a cancellation that the server refuses", () => {
  async function replaceBilledParty() {
    const { waiter, setOrderStatus } = await openRestaurant()
    const { orderId, lineId } = await sendItem(waiter, dosa)
    await waiter.goOffline()
    await waiter.services.orders.cancelLine(orderId, lineId, { qty: 1, reason: "Guest left" })
    await waiter.services.orders.cancelOrder(orderId)
    await sendItem(waiter, tea)
    setOrderStatus(orderId, "billed")
    await reconnect(waiter)
    return waiter.getState()
  }

  test("keeps its KOT", async () => {
    const { rejectedWrites } = await replaceBilledParty()

    expect(rejectedWrites.map((entry) => entry.write.kind)).toContain("sendKot")
  })

  test("needs a decision of its own", async () => {
    const rejections = selectRejections(await replaceBilledParty())

    const refusedKinds = rejections.map(({ refusedEntry }) => refusedEntry.write.kind)
    expect(refusedKinds).toEqual(["cancelLine", "createOrder"])
  })
})

describe("an item that has sold out", () => {
  test("is accepted in a KOT that was sent offline", async () => {
    const { server, waiter, listKots } = await openRestaurant()
    await waiter.goOffline()
    await sendItem(waiter, tea)
    server.publish({ ...tea, available: false })

    await reconnect(waiter)

    expect(listKots()).toHaveLength(1)
  })

  test.each([SAVE_LINE_ROUTE, SEND_KOT_ROUTE] as const)(
    "is accepted in a KOT that printed after %s timed out",
    async (route) => {
      const { server, waiter, listKots } = await openRestaurant()
      waiter.link.failNextRequests(route, "loseRequest")
      await sendItem(waiter, tea)
      server.publish({ ...tea, available: false })

      await advanceTime(2_000)

      expect(listKots()).toMatchObject([{ printStatus: "printed" }])
    },
  )

  test("is rejected from an online KOT while the other lines are sent", async () => {
    const { server, waiter, listKots } = await openRestaurant()
    const { orderId } = await addItem(waiter, tea)
    server.publish({ ...tea, available: false })

    const { kotId } = await sendItem(waiter, dosa, { orderId })

    expect(listKots()).toMatchObject([{ id: kotId, lines: [{ name: "Masala Dosa" }] }])
    expect(waiter.getState().rejectedWrites).toMatchObject([
      { write: { lines: [{ name: "Tea" }] } },
    ])
  })
})

describe("a line that another device has sent meanwhile", () => {
  async function sendFromBothDevices({ qty = 1, canPrint = false }) {
    const restaurant = await openRestaurant()
    const { waiter, addDevice } = restaurant
    const { orderId, lineId } = await addItem(waiter, tea)
    if (!canPrint) await switchToMobileData(waiter)
    await waiter.goOffline()
    await waiter.services.orders.updateLine(orderId, lineId, { qty })
    await sendItem(waiter, dosa, { orderId })
    await sendKot(await addDevice("waiter"), orderId)
    await reconnect(waiter)
    return restaurant
  }

  test("is left out of the resubmitted KOT", async () => {
    const { listKots } = await sendFromBothDevices({})

    expect(listKots()).toMatchObject([
      { lines: [{ name: "Tea" }] },
      { lines: [{ name: "Masala Dosa" }] },
    ])
  })

  test("needs no attention if it was sent unchanged", async () => {
    const { waiter } = await sendFromBothDevices({})

    expect(waiter.getState().rejectedWrites).toEqual([])
  })

  test("needs attention if its quantity differs", async () => {
    const { waiter } = await sendFromBothDevices({ qty: 3 })

    expect(waiter.getState().rejectedWrites).toMatchObject([{ write: { lines: [{ qty: 3 }] } }])
  })

  test("needs attention if this device printed it too", async () => {
    const { waiter } = await sendFromBothDevices({ canPrint: true })

    expect(waiter.getState().rejectedWrites).toMatchObject([{ rejectionCode: "line_already_sent" }])
  })
})

describe("a line that has moved to another table", () => {
  test("is sent in a KOT for that table", async () => {
    const { server, waiter, listKots } = await openRestaurant()
    const { orderId, lineId } = await addItem(waiter, tea)
    await waiter.goOffline()
    await sendItem(waiter, dosa, { orderId })
    moveLineToOtherTable(server, orderId, lineId)

    await reconnect(waiter)

    expect(listKots()).toMatchObject([
      { tableLabel: "T1", lines: [{ name: "Masala Dosa" }] },
      { tableLabel: "T2", lines: [{ name: "Tea" }] },
    ])
  })

  test("is cancelled there", async () => {
    const { server, waiter, listKots } = await openRestaurant()
    const { orderId, lineId } = await sendItem(waiter, tea)
    await waiter.goOffline()
    await waiter.services.orders.cancelLine(orderId, lineId, { qty: 1, reason: "Guest left" })
    moveLineToOtherTable(server, orderId, lineId)

    await reconnect(waiter)

    expect(listKots()[1]).toMatchObject({ kind: "cancel", tableLabel: "T2" })
  })
})

test("a line that two devices cancel needs no attention", async () => {
  const { waiter, addDevice } = await openRestaurant()
  const { orderId, lineId } = await sendItem(waiter, tea)
  await waiter.goOffline()
  for (const device of [waiter, await addDevice("counter")]) {
    await device.services.orders.cancelLine(orderId, lineId, { qty: 1, reason: "Guest left" })
  }
  await advanceTime()

  await reconnect(waiter)

  expect(waiter.getState()).toMatchObject({ pendingWrites: [], rejectedWrites: [] })
})
