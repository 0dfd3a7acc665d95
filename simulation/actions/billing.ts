/** Generates and settles bills, with the requests that the Bill screen makes. */

import { randomUUID } from "node:crypto"

import { toDecimalString, toMinorUnits } from "@/lib/money"
import type { PaymentMode } from "@/lib/records"
import { isLineUnsent, listActiveLines } from "@/store/order-lines"
import { selectOrderView } from "@/store/selectors"

import { sendLines } from "./ordering"
import { pickCandidate, pickOrder, retryOnce, type User } from "./user"

export async function generateBill(user: User): Promise<void> {
  const { api, directWrites, orders, printing } = user.services
  const { id: orderId } = pickOrder(
    user,
    (order) => order.status === "open" && listActiveLines(order).length > 0,
  )
  const path = { order_id: orderId }
  const discount = user.random.pickone([{}, { discountPercent: "10" }, { discountAmount: "15.00" }])
  const preview = await api.get("/orders/{order_id}/bill-preview", { path, query: discount })

  const order = selectOrderView(user.getState(), orderId)
  if (order?.lines.some(isLineUnsent)) await sendLines(user, order, { includeHeld: true })
  await orders.waitUntilSynced(orderId)
  const fields = { ...discount, expectedTotal: preview.total, claimPrint: printing.canClaimPrint() }
  await retryOnce(() =>
    directWrites.post("/orders/{order_id}/bill", { path, body: { id: randomUUID(), ...fields } }),
  )
}

function createPayment(mode: PaymentMode, amount: number) {
  return { id: randomUUID(), mode, amount: toDecimalString(amount) }
}

/** Pays part by UPI or card, and the rest in cash that may need change. */
export async function settleBill(user: User): Promise<void> {
  const { journal, random, services } = user
  const unpaidBills = Object.values(user.getState().bills).filter(
    ({ status }) => status === "unpaid",
  )
  const bill = pickCandidate(user, unpaidBills)
  const total = toMinorUnits(bill.total)
  const nonCashAmount = random.integer({ min: 1, max: total })
  const changeAmount = random.pickone([0, 48_00])
  const payments = [
    createPayment(random.pickone(["upi", "card"]), nonCashAmount),
    createPayment("cash", total - nonCashAmount + changeAmount),
  ]

  await services.orders.waitUntilSynced(bill.orderId)
  const input = { path: { bill_id: bill.id }, body: { payments } }
  await retryOnce(() => services.directWrites.post("/bills/{bill_id}/payments", input))
  journal.settlements.push({
    billId: bill.id,
    total: bill.total,
    changeAmount: toDecimalString(changeAmount),
  })
}
