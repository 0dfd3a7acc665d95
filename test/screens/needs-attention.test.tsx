import { screen, userEvent, waitFor } from "@testing-library/react-native"

import type { SyncRecord } from "@/store/server-records"
import { startDevice } from "@test/device"
import { createEventServer } from "@test/event-server"
import {
  buildMenuItem,
  buildOrder,
  buildOrderLine,
  buildPrinter,
  buildTable,
} from "@test/factories"
import { renderApp } from "@test/render-app"
import { pressButton } from "@test/user-actions"

const tea = buildMenuItem({ name: "Tea" })
const table = buildTable({ label: "T1" })
const printer = buildPrinter()
const order = buildOrder({ tableId: table.id, lines: [buildOrderLine({ kotId: "kot" })] })
const settledOrder = { ...order, status: "settled" } as const
const nextPartyOrder = buildOrder({ tableId: table.id, lines: [buildOrderLine()] })

/** The waiter sends a tea offline while `change` happens on the server. */
async function openAfterLateKot(...change: [SyncRecord, ...SyncRecord[]]) {
  const records = [tea, table, buildTable({ label: "T2" }), printer, order]
  const server = createEventServer({ records })
  const device = await startDevice(server, { role: "waiter" })
  const { events, orders } = device.services
  await device.goOffline()
  const target = { orderId: order.id, tableId: table.id }
  await orders.addItem(target, { menuItemId: tea.id, qty: 2, note: "No sugar" })
  await orders.sendKot(order.id)
  const fakePrinter = device.adapters.printerTransport.getPrinter(printer)
  await waitFor(() => expect(fakePrinter.tickets).toHaveLength(1))

  server.publish(...change)
  const rejection = new Promise((resolve) => events.once("writeRejected", resolve))
  await device.goOnline()
  await rejection
  await renderApp(device, "/needs-attention")

  const expectKot = (fields: object) =>
    waitFor(() => expect(Object.values(server.records.kots)).toMatchObject([fields]))
  return { fakePrinter, expectKot }
}

async function discardChange() {
  await pressButton("Discard")
  await userEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)!)
}

test("a card names the table, the reason and the items", async () => {
  await openAfterLateKot(settledOrder)

  expect(await screen.findByLabelText("Table T1")).toHaveTextContent(
    /settled or cancelled before your change arrived.*2 × Tea.*No sugar/,
  )
})

test("a late KOT can be sent as a new order at its free table", async () => {
  const { expectKot } = await openAfterLateKot(settledOrder)

  await pressButton("Send as a new order")

  await expectKot({ tableLabel: "T1", orderId: expect.not.stringMatching(order.id) })
})

test("a table with another party is not offered for a new order", async () => {
  await openAfterLateKot(settledOrder, nextPartyOrder)

  await screen.findByRole("button", { name: "Choose a table" })
  expect(screen.queryByRole("button", { name: "Send as a new order" })).toBeNull()
})

test("adding to another party's order asks first", async () => {
  await openAfterLateKot(settledOrder, nextPartyOrder)

  await pressButton("Choose a table")
  await pressButton("T1, Occupied")

  expect(await screen.findByText("Add to T1?")).toBeOnTheScreen()
})

test.each([
  ["T2, Free", "T2"],
  ["Send as takeaway", null],
])("choosing %j sends the items there", async (buttonName, tableLabel) => {
  const { expectKot } = await openAfterLateKot(settledOrder)

  await pressButton("Choose a table")
  await pressButton(buttonName)

  await expectKot({ tableLabel })
})

test("adding to a billed order asks before it voids the bill", async () => {
  const { expectKot } = await openAfterLateKot({ ...order, status: "billed" })

  await pressButton("Add to this order")
  await pressButton("Void bill")

  await expectKot({ orderId: order.id })
})

test("discarding the last change shows the empty state", async () => {
  await openAfterLateKot(settledOrder)

  await discardChange()

  expect(await screen.findByText("Nothing needs attention")).toBeOnTheScreen()
})

test("the waiter is told when the cancel ticket does not print", async () => {
  const { fakePrinter } = await openAfterLateKot(settledOrder)
  fakePrinter.status = "unreachable"

  await discardChange()

  expect(await screen.findByText("Tell the kitchen yourself.")).toBeOnTheScreen()
})
