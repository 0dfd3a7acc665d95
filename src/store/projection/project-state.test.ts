import { buildKot, buildOrder, buildOrderLine } from "@test/factories"
import {
  addItem,
  advanceTime,
  dosa,
  getOrderView,
  openRestaurant,
  otherTable,
  sendItem,
  table,
  tea,
} from "@test/restaurant"

describe("object identity", () => {
  test("a tap leaves the order's other lines unchanged", async () => {
    const { waiter } = await openRestaurant()
    const { orderId } = await addItem(waiter, tea)
    const teaLine = getOrderView(waiter, orderId)?.lines[0]

    await addItem(waiter, dosa, { orderId })

    expect(getOrderView(waiter, orderId)?.lines[0]).toBe(teaLine)
  })

  test("a tap leaves other tables and the cards unchanged", async () => {
    const { waiter } = await openRestaurant()
    await sendItem(waiter, tea, { at: otherTable })
    const { tableViews, kotViews } = waiter.getState()

    await addItem(waiter, dosa)

    expect(waiter.getState().tableViews[otherTable.id]).toBe(tableViews[otherTable.id])
    expect(waiter.getState().kotViews).toBe(kotViews)
  })

  test("an event leaves other cards unchanged", async () => {
    const { server, waiter } = await openRestaurant()
    const { kotId } = await sendItem(waiter, tea)
    const card = waiter.getState().kotViews[kotId]

    server.publish(buildKot())
    await advanceTime()

    expect(waiter.getState().kotViews[kotId]).toBe(card)
  })
})

describe("a table", () => {
  test("is occupied by a queued KOT", async () => {
    const { waiter } = await openRestaurant()
    await waiter.goOffline()

    await sendItem(waiter, dosa, { qty: 2 })

    const expectedView = { state: "occupied", subtotal: 24000, hasQueuedKot: true }
    expect(waiter.getState().tableViews[table.id]).toMatchObject(expectedView)
  })

  test("is free when the removal of its last line is queued", async () => {
    const { waiter } = await openRestaurant()
    const { orderId, lineId } = await addItem(waiter, tea)
    await waiter.goOffline()

    await waiter.services.orders.removeLine(orderId, lineId)

    expect(waiter.getState().tableViews[table.id]?.state).toBe("free")
  })

  test("is occupied again when a line is queued for its billed order", async () => {
    const { waiter, setOrderStatus } = await openRestaurant()
    const { orderId } = await sendItem(waiter, tea)
    setOrderStatus(orderId, "billed")
    await advanceTime()
    await waiter.goOffline()

    await addItem(waiter, dosa, { orderId })

    expect(waiter.getState().tableViews[table.id]?.state).toBe("occupied")
  })

  test.each([
    ["open", "occupied"],
    ["billed", "billed"],
  ] as const)("with a billed order and a split part that is %s is %s", async (status, expected) => {
    const { server, waiter } = await openRestaurant()
    const order = buildOrder({ tableId: table.id, status: "billed", lines: [buildOrderLine()] })
    const part = { ...order, id: "part", parentOrderId: order.id, status }

    server.publish(order, part)
    await advanceTime()

    expect(waiter.getState().tableViews[table.id]?.state).toBe(expected)
  })
})

test("a queued order on an occupied table is shown as part of that table's order", async () => {
  const { waiter } = await openRestaurant()
  const first = await addItem(waiter, tea)
  await waiter.goOffline()

  const second = await addItem(waiter, dosa)

  expect(getOrderView(waiter, second.orderId)).toMatchObject({ id: first.orderId, subtotal: 16000 })
})
