import { addPayment, generateBillOnScreen, settleBillOnScreen } from "./screens/bill"
import { getFigure } from "./screens/figures"
import { getTableTile, openTable } from "./screens/floor"
import { getKotCard } from "./screens/kitchen"
import { goBack } from "./screens/navigation"
import { addItem, openBill, sendKotOnScreen } from "./screens/order"
import { expect, test } from "./support/fixtures"
import { listTicketTexts } from "./support/tickets"

test("a waiter, the kitchen and the counter serve one table", async ({ openDevice, printers }) => {
  const waiter = await openDevice("waiter")
  const kitchen = await openDevice("kitchen")
  const counter = await openDevice("counter")
  await expect(kitchen.page.getByText("Nothing to cook")).toBeVisible()

  await test.step("the waiter sends two dosas", async () => {
    await openTable(waiter.page, "T1")
    await addItem(waiter.page, "Masala Dosa", 2)
    await sendKotOnScreen(waiter.page)
    await goBack(waiter.page)
  })

  await test.step("the kitchen gets the card, the sound and the ticket", async () => {
    await expect(getKotCard(kitchen.page, 1)).toContainText("2 × Masala Dosa")
    await expect.poll(kitchen.getActivity).toMatchObject({ soundCount: 1 })
    await expect
      .poll(() => listTicketTexts(printers.kitchen))
      .toEqual([expect.stringContaining("2 x Masala Dosa")])
  })

  await test.step("the counter generates and prints the bill", async () => {
    await openTable(counter.page, "T1")
    await openBill(counter.page)
    await generateBillOnScreen(counter.page)
    await expect(getFigure(counter.page, "Subtotal ₹240.00")).toBeVisible()
    await expect(getFigure(counter.page, "Tax 5% ₹12.00")).toBeVisible()
    await expect(getFigure(counter.page, "Total ₹252.00")).toBeVisible()
    await expect(getTableTile(waiter.page, "T1")).toContainText("Billed")
    await expect
      .poll(() => listTicketTexts(printers.counter))
      .toEqual([expect.stringContaining("Rs.252.00")])
  })

  await test.step("the counter takes UPI and cash", async () => {
    await addPayment(counter.page, "UPI", "200")
    await addPayment(counter.page, "Cash", "100")
    await expect(getFigure(counter.page, "Change to give ₹48.00")).toBeVisible()
    await settleBillOnScreen(counter.page)
  })

  await expect(getTableTile(counter.page, "T1")).toContainText("Free")
  await expect(getTableTile(waiter.page, "T1")).toContainText("Free")
})
