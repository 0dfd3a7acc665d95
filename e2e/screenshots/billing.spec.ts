import { getData } from "../../dev/api/api-client"
import { sendKot } from "../../dev/api/orders"
import {
  addPayment,
  generateBillOnScreen,
  getGenerateButton,
  saveCustomer,
  settleBillOnScreen,
  submitDiscount,
  submitVoidReason,
} from "../screens/bill"
import { getBillRows, openPastBill, selectBillFilter } from "../screens/bills"
import { getFigure } from "../screens/figures"
import { selectOverflowAction } from "../screens/navigation"
import {
  createSettledBill,
  createUnpaidBill,
  CUSTOMER_GSTIN,
  getBillPath,
  OUTLET_GSTIN,
  sendDosaKot,
  updateOutlet,
  UPI_ID,
} from "../support/bills"
import { captureScreen } from "../support/capture-screen"
import { expect, test } from "../support/fixtures"
import type { TestOutlet } from "../support/outlet"

async function sendKotWithLiquor({ owner: { api }, getItem, getTable }: TestOutlet) {
  const category = await getData(
    api.POST("/categories", { body: { name: "Liquor", taxName: "VAT", taxRate: "20" } }),
  )
  const name = "Single Malt Whisky, Sherry Cask, Aged 18 Years (Full Bottle)"
  const whisky = await getData(
    api.POST("/menu-items", {
      body: { categoryId: category.id, name, price: "12499", isVeg: true },
    }),
  )
  const dishes = ["Paneer Tikka", "Butter Chicken", "Butter Naan"].map((dishName) => ({
    item: getItem(dishName),
    qty: 3,
  }))
  return sendKot(api, getTable("T2"), [...dishes, { item: whisky }])
}

test("bill and payment", async ({ outlet, openDevice }) => {
  await updateOutlet(outlet, { upiId: UPI_ID })
  const { page } = await openDevice("counter", { path: getBillPath(await sendDosaKot(outlet)) })
  await expect(getGenerateButton(page)).toBeEnabled()
  await captureScreen(page, "bill-preview")

  await generateBillOnScreen(page)
  await addPayment(page, "UPI", "200.00")
  await page.getByRole("button", { name: "Show UPI QR code" }).click()
  await captureScreen(page, "bill-upi-qr")

  await page.getByRole("button", { name: "Done" }).click()
  await addPayment(page, "Cash")
  await page.getByRole("button", { name: "₹100" }).click()
  await expect(getFigure(page, "Change to give ₹48.00")).toBeVisible()
  await captureScreen(page, "bill", { dark: true })

  await settleBillOnScreen(page)
  await expect(page.getByText("Give ₹48.00 change")).toBeVisible()
  await captureScreen(page, "bill-change")
})

test("tax invoice with long names", async ({ outlet, printers, openDevice }) => {
  await updateOutlet(outlet, { gstin: OUTLET_GSTIN, upiId: UPI_ID, roundTotal: true })
  await printers.counter.setFaults({ isOutOfPaper: true })
  const { page } = await openDevice("waiter", {
    path: getBillPath(await sendKotWithLiquor(outlet)),
  })
  await saveCustomer(page, "Acme Foods and Hospitality Services Private Limited", CUSTOMER_GSTIN)
  await submitDiscount(page, "Percent", "10")
  await expect(page.getByText("Discount 10%")).toBeVisible()
  await captureScreen(page, "bill-tax-invoice")

  await generateBillOnScreen(page)
  await expect(page.getByRole("button", { name: "Retry printing" })).toBeVisible()
  await captureScreen(page, "bill-print-failed")

  await page.getByRole("button", { name: "Split equally" }).click()
  await page.getByRole("button", { name: "Increase guests" }).click()
  await addPayment(page, "UPI")
  await page.getByRole("button", { name: "Reference" }).click()
  await addPayment(page, "Cash")
  await captureScreen(page, "bill-equal-shares")
})

test("refused discount", async ({ outlet, openDevice }) => {
  const { page } = await openDevice("counter", { path: getBillPath(await sendDosaKot(outlet)) })
  await submitDiscount(page, "Amount", "300")
  await expect(page.getByText("Discount can't be more than ₹240.00")).toBeVisible()
  await captureScreen(page, "bill-discount")
})

test("pay-first takeaway", async ({ outlet, openDevice }) => {
  const kot = await sendKot(outlet.owner.api, null, [{ item: outlet.getItem("Masala Chai") }])
  const { page, setNetwork } = await openDevice("counter", { path: getBillPath(kot) })
  await addPayment(page, "Cash")
  await captureScreen(page, "bill-takeaway")

  await setNetwork("offline")
  await page.reload()
  await expect(page.getByText("Billing needs a connection.")).toBeVisible()
  await captureScreen(page, "bill-offline")
})

test("bills history", async ({ outlet, openDevice }) => {
  const { page, setNetwork } = await openDevice("counter", { path: "/bills" })
  await expect(page.getByText("No bills on this day")).toBeVisible()
  await captureScreen(page, "bills-empty")

  for (const mode of ["upi", "card", "upi", "cash"] as const) await createSettledBill(outlet, mode)
  await createUnpaidBill(outlet)
  await createUnpaidBill(outlet)
  await expect(getBillRows(page).filter({ hasText: "Bill 6" })).toBeVisible()
  await captureScreen(page, "bills", { dark: true })

  await setNetwork("offline")
  await selectBillFilter(page, "Void")
  await expect(page.getByText("Can't reach server")).toBeVisible()
  await captureScreen(page, "bills-offline")
})

test("past bill", async ({ outlet, openDevice }) => {
  await createSettledBill(outlet, "cash")
  const { page } = await openDevice("owner", { path: "/bills" })
  await openPastBill(page, 1)
  await page.getByRole("button", { name: "Correct Cash payment" }).click()
  await page.getByRole("dialog").getByRole("radio", { name: "UPI" }).click()
  await captureScreen(page, "past-bill-correction")

  await page.getByRole("button", { name: "Save correction" }).click()
  await expect(page.getByRole("dialog")).toBeHidden()
  await captureScreen(page, "past-bill")

  await selectOverflowAction(page, "Void bill")
  await captureScreen(page, "past-bill-void-reason")

  await submitVoidReason(page, "Guest complaint")
  await captureScreen(page, "past-bill-void")
})
