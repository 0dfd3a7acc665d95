import { getData } from "../../dev/api/api-client"
import { registerPrinter } from "../../dev/api/printers"
import { fillSheet, getEditorRow } from "../screens/editor"
import { editPrinter, getPrinterCard, PRINTERS_PATH, sendTestPrint } from "../screens/printers"
import { captureScreen } from "../support/capture-screen"
import { expect, test } from "../support/fixtures"

const LONG_NAME = "Rooftop terrace cocktail"

test("saved printers", async ({ backend, outlet, openDevice }) => {
  const { api } = outlet.owner
  const station = await getData(api.POST("/stations", { body: { name: "Bar" } }))
  const barPrinter = await backend.printerPool.startPrinter({ name: LONG_NAME, columnCount: 32 })
  await barPrinter.setFaults({ isPoweredOff: true })
  await registerPrinter(api, barPrinter, { role: "kitchen", stationId: station.id })
  const { page, setNetwork } = await openDevice("owner", { path: PRINTERS_PATH })

  await sendTestPrint(page, "Counter printer")
  await expect(getPrinterCard(page, "Counter printer")).toContainText("Ready")
  await sendTestPrint(page, LONG_NAME)
  await expect(getPrinterCard(page, LONG_NAME)).toContainText("Not reachable")
  await getEditorRow(page, "Search again").waitFor()
  await captureScreen(page, "printers", { dark: true })

  await editPrinter(page, LONG_NAME)
  await captureScreen(page, "printer-edit")

  await setNetwork("lanOnly")
  await expect(page.getByRole("button", { name: "Save" })).toBeDisabled()
  await captureScreen(page, "printer-edit-offline")
})

test.describe("an outlet without printers", () => {
  test.use({ outletPreset: "empty" })

  test("discovery and form errors", async ({ openDevice }) => {
    const { page } = await openDevice("owner", { path: PRINTERS_PATH })
    await expect(getEditorRow(page, "Kitchen printer")).toBeVisible()
    await captureScreen(page, "printers-empty")

    await page.getByRole("button", { name: "Add by IP address" }).click()
    await fillSheet(page, { "IP address": "127.0.0", Port: "0" })
    await page.getByRole("button", { name: "Save" }).click()
    await expect(page.getByText("Enter a name")).toBeVisible()
    await captureScreen(page, "printer-errors")
  })

  test("refused permission", async ({ openDevice }) => {
    const { page } = await openDevice("owner", {
      path: PRINTERS_PATH,
      deniedPermissions: ["localNetwork"],
    })
    await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible()
    await captureScreen(page, "printers-permission")
  })
})
