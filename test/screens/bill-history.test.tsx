import { act, screen, userEvent, waitFor } from "@testing-library/react-native"

import { addDaysToDate } from "@/lib/formatters"
import type { Role, Schemas } from "@/lib/records"
import { buildSettledBill } from "@test/billing"
import { startDevice } from "@test/device"
import { createApiError, createEventServer, type EventServer } from "@test/event-server"
import { renderApp } from "@test/render-app"
import { enterText, pressButton, selectRadio } from "@test/user-actions"

const LIST_ROUTE = "GET /bills"
const TOTALS_ROUTE = "GET /bills/day-totals"
const CORRECTION_ROUTE = "POST /bills/{bill_id}/payments/{payment_id}/correct"

const bill = buildSettledBill({ number: 7 })
const totals: Schemas["SalesTotalsResponse"] = {
  billCount: 1,
  sales: "252.00",
  refundCount: 1,
  refunds: "100.00",
  netSales: "152.00",
  payments: [{ mode: "cash", amount: "152.00" }],
}
let server: EventServer

beforeEach(() => {
  server = createEventServer()
  server.handle(LIST_ROUTE, () => ({ items: [bill], nextCursor: null }))
  server.handle(TOTALS_ROUTE, () => totals)
  server.handle("GET /bills/{bill_id}", () => bill)
})

async function openScreen(role: Role, path: string) {
  const device = await startDevice(server, { role })
  await renderApp(device, path)
  await screen.findByText("Bill 7")
  return device
}

describe("Bills tab", () => {
  test("shows the counter the day's refunds and mode totals", async () => {
    await openScreen("counter", "/bills")

    expect(await screen.findByLabelText("1 refund -₹100.00")).toBeOnTheScreen()
    expect(screen.getByLabelText("Cash ₹152.00")).toBeOnTheScreen()
  })

  test("reports totals that fail to load", async () => {
    server.handle(TOTALS_ROUTE, () => Promise.reject(createApiError(500, "internal_error")))

    await openScreen("counter", "/bills")

    expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen()
  })

  test("requests no totals for a waiter", async () => {
    await openScreen("waiter", "/bills")

    expect(server.listRequests(TOTALS_ROUTE)).toEqual([])
  })

  test("offers a waiter no other date", async () => {
    await openScreen("waiter", "/bills")

    expect(screen.queryByRole("button", { name: "Choose a date" })).toBeNull()
  })

  test("lists the chosen date", async () => {
    const device = await openScreen("counter", "/bills")
    const yesterday = addDaysToDate(device.services.clock.getBusinessDate(), -1)
    server.handle(LIST_ROUTE, ({ query }) => ({
      items: query.date === yesterday ? [] : [bill],
      nextCursor: null,
    }))

    await pressButton("Choose a date")
    await pressButton("Yesterday")

    expect(await screen.findByText("No bills on this day")).toBeOnTheScreen()
  })

  test("reloads when another device settles a bill", async () => {
    await openScreen("counter", "/bills")
    const newBill = buildSettledBill({ number: 8 })
    server.handle(LIST_ROUTE, () => ({ items: [newBill, bill], nextCursor: null }))

    await act(async () => server.publish(newBill))

    expect(await screen.findByText("Bill 8")).toBeOnTheScreen()
  })
})

describe("past bill", () => {
  const path = `/bills/${bill.id}`

  test.each(["waiter", "counter"] as const)("offers the %s no void", async (role) => {
    await openScreen(role, path)

    await pressButton("More actions")

    await screen.findByRole("menuitem", { name: "Share PDF" })
    expect(screen.queryByText("Void bill")).toBeNull()
  })

  test("offers the counter no payment correction", async () => {
    await openScreen("counter", path)

    expect(screen.queryByRole("button", { name: "Correct Cash payment" })).toBeNull()
  })

  test("lets the owner void with a reason", async () => {
    server.handle("POST /bills/{bill_id}/void", ({ body }) =>
      server.publish({ ...bill, status: "void", voidedByName: "Meera", voidReason: body.reason }),
    )
    await openScreen("owner", path)

    await pressButton("More actions")
    await userEvent.press(await screen.findByRole("menuitem", { name: "Void bill" }))
    await enterText("Reason", "Billed twice")
    await pressButton("Void bill")

    expect(await screen.findByText("Meera voided bill 7: Billed twice")).toBeOnTheScreen()
  })

  test("lets the owner correct a payment's mode", async () => {
    server.handle(CORRECTION_ROUTE, ({ body }) =>
      server.publish({
        ...bill,
        payments: bill.payments.map((payment) => ({ ...payment, mode: body.mode })),
      }),
    )
    await openScreen("owner", path)

    await pressButton("Correct Cash payment")
    await selectRadio("Card")
    await pressButton("Save correction")

    expect(await screen.findByLabelText("Card ₹252.00")).toBeOnTheScreen()
  })

  test("shares a PDF copy", async () => {
    const { adapters } = await openScreen("waiter", path)

    await pressButton("Share PDF")

    await waitFor(() =>
      expect(adapters.fileSharing.sharePdf).toHaveBeenCalledWith({
        name: "bill-7.pdf",
        html: expect.stringContaining("₹252.00"),
      }),
    )
  })
})
