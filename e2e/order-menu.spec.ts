import { generateBillOnScreen } from "./screens/bill"
import { openTable } from "./screens/floor"
import { getKotCard } from "./screens/kitchen"
import { addItem, getAddButton, openBill, saveCustomization, searchMenu } from "./screens/order"
import { expect, test } from "./support/fixtures"
import { listTicketTexts } from "./support/tickets"
import { sendKot } from "../dev/api/orders"

test.use({ outletPreset: "demo" })

test("initials find an item", async ({ openDevice }) => {
  const { page } = await openDevice("waiter")
  await openTable(page, "T1")

  await searchMenu(page, "pbm")

  await expect(page.getByRole("button", { name: /^Add / })).toHaveCount(1)
  await expect(getAddButton(page, "Paneer Butter Masala")).toBeVisible()
})

test("the Popular tab starts with the most ordered item", async ({ openDevice, outlet }) => {
  await sendKot(outlet.owner.api, null, [
    { item: outlet.getItem("Dal Tadka") },
    { item: outlet.getItem("Garlic Naan"), qty: 6 },
  ])
  const { page } = await openDevice("waiter")
  await openTable(page, "T1")

  await page.getByRole("radio", { name: "Popular" }).click()

  await expect(page.getByRole("button", { name: /^Add / })).toHaveCount(2)
  const naanBox = await getAddButton(page, "Garlic Naan").boundingBox()
  const dalBox = await getAddButton(page, "Dal Tadka").boundingBox()
  expect(naanBox!.y).toBeLessThan(dalBox!.y)
})

test("chosen options appear on the card, the ticket and the bill", async ({
  openDevice,
  printers,
}) => {
  const { page } = await openDevice("waiter")
  const kitchen = await openDevice("kitchen")
  await openTable(page, "T1")
  await searchMenu(page, "mutton biryani")

  await addItem(page, "Mutton Biryani")
  await page.getByRole("radio", { name: "Full +₹220" }).click()
  await saveCustomization(page.getByRole("dialog"))
  await openBill(page)
  await generateBillOnScreen(page)

  await expect(getKotCard(kitchen.page, 1)).toContainText("Full")
  await expect.poll(() => listTicketTexts(printers.kitchen).join()).toContain("Full")
  await expect
    .poll(() => listTicketTexts(printers.counter).join())
    .toMatch(/Mutton Biryani +600.00.*Full/s)
})
