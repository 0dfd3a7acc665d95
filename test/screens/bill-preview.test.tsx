import { act, screen } from "@testing-library/react-native"

import {
  type BillingServer,
  createBillingServer,
  GENERATE_ROUTE,
  PREVIEW_ROUTE,
  SETTLE_ROUTE,
} from "@test/billing"
import { startDevice } from "@test/device"
import { createApiError } from "@test/event-server"
import { buildBill, buildOutlet } from "@test/factories"
import { renderApp } from "@test/render-app"
import { enterText, pressButton } from "@test/user-actions"

const SEND_KOT_ROUTE = "POST /orders/{order_id}/kots"

async function openPreview(server: BillingServer, initialText: string | RegExp = "Total") {
  const device = await startDevice(server, { role: "waiter" })
  await renderApp(device, server.billPath)
  await screen.findByText(initialText)
  return device
}

function listCheckoutRoutes(server: BillingServer): string[] {
  const routes = server.requests.map((request) => request.route)
  return routes.filter((route) => [SEND_KOT_ROUTE, GENERATE_ROUTE, SETTLE_ROUTE].includes(route))
}

async function submitPercentDiscount(percent: string) {
  await pressButton("Discount")
  await enterText("Percent off", percent)
  await pressButton("Apply discount")
}

test("shows the server's tax and total", async () => {
  await openPreview(createBillingServer())

  expect(await screen.findByLabelText("Tax 5% ₹12.00")).toBeOnTheScreen()
  expect(screen.getByLabelText("Total ₹252.00")).toBeOnTheScreen()
})

test("generates with the discount and the total that were shown", async () => {
  const server = createBillingServer()
  server.handle(PREVIEW_ROUTE, ({ query }) =>
    buildBill(query.discountPercent ? { total: "226.80" } : {}),
  )
  await openPreview(server)
  await submitPercentDiscount("10")
  await screen.findByLabelText("Total ₹226.80")

  await pressButton("Generate bill")

  await screen.findByText("Bill 1")
  expect(server.listRequests(GENERATE_ROUTE)).toMatchObject([
    { body: { discountPercent: "10.00", expectedTotal: "226.80" } },
  ])
})

describe("when another device generates the bill", () => {
  async function receiveBillAfterDiscount(discountPercent: string | null) {
    const server = createBillingServer()
    await openPreview(server)
    await submitPercentDiscount("10")
    await screen.findByText("Edit discount")
    await act(async () => server.generateBill({ discountPercent }))
    await screen.findByText("Bill 1")
  }

  test("warns that it lacks the discount entered here", async () => {
    await receiveBillAfterDiscount(null)

    expect(screen.getByText(/without the discount/)).toBeOnTheScreen()
  })

  test("does not warn if it has the same discount", async () => {
    await receiveBillAfterDiscount("10.00")

    expect(screen.queryByText(/without the discount/)).toBeNull()
  })
})

test("keeps a refused discount in its field, with the reason", async () => {
  const server = createBillingServer()
  await openPreview(server)
  server.handle(PREVIEW_ROUTE, () => {
    throw createApiError(422, "discount_limit_exceeded", { maxDiscount: "24.00" })
  })

  await submitPercentDiscount("50")

  expect(await screen.findByText(/You can give up to ₹24.00 off/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Percent off")).toHaveDisplayValue("50")
})

test("sends the customer's name and GSTIN", async () => {
  const server = createBillingServer()
  server.publish(buildOutlet({ gstin: "27AAPFU0939F1ZV" }))
  await openPreview(server)
  await pressButton("Customer")
  await enterText("Name", "Acme Foods")
  await enterText("GSTIN (optional)", "27aapfu0939f1zv")
  await pressButton("Save")

  await pressButton("Generate bill")

  await screen.findByText("Bill 1")
  expect(server.listRequests(GENERATE_ROUTE)).toMatchObject([
    { body: { customerName: "Acme Foods", customerGstin: "27AAPFU0939F1ZV" } },
  ])
})

test("offers no discount once the bill is generated", async () => {
  await openPreview(createBillingServer())

  await pressButton("Generate bill")

  await screen.findByText("Bill 1")
  expect(screen.queryByRole("button", { name: "Discount" })).toBeNull()
})

test("sends a held line before generating", async () => {
  const server = createBillingServer({}, { kotId: null, held: true })
  await openPreview(server)

  await pressButton("Send KOT and generate bill")

  await screen.findByText("Bill 1")
  expect(listCheckoutRoutes(server)).toEqual([SEND_KOT_ROUTE, GENERATE_ROUTE])
})

test("generates no bill when its KOT is rejected", async () => {
  const server = createBillingServer({}, { kotId: null })
  server.handle(SEND_KOT_ROUTE, () => {
    throw createApiError(409, "stale_write")
  })
  await openPreview(server)

  await pressButton("Send KOT and generate bill")

  await screen.findByText(/Fix it in Needs attention first/)
  expect(listCheckoutRoutes(server)).not.toContain(GENERATE_ROUTE)
})

test("sends, generates and settles a takeaway in two taps", async () => {
  const server = createBillingServer({ type: "takeaway", tableId: null }, { kotId: null })
  await openPreview(server)

  await pressButton("Cash")
  await pressButton("Send KOT and settle ₹252.00")

  await screen.findByText(/Bill 1 settled/)
  expect(listCheckoutRoutes(server)).toEqual([SEND_KOT_ROUTE, GENERATE_ROUTE, SETTLE_ROUTE])
})

test("shows the new total when the server refuses the previewed one", async () => {
  const server = createBillingServer()
  server.handle(GENERATE_ROUTE, () => {
    server.handle(PREVIEW_ROUTE, () => buildBill({ total: "288.00" }))
    throw createApiError(409, "total_changed")
  })
  await openPreview(server)

  await pressButton("Generate bill")

  expect(await screen.findByLabelText("Total ₹288.00")).toBeOnTheScreen()
})

test("loads a failed preview again on Retry", async () => {
  const server = createBillingServer()
  server.handle(PREVIEW_ROUTE, () => {
    throw createApiError(500, "internal_error")
  })
  await openPreview(server, /Something went wrong on the server/)
  server.handle(PREVIEW_ROUTE, () => buildBill())

  await pressButton("Retry")

  expect(await screen.findByLabelText("Total ₹252.00")).toBeOnTheScreen()
})

test("cannot generate while the order has a queued write", async () => {
  const server = createBillingServer()
  server.handle("PATCH /orders/{order_id}", () => new Promise(() => {}))
  const device = await openPreview(server)

  await act(() => device.services.orders.setCustomerName(server.orderId, "Asha"))

  expect(screen.getByRole("button", { name: "Generate bill" })).toBeDisabled()
})

test("cannot generate offline", async () => {
  const device = await openPreview(createBillingServer())

  await act(() => device.goOffline())

  expect(screen.getByRole("button", { name: "Generate bill" })).toBeDisabled()
})

test("says that an order with only cancelled lines has nothing to bill", async () => {
  await openPreview(createBillingServer({}, { cancelled: true }), "Nothing to bill")

  expect(screen.getByText("This order has no items.")).toBeOnTheScreen()
})
