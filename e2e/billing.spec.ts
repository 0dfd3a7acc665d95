import { settleBill, sendKot } from "../dev/api/orders"
import {
  addPayment,
  generateBillOnScreen,
  getGenerateButton,
  settleBillOnScreen,
  submitDiscount,
  submitVoidReason,
} from "./screens/bill"
import { getFigure } from "./screens/figures"
import { selectOverflowAction } from "./screens/navigation"
import { createUnpaidBill, getBillPath, sendDosaKot, updateOutlet } from "./support/bills"
import { expect, test } from "./support/fixtures"
import { listTicketTexts } from "./support/tickets"
import { SMALL_PHONE } from "./support/viewports"

test("a discount that is entered three times applies once", async ({ outlet, openDevice }) => {
  const { page } = await openDevice("counter", { path: getBillPath(await sendDosaKot(outlet)) })

  for (let entryCount = 0; entryCount < 3; entryCount++) await submitDiscount(page, "Percent", "10")
  await generateBillOnScreen(page)

  await expect(getFigure(page, "Tax 5% ₹10.80")).toBeVisible()
  await expect(getFigure(page, "Total ₹226.80")).toBeVisible()
})

test("a waiter is told the largest discount allowed", async ({ outlet, openDevice }) => {
  await updateOutlet(outlet, { staffDiscountLimitPercent: "10" })
  const { page } = await openDevice("waiter", { path: getBillPath(await sendDosaKot(outlet)) })

  await submitDiscount(page, "Amount", "50")

  await expect(page.getByText("You can give up to ₹24.00 off")).toBeVisible()
})

test("a waiter's bill prints at the counter", async ({ outlet, printers, openDevice }) => {
  const { page } = await openDevice("waiter", { path: getBillPath(await sendDosaKot(outlet)) })

  await generateBillOnScreen(page)

  await expect(page.getByText("Printed", { exact: true })).toBeVisible()
  await expect
    .poll(() => listTicketTexts(printers.counter))
    .toEqual([expect.stringMatching(/Total +Rs\.252\.00/)])
})

test("a failed bill prints after a retry", async ({ outlet, printers, openDevice }) => {
  await printers.counter.setFaults({ isOutOfPaper: true })
  const { page } = await openDevice("waiter", { path: getBillPath(await sendDosaKot(outlet)) })
  await generateBillOnScreen(page)
  const retryButton = page.getByRole("button", { name: "Retry printing" })
  await retryButton.waitFor()

  await printers.counter.setFaults({ isOutOfPaper: false })
  await retryButton.click()

  await expect.poll(() => printers.counter.tickets.length).toBe(1)
})

test("billing is blocked until the device reconnects", async ({ outlet, openDevice }) => {
  const device = await openDevice("waiter", { path: getBillPath(await sendDosaKot(outlet)) })
  await expect(getGenerateButton(device.page)).toBeEnabled()

  await device.setNetwork("offline")
  await expect(getGenerateButton(device.page)).toBeDisabled()

  await device.setNetwork("online")
  await expect(getGenerateButton(device.page)).toBeEnabled()
})

test("typed payments are kept when another device changes the order", async ({
  outlet,
  openDevice,
}) => {
  const { page } = await openDevice("counter", {
    path: getBillPath(await createUnpaidBill(outlet)),
  })
  await addPayment(page, "UPI", "200")

  await sendKot(outlet.owner.api, outlet.getTable("T1"), [{ item: outlet.getItem("Masala Chai") }])
  await expect(page.getByText("Meera voided bill 1: Order changed after billing")).toBeVisible()
  await generateBillOnScreen(page)

  await expect(page.getByLabel("UPI amount")).toHaveValue("200")
  await expect(getFigure(page, "Still to pay ₹94.00")).toBeVisible()
})

test("a new payment scrolls into view on a small phone", async ({ outlet, openDevice }) => {
  const { page } = await openDevice("waiter", { path: getBillPath(await createUnpaidBill(outlet)) })
  await page.setViewportSize(SMALL_PHONE)
  await addPayment(page, "UPI", "200")

  await addPayment(page, "Cash")

  await expect(page.getByRole("button", { name: "Exact" })).toBeInViewport()
})

test("typed payments survive a restart", async ({ outlet, openDevice }) => {
  const { page } = await openDevice("counter", {
    path: getBillPath(await createUnpaidBill(outlet)),
  })
  await addPayment(page, "UPI", "200")
  await getFigure(page, "Still to pay ₹52.00").waitFor()

  await page.reload()

  await expect(page.getByLabel("UPI amount")).toHaveValue("200")
})

test("a device learns that another settled its bill", async ({ outlet, openDevice }) => {
  const bill = await createUnpaidBill(outlet)
  const { page } = await openDevice("waiter", { path: getBillPath(bill) })
  await addPayment(page, "Cash")

  await settleBill(outlet.owner.api, bill, "card")

  await expect(page.getByText("This bill was settled on another device.")).toBeVisible()
})

test("uneven equal shares settle the bill exactly", async ({ outlet, openDevice }) => {
  await updateOutlet(outlet, { taxRate: "0" })
  const { page } = await openDevice("waiter", { path: getBillPath(await sendDosaKot(outlet)) })
  await submitDiscount(page, "Amount", "140")
  await generateBillOnScreen(page)

  await page.getByRole("button", { name: "Split equally" }).click()
  await page.getByRole("button", { name: "Increase guests" }).click()
  for (const mode of ["Card", "UPI", "UPI"] as const) await addPayment(page, mode)
  await expect(page.getByLabel("Card amount")).toHaveValue("33.34")
  await settleBillOnScreen(page)

  await expect(page.getByRole("heading", { name: "Floor" })).toBeVisible()
})

test("the owner writes off a walkout", async ({ outlet, openDevice }) => {
  const { page } = await openDevice("owner", { path: getBillPath(await createUnpaidBill(outlet)) })

  await selectOverflowAction(page, "Write off")
  await submitVoidReason(page, "Left without paying")

  await expect(page.getByText("Meera wrote off bill 1: Left without paying")).toBeVisible()
})
