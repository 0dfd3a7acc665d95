import { getEditorRow, saveSheet } from "./screens/editor"
import { confirmDialog } from "./screens/navigation"
import {
  addPrinterByAddress,
  editPrinter,
  getPrinterCard,
  PRINTERS_PATH,
  sendTestPrint,
} from "./screens/printers"
import { expect, test } from "./support/fixtures"

test.describe("an outlet without printers", () => {
  test.use({ outletPreset: "empty" })

  test("a discovered printer is added and prints a test page", async ({ openDevice, printers }) => {
    const { page } = await openDevice("owner", { path: PRINTERS_PATH })

    await getEditorRow(page, "Kitchen printer").click()
    await saveSheet(page)
    await sendTestPrint(page, "Kitchen printer")

    await expect(getPrinterCard(page, "Kitchen printer")).toContainText("Ready")
    await expect.poll(() => printers.kitchen.tickets[0]?.lines ?? []).toContain("TEST PRINT")
  })

  test("a counter printer is added by its address", async ({ openDevice, printers }) => {
    const { page } = await openDevice("owner", { path: PRINTERS_PATH })

    await addPrinterByAddress(page, printers.counter, "Counter")

    await expect(getPrinterCard(page, "Counter printer")).toContainText("Counter · 80 mm")
  })
})

test("a test print updates the printer's last status", async ({ openDevice, printers }) => {
  const { page } = await openDevice("owner", { path: PRINTERS_PATH })
  await printers.kitchen.setFaults({ isOutOfPaper: true })

  await sendTestPrint(page, "Kitchen printer")

  await expect(getPrinterCard(page, "Kitchen printer")).toContainText("Out of paper")
})

test("a changed paper width applies to the next ticket", async ({ openDevice, printers }) => {
  const { page } = await openDevice("owner", { path: PRINTERS_PATH })
  await editPrinter(page, "Kitchen printer")
  await page.getByRole("radio", { name: "58 mm" }).click()
  await saveSheet(page)

  await sendTestPrint(page, "Kitchen printer")

  await expect.poll(() => printers.kitchen.tickets[0]?.lines ?? []).toContain("-".repeat(32))
})

test("a deleted printer can be added again from discovery", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: PRINTERS_PATH })
  await editPrinter(page, "Kitchen printer")

  await page.getByRole("button", { name: "Delete printer" }).click()
  await confirmDialog(page, "Delete")

  await expect(getPrinterCard(page, "Kitchen printer")).toBeHidden()
  await expect(getEditorRow(page, "Kitchen printer")).toBeVisible()
})

test("searching again finds a printer that started later", async ({ backend, openDevice }) => {
  const { page } = await openDevice("owner", { path: PRINTERS_PATH })
  await page.getByText("No new printers found").waitFor()
  await backend.printerPool.startPrinter({ name: "Bar printer" })

  await getEditorRow(page, "Search again").click()

  await expect(getEditorRow(page, "Bar printer")).toBeVisible()
})
