import { getData } from "../dev/api/api-client"
import { settleBill } from "../dev/api/orders"
import { generateSales } from "../dev/seed/sales"
import { getFigure } from "./screens/figures"
import { openSetting, openTab } from "./screens/navigation"
import { selectReport, shareReport } from "./screens/reports"
import { showYesterday } from "./screens/today"
import { createSettledBill, createUnpaidBill } from "./support/bills"
import { expect, test } from "./support/fixtures"

test("Today follows a bill that another device settles", async ({ outlet, openDevice }) => {
  const bill = await createUnpaidBill(outlet)
  const { page } = await openDevice("owner", { path: "/today" })
  await expect(getFigure(page, "Open orders 1")).toBeVisible()

  await settleBill(outlet.owner.api, bill, "upi")

  await expect(getFigure(page, "Sales ₹252")).toBeVisible()
  await expect(getFigure(page, "UPI ₹252.00")).toBeVisible()
  await expect(getFigure(page, "Open orders 0")).toBeVisible()
})

test("Today catches up when the owner returns to it", async ({ outlet, openDevice }) => {
  const { page } = await openDevice("owner", { path: "/today" })
  await expect(getFigure(page, "Bills 0")).toBeVisible()
  await openTab(page, "Floor")

  await createSettledBill(outlet, "cash")
  await openTab(page, "Today")

  await expect(getFigure(page, "Bills 1")).toBeVisible()
})

test("a seeded day has the same payments on Today and in Bills", async ({
  backend,
  outlet,
  openDevice,
}) => {
  await generateSales(backend, outlet.id)
  const { page } = await openDevice("owner", { path: "/today" })
  const upiRow = page.getByRole("group", { name: /^UPI ₹[1-9]/ })
  await showYesterday(page)
  const expectedText = await upiRow.textContent()

  await openTab(page, "Bills")
  await showYesterday(page)

  await expect.poll(() => upiRow.textContent()).toBe(expectedText)
})

test("the owner shares the item report as CSV", async ({ outlet, openDevice }) => {
  await createSettledBill(outlet, "cash")
  const { page, getActivity } = await openDevice("owner")
  await openSetting(page, "Reports")
  await selectReport(page, "Items")
  await expect(getFigure(page, "Masala Dosa ₹240.00")).toBeVisible()

  await shareReport(page)

  await expect.poll(async () => (await getActivity()).sharedFiles).toHaveLength(1)
  const [file] = (await getActivity()).sharedFiles
  const text = file && "bytes" in file ? Buffer.from(file.bytes).toString() : null
  expect(text).toBe("\uFEFFItem,Category,Quantity,Item sales\r\nMasala Dosa,Mains,2,240.00\r\n")
})

test("the audit log shows who changed a price", async ({ outlet, openDevice }) => {
  const params = { path: { item_id: outlet.getItem("Masala Dosa").id } }
  await getData(outlet.owner.api.PATCH("/menu-items/{item_id}", { params, body: { price: "140" } }))
  const { page } = await openDevice("owner")

  await openSetting(page, "Audit log")

  const entry = page.getByRole("group", { name: "Price changed: Masala Dosa" })
  await expect(entry).toContainText(/₹120\.00 to ₹140\.00.*Meera/)
})
