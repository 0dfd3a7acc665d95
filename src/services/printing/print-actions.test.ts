import { buildKot, buildPrinter, buildPrintJob } from "@test/factories"
import {
  advanceTime,
  kitchenPrinter,
  MARKED_TICKET,
  openRestaurant,
  reconnect,
  sendItem,
  tea,
  UNMARKED_TICKET,
  switchToMobileData,
} from "@test/restaurant"

test("another device's reprint of KOT 7 has its number and is headed REPRINT", async () => {
  const { server, printer, addDevice } = await openRestaurant()
  const printJobs = [buildPrintJob({ printerId: kitchenPrinter.id, status: "printed" })]
  const kot = server.publish(buildKot({ number: 7, printJobs }))
  const kitchen = await addDevice("kitchen")

  await kitchen.services.printing.reprintKot(kot.id)
  await advanceTime()

  expect(printer.tickets).toEqual([expect.stringMatching(/REPRINT[^]*KOT 7/)])
})

test("a reprint after one of two printers failed leaves one ticket at each", async () => {
  const { server, waiter, printer, getPrinter } = await openRestaurant()
  const secondPrinter = getPrinter(server.publish(buildPrinter({ port: 9101 })))
  secondPrinter.status = "unreachable"
  const { kotId } = await sendItem(waiter, tea)

  secondPrinter.status = "ready"
  await waiter.services.printing.reprintKot(kotId)
  await advanceTime()

  expect([printer.tickets, secondPrinter.tickets]).toEqual([[UNMARKED_TICKET], [UNMARKED_TICKET]])
})

test.each(["online", "offline"])(
  "an %s reprint after an uncertain result is marked",
  async (mode) => {
    const { waiter, printer } = await openRestaurant()
    if (mode === "offline") await waiter.goOffline()
    printer.status = "interrupted"
    const { kotId } = await sendItem(waiter, tea)

    printer.status = "ready"
    await waiter.services.printing.reprintKot(kotId)
    await advanceTime()

    expect(printer.tickets).toEqual([UNMARKED_TICKET, MARKED_TICKET])
  },
)

test("a failed offline reprint does not erase an earlier uncertain result", async () => {
  const { waiter, printer } = await openRestaurant()
  await waiter.goOffline()
  printer.status = "interrupted"
  const { kotId } = await sendItem(waiter, tea)
  printer.status = "unreachable"
  await waiter.services.printing.reprintKot(kotId)

  printer.status = "ready"
  await waiter.services.printing.reprintKot(kotId)

  expect(printer.tickets).toEqual([UNMARKED_TICKET, MARKED_TICKET])
})

test("an offline reprint of a printed KOT is headed REPRINT", async () => {
  const { waiter, printer } = await openRestaurant()
  const { kotId } = await sendItem(waiter, tea)
  await waiter.goOffline()

  await waiter.services.printing.reprintKot(kotId)

  expect(printer.tickets[1]).toContain("REPRINT")
})

test("an offline retry of a failed job is reported on sync", async () => {
  const { waiter, printer, listKots } = await openRestaurant()
  printer.status = "paperOut"
  const { kotId } = await sendItem(waiter, tea)
  await waiter.goOffline()
  printer.status = "ready"

  await waiter.services.printing.reprintKot(kotId)
  await reconnect(waiter)

  expect(listKots()).toMatchObject([{ printStatus: "printed" }])
})

test("a reprint without the server or the local network is refused", async () => {
  const { waiter } = await openRestaurant()
  const { kotId } = await sendItem(waiter, tea)
  await switchToMobileData(waiter)
  await waiter.goOffline()

  await expect(waiter.services.printing.reprintKot(kotId)).rejects.toMatchObject({
    code: "offline",
  })
})

test("a test print reports the printer's status to the server", async () => {
  const { server, waiter, printer } = await openRestaurant()
  server.handle("POST /printers/{printer_id}/status", ({ body }) =>
    server.publish({ ...kitchenPrinter, lastStatus: body.status }),
  )
  printer.status = "paperLow"

  await waiter.services.printing.printTestPage(kitchenPrinter)
  await advanceTime()

  expect(waiter.getState().printers[kitchenPrinter.id]?.lastStatus).toBe("paperLow")
})

test("a test print works without the server", async () => {
  const { waiter } = await openRestaurant()
  await waiter.goOffline()

  const delivery = await waiter.services.printing.printTestPage(kitchenPrinter)

  expect(delivery.outcome).toBe("printed")
})
