import { screen } from "@testing-library/react-native"

import type { Category } from "@/lib/records"
import { startDevice } from "@test/device"
import { createApiError, createEventServer } from "@test/event-server"
import { buildCategory, buildOptionGroup, buildPrinter, buildStation } from "@test/factories"
import { renderApp } from "@test/render-app"
import { enterText, pressButton } from "@test/user-actions"

const bar = buildStation({ name: "Bar" })
const mains = buildCategory({ name: "Mains" })
const liquor = buildCategory({ name: "Liquor", sortOrder: 1, stationId: bar.id })
const portion = buildOptionGroup({ name: "Portion" })
const barPrinter = buildPrinter({ name: "Upstairs", stationId: bar.id })

async function openEditor(path: string) {
  const server = createEventServer({ records: [bar, mains, liquor, portion, barPrinter] })
  await renderApp(await startDevice(server, { role: "owner" }), path)
  return server
}

describe("categories", () => {
  test("moving one sends the whole order", async () => {
    const server = await openEditor("/settings/menu/categories")
    server.handle("PUT /categories/order", () => ({
      items: [server.publish({ ...mains, sortOrder: 2 })],
    }))

    await pressButton("Move Mains down")

    await screen.findByRole("button", { name: "Move Mains down", disabled: true })
    expect(server.listRequests("PUT /categories/order")).toMatchObject([
      { body: { categoryIds: [liquor.id, mains.id] } },
    ])
  })

  test("a saved tax appears in the list", async () => {
    const server = await openEditor("/settings/menu/categories")
    server.handle<Partial<Category>>("PATCH /categories/{category_id}", ({ body }) =>
      server.publish({ ...liquor, ...body }),
    )

    await pressButton(/^Liquor/)
    await enterText("Tax name", "VAT")
    await enterText("Tax rate", "35%")
    await pressButton("Save")

    expect(await screen.findByText("0 items · Bar · VAT 35%")).toBeOnTheScreen()
  })

  test("a refused deletion gives the remedy", async () => {
    const server = await openEditor("/settings/menu/categories")
    server.handle("DELETE /categories/{category_id}", () => {
      throw createApiError(409, "category_not_empty")
    })

    await pressButton(/^Mains/)
    await pressButton("Delete category")
    await pressButton("Delete")

    expect(await screen.findByText("Move or delete this category's items first.")).toBeOnTheScreen()
  })
})

test("removing an option keeps the ids of the others", async () => {
  const server = await openEditor("/settings/options")
  const options = portion.options.slice(1)
  server.handle("PATCH /option-groups/{group_id}", () => server.publish({ ...portion, options }))

  await pressButton(/^Portion/)
  await pressButton("Remove option 1")
  await pressButton("Save")

  await screen.findByText("Required · Not on any item yet Full")
  expect(server.listRequests("PATCH /option-groups/{group_id}")).toMatchObject([
    { body: { options } },
  ])
})

test("a station lists its categories and printers", async () => {
  await openEditor("/settings/stations")

  expect(await screen.findByText("1 category · Upstairs")).toBeOnTheScreen()
})
