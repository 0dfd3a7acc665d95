import { act, screen, waitFor } from "@testing-library/react-native"

import { addDaysToDate } from "@/lib/formatters"
import type { Schemas } from "@/lib/records"
import { startDevice } from "@test/device"
import { createEventServer, type EventServer } from "@test/event-server"
import { renderApp } from "@test/render-app"
import { pressButton, selectRadio } from "@test/user-actions"

const REPORT_ROUTE = "GET /reports/{name}"

const report: Schemas["ReportResponse"] = {
  columns: [
    { key: "date", title: "Date", type: "date" },
    { key: "netSales", title: "Net sales", type: "money" },
  ],
  items: [{ date: "2027-01-08", netSales: "252.00" }],
  totals: { netSales: "1252.00" },
  nextCursor: null,
}
let server: EventServer

beforeEach(() => {
  server = createEventServer()
  server.handle(REPORT_ROUTE, () => report)
})

async function openReports() {
  const device = await startDevice(server, { role: "owner" })
  await renderApp(device, "/reports")
  await screen.findByLabelText("Fri, 8 Jan 2027 ₹252.00")
  return device
}

test("shows the server's total", async () => {
  await openReports()

  expect(screen.getByLabelText("Net sales ₹1,252.00")).toBeOnTheScreen()
})

test("names what is missing from an empty report", async () => {
  server.handle(REPORT_ROUTE, ({ path }) =>
    path.name === "voids" ? { ...report, items: [] } : report,
  )
  await openReports()

  await selectRadio("Voids")

  expect(await screen.findByText("No voided bills")).toBeOnTheScreen()
})

test("requests the dates of a preset", async () => {
  const device = await openReports()
  const yesterday = addDaysToDate(device.services.clock.getBusinessDate(), -1)

  await pressButton(/Choose dates/)
  await pressButton("Yesterday")

  await screen.findByLabelText("Net sales ₹1,252.00")
  const expectedQuery = { startDate: yesterday, endDate: yesterday }
  expect(server.listRequests(REPORT_ROUTE).at(-1)?.query).toEqual(expectedQuery)
})

test("appends the next page at the end of the list", async () => {
  const lastPage = { ...report, items: [{ date: "2027-01-07", netSales: "1000.00" }] }
  server.handle(REPORT_ROUTE, ({ query }) =>
    query.cursor ? lastPage : { ...report, nextCursor: "1" },
  )

  await openReports()

  expect(await screen.findByLabelText("Thu, 7 Jan 2027 ₹1,000.00")).toBeOnTheScreen()
})

test("shares the selected report as a CSV file", async () => {
  server.handle("GET /reports/{name}/export", ({ path }) => new TextEncoder().encode(path.name))
  const { fileSharing } = (await openReports()).adapters

  await selectRadio("Tax")
  await pressButton("Share CSV")

  await waitFor(() => expect(fileSharing.shareFile).toHaveBeenCalled())
  expect(new TextDecoder().decode(fileSharing.shareFile.mock.lastCall?.[0].bytes)).toBe("taxes")
})

test("says when the server cannot be reached", async () => {
  const device = await openReports()
  await act(device.goOffline)

  await selectRadio("Items")

  expect(await screen.findByText("Can't reach server")).toBeOnTheScreen()
})
