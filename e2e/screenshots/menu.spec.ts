import { fillSheet, getEditorRow, saveSheet } from "../screens/editor"
import { addStation, chooseMenuFile } from "../screens/menu"
import { addSeveralTables } from "../screens/tables"
import { captureScreen } from "../support/capture-screen"
import { expect, test } from "../support/fixtures"

const LONG_NAME = "Chef's Special Hyderabadi Dum Gosht Biryani with Mirchi ka Salan (Family Pack)"

test.describe("a new outlet", () => {
  test.use({ outletPreset: "empty" })

  test("first menu item", async ({ openDevice }) => {
    const { page } = await openDevice("owner", { path: "/settings/menu" })
    await expect(page.getByText("Add your first item")).toBeVisible()
    await captureScreen(page, "menu-empty")

    await page.getByRole("button", { name: "Add item" }).click()
    await fillSheet(page, { Name: LONG_NAME, Price: "1250" })
    await captureScreen(page, "menu-add-item")

    await saveSheet(page)
    await captureScreen(page, "menu-next-steps")
  })

  test("tables", async ({ openDevice }) => {
    const { page } = await openDevice("owner", { path: "/settings/tables" })
    await expect(page.getByText("Add your tables")).toBeVisible()
    await captureScreen(page, "tables-empty")

    await addSeveralTables(page, 3, "Main hall")
    await page.getByRole("button", { name: "Add several" }).click()
    await fillSheet(page, { "How many": "20", Section: "Patio" })
    await captureScreen(page, "tables-add-several")

    await saveSheet(page, "Add 20 tables")
    await captureScreen(page, "tables")

    await getEditorRow(page, "T1").click()
    await captureScreen(page, "table-editor")
  })
})

test.describe("a full menu", () => {
  test.use({ outletPreset: "demo" })

  test("items", async ({ openDevice }) => {
    const { page, setNetwork } = await openDevice("owner", { path: "/settings/menu" })
    await page.getByRole("switch", { name: "Amritsari Fish available" }).click()
    await expect(getEditorRow(page, "Amritsari Fish")).toContainText("Sold out")
    await captureScreen(page, "menu", { dark: true })

    await getEditorRow(page, "Chicken 65").click()
    await page.getByRole("checkbox", { name: "Portion" }).click()
    await captureScreen(page, "menu-item-editor")

    await fillSheet(page, { Price: "12,50" })
    await page.getByRole("button", { name: "Save" }).click()
    await setNetwork("offline")
    await expect(page.getByRole("button", { name: "Save" })).toBeDisabled()
    await captureScreen(page, "menu-item-editor-errors")
  })

  test("option groups", async ({ openDevice }) => {
    const { page } = await openDevice("owner", { path: "/settings/options" })
    await expect(getEditorRow(page, "Portion")).toBeVisible()
    await captureScreen(page, "options")

    await getEditorRow(page, "Dosa add-ons").click()
    await captureScreen(page, "option-group-editor")
  })

  test("stations and categories", async ({ openDevice }) => {
    const { page } = await openDevice("owner", { path: "/settings/stations" })
    await expect(page.getByText("One kitchen for everything")).toBeVisible()
    await captureScreen(page, "stations-empty")

    await addStation(page, "Tandoor")
    await getEditorRow(page, "Breads").click()
    await page.getByRole("radio", { name: "Tandoor" }).click()
    await captureScreen(page, "category-editor")

    await saveSheet(page)
    await captureScreen(page, "stations")

    await page.goto("/settings/menu/categories")
    await expect(getEditorRow(page, "Breads")).toContainText("Tandoor")
    await captureScreen(page, "categories")
  })
})

test("menu import", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/menu/import" })
  await expect(page.getByText("One item on each row")).toBeVisible()
  await captureScreen(page, "menu-import")

  const lines = [
    "Item,Rate,Category,Veg",
    "Masala Dosa,130/-,Tiffin,Veg",
    "Butter Naan,60,Breads,Veg",
    `${LONG_NAME},"₹1,250.00",Rice,Non-veg`,
    "Filter Coffee,45,Drinks,",
  ]
  await chooseMenuFile(page, lines.join("\n"))
  await expect(page.getByText("Ready to import")).toBeVisible()
  await captureScreen(page, "menu-import-preview")

  await chooseMenuFile(page, [...lines, "Thali,1.250,Mains,", "Dal,90/160,,"].join("\n"))
  await expect(page.getByText("3 problems")).toBeVisible()
  await captureScreen(page, "menu-import-errors")
})
