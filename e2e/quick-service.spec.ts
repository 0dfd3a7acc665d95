import { createMenu } from "../dev/api/menu"
import { getKotCard } from "./screens/kitchen"
import { selectOverflowAction } from "./screens/navigation"
import { addItem, getAddButton, sendKotOnScreen } from "./screens/order"
import { expect, test } from "./support/fixtures"
import { listTicketTexts } from "./support/tickets"
import { getData } from "../dev/api/api-client"
import { registerPrinter } from "../dev/api/printers"

test.use({ outletPreset: "empty" })

test.beforeEach(async ({ outlet, printers }) => {
  const { api } = outlet.owner
  const itemsByCategory = { Snacks: [{ name: "Vada Pav", price: "30.00", isVeg: true }] }
  await createMenu(api, { optionGroups: [], itemsByCategory })
  await registerPrinter(api, printers.kitchen, { role: "kitchen" })
})

test("a pay-first sale takes four taps and is then ready for the next customer", async ({
  openDevice,
  outlet,
  printers,
}) => {
  const { page } = await openDevice("counter")

  for (const name of ["Add Vada Pav", /^Bill$/, /^Cash$/, /^Send KOT and settle/]) {
    await page.getByRole("button", { name }).click()
  }

  await expect(getAddButton(page, "Vada Pav")).toBeVisible()
  expect(await getData(outlet.owner.api.GET("/bills"))).toMatchObject({
    items: [{ status: "settled" }],
  })
  await expect
    .poll(() => listTicketTexts(printers.kitchen))
    .toEqual([expect.stringContaining("Token 1")])
})

test("the token and the customer's name appear on the card and the ticket", async ({
  openDevice,
  printers,
}) => {
  const { page } = await openDevice("counter")
  const kitchen = await openDevice("kitchen")
  await addItem(page, "Vada Pav")

  await selectOverflowAction(page, "Customer name")
  await page.getByLabel("Name", { exact: true }).fill("Blue cap")
  await page.getByRole("button", { name: "Save" }).click()
  await sendKotOnScreen(page)

  await expect(getKotCard(kitchen.page, 1)).toContainText("Token 1 · Blue cap")
  await expect.poll(() => listTicketTexts(printers.kitchen).join()).toMatch(/Token 1\s+Blue cap/)
})

test("Next customer leaves a sent order open", async ({ openDevice }) => {
  const { page } = await openDevice("counter")
  await addItem(page, "Vada Pav")
  await sendKotOnScreen(page)

  await page.getByRole("button", { name: "Next customer" }).click()
  await page.getByRole("button", { name: "Open (1)" }).click()

  await expect(page.getByRole("dialog")).toContainText("Token 1")
})
