import type { Locator } from "@playwright/test"

import { generateBill, sendKot } from "../dev/api/orders"
import { getTableTile } from "./screens/floor"
import { getKotCard } from "./screens/kitchen"
import { addItem, getAddButton, getOrderSummary } from "./screens/order"
import { expect, test } from "./support/fixtures"

test.use({ outletPreset: "demo" })

/** Taps the same position again once `result` shows. Timers pause, so machine load has no effect. */
async function doubleTap(control: Locator, result: Locator) {
  const page = control.page()
  await control.hover()
  const time = Date.now()
  await page.clock.setFixedTime(time)
  await page.clock.pauseAt(time)

  await control.click()
  await result.waitFor()
  await page.mouse.down()
  await page.mouse.up()
  await page.clock.resume()
}

test("a double tap on Preparing does not mark the KOT ready", async ({ openDevice, outlet }) => {
  await sendKot(outlet.owner.api, null, [{ item: outlet.getItem("Masala Dosa") }])
  const { page } = await openDevice("kitchen")
  const getAction = (name: string) => getKotCard(page, 1).getByRole("button", { name })

  await doubleTap(getAction("Preparing"), getAction("Ready"))

  await expect(getAction("Ready")).toBeVisible()
})

test("a double tap on a table adds no item", async ({ openDevice }) => {
  const { page } = await openDevice("waiter")

  await doubleTap(getTableTile(page, "T6"), getAddButton(page, "Masala Papad"))
  await addItem(page, "Masala Papad")

  await expect(getOrderSummary(page)).toContainText("1 item not sent")
})

test("a double tap on a payment mode adds one payment", async ({ openDevice, outlet }) => {
  const kot = await sendKot(outlet.owner.api, null, [{ item: outlet.getItem("Masala Dosa") }])
  await generateBill(outlet.owner.api, kot.orderId)
  const { page } = await openDevice("counter", { path: `/orders/${kot.orderId}/bill` })
  const amountFields = page.getByLabel("Cash amount")

  await doubleTap(page.getByRole("button", { name: "Cash", exact: true }), amountFields)

  await expect(amountFields).toHaveCount(1)
})
