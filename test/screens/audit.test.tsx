import { screen } from "@testing-library/react-native"

import { startDevice } from "@test/device"
import { createEventServer, type EventServer } from "@test/event-server"
import { buildMember } from "@test/factories"
import { renderApp } from "@test/render-app"
import { buildAuditEntry } from "@test/reports"
import { pressButton, selectRadio } from "@test/user-actions"

const LIST_ROUTE = "GET /audit-entries"

let server: EventServer

beforeEach(() => {
  server = createEventServer()
  server.handle(LIST_ROUTE, ({ query }) => ({
    items: Object.values(query).some(Boolean) ? [] : [buildAuditEntry()],
    nextCursor: null,
  }))
})

async function openAuditLog() {
  const device = await startDevice(server, { role: "owner" })
  await renderApp(device, "/audit")
  await screen.findByText("Bill 7")
  return device
}

async function waitForFilteredQuery() {
  await screen.findByText("Nothing matches")
  return server.listRequests(LIST_ROUTE).at(-1)?.query
}

test("an entry says how much, why, who and when", async () => {
  await openAuditLog()

  expect(screen.getByLabelText("Bill voided: Bill 7")).toHaveTextContent(
    /₹252\.00.*Billed twice.*Meera · 8 Jan 2027, 1:30 pm/,
  )
})

test("filters by action", async () => {
  await openAuditLog()

  await selectRadio("Discount")

  expect(await waitForFilteredQuery()).toEqual({ action: "discountApplied" })
})

test("filters by member", async () => {
  const waiter = server.publish(buildMember({ displayName: "Sunil" }))
  await openAuditLog()

  await pressButton("Choose staff")
  await selectRadio("Sunil")

  expect(await waitForFilteredQuery()).toEqual({ memberId: waiter.id })
})

test("filters by date", async () => {
  const today = (await openAuditLog()).services.clock.getBusinessDate()

  await pressButton("Choose dates")
  await pressButton("Today")

  expect(await waitForFilteredQuery()).toEqual({ startDate: today, endDate: today })
})

test("clearing the filters shows every entry again", async () => {
  await openAuditLog()
  await selectRadio("Discount")
  await waitForFilteredQuery()

  await pressButton("Clear filters")

  expect(await screen.findByText("Bill 7")).toBeOnTheScreen()
})
