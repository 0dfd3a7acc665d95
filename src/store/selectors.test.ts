import keyBy from "lodash/keyBy"

import { createOutletStore, type OutletState } from "@/store/outlet-store"
import { selectKotViews, selectOrderBill, selectTables } from "@/store/selectors"
import { buildBill, buildKot, buildTable } from "@test/factories"

function buildState(fields: Partial<OutletState>): OutletState {
  return { ...createOutletStore().getState(), ...fields }
}

const tables = keyBy(
  ["T10", "t2", "T1"].map((label) => buildTable({ label })),
  "id",
)

test("tables are sorted by the numbers in their labels", () => {
  const labels = selectTables(buildState({ tables })).map(({ label }) => label)

  expect(labels).toEqual(["T1", "t2", "T10"])
})

test("a sorted list keeps its identity while its records do", () => {
  expect(selectTables(buildState({ tables, cursor: 2 }))).toBe(selectTables(buildState({ tables })))
})

test("a KOT that was sent offline is sorted by the time of its tap", () => {
  const online = { ...buildKot({ createdAt: "2027-01-08T14:05:00Z" }), isQueued: false }
  const offline = {
    ...online,
    createdAt: "2027-01-08T14:10:00Z",
    sentOfflineAt: "2027-01-08T14:00:00Z",
  }

  expect(selectKotViews(buildState({ kotViews: { online, offline } }))).toEqual([offline, online])
})

test("an order's bill is the one that is not void", () => {
  const voided = buildBill({ orderId: "order", status: "void" })
  const unpaid = buildBill({ orderId: "order" })

  expect(selectOrderBill(buildState({ bills: { voided, unpaid } }), "order")).toBe(unpaid)
})
