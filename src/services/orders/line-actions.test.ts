import { MAX_NOTE_LENGTH } from "@/lib/limits"
import { buildOptionGroup } from "@test/factories"
import {
  addItem,
  advanceTime,
  dosa,
  getOrderView,
  openRestaurant,
  reconnect,
  sendItem,
  table,
  tea,
} from "@test/restaurant"

test("a tap shows before storage or the server has answered", async () => {
  const { waiter } = await openRestaurant()

  void waiter.services.orders.addItem({ orderId: "new", tableId: table.id }, { menuItemId: tea.id })

  expect(getOrderView(waiter, "new")?.lines).toMatchObject([{ name: "Tea", state: "unsent" }])
})

test("the same item with another note is a separate line", async () => {
  const { waiter, listOrders } = await openRestaurant()

  const { orderId } = await addItem(waiter, dosa, { note: "No onion" })
  await addItem(waiter, dosa, { orderId })

  expect(listOrders()).toMatchObject([{ lines: [{ note: "No onion" }, { note: "" }] }])
})

test("a tap does not add to another device's line", async () => {
  const { waiter, addDevice } = await openRestaurant()
  const { orderId } = await addItem(await addDevice("waiter"), tea)

  await addItem(waiter, tea, { orderId })

  expect(getOrderView(waiter, orderId)?.lines).toMatchObject([{ isOwn: false }, { isOwn: true }])
})

test("two waiters who open one table share an order under either id", async () => {
  const { waiter, addDevice } = await openRestaurant()
  await waiter.goOffline()
  const first = await addItem(waiter, tea)
  const second = await addItem(await addDevice("waiter"), dosa)

  await reconnect(waiter)

  expect(getOrderView(waiter, first.orderId)).toMatchObject({ id: second.orderId, subtotal: 16000 })
})

test("an option's price is added to the item's", async () => {
  const { server, waiter } = await openRestaurant()
  const group = buildOptionGroup()
  server.publish(group, { ...dosa, optionGroupIds: [group.id] })
  await advanceTime()
  await waiter.goOffline()

  await waiter.services.orders.addItem(
    { orderId: "new", tableId: null },
    { menuItemId: dosa.id, optionIds: [group.options[1]!.id] },
  )

  expect(getOrderView(waiter, "new")?.lines).toMatchObject([{ unitPrice: 20000 }])
})

test.each([
  ["control characters", " no\x1b\n onion ", "no onion"],
  ["excess length", "🌶".repeat(MAX_NOTE_LENGTH + 1), "🌶".repeat(MAX_NOTE_LENGTH)],
])("a note is saved without %s", async (_name, note, expectedNote) => {
  const { waiter, listOrders } = await openRestaurant()

  await addItem(waiter, dosa, { note })

  expect(listOrders()[0]?.lines[0]?.note).toBe(expectedNote)
})

test("a quantity of 0 removes the line", async () => {
  const { waiter, listOrders } = await openRestaurant()
  const { orderId, lineId } = await addItem(waiter, tea)

  await waiter.services.orders.updateLine(orderId, lineId, { qty: 0 })
  await advanceTime()

  expect(listOrders()).toMatchObject([{ lines: [] }])
})

test("repeating a sent line adds an unsent copy", async () => {
  const { waiter } = await openRestaurant()
  const { orderId, lineId } = await sendItem(waiter, tea, { qty: 2, note: "No sugar" })

  await waiter.services.orders.repeatLine(orderId, lineId)

  const expectedLine = { state: "unsent", qty: 2, note: "No sugar" }
  expect(getOrderView(waiter, orderId)?.lines[1]).toMatchObject(expectedLine)
})

test("a sold-out item cannot be added", async () => {
  const { server, waiter } = await openRestaurant()
  server.publish({ ...tea, available: false })
  await advanceTime()

  await expect(addItem(waiter, tea)).rejects.toMatchObject({ code: "item_unavailable" })
})

test("a settled order takes no more items", async () => {
  const { waiter, setOrderStatus } = await openRestaurant()
  const { orderId } = await sendItem(waiter, tea)
  setOrderStatus(orderId, "settled")
  await advanceTime()

  await expect(addItem(waiter, tea, { orderId })).rejects.toMatchObject({ code: "order_closed" })
})

test("a queued line cannot be edited", async () => {
  const { waiter } = await openRestaurant()
  await waiter.goOffline()
  const { orderId, lineId } = await sendItem(waiter, tea)

  const update = waiter.services.orders.updateLine(orderId, lineId, { qty: 2 })

  await expect(update).rejects.toMatchObject({ code: "line_already_sent" })
})

test("another device's line cannot be edited offline", async () => {
  const { waiter, addDevice } = await openRestaurant()
  const { orderId, lineId } = await addItem(await addDevice("waiter"), tea)
  await waiter.goOffline()

  const removal = waiter.services.orders.removeLine(orderId, lineId)

  await expect(removal).rejects.toMatchObject({ code: "offline" })
})
