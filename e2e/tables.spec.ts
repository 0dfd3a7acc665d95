import { sendKot } from "../dev/api/orders"
import { deleteRecord, fillSheet, getEditorRow, saveSheet } from "./screens/editor"
import { addSeveralTables } from "./screens/tables"
import { expect, test } from "./support/fixtures"

test("20 tables are added at once", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/tables" })

  await addSeveralTables(page, 20, "Rooftop")

  await expect(page.getByText(/^24 tables/)).toBeVisible()
})

test("a renamed table appears on a waiter's Floor", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/tables" })
  const waiter = await openDevice("waiter", { path: "/floor" })

  await getEditorRow(page, "T1").click()
  await fillSheet(page, { Name: "Window" })
  await saveSheet(page)

  await expect(waiter.page.getByText("Window", { exact: true })).toBeVisible()
})

test("a free table is deleted", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/tables" })

  await deleteRecord(page, "T1")

  await expect(page.getByText(/^3 tables/)).toBeVisible()
})

test("a table that became occupied is not deleted", async ({ outlet, openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings/tables" })
  await getEditorRow(page, "T1").click()
  await page.getByRole("button", { name: "Delete table" }).click()
  await sendKot(outlet.owner.api, outlet.getTable("T1"), [{ item: outlet.getItem("Masala Dosa") }])

  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click()

  await expect(page.getByText("This table has an open order.")).toBeVisible()
})
