import { screen } from "@testing-library/react-native"

import type { Schemas, Table } from "@/lib/records"
import { startDevice } from "@test/device"
import { createEventServer } from "@test/event-server"
import { buildTable } from "@test/factories"
import { renderApp } from "@test/render-app"
import { enterText, pressButton } from "@test/user-actions"

async function openTables(records: Table[]) {
  const server = createEventServer({ records })
  server.handle<Partial<Table>>("POST /tables", ({ body }) => server.publish(buildTable(body)))
  server.handle<Schemas["CreateTablesRequest"]>("POST /tables/batch", ({ body }) => ({
    items: body.tables.map((fields) => server.publish(buildTable(fields))),
  }))
  await renderApp(await startDevice(server, { role: "owner" }), "/settings/tables")
  return server
}

test("a new table is offered the next number", async () => {
  await openTables([buildTable({ label: "T7" })])

  await pressButton("Add table")

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("T8")
})

test("the names of a batch are previewed", async () => {
  await openTables([buildTable({ label: "T4" })])

  await pressButton("Add several")
  await enterText("How many", "20")

  expect(await screen.findByText("T5 to T24")).toBeOnTheScreen()
})

test("20 tables are added at once", async () => {
  await openTables([])

  await pressButton("Add several")
  await enterText("How many", "20")
  await pressButton("Add 20 tables")

  expect(await screen.findByText("20 tables · 80 seats")).toBeOnTheScreen()
})

test("a typed section takes its existing spelling", async () => {
  const server = await openTables([buildTable({ section: "Patio" })])

  await pressButton("Add table")
  await enterText("Section", "patio")
  await pressButton("Save")

  await screen.findByText("T2")
  expect(server.listRequests("POST /tables")).toMatchObject([{ body: { section: "Patio" } }])
})

test("an occupied table offers no deletion", async () => {
  await openTables([buildTable({ state: "occupied" })])

  await pressButton(/^T1/)

  await screen.findByText("This table has an open order, so it can't be deleted.")
  expect(screen.queryByRole("button", { name: "Delete table" })).toBeNull()
})
