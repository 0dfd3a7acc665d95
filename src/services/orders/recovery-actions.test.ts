import { selectRejections } from "@/store/rejections"
import type { Device } from "@test/device"
import {
  addItem,
  advanceTime,
  dosa,
  openRestaurant,
  otherTable,
  reconnect,
  SEND_KOT_ROUTE,
  sendItem,
  sendKot,
  table,
  tea,
  switchToMobileData,
} from "@test/restaurant"

const getRejectionId = (device: Device) => selectRejections(device.getState())[0]!.id

/** The waiter sends a tea offline while the counter bills or settles the order. */
async function rejectLateKot(status: "billed" | "settled", { canPrint = true } = {}) {
  const restaurant = await openRestaurant()
  const { waiter, printer, setOrderStatus } = restaurant
  const { orderId } = await sendItem(waiter, dosa)
  if (!canPrint) await switchToMobileData(waiter)
  await waiter.goOffline()
  const { kotId } = await sendItem(waiter, tea, { orderId })
  setOrderStatus(orderId, status)
  await reconnect(waiter)
  printer.tickets = []
  const { recovery } = waiter.services
  return { ...restaurant, recovery, orderId, kotId, rejectionId: getRejectionId(waiter) }
}

test("a rejection survives a force-quit", async () => {
  const { waiter, rejectionId } = await rejectLateKot("settled")

  await waiter.restart()

  expect(getRejectionId(waiter)).toBe(rejectionId)
})

test("a retry adds the KOT to the billed order", async () => {
  const { recovery, rejectionId, orderId, kotId, listKots } = await rejectLateKot("billed")

  await recovery.retryRejection(rejectionId)
  await advanceTime()

  expect(listKots()[1]).toMatchObject({ id: kotId, orderId })
})

describe("sending as a new order", () => {
  test("keeps the KOT's id at the chosen table", async () => {
    const { recovery, rejectionId, kotId, listKots } = await rejectLateKot("settled")

    await recovery.sendAsNewOrder(rejectionId, otherTable.id)
    await advanceTime()

    expect(listKots()[1]).toMatchObject({ id: kotId, tableLabel: "T2" })
  })

  test("creates a takeaway without a table", async () => {
    const { recovery, rejectionId, listOrders } = await rejectLateKot("settled")

    await recovery.sendAsNewOrder(rejectionId, null)
    await advanceTime()

    expect(listOrders()[1]).toMatchObject({ type: "takeaway", lines: [{ nameSnapshot: "Tea" }] })
  })

  test("does not print a ticket that the kitchen already has", async () => {
    const { recovery, rejectionId, printer } = await rejectLateKot("settled")

    await recovery.sendAsNewOrder(rejectionId, table.id)
    await advanceTime(60_000)

    expect(printer.tickets).toEqual([])
  })

  test("includes the order's later writes", async () => {
    const { server, waiter, listKots } = await openRestaurant()
    await waiter.goOffline()
    const { orderId, lineId } = await sendItem(waiter, tea, { qty: 3 })
    await waiter.services.orders.cancelLine(orderId, lineId, { qty: 1, reason: "Too many" })
    server.publish({ ...table, deleted: true })
    await reconnect(waiter)

    await waiter.services.recovery.sendAsNewOrder(getRejectionId(waiter), otherTable.id)
    await advanceTime()

    expect(listKots()).toMatchObject([{ kind: "new" }, { kind: "cancel", tableLabel: "T2" }])
  })

  test("leaves the cancellation of a settled line in Needs attention", async () => {
    const { waiter, setOrderStatus } = await openRestaurant()
    const { orderId, lineId } = await sendItem(waiter, dosa)
    await waiter.goOffline()
    await sendItem(waiter, tea, { orderId })
    await waiter.services.orders.cancelLine(orderId, lineId, { qty: 1, reason: "Too slow" })
    setOrderStatus(orderId, "settled")
    await reconnect(waiter)

    await waiter.services.recovery.sendAsNewOrder(getRejectionId(waiter), otherTable.id)
    await advanceTime()

    expect(waiter.getState().rejectedWrites).toMatchObject([{ write: { kind: "cancelLine" } }])
  })

  test("sends a line that was left unsent in a cancelled order", async () => {
    const { waiter, setOrderStatus, listKots } = await openRestaurant()
    const { orderId } = await addItem(waiter, tea)
    await waiter.goOffline()
    await sendKot(waiter, orderId)
    setOrderStatus(orderId, "cancelled")
    await reconnect(waiter)

    await waiter.services.recovery.sendAsNewOrder(getRejectionId(waiter), table.id)
    await advanceTime()

    expect(listKots()).toMatchObject([{ lines: [{ name: "Tea" }] }])
  })

  test("sends that line once when two devices recover it", async () => {
    const { waiter, addDevice, setOrderStatus, listKots } = await openRestaurant()
    const counter = await addDevice("counter")
    const { orderId } = await addItem(waiter, tea)
    await waiter.goOffline()
    await sendKot(waiter, orderId)
    counter.link.failNextRequests(SEND_KOT_ROUTE, "loseRequest")
    await sendKot(counter, orderId)
    setOrderStatus(orderId, "cancelled")
    await reconnect(waiter)
    await advanceTime(60_000)

    for (const device of [waiter, counter]) {
      await device.services.recovery.sendAsNewOrder(getRejectionId(device), null)
      await advanceTime()
    }

    expect(listKots()).toHaveLength(1)
  })
})

describe("discarding", () => {
  test("removes the write", async () => {
    const { waiter, recovery, rejectionId } = await rejectLateKot("settled")

    await recovery.discardRejection(rejectionId)

    expect(waiter.getState()).toMatchObject({ pendingWrites: [], rejectedWrites: [] })
  })

  test("prints a cancel ticket for a KOT that has printed", async () => {
    const { recovery, rejectionId, printer } = await rejectLateKot("settled")

    await recovery.discardRejection(rejectionId)

    expect(printer.tickets).toEqual([expect.stringMatching(/CANCEL[^]*1 x Tea/)])
  })

  test("prints nothing for a KOT that never printed", async () => {
    const { recovery, rejectionId, printer } = await rejectLateKot("settled", { canPrint: false })

    await recovery.discardRejection(rejectionId)

    expect(printer.tickets).toEqual([])
  })

  test("reports a cancel ticket that did not print", async () => {
    const { recovery, rejectionId, printer } = await rejectLateKot("settled")
    printer.status = "unreachable"

    expect(await recovery.discardRejection(rejectionId)).toEqual({ isKitchenInformed: false })
  })

  test("removes a sold-out line and releases the order's later writes", async () => {
    const { server, waiter, listOrders } = await openRestaurant()
    const { orderId } = await addItem(waiter, tea)
    server.publish({ ...tea, available: false })
    await sendKot(waiter, orderId)
    await sendItem(waiter, dosa, { orderId })

    await waiter.services.recovery.discardRejection(getRejectionId(waiter))
    await advanceTime()

    expect(listOrders()).toMatchObject([{ lines: [{ nameSnapshot: "Masala Dosa" }] }])
  })
})
