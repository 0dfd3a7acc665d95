import { sendKot } from "../dev/api/orders"
import { getTableTile, openTable } from "./screens/floor"
import {
  getKotCard,
  listKotCards,
  markKotReady,
  selectBoardView,
  tapCardAction,
} from "./screens/kitchen"
import { goBack } from "./screens/navigation"
import { cancelSentLine, getAddButton, toggleOrderLines } from "./screens/order"
import { sendDosaKot } from "./support/bills"
import { expect, test } from "./support/fixtures"
import { setKotStatus } from "./support/kots"

test("ready food alerts its waiter", async ({ openDevice, outlet }) => {
  const waiter = await openDevice("waiter")
  const kitchen = await openDevice("kitchen")
  await sendKot(waiter.staff.api, outlet.getTable("T1"), [{ item: outlet.getItem("Masala Dosa") }])
  await expect(getTableTile(waiter.page, "T1")).toContainText("₹120")

  await markKotReady(kitchen.page, 1)

  await expect(waiter.page.getByText("Table T1 is ready")).toBeVisible()
  expect((await waiter.getActivity()).vibrations).toEqual(["alert"])
})

test("ready food marks its table until the table is opened", async ({ openDevice, outlet }) => {
  const { page } = await openDevice("waiter")
  await setKotStatus(outlet.owner.api, await sendDosaKot(outlet), "ready")
  await expect(getTableTile(page, "T1")).toHaveAccessibleName(/Food ready/)

  await openTable(page, "T1")
  await expect(getAddButton(page, "Masala Dosa")).toBeVisible()
  await goBack(page)

  await expect(getTableTile(page, "T1")).not.toHaveAccessibleName(/Food ready/)
})

test("acknowledging the cancellation of a whole KOT clears both cards", async ({
  openDevice,
  outlet,
}) => {
  await sendKot(outlet.owner.api, outlet.getTable("T1"), [{ item: outlet.getItem("Masala Dosa") }])
  const waiter = await openDevice("waiter")
  const kitchen = await openDevice("kitchen")
  await openTable(waiter.page, "T1")
  await toggleOrderLines(waiter.page)
  await cancelSentLine(waiter.page, "Masala Dosa", "Guest left")
  await expect(getKotCard(kitchen.page, 2)).toContainText("Guest left")

  await tapCardAction(kitchen.page, 2, "Got it")

  await expect(listKotCards(kitchen.page)).toHaveCount(0)
})

test("By dish totals a dish across tickets", async ({ openDevice, outlet }) => {
  const item = outlet.getItem("Butter Naan")
  await sendKot(outlet.owner.api, outlet.getTable("T1"), [{ item, qty: 2 }])
  await sendKot(outlet.owner.api, outlet.getTable("T2"), [{ item, qty: 3 }])
  const { page } = await openDevice("kitchen")

  await selectBoardView(page, "By dish")

  await expect(page.getByRole("listitem")).toHaveText("5 ×Butter Naan")
})

test("an item that the kitchen marks sold out cannot be added", async ({ openDevice }) => {
  const waiter = await openDevice("waiter")
  const kitchen = await openDevice("kitchen")
  await openTable(waiter.page, "T1")

  await kitchen.page.getByRole("button", { name: "Sold-out items" }).click()
  await kitchen.page.getByRole("switch", { name: "Butter Chicken available" }).click()

  await expect(waiter.page.getByText("Sold out")).toBeVisible()
  await expect(getAddButton(waiter.page, "Butter Chicken")).toBeHidden()
})
