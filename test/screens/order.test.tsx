import { randomUUID } from "node:crypto"

import { act, screen, userEvent } from "@testing-library/react-native"

import { startDevice } from "@test/device"
import { createEventServer } from "@test/event-server"
import {
  buildCategory,
  buildKot,
  buildMenuItem,
  buildOptionGroup,
  buildOrder,
  buildOrderLine,
  buildPrintJob,
  buildTable,
} from "@test/factories"
import { renderApp } from "@test/render-app"
import { enterText, pressButton, selectRadio } from "@test/user-actions"

const table = buildTable({ label: "T1" })
const mains = buildCategory({ name: "Mains" })
const drinks = buildCategory({ name: "Drinks" })
const measures = buildOptionGroup({
  name: "Measure",
  minChoices: 1,
  maxChoices: 1,
  options: [{ id: randomUUID(), name: "60 ml", price: "150.00" }],
})
const dosa = buildMenuItem({ categoryId: mains.id, name: "Masala Dosa", price: "120.00" })
const curry = buildMenuItem({ categoryId: mains.id, name: "Fish Curry", isVeg: false })
const rum = buildMenuItem({
  categoryId: drinks.id,
  name: "Rum",
  price: "200.00",
  optionGroupIds: [measures.id],
})

function buildDosaOrder(lineFields, orderFields = {}) {
  const line = buildOrderLine({ menuItemId: dosa.id, qty: 2, ...lineFields })
  return buildOrder({ tableId: table.id, lines: [line], ...orderFields })
}

async function openOrder(...records) {
  const server = createEventServer({
    records: [table, mains, drinks, measures, dosa, curry, rum, ...records],
  })
  const device = await startDevice(server, { role: "waiter" })
  await renderApp(device, `/orders/${randomUUID()}?type=dineIn&tableId=${table.id}`)
  return { server, device }
}

test("Send KOT is disabled without items", async () => {
  await openOrder()

  expect(await screen.findByRole("button", { name: "Send KOT" })).toBeDisabled()
})

test("the stepper changes the unsent quantity and amount", async () => {
  await openOrder()

  await pressButton("Add Masala Dosa")
  await pressButton("Increase Masala Dosa")

  expect(await screen.findByText("2 items not sent · ₹240")).toBeOnTheScreen()
})

test("a sent order shows its KOT number", async () => {
  await openOrder()
  await pressButton("Add Masala Dosa")

  await pressButton("Send KOT (1)")

  expect(await screen.findByText("1 item sent · KOT 1")).toBeOnTheScreen()
})

test("an offline KOT shows as queued", async () => {
  const { device } = await openOrder()
  await act(async () => device.goOffline())
  await pressButton("Add Masala Dosa")

  await pressButton("Send KOT (1)")

  expect(await screen.findByText("Queued")).toBeOnTheScreen()
})

test("a category tab hides the other items", async () => {
  await openOrder()

  await selectRadio("Drinks")

  expect(screen.getAllByRole("button", { name: /^Add / })).toHaveLength(1)
})

test("the veg filter hides non-veg items", async () => {
  await openOrder()
  await screen.findByText("Fish Curry")

  await userEvent.press(screen.getByRole("checkbox", { name: /Veg$/ }))

  expect(screen.queryByText("Fish Curry")).not.toBeOnTheScreen()
})

test("an item cannot be added before its required option is chosen", async () => {
  await openOrder()

  await pressButton("Add Rum")

  expect(await screen.findByRole("button", { name: "Choose Measure" })).toBeDisabled()
})

test("an option adds to the price", async () => {
  await openOrder()
  await pressButton("Add Rum")

  await selectRadio("60 ml +₹150")

  expect(await screen.findByRole("button", { name: "Add · ₹350" })).toBeEnabled()
})

test("a note for part of a line makes a separate line", async () => {
  await openOrder()
  await pressButton("Add Masala Dosa")
  await pressButton("Increase Masala Dosa")
  await pressButton(/Add note/)

  await enterText("Note for the kitchen", "No onion")
  await pressButton("Decrease quantity")
  await pressButton("Save for 1 of 2")

  expect(await screen.findByText(/1 × Regular; 1 × No onion/)).toBeOnTheScreen()
})

test("the menu stepper excludes another device's unsent line", async () => {
  await openOrder(buildDosaOrder({ kotId: null }))

  expect(await screen.findByRole("button", { name: "Add Masala Dosa" })).toBeOnTheScreen()
})

test("a sent line has no stepper", async () => {
  await openOrder(buildDosaOrder({ kotId: randomUUID() }))

  await pressButton(/2 items sent/)

  expect(await screen.findByText("2 × Masala Dosa")).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: "Increase Masala Dosa" })).not.toBeOnTheScreen()
})

test("cancelling a sent line requires a reason", async () => {
  await openOrder(buildDosaOrder({ kotId: randomUUID() }))
  await pressButton(/2 items sent/)
  await pressButton("Cancel line Masala Dosa")

  await pressButton("Cancel line")

  expect(await screen.findByRole("alert")).toHaveTextContent(/reason/i)
})

test("an unsent item that sells out blocks Send KOT", async () => {
  const { server } = await openOrder(buildDosaOrder({ kotId: null }))

  await act(async () => server.publish({ ...dosa, available: false }))

  expect(await screen.findByText("Masala Dosa is sold out.")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Send KOT (2)" })).toBeDisabled()
})

test("declining to void the bill leaves a billed order unchanged", async () => {
  await openOrder(buildDosaOrder({ kotId: randomUUID() }, { status: "billed" }))

  await pressButton("Repeat Masala Dosa")
  await pressButton("Keep bill")

  expect(await screen.findByText("Billed · ₹240")).toBeOnTheScreen()
})

test("the screen of a settled order does not show the table's next party", async () => {
  const order = buildDosaOrder({ kotId: randomUUID() })
  const { server } = await openOrder(order)

  await act(async () =>
    server.publish(
      { ...order, status: "settled", closedAt: new Date().toISOString() },
      buildDosaOrder({ kotId: randomUUID() }),
    ),
  )

  expect(await screen.findByText("This order is closed")).toBeOnTheScreen()
})

test("the summary shows that a ticket did not print", async () => {
  const kot = buildKot({ printJobs: [buildPrintJob({ status: "failed" })] })

  await openOrder(buildDosaOrder({ kotId: kot.id }), kot)

  expect(await screen.findByText("Print failed")).toBeOnTheScreen()
})

test("cancelling an order with sent lines is refused without a confirmation", async () => {
  await openOrder(buildDosaOrder({ kotId: randomUUID() }))
  await pressButton("More actions")

  await userEvent.press(await screen.findByRole("menuitem", { name: /Cancel order/ }))

  expect(await screen.findByText(/Cancel the items that were sent/)).toBeOnTheScreen()
})
