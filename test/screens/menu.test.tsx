import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import type { Category, MenuItem } from "@/lib/records"
import type { SyncRecord } from "@/store/server-records"
import { startDevice } from "@test/device"
import { createApiError, createEventServer } from "@test/event-server"
import { buildCategory, buildMenuItem, buildOutlet } from "@test/factories"
import { getPathname, renderApp } from "@test/render-app"
import { enterText, pressButton, selectRadio } from "@test/user-actions"

const mains = buildCategory({ name: "Mains" })
const drinks = buildCategory({ name: "Drinks", sortOrder: 1 })
const dosa = buildMenuItem({ name: "Masala Dosa", categoryId: mains.id })
const lassi = buildMenuItem({ name: "Sweet Lassi", categoryId: drinks.id })

async function openMenu(
  records: SyncRecord[] = [mains, drinks, dosa, lassi],
  outlet = buildOutlet(),
) {
  const server = createEventServer({ outlet, records })
  server.handle<Partial<Category>>("POST /categories", ({ body }) =>
    server.publish(buildCategory(body)),
  )
  server.handle<Partial<MenuItem>>("POST /menu-items", ({ body }) =>
    server.publish(buildMenuItem(body)),
  )
  const device = await startDevice(server, { role: "owner" })
  await renderApp(device, "/settings/menu")
  return { server, device }
}

async function enterNewItem(name: string, price: string) {
  await pressButton("Add item")
  await enterText("Name", name)
  await enterText("Price", price)
}

test("an empty menu asks for the first item", async () => {
  await openMenu([])

  expect(await screen.findByText("Add your first item")).toBeOnTheScreen()
})

test("the first item creates its category", async () => {
  await openMenu([])

  await enterNewItem("Idli", "60")
  await pressButton("Save")

  expect(await screen.findByRole("heading", { name: "Mains" })).toBeOnTheScreen()
})

test("a typed category name matches an existing one in any case", async () => {
  const { server } = await openMenu()

  await enterNewItem("Tea", "20")
  await enterText("Category", "drinks ")
  await pressButton("Save")

  await screen.findByText("Tea")
  expect(server.listRequests("POST /menu-items")).toMatchObject([
    { body: { categoryId: drinks.id } },
  ])
})

test("Save and add next keeps the category and the veg mark", async () => {
  await openMenu()
  await enterNewItem("Chicken Soup", "140")
  await enterText("Category", "Soups")
  await selectRadio("Non-veg")

  await pressButton("Save and add next")

  await screen.findByText("Chicken Soup added")
  expect(screen.getByLabelText("Category")).toHaveDisplayValue("Soups")
  expect(screen.getByRole("radio", { name: "Non-veg" })).toBeChecked()
})

test("an ambiguous price is not sent", async () => {
  const { server } = await openMenu()

  await enterNewItem("Tea", "12,50")
  await pressButton("Save")

  await screen.findByText("Enter an amount like 120 or 120.50")
  expect(server.listRequests("POST /menu-items")).toEqual([])
})

test("a refused name keeps what was typed", async () => {
  const { server } = await openMenu()
  server.handle("POST /menu-items", () => {
    throw createApiError(422, "duplicate_name", { fields: { name: [] } })
  })

  await enterNewItem("Masala Dosa", "99")
  await pressButton("Save")

  await screen.findByText("That name is already in use.")
  expect(screen.getByLabelText("Price")).toHaveDisplayValue("99")
})

test("a price change does not overwrite the availability", async () => {
  const { server } = await openMenu()
  server.handle<Partial<MenuItem>>("PATCH /menu-items/{item_id}", ({ body }) =>
    server.publish({ ...dosa, available: false, ...body }),
  )

  await pressButton(/Masala Dosa/)
  await enterText("Price", "130")
  await pressButton("Save")

  expect(await screen.findByText("₹130 · Sold out")).toBeOnTheScreen()
})

test("a failed availability change restores the switch", async () => {
  const { server } = await openMenu()
  server.handle("PUT /menu-items/{item_id}/availability", () => {
    throw createApiError(500, "internal_error")
  })

  fireEvent(await screen.findByLabelText("Masala Dosa available"), "valueChange", false)

  await screen.findByText("Couldn't change Masala Dosa")
  await waitFor(() => expect(screen.getByLabelText("Masala Dosa available")).toBeChecked())
})

test("a category filter hides the other items", async () => {
  await openMenu()

  await selectRadio("Drinks")

  await screen.findByText("Sweet Lassi")
  expect(screen.queryByText("Masala Dosa")).toBeNull()
})

test("a search covers every category", async () => {
  await openMenu()
  await selectRadio("Drinks")

  await enterText("Search menu", "dosa")

  await screen.findByText("Masala Dosa")
  expect(screen.queryByText("Sweet Lassi")).toBeNull()
})

test("saving is disabled offline", async () => {
  const { device } = await openMenu()
  await enterNewItem("Idli", "60")

  await act(() => device.goOffline())

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled()
})

test("a new outlet is led on to its tables", async () => {
  await openMenu([mains, dosa], buildOutlet({ createdAt: new Date().toISOString() }))

  await pressButton("Add tables")

  expect(getPathname()).toBe("/settings/tables")
})

test("an outlet that has billed sees no setup steps", async () => {
  await openMenu(
    [mains, dosa],
    buildOutlet({ createdAt: new Date().toISOString(), billCounter: 1 }),
  )

  await screen.findByText("Masala Dosa")
  expect(screen.queryByText("Next steps")).toBeNull()
})
