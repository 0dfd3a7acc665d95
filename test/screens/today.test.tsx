import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { BarChart } from "react-native-gifted-charts"

import { addDaysToDate } from "@/lib/formatters"
import { buildSettledBill } from "@test/billing"
import { startDevice } from "@test/device"
import { createApiError, createEventServer, type EventServer } from "@test/event-server"
import { buildOrder, buildOrderLine, buildTable } from "@test/factories"
import { getPathname, renderApp } from "@test/render-app"
import { buildSalesSummary } from "@test/reports"
import { pressButton } from "@test/user-actions"

const SUMMARY_ROUTE = "GET /sales-summary"

let server: EventServer

beforeEach(() => {
  server = createEventServer()
  server.handle(SUMMARY_ROUTE, () => buildSalesSummary())
})

async function openToday() {
  const device = await startDevice(server, { role: "owner" })
  await renderApp(device, "/today")
  await screen.findByText("Average bill")
  return device
}

test.each([
  "Sales ₹252",
  "Bills 1",
  "Average bill ₹252",
  "1 pm: ₹252",
  "UPI ₹200.00",
  "Table turnover 40 min",
  "KOT to ready 9 min",
])("shows %s", async (label) => {
  await openToday()

  expect(screen.getByLabelText(label)).toBeOnTheScreen()
})

test("counts an order as soon as it opens", async () => {
  await openToday()

  await act(async () => void server.publish(buildOrder({ lines: [buildOrderLine()] })))

  expect(await screen.findByLabelText("Open orders 1")).toBeOnTheScreen()
})

test("reloads when another device settles a bill", async () => {
  await openToday()
  server.handle(SUMMARY_ROUTE, () => buildSalesSummary({ netSales: "504.00" }))

  await act(async () => void server.publish(buildSettledBill()))

  expect(await screen.findByLabelText("Sales ₹504")).toBeOnTheScreen()
})

test("marks the figures as out of date when a reload fails", async () => {
  await openToday()
  server.handle(SUMMARY_ROUTE, () => {
    throw createApiError(500, "internal_error")
  })

  await act(async () => void server.publish(buildSettledBill()))

  expect(await screen.findByText("This may be out of date.")).toBeOnTheScreen()
})

test("shows the chosen date", async () => {
  const device = await openToday()
  const yesterday = addDaysToDate(device.services.clock.getBusinessDate(), -1)
  server.handle(SUMMARY_ROUTE, ({ query }) =>
    buildSalesSummary({ billCount: query.businessDate === yesterday ? 63 : 1 }),
  )

  await pressButton("Choose a date")
  await pressButton("Yesterday")

  expect(await screen.findByLabelText("Bills 63")).toBeOnTheScreen()
})

test("says that refunds were deducted", async () => {
  server.handle(SUMMARY_ROUTE, () => buildSalesSummary({ refundCount: 1, refunds: "100.00" }))

  await openToday()

  expect(screen.getByText("Sales are after 1 refund of ₹100.00.")).toBeOnTheScreen()
})

test("draws no negative bar for an hour with only a refund", async () => {
  const hourlySales = [{ hour: 13, netSales: "-252.00" }]
  server.handle(SUMMARY_ROUTE, () => buildSalesSummary({ hourlySales }))
  await openToday()
  // The chart starts an animation timer that it never clears.
  jest.useFakeTimers()

  fireEvent(screen.getByLabelText("1 pm: -₹252"), "layout", {
    nativeEvent: { layout: { width: 300 } },
  })
  jest.useRealTimers()

  expect(screen.UNSAFE_getByType(BarChart).props.data[0].value).toBe(0)
})

describe("setup checklist", () => {
  beforeEach(() => {
    server.handle(SUMMARY_ROUTE, () => buildSalesSummary({ billCount: 0, hourlySales: [] }))
  })

  test.each([
    [/Add your menu/, "/settings/menu"],
    [/Add tables/, "/settings/tables"],
    [/Connect a printer/, "/settings/printers"],
    [/Invite your staff/, "/settings/staff"],
  ])("%s opens %s", async (title, expectedPath) => {
    await openToday()

    await pressButton(title)

    await waitFor(() => expect(getPathname()).toBe(expectedPath))
  })

  test("counts a finished step", async () => {
    server.publish(buildTable())

    await openToday()

    expect(screen.getByText("Get set up · 1 of 4 done")).toBeOnTheScreen()
  })

  test("is absent once the outlet has a sale", async () => {
    server.handle(SUMMARY_ROUTE, () => buildSalesSummary())

    await openToday()

    expect(screen.queryByText(/Get set up/)).toBeNull()
  })
})
