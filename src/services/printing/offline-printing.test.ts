import { DEFAULT_OPTIONS } from "@/services/options"
import { getPrintState } from "@/store/print-state"
import { createApiError } from "@test/event-server"
import { buildPrinter, buildStation } from "@test/factories"
import {
  addItem,
  advanceTime,
  dosa,
  drinks,
  MARKED_TICKET,
  openRestaurant,
  reconnect,
  SEND_KOT_ROUTE,
  sendItem,
  sendKot,
  spyOnEvent,
  switchToMobileData,
  tea,
  UNMARKED_TICKET,
} from "@test/restaurant"

describe("with the server unreachable", () => {
  test("a KOT prints at once, with its short id and no number", async () => {
    const { waiter, printer } = await openRestaurant()
    await waiter.goOffline()

    const { kotId } = await sendItem(waiter, tea)

    const shortId = kotId.slice(0, 4).toUpperCase()
    expect(printer.tickets).toEqual([expect.stringMatching(`KOT \\(offline\\) +#${shortId}`)])
  })

  test("a KOT that has printed does not print again on sync", async () => {
    const { waiter, printer, addDevice, listKots } = await openRestaurant()
    await addDevice("counter")
    await waiter.goOffline()
    await sendItem(waiter, tea)

    await reconnect(waiter)
    await advanceTime(60_000)

    expect(listKots()).toMatchObject([{ printStatus: "printed" }])
    expect(printer.tickets).toEqual([UNMARKED_TICKET])
  })

  test("a cancel KOT prints at once and not again on sync", async () => {
    const { waiter, printer } = await openRestaurant()
    const { orderId, lineId } = await sendItem(waiter, tea)
    await waiter.goOffline()

    await waiter.services.orders.cancelLine(orderId, lineId, { qty: 1, reason: "Guest left" })
    await advanceTime()
    expect(printer.tickets[1]).toMatch(/CANCEL[^]*Guest left/)

    await reconnect(waiter)
    expect(printer.tickets).toHaveLength(2)
  })

  test("each station's KOT prints at its own printer", async () => {
    const { server, waiter, printer, getPrinter } = await openRestaurant()
    const bar = buildStation({ name: "Bar" })
    const barPrinter = buildPrinter({ port: 9101, stationId: bar.id })
    server.publish(bar, barPrinter, { ...drinks, stationId: bar.id })
    await advanceTime()
    await waiter.goOffline()

    const { orderId } = await addItem(waiter, dosa)
    await sendItem(waiter, tea, { orderId })

    const listItems = (ticket: string) => ticket.match(/1 x .*/g)
    expect(printer.tickets.map(listItems)).toEqual([["1 x Masala Dosa"]])
    expect(getPrinter(barPrinter).tickets.map(listItems)).toEqual([["1 x Tea"]])
  })

  test("a line that another device could also send is marked", async () => {
    const { waiter, printer } = await openRestaurant()
    const { orderId } = await addItem(waiter, tea)
    await waiter.goOffline()

    await sendKot(waiter, orderId)

    expect(printer.tickets).toEqual([MARKED_TICKET])
  })

  test("a device off the local network prints once it joins it", async () => {
    const { waiter, printer } = await openRestaurant()
    await waiter.goOffline()
    await switchToMobileData(waiter)
    await sendItem(waiter, tea)
    expect(printer.tickets).toEqual([])

    waiter.adapters.networkMonitor.setNetworkState({ isOnLocalNetwork: true })
    await advanceTime(DEFAULT_OPTIONS.printScanIntervalMs)

    expect(printer.tickets).toEqual([UNMARKED_TICKET])
  })

  test("a failed print is retried until it prints", async () => {
    const { waiter, printer } = await openRestaurant()
    await waiter.goOffline()
    printer.status = "paperOut"
    await sendItem(waiter, tea)

    printer.status = "ready"
    await advanceTime(60_000)

    expect(printer.tickets).toEqual([UNMARKED_TICKET])
  })

  test("repeated failures emit printFailed once", async () => {
    const { waiter, printer } = await openRestaurant()
    const onPrintFailed = spyOnEvent(waiter, "printFailed")
    await waiter.goOffline()
    printer.status = "coverOpen"

    await sendItem(waiter, tea)
    await advanceTime(60_000)

    expect(onPrintFailed.mock.calls).toMatchObject([[{ printerStatus: "coverOpen" }]])
  })

  test("an uncertain print is not retried automatically", async () => {
    const { waiter, printer } = await openRestaurant()
    await waiter.goOffline()
    printer.status = "interrupted"

    await sendItem(waiter, tea)
    await advanceTime(60_000)

    expect(printer.tickets).toHaveLength(1)
  })

  test("a KOT that could not print does so after sync", async () => {
    const { waiter, printer } = await openRestaurant()
    await waiter.goOffline()
    printer.status = "unreachable"
    await sendItem(waiter, tea)

    printer.status = "ready"
    await reconnect(waiter)

    expect(printer.tickets).toEqual([expect.stringContaining("KOT 1")])
  })

  test("a KOT is not transmitted until its print attempt ends", async () => {
    const { server, waiter, printer } = await openRestaurant()
    await waiter.goOffline()
    printer.delayMs = 3_000
    await sendItem(waiter, tea)

    await reconnect(waiter)
    expect(server.listRequests(SEND_KOT_ROUTE)).toEqual([])

    await advanceTime(3_000)
    expect(server.listRequests(SEND_KOT_ROUTE)).toMatchObject([
      { body: { offlinePrintResults: [{ outcome: "printed" }] } },
    ])
  })

  test("a ticket whose attempt could not be stored is marked", async () => {
    const { waiter, printer } = await openRestaurant()
    await waiter.goOffline()
    waiter.adapters.keyValueStorage.maxLength = 0

    await sendItem(waiter, tea)

    expect(printer.tickets).toEqual([MARKED_TICKET])
  })
})

test("a KOT that was sent out of Wi-Fi range prints with its number on rejoining", async () => {
  const { waiter, printer } = await openRestaurant()
  await switchToMobileData(waiter)
  await waiter.goOffline()
  await sendItem(waiter, tea)

  waiter.link.isConnected = true
  waiter.adapters.networkMonitor.setNetworkState({ isOnLocalNetwork: true })
  await advanceTime()

  expect(printer.tickets).toEqual([expect.stringContaining("KOT 1")])
})

describe("after a force-quit", () => {
  test("a printed KOT does not print again", async () => {
    const { waiter, printer } = await openRestaurant()
    await waiter.goOffline()
    await sendItem(waiter, tea)

    await waiter.restart()
    await advanceTime(60_000)

    expect(printer.tickets).toHaveLength(1)
  })

  test("an interrupted attempt shows as failed instead of printing again", async () => {
    const { waiter, printer } = await openRestaurant()
    await waiter.goOffline()
    printer.delayMs = 3_000
    const { kotId } = await sendItem(waiter, tea)

    await waiter.restart()
    await advanceTime(30_000)

    expect(printer.tickets).toHaveLength(1)
    expect(getPrintState(waiter.getState().kotViews[kotId]!, Date.now())).toBe("failed")
  })
})

describe("when a request gets no answer", () => {
  test("a lost KOT request prints one marked ticket", async () => {
    const { waiter, printer, listKots } = await openRestaurant()
    waiter.link.failNextRequests(SEND_KOT_ROUTE, "loseRequest")

    await sendItem(waiter, tea)
    await advanceTime(60_000)

    expect(printer.tickets).toEqual([MARKED_TICKET])
    expect(listKots()).toMatchObject([{ printStatus: "printed" }])
  })

  test("a KOT whose event arrives without its response prints one unmarked ticket", async () => {
    const { waiter, printer } = await openRestaurant()
    waiter.link.failNextRequests(SEND_KOT_ROUTE, "loseResponse")

    await sendItem(waiter, tea)
    await advanceTime(60_000)

    expect(printer.tickets).toEqual([UNMARKED_TICKET])
  })

  test("a KOT behind a stalled write prints unmarked", async () => {
    const { waiter, printer } = await openRestaurant()
    waiter.link.failNextRequests("POST /orders", createApiError(503, "service_unavailable"))

    await sendItem(waiter, tea)

    expect(printer.tickets).toEqual([UNMARKED_TICKET])
  })
})
