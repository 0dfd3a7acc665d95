import { fireEvent, screen } from "@testing-library/react-native"

import type { Schemas } from "@/lib/records"
import { startDevice } from "@test/device"
import { createEventServer } from "@test/event-server"
import { renderApp } from "@test/render-app"
import { pressButton } from "@test/user-actions"

const IMPORT_ROUTE = "POST /menu-items/import"
const TEA = { name: "Tea", price: "20.00", category: "Drinks", isVeg: null, available: null }

async function chooseFile({ errors = [] as Schemas["ImportRowError"][], sizeBytes = 100 } = {}) {
  const server = createEventServer()
  server.handle(IMPORT_ROUTE, (): Schemas["ImportMenuResponse"] => ({
    additions: [{ sheet: null, row: 2, values: TEA }],
    changes: [],
    errors,
    unchangedCount: 0,
    newCategories: ["Drinks"],
    ignoredColumns: [],
    ignoredSheets: [],
  }))
  const device = await startDevice(server, { role: "owner" })
  device.adapters.filePicker.pickSpreadsheet.mockResolvedValue({
    name: "menu.csv",
    sizeBytes,
    appendToForm: (form, fieldName) => form.append(fieldName, "Name,Price,Category"),
  })
  await renderApp(device, "/settings/menu")
  await pressButton("Import spreadsheet")
  await pressButton("Choose file")
  return server
}

test("choosing a file requests only a preview", async () => {
  const server = await chooseFile()

  await screen.findByText("₹20 · Drinks")
  expect(server.listRequests(IMPORT_ROUTE)).toMatchObject([{ query: { dryRun: true } }])
})

test("the owner's veg default is sent with the import", async () => {
  const server = await chooseFile()

  fireEvent(await screen.findByLabelText("Mark 1 item as veg"), "valueChange", true)
  await pressButton("Import")

  await screen.findByText("1 item imported")
  expect(server.listRequests(IMPORT_ROUTE).at(-1)?.query).toEqual({ defaultIsVeg: true })
})

test("a file with a row error cannot be imported", async () => {
  await chooseFile({
    errors: [{ sheet: "Bar", row: 7, column: "price", value: "", cause: "missing", message: "" }],
  })

  await screen.findByText("Bar, row 7")
  expect(screen.queryByRole("button", { name: "Import" })).toBeNull()
})

test("an oversized file is not uploaded", async () => {
  const server = await chooseFile({ sizeBytes: 50_000_000 })

  await screen.findByText(/This file is too large/)
  expect(server.listRequests(IMPORT_ROUTE)).toEqual([])
})
