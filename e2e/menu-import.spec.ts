import { getEditorRow } from "./screens/editor"
import { openTable } from "./screens/floor"
import { chooseMenuFile, confirmImport } from "./screens/menu"
import { selectOverflowAction } from "./screens/navigation"
import { addItem, getOrderSummary, sendKotOnScreen } from "./screens/order"
import { addSeveralTables } from "./screens/tables"
import { expect, test } from "./support/fixtures"

test.describe("a new outlet", () => {
  test.use({ outletPreset: "empty" })

  test("the owner gets from a spreadsheet to the first KOT", async ({ openDevice }) => {
    const { page } = await openDevice("owner", { path: "/settings/menu" })
    await page.getByRole("button", { name: "Import spreadsheet" }).click()
    await chooseMenuFile(page, "Item,Rate,Category,Veg\nMasala Dosa,₹120/-,Tiffin,Veg")
    await confirmImport(page)
    await page.getByRole("button", { name: "Add tables" }).click()
    await addSeveralTables(page, 4)
    await page.getByRole("button", { name: "Take order" }).click()

    await openTable(page, "T1")
    await addItem(page, "Masala Dosa")
    await sendKotOnScreen(page)

    await expect(getOrderSummary(page)).toContainText("KOT 1")
  })
})

test("a previewed change is saved on confirmation", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/menu" })
  await selectOverflowAction(page, "Import spreadsheet")
  await chooseMenuFile(page, "Item;Rate;Category\nMasala Dosa;132,50;Mains")
  await expect(page.getByText("₹120 → ₹132.50")).toBeVisible()

  await confirmImport(page)

  await expect(getEditorRow(page, "Masala Dosa")).toContainText("₹132.50")
})

test("an ambiguous price is reported with its row", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/menu/import" })

  await chooseMenuFile(page, "Name,Price,Category\nIdli,60,Mains\nThali,1.250,Mains")

  await expect(page.getByText("Row 3")).toBeVisible()
  await expect(page.getByText("Price “1.250” could mean two different amounts.")).toBeVisible()
})

test("a missing column is named", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/menu/import" })

  await chooseMenuFile(page, "Name,Category\nIdli,Mains")

  await expect(page.getByText("No column is headed “price”.")).toBeVisible()
})

test("the exported menu imports without a change", async ({ openDevice }) => {
  const { page, getActivity } = await openDevice("owner", { path: "/settings/menu" })
  await selectOverflowAction(page, "Export spreadsheet")
  await expect.poll(async () => (await getActivity()).sharedFiles).toHaveLength(1)
  const { sharedFiles } = await getActivity()
  const bytes = sharedFiles.flatMap((file) => ("bytes" in file ? [...file.bytes] : []))

  await selectOverflowAction(page, "Import spreadsheet")
  await chooseMenuFile(page, Buffer.from(bytes))

  await expect(page.getByText("The menu already matches")).toBeVisible()
})
