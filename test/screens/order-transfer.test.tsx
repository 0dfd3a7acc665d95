import { act, screen, userEvent } from "@testing-library/react-native"

import { createBillingServer } from "@test/billing"
import { startDevice } from "@test/device"
import { buildOrder, buildOrderLine, buildTable } from "@test/factories"
import { renderApp } from "@test/render-app"
import { pressButton } from "@test/user-actions"

const MOVE_LINES_ROUTE = "POST /orders/{order_id}/move-lines"

/** Selects one of an order's two dosas, and stops at the choice of its new table. */
async function openTableChoice() {
  const server = createBillingServer({}, { qty: 2 })
  const targetTable = server.publish(buildTable({ label: "T2" }))
  server.handle(MOVE_LINES_ROUTE, () =>
    server.publish(buildOrder({ tableId: targetTable.id, lines: [buildOrderLine()] })),
  )
  const device = await startDevice(server, { role: "waiter" })
  await renderApp(device, `/orders/${server.orderId}`)

  await pressButton("More actions")
  await userEvent.press(await screen.findByRole("menuitem", { name: /Move items/ }))
  await pressButton("Increase Masala Dosa")
  await pressButton("Move 1 item")
  return { server, device, targetTable }
}

test("a move is based on the table as it was when tapped", async () => {
  const { server, targetTable } = await openTableChoice()
  const { version } = await act(async () => server.publish(targetTable))

  await pressButton("T2, Free")

  await screen.findByText("Moved to T2")
  expect(server.listRequests(MOVE_LINES_ROUTE)).toMatchObject([{ body: { baseCursor: version } }])
})

test("a retry after a lost response repeats the idempotency key", async () => {
  const { server, device } = await openTableChoice()
  device.link.failNextRequests(MOVE_LINES_ROUTE, "loseResponse")
  await pressButton("T2, Free")
  await screen.findByText("Can't reach server")

  await pressButton("T2, Occupied")

  await screen.findByText("Moved to T2")
  const [request, retry] = server.listRequests(MOVE_LINES_ROUTE)
  expect(retry).toMatchObject({ idempotencyKey: request?.idempotencyKey })
})
