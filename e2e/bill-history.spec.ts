import { generateBillOnScreen, submitVoidReason } from "./screens/bill"
import { getBillRows, openPastBill, selectBillFilter } from "./screens/bills"
import { getFigure } from "./screens/figures"
import { goBack, selectOverflowAction } from "./screens/navigation"
import { createSettledBill, createUnpaidBill, getBillPath, sendDosaKot } from "./support/bills"
import { expect, test } from "./support/fixtures"

const PAGE_SIZE = 50

test("day totals follow a settlement on another device", async ({ outlet, openDevice }) => {
  const { page } = await openDevice("counter", { path: "/bills" })
  await expect(page.getByText("No bills on this day")).toBeVisible()

  await createSettledBill(outlet, "upi")

  await expect(getFigure(page, "UPI ₹252.00")).toBeVisible()
})

test("mode and status filters select bills", async ({ outlet, openDevice }) => {
  await createSettledBill(outlet, "upi")
  await createSettledBill(outlet, "cash")
  await createUnpaidBill(outlet)
  const { page } = await openDevice("counter", { path: "/bills" })

  await selectBillFilter(page, "Settled")
  await expect(getBillRows(page)).toHaveCount(2)

  await selectBillFilter(page, "UPI")
  await expect(getBillRows(page)).toHaveText([/Bill 1/])
})

test("scrolling reaches the bills of the second page", async ({ outlet, openDevice }) => {
  test.slow()
  for (let billCount = 0; billCount <= PAGE_SIZE; billCount++)
    await createSettledBill(outlet, "cash")
  const { page } = await openDevice("waiter", { path: "/bills" })
  await getBillRows(page).first().hover()

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 5000)
      return page.getByText("Bill 1", { exact: true }).isVisible()
    })
    .toBe(true)
})

test("a reprinted bill is headed REPRINT", async ({ outlet, printers, openDevice }) => {
  const { page } = await openDevice("counter", { path: getBillPath(await sendDosaKot(outlet)) })
  await generateBillOnScreen(page)
  await page.getByText("Printed", { exact: true }).waitFor()

  await selectOverflowAction(page, "Reprint")

  await expect
    .poll(() => printers.counter.tickets.map((ticket) => ticket.lines.includes("REPRINT")))
    .toEqual([false, true])
})

test("a void removes the bill from the day totals", async ({ outlet, openDevice }) => {
  await createSettledBill(outlet, "cash")
  const { page } = await openDevice("owner", { path: "/bills" })
  await openPastBill(page, 1)

  await selectOverflowAction(page, "Void bill")
  await submitVoidReason(page, "Billed twice")
  await goBack(page)

  await expect(getFigure(page, "Cash ₹0.00")).toBeVisible()
})

test("a correction moves the payment to its actual mode", async ({ outlet, openDevice }) => {
  await createSettledBill(outlet, "cash")
  const { page } = await openDevice("owner", { path: "/bills" })
  await openPastBill(page, 1)

  await page.getByRole("button", { name: "Correct Cash payment" }).click()
  await page.getByRole("dialog").getByRole("radio", { name: "Card" }).click()
  await page.getByRole("button", { name: "Save correction" }).click()
  await goBack(page)

  await expect(getFigure(page, "Cash ₹0.00")).toBeVisible()
  await expect(getFigure(page, "Card ₹252.00")).toBeVisible()
})
