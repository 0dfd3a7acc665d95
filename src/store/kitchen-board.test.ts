import { getWaitingMinutes, isFoodReady, sumPendingDishes } from "@/store/kitchen-board"
import { buildKot, buildKotLine } from "@test/factories"

function buildNaanKot(lineFields, kotFields = {}) {
  return buildKot({ lines: [buildKotLine({ name: "Naan", ...lineFields })], ...kotFields })
}

test("pending totals exclude cancelled quantities", () => {
  const kots = [buildNaanKot({ qty: 3, cancelledQty: 1 }), buildNaanKot({ qty: 4 })]

  expect(sumPendingDishes(kots)).toEqual([{ name: "Naan", qty: 6 }])
})

test.each([{ status: "ready" }, { kind: "cancel" }])(
  "pending totals exclude a KOT with %o",
  (fields) => {
    expect(sumPendingDishes([buildNaanKot({ qty: 3 }, fields)])).toEqual([])
  },
)

test("each choice of options has its own total", () => {
  const kots = [buildNaanKot({ qty: 1 }), buildNaanKot({ qty: 2, optionNames: ["Garlic"] })]

  expect(sumPendingDishes(kots)).toEqual([
    { name: "Naan · Garlic", qty: 2 },
    { name: "Naan", qty: 1 },
  ])
})

test("an offline KOT has waited since the waiter's tap", () => {
  const kot = buildKot({ sentOfflineAt: "2027-01-08T14:00:00Z", createdAt: "2027-01-08T14:10:00Z" })

  expect(getWaitingMinutes(kot, Date.parse("2027-01-08T14:12:00Z"))).toBe(12)
})

test("a dismissed card without remaining lines is not ready food", () => {
  expect(isFoodReady(buildNaanKot({ qty: 2, cancelledQty: 2 }, { status: "ready" }))).toBe(false)
})
