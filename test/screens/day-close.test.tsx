import { randomUUID } from "node:crypto"

import { act, screen, waitFor } from "@testing-library/react-native"

import { type Device, startDevice } from "@test/device"
import { createApiError, createEventServer, type EventServer } from "@test/event-server"
import { buildCategory, buildMenuItem, buildPrinter } from "@test/factories"
import { renderApp } from "@test/render-app"
import { buildDayClose, buildDayClosePreview } from "@test/reports"
import { enterText, pressButton, selectRadio } from "@test/user-actions"

const PREVIEW_ROUTE = "GET /day-closes/preview"
const CLOSE_ROUTE = "POST /day-closes"
const MOVEMENT_ROUTE = "POST /cash-movements"
const SUMMARY_TITLE = "Summary of 8 Jan 2027"

const category = buildCategory()
const item = buildMenuItem({ categoryId: category.id })
const printer = buildPrinter({ name: "Counter", role: "counter" })
let server: EventServer
let device: Device

beforeEach(async () => {
  server = createEventServer({ records: [category, item, printer] })
  server.handle(PREVIEW_ROUTE, () => buildDayClosePreview())
  server.handle(CLOSE_ROUTE, () => buildDayClose())
  server.handle("GET /day-closes", () => ({ items: [buildDayClose()], nextCursor: null }))
  device = await startDevice(server, { role: "counter" })
})

async function openDayClose() {
  await renderApp(device, "/day-close")
  await screen.findByLabelText("Expected cash ₹1,052.00")
}

async function closeDay() {
  await enterText("Counted cash", "1050")
  await pressButton("Close day")
  await pressButton("Yes, close")
}

function addTakeawayItem() {
  return device.services.orders.addItem(
    { orderId: randomUUID(), tableId: null },
    { menuItemId: item.id },
  )
}

function getCounterPrinter() {
  return device.adapters.printerTransport.getPrinter(printer)
}

describe("counting cash", () => {
  test.each([
    ["1,050", "Short by ₹2.00"],
    ["1052", "Cash matches"],
    ["1100", "Over by ₹48.00"],
  ])("a count of %s reads %s", async (countedCash, expectedText) => {
    await openDayClose()

    await enterText("Counted cash", countedCash)

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  test("expected cash follows the opening cash", async () => {
    await openDayClose()

    await enterText("Opening cash", "500")

    expect(await screen.findByLabelText("Expected cash ₹552.00")).toBeOnTheScreen()
  })

  test("cash out changes the difference of a count that is already typed", async () => {
    server.handle<{ amount: string }>(MOVEMENT_ROUTE, ({ body }) => {
      server.handle(PREVIEW_ROUTE, () => buildDayClosePreview({ netCashFlow: "2.00" }))
      return body
    })
    await openDayClose()
    await enterText("Counted cash", "1002")

    await pressButton("Cash out")
    await enterText("Amount", "50")
    await enterText("Reason", "Milk")
    await pressButton("Save")

    expect(await screen.findByText("Cash matches")).toBeOnTheScreen()
  })

  test("a count is required", async () => {
    await openDayClose()

    await pressButton("Close day")

    expect(await screen.findByText(/Enter an amount/)).toBeOnTheScreen()
  })
})

describe("closing", () => {
  test("sends the count with the expected cash that was shown", async () => {
    await openDayClose()

    await closeDay()

    await screen.findByText(SUMMARY_TITLE)
    expect(server.listRequests(CLOSE_ROUTE)).toMatchObject([
      { body: { openingCash: "1000.00", expectedCash: "1052.00", countedCash: "1050.00" } },
    ])
  })

  test("prints the summary at the counter", async () => {
    await openDayClose()

    await closeDay()

    await waitFor(() =>
      expect(getCounterPrinter().tickets).toEqual([expect.stringContaining("DAY CLOSE 3")]),
    )
  })

  test("reports a printer that is out of paper", async () => {
    getCounterPrinter().status = "paperOut"
    await openDayClose()

    await closeDay()

    expect(await screen.findByText("Counter printer is out of paper")).toBeOnTheScreen()
  })

  test("asks for a recount when the expected cash has changed", async () => {
    server.handle(CLOSE_ROUTE, () => {
      throw createApiError(409, "total_changed")
    })
    await openDayClose()

    await closeDay()

    expect(await screen.findByText(/The expected cash just changed/)).toBeOnTheScreen()
  })

  test("can leave today open when an earlier day was not closed", async () => {
    server.handle(PREVIEW_ROUTE, ({ query }) =>
      buildDayClosePreview({
        startDate: "2027-01-07",
        businessDate: String(query.businessDate ?? "2027-01-08"),
      }),
    )
    await openDayClose()

    await selectRadio("Close 7 Jan 2027")
    await screen.findByText("7 Jan 2027")
    await closeDay()

    await screen.findByText(SUMMARY_TITLE)
    expect(server.listRequests(CLOSE_ROUTE)).toMatchObject([
      { body: { businessDate: "2027-01-07" } },
    ])
  })

  test("an earlier day starts today's count from its counted cash", async () => {
    const earlierDay = { startDate: "2027-01-07", businessDate: "2027-01-07" }
    server.handle(PREVIEW_ROUTE, () => buildDayClosePreview(earlierDay))
    server.handle(CLOSE_ROUTE, () => {
      server.handle(PREVIEW_ROUTE, () => buildDayClosePreview({ previousCountedCash: "1050.00" }))
      server.publish({ ...device.getState().outlet!, lastClosedBusinessDate: "2027-01-07" })
      return { ...buildDayClose(), ...earlierDay }
    })
    await openDayClose()
    await enterText("Opening cash", "900")

    await closeDay()
    await pressButton("Close")

    expect(await screen.findByLabelText("Expected cash ₹1,102.00")).toBeOnTheScreen()
    expect(screen.getByLabelText("Counted cash")).toHaveDisplayValue("")
  })

  test("is not offered once today is closed", async () => {
    server.handle(PREVIEW_ROUTE, () => buildDayClosePreview({ latestClosableDate: null }))

    await renderApp(device, "/day-close")

    await screen.findByText("Today is closed")
    expect(screen.queryByRole("button", { name: "Close day" })).toBeNull()
  })

  test("is refused while a write is queued", async () => {
    await openDayClose()

    await act(device.goOffline)
    await act(addTakeawayItem)

    expect(await screen.findByText(/must sync before you close/)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Close day" })).toBeDisabled()
  })

  test("is refused while a write is rejected", async () => {
    server.handle("POST /orders", () => {
      throw createApiError(409, "stale_write")
    })
    await openDayClose()

    await act(addTakeawayItem)

    expect(await screen.findByText(/need attention before closing/)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Close day" })).toBeDisabled()
  })
})

describe("warnings", () => {
  test("count the open orders", async () => {
    server.handle(PREVIEW_ROUTE, () => buildDayClosePreview({ openOrderCount: 2 }))

    await openDayClose()

    expect(screen.getByText(/^2 orders are still open/)).toBeOnTheScreen()
  })

  test("name the members whose devices are offline", async () => {
    const lastSeenAt = "2027-01-08T15:00:00Z"
    const offlineDevice = {
      deviceId: randomUUID(),
      displayName: "Ravi",
      role: "waiter",
      lastSeenAt,
    } as const
    server.handle(PREVIEW_ROUTE, () => buildDayClosePreview({ offlineDevices: [offlineDevice] }))

    await openDayClose()

    expect(screen.getByText(/^Offline: Ravi\./)).toBeOnTheScreen()
  })
})

describe("a past close", () => {
  beforeEach(async () => {
    await renderApp(device, "/day-closes")
    await pressButton(/8 Jan 2027/)
  })

  test("can be printed again", async () => {
    await pressButton("Print")

    await waitFor(() => expect(getCounterPrinter().tickets).toHaveLength(1))
  })

  test("can be shared as a PDF", async () => {
    await pressButton("Share PDF")

    const expectedFile = {
      name: "day-close-2027-01-08.pdf",
      html: expect.stringContaining("₹252.00"),
    }
    await waitFor(() =>
      expect(device.adapters.fileSharing.sharePdf).toHaveBeenCalledWith(expectedFile),
    )
  })
})
