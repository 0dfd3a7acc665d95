import { act, screen, waitFor } from "@testing-library/react-native"
import { router } from "expo-router"

import type { Bill } from "@/lib/records"
import { buildPayment, createBillingServer, SETTLE_ROUTE } from "@test/billing"
import { startDevice } from "@test/device"
import { createApiError } from "@test/event-server"
import { buildPrintJob } from "@test/factories"
import { getPathname, renderApp } from "@test/render-app"
import { enterText, pressButton } from "@test/user-actions"

const SETTLE_LABEL = "Settle ₹252.00"

async function openUnpaidBill(overrides: Partial<Bill> = {}) {
  const server = createBillingServer()
  const bill = server.generateBill(overrides)
  const device = await startDevice(server, { role: "waiter" })
  await renderApp(device, server.billPath)
  await screen.findByText("Bill 1")
  return { server, bill, device }
}

async function addPayment(modeLabel: string, amount: string) {
  await pressButton(modeLabel)
  await enterText(`${modeLabel} amount`, amount)
}

test("settles in one mode with two taps", async () => {
  const { server } = await openUnpaidBill()

  await pressButton("UPI")
  await pressButton(SETTLE_LABEL)

  await waitFor(() => expect(getPathname()).toBe("/floor"))
  expect(server.listRequests(SETTLE_ROUTE)).toMatchObject([
    { body: { payments: [{ mode: "upi", amount: "252.00" }] } },
  ])
})

test("shows the change for a suggested cash amount", async () => {
  await openUnpaidBill()
  await addPayment("UPI", "200")

  await pressButton("Cash")
  await pressButton("₹100")

  expect(screen.getByLabelText("Change to give ₹48.00")).toBeOnTheScreen()
})

test("still shows the change after settling", async () => {
  const { server, bill } = await openUnpaidBill()
  server.handle(SETTLE_ROUTE, () => server.settleBill(bill.id, { changeAmount: "48.00" }))
  await addPayment("Cash", "300")

  await pressButton(SETTLE_LABEL)

  expect(await screen.findByText("Give ₹48.00 change")).toBeOnTheScreen()
})

test("does not show a settlement again after leaving Floor", async () => {
  await openUnpaidBill()
  await pressButton("Cash")
  await pressButton(SETTLE_LABEL)
  await screen.findByText(/Bill 1 settled/)

  await pressButton("Takeaway")
  await pressButton("Back")

  await screen.findByRole("heading", { name: "Floor" })
  expect(screen.queryByText(/Bill 1 settled/)).toBeNull()
})

test.each([
  ["Cash", "251.99", "Still to pay"],
  ["UPI", "300", "Only cash can be more than the amount due."],
  ["Cash", "12,50", "Enter an amount like 120 or 120.50"],
])("disables Settle for %s %s and says why", async (modeLabel, amount, expectedText) => {
  await openUnpaidBill()

  await addPayment(modeLabel, amount)

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: SETTLE_LABEL })).toBeDisabled()
})

test("excludes a removed payment from the balance", async () => {
  await openUnpaidBill()
  await addPayment("UPI", "200")
  await pressButton("Cash")

  await pressButton("Remove UPI payment")

  expect(screen.getByLabelText("Still to pay ₹200.00")).toBeOnTheScreen()
})

test("sends a payment's reference", async () => {
  const { server } = await openUnpaidBill()
  await pressButton("Card")
  await pressButton("Reference")
  await enterText("Card reference", "AUTH 4021")

  await pressButton(SETTLE_LABEL)

  await screen.findByText(/Bill 1 settled/)
  expect(server.listRequests(SETTLE_ROUTE)[0]?.body.payments).toMatchObject([
    { reference: "AUTH 4021" },
  ])
})

test("starts a split payment at one guest's share", async () => {
  await openUnpaidBill()
  await pressButton("Split equally")
  await pressButton("Increase guests")

  await pressButton("Card")

  expect(screen.getByLabelText("Card amount")).toHaveDisplayValue("84.00")
})

test("settles a zero total without payments", async () => {
  const { server } = await openUnpaidBill({ total: "0.00" })

  await pressButton("Settle ₹0.00")

  await screen.findByText(/Bill 1 settled/)
  expect(server.listRequests(SETTLE_ROUTE)[0]?.body).toEqual({ payments: [] })
})

test("repeats a failed settlement with the same payments and idempotency key", async () => {
  const { server } = await openUnpaidBill()
  server.handle(SETTLE_ROUTE, () => {
    throw createApiError(503, "service_unavailable")
  })
  await pressButton("Cash")
  await pressButton(SETTLE_LABEL)
  await screen.findByText(/The server is busy/)

  await pressButton(SETTLE_LABEL)

  await screen.findByText(/The server is busy/)
  const [firstRequest, secondRequest] = server.listRequests(SETTLE_ROUTE)
  expect(secondRequest).toEqual(firstRequest)
})

test("cannot settle offline", async () => {
  const { device } = await openUnpaidBill()
  await pressButton("Cash")

  await act(() => device.goOffline())

  expect(screen.getByRole("button", { name: SETTLE_LABEL })).toBeDisabled()
})

test("keeps typed payments for the bill that replaces this one", async () => {
  const { server, bill } = await openUnpaidBill()
  await addPayment("UPI", "200")
  await act(async () => router.replace("/settings"))
  await act(async () => server.voidBill(bill))

  await act(async () => router.push(server.billPath))
  await screen.findByText("Total")
  await pressButton("Generate bill")

  expect(await screen.findByLabelText("UPI amount")).toHaveDisplayValue("200")
})

test("says who voided the bill and what discount it had", async () => {
  const { server, bill } = await openUnpaidBill({ discount: "24.00" })

  await act(async () => server.voidBill(bill))

  expect(
    await screen.findByText("Meera voided bill 1: Wrong items It had a ₹24.00 discount."),
  ).toBeOnTheScreen()
})

test("warns that typed payments were not recorded when another device settles", async () => {
  const { server, bill } = await openUnpaidBill()
  await pressButton("UPI")

  await act(async () => server.settleBill(bill.id, { payments: [buildPayment()] }))

  expect(await screen.findByText(/settled on another device/)).toBeOnTheScreen()
})

test("names the problem of a printer that failed", async () => {
  await openUnpaidBill({
    printJobs: [buildPrintJob({ status: "failed", failureReason: "paperOut" })],
  })

  expect(screen.getByText("Counter printer is out of paper")).toBeOnTheScreen()
})
