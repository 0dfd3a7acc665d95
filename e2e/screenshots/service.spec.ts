import { randomUUID } from "node:crypto"

import { getData } from "../../dev/api/api-client"
import { createMenu } from "../../dev/api/menu"
import { generateBill, sendKot } from "../../dev/api/orders"
import { getTableTile, openTable } from "../screens/floor"
import { getKotCard, selectBoardView } from "../screens/kitchen"
import { goBack, openTab, selectOverflowAction } from "../screens/navigation"
import {
  addItem,
  addNote,
  chooseTable,
  getAddButton,
  increaseQuantity,
  searchMenu,
  sendKotOnScreen,
  toggleOrderLines,
} from "../screens/order"
import { captureScreen } from "../support/capture-screen"
import { expect, test } from "../support/fixtures"
import { sendAgedKot, setKotStatus } from "../support/kots"

const LONG_ITEM_NAME = "Hyderabadi Dum Ka Murgh with Saffron Gravy and Caramelised Onions"

test.describe("a busy evening", () => {
  test.use({ outletPreset: "demo" })

  test.beforeEach(async ({ outlet }) => {
    const { api } = await outlet.addStaff("waiter")
    const { getItem, getTable } = outlet
    const line = (name: string, qty = 1, note = "") => ({ item: getItem(name), qty, note })

    const lateLines = [line("Chicken Biryani", 2), line("Boondi Raita", 1, "No onion")]
    await setKotStatus(
      outlet.owner.api,
      await sendAgedKot(api, getTable("T6"), lateLines, 17),
      "preparing",
    )
    await sendAgedKot(api, getTable("T11"), [line("Masala Dosa", 2), line("Medu Vada", 2)], 4)
    await sendKot(api, null, [line("Veg Thali")])
    const starters = [line("Paneer Tikka"), line("Masala Papad", 2, "Less spicy")]
    await setKotStatus(outlet.owner.api, await sendKot(api, getTable("T1"), starters), "ready")
    await generateBill(api, (await sendKot(api, getTable("T3"), [line("Masala Dosa", 2)])).orderId)
  })

  test("Floor", async ({ openDevice }) => {
    const device = await openDevice("waiter")
    const { page } = device
    await expect(getTableTile(page, "T3")).toContainText("Billed")
    await captureScreen(page, "floor", { tablet: true, dark: true })

    await device.setNetwork("lanOnly")
    await openTable(page, "T4")
    await addItem(page, "Chicken 65", 2)
    await sendKotOnScreen(page)
    await captureScreen(page, "order-offline")
    await goBack(page)
    await expect(getTableTile(page, "T4")).toContainText("Queued")
    await captureScreen(page, "floor-offline")

    await page.getByRole("radio", { name: "Open orders" }).click()
    await captureScreen(page, "floor-open-orders")
  })

  test("Order", async ({ openDevice }) => {
    const { page } = await openDevice("waiter")
    const closeSheet = () => page.getByRole("button", { name: "Close" }).click()
    await openTable(page, "T1")
    await page.getByRole("radio", { name: "Mains" }).click()
    await addItem(page, "Butter Chicken", 2)
    await addNote(page, "Chana Masala", "Less spicy")
    await captureScreen(page, "order", { dark: true })

    await searchMenu(page, "pizza")
    await captureScreen(page, "order-no-match")
    await searchMenu(page, "mutton bir")
    await addItem(page, "Mutton Biryani")
    await page.getByRole("radio", { name: "Full" }).click()
    await captureScreen(page, "order-options")
    await closeSheet()

    await toggleOrderLines(page)
    await captureScreen(page, "order-lines")
    await page.getByRole("button", { name: "Cancel line Masala Papad" }).click()
    await captureScreen(page, "order-cancel-line")
  })

  test("move and split", async ({ openDevice }) => {
    const { page } = await openDevice("counter")
    await openTable(page, "T1")
    await selectOverflowAction(page, "Split bill by items")
    await increaseQuantity(page.getByRole("dialog"), "Masala Papad")
    await captureScreen(page, "order-split")
    await page.getByRole("button", { name: "Split off 1 item" }).click()
    await expect(page.getByRole("radio", { name: "Part 2" })).toBeChecked()
    await captureScreen(page, "order-parts")

    await selectOverflowAction(page, "Move to table")
    await captureScreen(page, "order-move")
    await chooseTable(page, "T3")
    await captureScreen(page, "order-merge")
  })

  test("Kitchen", async ({ openDevice }) => {
    const { page } = await openDevice("kitchen")
    await expect(getKotCard(page, 1)).toContainText("Late")
    await captureScreen(page, "kitchen", { tablet: true, dark: true })
    await selectBoardView(page, "By dish")
    await captureScreen(page, "kitchen-by-dish")
    await selectBoardView(page, "Ready")
    await captureScreen(page, "kitchen-ready")
    await page.getByRole("button", { name: "Sold-out items" }).click()
    await captureScreen(page, "kitchen-sold-out")
  })
})

test("long names, a cancellation and a failed print", async ({ openDevice, outlet, printers }) => {
  const { api } = outlet.owner
  const item = outlet.getItem("Butter Chicken")
  const table = outlet.getTable("T1")
  await printers.kitchen.setFaults({ isOutOfPaper: true })
  await getData(
    api.PATCH("/menu-items/{item_id}", {
      params: { path: { item_id: item.id } },
      body: { name: LONG_ITEM_NAME, price: "12450.50" },
    }),
  )
  await getData(
    api.PATCH("/tables/{table_id}", {
      params: { path: { table_id: table.id } },
      body: { label: "Rooftop Family Cabin 12", section: "Rooftop" },
    }),
  )
  const kot = await sendKot(api, table, [
    { item, qty: 3, note: "One portion without cashews, allergy" },
  ])
  await getData(
    api.POST("/orders/{order_id}/lines/{line_id}/cancel", {
      params: { path: { order_id: kot.orderId, line_id: kot.lines[0]!.id } },
      body: { kotId: randomUUID(), qty: 1, reason: "Guest changed their mind" },
    }),
  )

  const { page } = await openDevice("owner", { path: "/kitchen" })
  await expect(getKotCard(page, 1)).toContainText("Print failed")
  await captureScreen(page, "kitchen-long-names")
  await openTab(page, "Floor")
  await captureScreen(page, "floor-long-names")
  await openTable(page, "Rooftop Family Cabin 12")
  await addItem(page, LONG_ITEM_NAME)
  await captureScreen(page, "order-long-names")
  await toggleOrderLines(page)
  await captureScreen(page, "order-lines-long-names")
})

test.describe("an outlet without tables", () => {
  test.use({ outletPreset: "empty" })

  test("empty states and quick service", async ({ openDevice, outlet }) => {
    const { page } = await openDevice("owner", { path: "/kitchen" })
    await expect(page.getByText("Nothing to cook")).toBeVisible()
    await captureScreen(page, "kitchen-empty")
    await openTab(page, "Floor")
    await captureScreen(page, "order-empty-menu")

    const Snacks = ["Vada Pav", "Misal Pav", "Cutting Chai"].map((name) => ({
      name,
      price: "40.00",
      isVeg: true,
    }))
    await createMenu(outlet.owner.api, { optionGroups: [], itemsByCategory: { Snacks } })
    await expect(getAddButton(page, "Cutting Chai")).toBeVisible()
    await addItem(page, "Vada Pav", 2)
    await captureScreen(page, "quick-service")
  })
})
