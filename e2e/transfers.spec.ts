import type { Page } from "@playwright/test"

import { sendKot } from "../dev/api/orders"
import { addPayment, generateBillOnScreen, settleBillOnScreen } from "./screens/bill"
import { getTableTile, openTable } from "./screens/floor"
import { getKotCard } from "./screens/kitchen"
import { confirmDialog, selectOverflowAction } from "./screens/navigation"
import { chooseTable, getOrderSummary, increaseQuantity, openBill } from "./screens/order"
import { expect, test } from "./support/fixtures"
import { listKots } from "./support/kots"

test.beforeEach(async ({ outlet }) => {
  await sendKot(outlet.owner.api, outlet.getTable("T1"), [
    { item: outlet.getItem("Butter Naan"), qty: 3 },
  ])
})

async function settleByCard(page: Page) {
  await openBill(page)
  await generateBillOnScreen(page)
  await addPayment(page, "Card")
  await settleBillOnScreen(page)
}

test("the board shows a moved order's new table", async ({ openDevice }) => {
  const { page } = await openDevice("waiter")
  const kitchen = await openDevice("kitchen")
  await openTable(page, "T1")

  await selectOverflowAction(page, "Move to table")
  await chooseTable(page, "T2")

  await expect(page.getByRole("heading", { name: "Table T2" })).toBeVisible()
  await expect(getKotCard(kitchen.page, 1)).toHaveAccessibleName("KOT 1, Table T2")
})

test("merged tables keep their lines sent without a new KOT", async ({ openDevice, outlet }) => {
  await sendKot(outlet.owner.api, outlet.getTable("T2"), [
    { item: outlet.getItem("Butter Naan"), qty: 2 },
  ])
  const { page } = await openDevice("waiter")
  await openTable(page, "T1")

  await selectOverflowAction(page, "Move to table")
  await chooseTable(page, "T2")
  await confirmDialog(page, "Merge")

  await expect(getOrderSummary(page)).toContainText("5 items sent")
  expect(await listKots(outlet.owner.api)).toHaveLength(2)
})

test("the board shows where part of a line moved", async ({ openDevice }) => {
  const { page } = await openDevice("waiter")
  const kitchen = await openDevice("kitchen")
  await openTable(page, "T1")

  await selectOverflowAction(page, "Move items")
  await increaseQuantity(page.getByRole("dialog"), "Butter Naan")
  await page.getByRole("button", { name: "Move 1 item" }).click()
  await chooseTable(page, "T3")

  await expect(getOrderSummary(page)).toContainText("2 items sent")
  await expect(getKotCard(kitchen.page, 1)).toContainText("1 moved to T3")
})

test("a split table is free only when both parts are settled", async ({ openDevice }) => {
  const { page } = await openDevice("counter")
  await openTable(page, "T1")
  await selectOverflowAction(page, "Split bill by items")
  await increaseQuantity(page.getByRole("dialog"), "Butter Naan")
  await page.getByRole("button", { name: "Split off 1 item" }).click()
  await expect(page.getByRole("radio", { name: "Part 2 · ₹60" })).toBeChecked()

  await settleByCard(page)
  await expect(getTableTile(page, "T1")).toContainText("₹120")

  await openTable(page, "T1")
  await settleByCard(page)
  await expect(getTableTile(page, "T1")).toContainText("Free")
})
