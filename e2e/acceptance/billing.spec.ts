import { addPayment, getSettleButton, settleBillOnScreen } from "../screens/bill"
import { getBillRows, openPastBill } from "../screens/bills"
import { getFigure } from "../screens/figures"
import { getTableTile, openTable } from "../screens/floor"
import { addMenuItem } from "../screens/menu"
import { openOverflowMenu, openTab } from "../screens/navigation"
import { addItem, openBill, searchMenu } from "../screens/order"
import { createSettledBill, createUnpaidBill, getBillPath } from "../support/bills"
import { expect, test } from "../support/fixtures"

test("Acceptance check 2: two items at 120 with 5% tax total 252.00", async ({ openDevice }) => {
  const owner = await openDevice("owner", { path: "/settings/menu" })
  await addMenuItem(owner.page, { name: "Veg Thali", price: "120" })
  const { page } = await openDevice("waiter")

  await openTable(page, "T1")
  await searchMenu(page, "Veg Thali")
  await addItem(page, "Veg Thali", 2)
  await openBill(page)

  await expect(getFigure(page, "Subtotal ₹240.00")).toBeVisible()
  await expect(getFigure(page, "Tax 5% ₹12.00")).toBeVisible()
  await expect(getFigure(page, "Total ₹252.00")).toBeVisible()
})

test("Acceptance check 7: 200 UPI and 100 cash give change 48 and free the table", async ({
  outlet,
  openDevice,
}) => {
  await createUnpaidBill(outlet)
  const { page } = await openDevice("counter", { path: "/bills" })
  await getBillRows(page).click()

  await addPayment(page, "UPI", "200")
  await addPayment(page, "Cash", "100")
  await expect(getFigure(page, "Change to give ₹48.00")).toBeVisible()
  await settleBillOnScreen(page)

  await expect(page.getByText("Give ₹48.00 change")).toBeVisible()
  await expect(getTableTile(page, "T1")).toHaveAccessibleName(/Free/)
  await openTab(page, "Bills")
  await expect(getBillRows(page)).toHaveText([/Settled/])
})

test("Acceptance check 8: payments below the total disable Settle", async ({
  outlet,
  openDevice,
}) => {
  const { page } = await openDevice("counter", {
    path: getBillPath(await createUnpaidBill(outlet)),
  })

  await addPayment(page, "UPI", "200")

  await expect(getFigure(page, "Still to pay ₹52.00")).toBeVisible()
  await expect(getSettleButton(page)).toBeDisabled()
})

test("Acceptance check 10: a waiter has no void action in Bills history", async ({
  outlet,
  openDevice,
}) => {
  await createSettledBill(outlet, "cash")
  const { page } = await openDevice("waiter")

  await openTab(page, "Bills")
  await openPastBill(page, 1)
  await openOverflowMenu(page)

  await expect(page.getByRole("menuitem")).toHaveText([/Reprint/, /Share PDF/])
})
