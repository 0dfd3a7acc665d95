import { act, screen } from "@testing-library/react-native"

import { Text } from "@/components/ui/text"
import { startDevice } from "@test/device"
import { createEventServer } from "@test/event-server"
import {
  buildCategory,
  buildKot,
  buildMenuItem,
  buildOrder,
  buildOrderLine,
  buildTable,
} from "@test/factories"
import { renderApp } from "@test/render-app"
import { enterText, pressButton } from "@test/user-actions"

// Every row shows its name in a Text, which renders whenever the row does.
jest.mock("@/components/ui/text", () => ({
  Text: jest.fn(jest.requireActual("@/components/ui/text").Text),
}))

const TABLE_LABELS = ["T1", "T2", "T3"]
const ITEM_NAMES = ["Dosa", "Idli", "Vada"]

const tables = TABLE_LABELS.map((label) => buildTable({ label }))
const category = buildCategory({ name: "Mains" })
const items = ITEM_NAMES.map((name) => buildMenuItem({ name, categoryId: category.id }))
const orders = tables.map((table) => buildOrder({ tableId: table.id, lines: [buildOrderLine()] }))
const kots = TABLE_LABELS.map((tableLabel, index) =>
  buildKot({ tableLabel, orderId: orders[index].id, status: index === 1 ? "sent" : "preparing" }),
)

async function openScreen(path, rowName) {
  const server = createEventServer({ records: [category, ...tables, ...items, ...orders, ...kots] })
  await renderApp(await startDevice(server, { role: "owner" }), path)
  await screen.findByText(rowName)
  return { publish: (record) => act(async () => server.publish(record)) }
}

async function listRenderedRows(rowNames, action) {
  Text.mockClear()
  await action()
  return rowNames.filter((name) => Text.mock.calls.some(([props]) => props.children === name))
}

describe("Floor", () => {
  test("an order's event renders only its table", async () => {
    const { publish } = await openScreen("/floor", "T3")

    const rows = await listRenderedRows(TABLE_LABELS, () =>
      publish({ ...orders[1], status: "billed" }),
    )

    expect(rows).toEqual(["T2"])
  })

  test("a changed line renders neither the header nor the filters", async () => {
    const { publish } = await openScreen("/floor", "T3")

    const rows = await listRenderedRows(["Floor", "Tables", "T2"], () =>
      publish({ ...orders[1], lines: [buildOrderLine({ qty: 5 })] }),
    )

    expect(rows).toEqual(["T2"])
  })

  test("a ready KOT renders only its table", async () => {
    const { publish } = await openScreen("/floor", "T3")

    const rows = await listRenderedRows(TABLE_LABELS, () =>
      publish({ ...kots[1], status: "ready" }),
    )

    expect(rows).toEqual(["T2"])
  })
})

describe("Order", () => {
  const openOrder = () => openScreen(`/orders/${orders[0].id}`, "Vada")

  test("a stepper tap renders only its item", async () => {
    await openOrder()
    await pressButton("Add Dosa")
    await pressButton("Add Idli")

    const rows = await listRenderedRows(ITEM_NAMES, () => pressButton("Increase Idli"))

    expect(rows).toEqual(["Idli"])
  })

  test("an item's event renders only that item", async () => {
    const { publish } = await openOrder()

    const rows = await listRenderedRows(ITEM_NAMES, () =>
      publish({ ...items[1], available: false }),
    )

    expect(rows).toEqual(["Idli"])
  })

  test("another order's event renders no item", async () => {
    const { publish } = await openOrder()

    const rows = await listRenderedRows(ITEM_NAMES, () =>
      publish({ ...orders[1], status: "billed" }),
    )

    expect(rows).toEqual([])
  })

  test("a search keystroke renders no category", async () => {
    await openOrder()

    const rows = await listRenderedRows(["Mains"], () => enterText("Search menu", "id"))

    expect(rows).toEqual([])
  })
})

describe("Kitchen", () => {
  test("a status tap renders only its card", async () => {
    await openScreen("/kitchen", "T3")

    const rows = await listRenderedRows(TABLE_LABELS, () => pressButton("Preparing"))

    expect(rows).toEqual(["T2"])
  })

  test("a KOT's event renders only its card", async () => {
    const { publish } = await openScreen("/kitchen", "T3")

    const rows = await listRenderedRows(TABLE_LABELS, () =>
      publish({ ...kots[1], status: "preparing" }),
    )

    expect(rows).toEqual(["T2"])
  })

  test("a new KOT renders only its card", async () => {
    const { publish } = await openScreen("/kitchen", "T3")

    const rows = await listRenderedRows([...TABLE_LABELS, "T4"], () =>
      publish(buildKot({ tableLabel: "T4" })),
    )

    expect(rows).toEqual(["T4"])
  })
})
