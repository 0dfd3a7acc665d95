import { getData } from "../dev/api/api-client"
import { sendKot } from "../dev/api/orders"
import { deleteRecord, fillSheet, getEditorRow, saveSheet } from "./screens/editor"
import { addMenuItem, addStation } from "./screens/menu"
import { expect, test } from "./support/fixtures"

test.describe("an empty menu", () => {
  test.use({ outletPreset: "empty" })

  test("the first item needs only a name and a price", async ({ openDevice }) => {
    const { page } = await openDevice("owner", { path: "/settings/menu" })

    await addMenuItem(page, { name: "Family Thali", price: "1,250" })

    await expect(getEditorRow(page, "Family Thali")).toContainText("₹1,250")
  })

  test("Save and add next returns the focus to an empty name", async ({ openDevice }) => {
    const { page } = await openDevice("owner", { path: "/settings/menu" })
    await page.getByRole("button", { name: "Add item" }).click()
    await fillSheet(page, { Name: "Idli", Price: "60" })

    await page.getByRole("button", { name: "Save and add next" }).click()

    await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("")
    await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused()
  })
})

test("a price change reaches another device", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/menu" })
  const otherDevice = await openDevice("owner", { path: "/settings/menu" })

  await getEditorRow(page, "Masala Dosa").click()
  await fillSheet(page, { Price: "135" })
  await saveSheet(page)

  await expect(getEditorRow(otherDevice.page, "Masala Dosa")).toContainText("₹135")
})

test("the switch marks an item sold out", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/menu" })

  await page.getByRole("switch", { name: "Masala Dosa available" }).click()

  await expect(getEditorRow(page, "Masala Dosa")).toContainText("Sold out")
})

test("deleting an ordered item archives it", async ({ outlet, openDevice }) => {
  await sendKot(outlet.owner.api, null, [{ item: outlet.getItem("Masala Dosa") }])
  const { page } = await openDevice("owner", { path: "/settings/menu" })

  await deleteRecord(page, "Masala Dosa")

  await expect(page.getByText("Masala Dosa archived")).toBeVisible()
  await expect(getEditorRow(page, "Masala Dosa")).toBeHidden()
})

test("a category moves up the menu", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/menu" })
  await page.getByRole("button", { name: "Categories" }).click()

  await page.getByRole("button", { name: "Move Drinks up" }).click()
  await page.getByRole("button", { name: "Back" }).click()

  await expect(page.getByRole("radio")).toHaveText(["All", "Mains", "Drinks", "Breads"])
})

test("a new option group can be offered on an item", async ({ outlet, openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/options" })
  await page.getByRole("button", { name: "Add group" }).click()
  await fillSheet(page, {
    "Group name": "Extras",
    "Option 1 name": "Cheese",
    "Option 1 extra price": "30",
  })
  await saveSheet(page)

  await page.goto("/settings/menu")
  await getEditorRow(page, "Masala Dosa").click()
  await page.getByRole("checkbox", { name: "Extras" }).click()
  await saveSheet(page)

  await expect(getEditorRow(page, "Masala Dosa")).toContainText("Has options")
  const { items: groups } = await getData(outlet.owner.api.GET("/option-groups"))
  expect(groups).toMatchObject([{ name: "Extras", options: [{ name: "Cheese", price: "30.00" }] }])
})

test("a category is assigned to a new station", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/stations" })
  await addStation(page, "Bar")

  await getEditorRow(page, "Drinks").click()
  await page.getByRole("radio", { name: "Bar" }).click()
  await saveSheet(page)

  await expect(getEditorRow(page, "Drinks")).toContainText("Goes to Bar")
})
