import { act, screen } from "@testing-library/react-native"

import { startDevice } from "@test/device"
import { createEventServer } from "@test/event-server"
import {
  buildBill,
  buildCategory,
  buildKot,
  buildMenuItem,
  buildOrder,
  buildOrderLine,
  buildTable,
} from "@test/factories"
import { renderApp } from "@test/render-app"
import { pressButton, selectRadio } from "@test/user-actions"

const table = buildTable({ label: "T1", seats: 4 })
const order = buildOrder({ tableId: table.id, lines: [buildOrderLine({ qty: 2 })] })

async function openFloor(records) {
  const server = createEventServer({ records })
  const device = await startDevice(server, { role: "waiter" })
  await renderApp(device, "/floor")
  return { server, device }
}

test("a free table shows its seats", async () => {
  await openFloor([table])

  expect(await screen.findByRole("button", { name: "T1, Free, 4 seats" })).toBeOnTheScreen()
})

test("another device's order occupies the table", async () => {
  const { server } = await openFloor([table])

  await act(async () => server.publish(order, { ...table, state: "occupied" }))

  expect(await screen.findByRole("button", { name: /^T1, Occupied, ₹240/ })).toBeOnTheScreen()
})

test("a billed table shows the bill's total", async () => {
  await openFloor([
    { ...table, state: "billed" },
    { ...order, status: "billed" },
    buildBill({ orderId: order.id, total: "252.00" }),
  ])

  expect(await screen.findByRole("button", { name: "T1, Billed, ₹252" })).toBeOnTheScreen()
})

test("tapping a table opens its Order screen", async () => {
  await openFloor([table])

  await pressButton(/^T1,/)

  expect(await screen.findByRole("heading", { name: "Table T1" })).toBeOnTheScreen()
})

test("an open takeaway is listed with the tables", async () => {
  await openFloor([table, { ...order, type: "takeaway", tableId: null, tokenNumber: 14 }])

  expect(await screen.findByText("Token 14")).toBeOnTheScreen()
})

test("Open orders includes dine-in orders", async () => {
  await openFloor([table, order])

  await selectRadio("Open orders (1)")

  expect(await screen.findByText("Table T1")).toBeOnTheScreen()
})

test("a section's chip hides the other tables", async () => {
  await openFloor([table, buildTable({ label: "P1", section: "Patio" })])

  await selectRadio("Patio")

  expect(await screen.findByText("P1")).toBeOnTheScreen()
  expect(screen.queryByText("T1")).not.toBeOnTheScreen()
})

test("an outlet without tables opens on the menu", async () => {
  const category = buildCategory()
  await openFloor([category, buildMenuItem({ categoryId: category.id, name: "Vada Pav" })])

  expect(await screen.findByRole("button", { name: "Add Vada Pav" })).toBeOnTheScreen()
})

test("another waiter's ready food marks the table without a vibration", async () => {
  const kot = buildKot({ orderId: order.id })
  const { server, device } = await openFloor([table, order, kot])

  await act(async () => server.publish({ ...kot, status: "ready" }))

  expect(await screen.findByRole("button", { name: /Food ready/ })).toBeOnTheScreen()
  expect(device.adapters.haptics.signalAlert).not.toHaveBeenCalled()
})
