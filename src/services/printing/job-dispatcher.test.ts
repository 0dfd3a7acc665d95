import { createApiError } from "@test/event-server"
import { addPrintJobs } from "@test/event-server/print-routes"
import { buildBill, buildKot, buildPrinter, buildPrintJob } from "@test/factories"
import { createFakePrinterTransport } from "@test/fakes/printer-transport"
import {
  advanceTime,
  kitchenPrinter,
  MARKED_TICKET,
  openRestaurant,
  reconnect,
  SEND_KOT_ROUTE,
  sendItem,
  spyOnEvent,
  tea,
  UNMARKED_TICKET,
  switchToMobileData,
} from "@test/restaurant"

const CLAIM_ROUTE = "POST /kots/{kot_id}/claim-print"

function buildKotWithJob(job: Parameters<typeof buildPrintJob>[0] = {}) {
  return buildKot({ printJobs: [buildPrintJob({ printerId: kitchenPrinter.id, ...job })] })
}

function createUnreachableTransport() {
  const printerTransport = createFakePrinterTransport()
  printerTransport.getPrinter(kitchenPrinter).status = "unreachable"
  return { adapters: { printerTransport } }
}

describe("the sender", () => {
  test("prints its KOT once although fallback devices are online", async () => {
    const { waiter, printer, addDevice, listKots } = await openRestaurant()
    await addDevice("counter")
    await addDevice("kitchen")

    await sendItem(waiter, tea)
    await advanceTime(60_000)

    expect(printer.tickets).toEqual([UNMARKED_TICKET])
    expect(listKots()).toMatchObject([{ printStatus: "printed" }])
  })

  test("prints a bill that it generated with claimPrint", async () => {
    const { server, waiter, getPrinter } = await openRestaurant()
    const counterPrinter = server.publish(buildPrinter({ role: "counter", port: 9101 }))
    server.handle("POST /orders/{order_id}/bill", (request) =>
      server.publish(addPrintJobs(server.database, buildBill(), request)),
    )

    await waiter.services.directWrites.post("/orders/{order_id}/bill", {
      path: { order_id: "order" },
      body: { id: "bill", claimPrint: waiter.services.printing.canClaimPrint() },
    })
    await advanceTime()

    expect(getPrinter(counterPrinter).tickets).toEqual([expect.stringContaining("Rs.252.00")])
  })

  test("does not claim without local network permission", async () => {
    const { server, waiter } = await openRestaurant()
    waiter.adapters.printerDiscovery.checkLocalNetworkAccess.mockResolvedValue("denied")
    await reconnect(waiter)

    await sendItem(waiter, tea)

    expect(server.listRequests(SEND_KOT_ROUTE)).toMatchObject([{ body: { claimPrint: false } }])
  })

  test("prints when the renewal of its lease gets no answer", async () => {
    const { waiter, printer } = await openRestaurant()
    waiter.link.failNextRequests(CLAIM_ROUTE, "loseRequest")

    await sendItem(waiter, tea)

    expect(printer.tickets).toEqual([UNMARKED_TICKET])
  })

  test("does not print when the renewal of its lease is refused", async () => {
    const { waiter, printer } = await openRestaurant()
    waiter.link.failNextRequests(CLAIM_ROUTE, createApiError(409, "print_not_claimable"))

    await sendItem(waiter, tea)

    expect(printer.tickets).toEqual([])
  })

  test("marks a ticket whose lease expired while it waited offline", async () => {
    const { waiter, printer } = await openRestaurant()
    printer.delayMs = 40_000
    await sendItem(waiter, tea)
    await sendItem(waiter, tea)
    await waiter.goOffline()

    await advanceTime(40_000)

    expect(printer.tickets).toEqual([UNMARKED_TICKET, MARKED_TICKET])
  })

  test("marks a ticket whose lease expired while the app was suspended", async () => {
    const { waiter, printer } = await openRestaurant()
    waiter.link.failNextRequests(CLAIM_ROUTE, "delayResponse")
    await sendItem(waiter, tea)

    jest.setSystemTime(Date.now() + 60_000)
    await advanceTime(5_000)

    expect(printer.tickets).toEqual([MARKED_TICKET])
  })

  test("prints a waiting KOT that was confirmed after its socket closed", async () => {
    const { waiter, printer } = await openRestaurant({ options: { minRetryDelayMs: 5_000 } })
    printer.delayMs = 3_000
    void waiter.services.printing.printTestPage(kitchenPrinter)
    waiter.link.isSocketSilent = true
    await sendItem(waiter, tea)
    waiter.link.closeSockets()
    await advanceTime(2_000)

    waiter.link.isConnected = false
    await advanceTime(60_000)

    expect(printer.tickets.slice(1)).toEqual([UNMARKED_TICKET])
  })

  test("does not repeat an attempt after a force-quit", async () => {
    const { waiter, printer, listKots } = await openRestaurant()
    printer.delayMs = 3_000
    await sendItem(waiter, tea)

    await waiter.restart()
    await advanceTime(60_000)

    expect(printer.tickets).toHaveLength(1)
    expect(listKots()[0]?.printJobs).toMatchObject([{ status: "failed", mayHavePrinted: true }])
  })

  test("does not print again while its report is undelivered", async () => {
    const { waiter, printer } = await openRestaurant()
    const route = "POST /kots/{kot_id}/print-results"
    waiter.link.failNextRequests(route, "loseRequest", "loseRequest", "loseRequest")
    await sendItem(waiter, tea)

    await waiter.restart()
    await advanceTime(60_000)

    expect(printer.tickets).toHaveLength(1)
  })

  test("keeps syncing while a ticket is printing", async () => {
    const { waiter, printer, listKots } = await openRestaurant()
    printer.delayMs = 5_000
    await sendItem(waiter, tea)

    await sendItem(waiter, tea)

    expect(listKots()).toHaveLength(2)
  })

  test("reports a printer without paper as a failure", async () => {
    const { waiter, printer, listKots } = await openRestaurant()
    printer.status = "paperOut"

    await sendItem(waiter, tea)

    expect(listKots()).toMatchObject([{ printStatus: "failed" }])
  })

  test("emits printFailed once, however often a job is retried", async () => {
    const { waiter, printer, addDevice } = await openRestaurant()
    await addDevice("counter")
    const onPrintFailed = spyOnEvent(waiter, "printFailed")
    printer.status = "paperOut"

    await sendItem(waiter, tea)
    await advanceTime(120_000)

    expect(onPrintFailed.mock.calls).toMatchObject([[{ printerStatus: "paperOut" }]])
  })

  test("emits printFailed when no device has printed its KOT within a minute", async () => {
    const { waiter } = await openRestaurant()
    const onPrintFailed = spyOnEvent(waiter, "printFailed")
    await switchToMobileData(waiter)

    const { kotId } = await sendItem(waiter, tea)
    await advanceTime(62_000)

    expect(onPrintFailed.mock.calls).toMatchObject([[{ documentId: kotId }]])
  })
})

describe("fallback devices", () => {
  test("print one ticket at once for a sender on mobile data", async () => {
    const { waiter, printer, addDevice } = await openRestaurant()
    await addDevice("counter")
    await addDevice("kitchen")
    await switchToMobileData(waiter)

    await sendItem(waiter, tea)

    expect(printer.tickets).toEqual([UNMARKED_TICKET])
  })

  test("print at once for a sender on the wrong Wi-Fi", async () => {
    const { waiter, printer, addDevice } = await openRestaurant(createUnreachableTransport())
    await addDevice("counter")

    await sendItem(waiter, tea)

    expect(printer.tickets).toEqual([UNMARKED_TICKET])
  })

  test("do not claim a job for a printer that they cannot reach", async () => {
    const { server, addDevice } = await openRestaurant()
    await addDevice("owner", createUnreachableTransport())

    server.publish(buildKotWithJob())
    await advanceTime(60_000)

    expect(server.listRequests(CLAIM_ROUTE)).toEqual([])
  })

  test("do not include waiters", async () => {
    const { server, printer } = await openRestaurant()

    server.publish(buildKotWithJob())
    await advanceTime(60_000)

    expect(printer.tickets).toEqual([])
  })

  test("print a marked copy once another device's lease has expired", async () => {
    const { server, printer, addDevice } = await openRestaurant()
    await addDevice("counter")
    const expiresAt = new Date(Date.now() + 30_000).toISOString()
    server.publish(buildKotWithJob({ claim: { attemptId: "a", deviceId: "d", expiresAt } }))

    await advanceTime(29_000)
    expect(printer.tickets).toEqual([])

    await advanceTime(3_000)
    expect(printer.tickets).toEqual([MARKED_TICKET])
  })

  test("print once when the response to their claim is lost", async () => {
    const { server, printer, addDevice } = await openRestaurant()
    const counter = await addDevice("counter")
    counter.link.failNextRequests(CLAIM_ROUTE, "loseResponse")

    server.publish(buildKotWithJob())
    await advanceTime(60_000)

    expect(printer.tickets).toEqual([UNMARKED_TICKET])
  })

  test("print one ticket after the paper is refilled", async () => {
    const { waiter, printer, addDevice } = await openRestaurant()
    await addDevice("counter")
    printer.status = "paperOut"
    await sendItem(waiter, tea)

    printer.status = "ready"
    await advanceTime(22_000)

    expect(printer.tickets).toEqual([UNMARKED_TICKET])
  })

  test("stop retrying after ten minutes", async () => {
    const { waiter, printer, addDevice } = await openRestaurant()
    await addDevice("counter")
    printer.status = "paperOut"
    await sendItem(waiter, tea)
    await advanceTime(10 * 60_000)

    printer.status = "ready"
    await advanceTime(60_000)

    expect(printer.tickets).toEqual([])
  })

  test("do not retry an uncertain result", async () => {
    const { waiter, printer, addDevice } = await openRestaurant()
    await addDevice("counter")
    printer.status = "interrupted"

    await sendItem(waiter, tea)
    await advanceTime(120_000)

    expect(printer.tickets).toHaveLength(1)
  })
})

describe("printer queues", () => {
  test("a slow printer does not delay another", async () => {
    const { server, waiter, printer, getPrinter } = await openRestaurant()
    const secondPrinter = server.publish(buildPrinter({ port: 9101 }))
    printer.delayMs = 5_000

    await sendItem(waiter, tea)
    await sendItem(waiter, tea)

    expect(getPrinter(secondPrinter).tickets).toHaveLength(2)
  })

  test("a printer receives one job at a time", async () => {
    const { waiter, printer } = await openRestaurant()
    printer.delayMs = 5_000

    await sendItem(waiter, tea)
    await sendItem(waiter, tea)

    expect(printer.tickets).toHaveLength(1)
  })

  test("200 jobs at a slow printer produce 200 unmarked tickets", async () => {
    const { server, printer, addDevice } = await openRestaurant()
    await addDevice("counter")
    printer.delayMs = 500

    server.publish(buildKotWithJob(), ...Array.from({ length: 199 }, () => buildKotWithJob()))
    await advanceTime(120_000)

    expect(printer.tickets).toEqual(Array(200).fill(UNMARKED_TICKET))
  })
})
