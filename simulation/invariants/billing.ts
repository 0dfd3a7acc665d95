import sumBy from "lodash/sumBy"

import { toMinorUnits } from "@/lib/money"
import type { Bill, Order } from "@/lib/records"

import { getTag } from "../journal"
import { TAX_PERCENT } from "../outlet-definition"
import type { Evidence } from "./evidence"

const BILL_STATUSES_BY_ORDER_STATUS: Record<Order["status"], Bill["status"][]> = {
  open: [],
  billed: ["unpaid"],
  settled: ["settled"],
  cancelled: [],
}

function listValidBills({ bills }: Evidence): Bill[] {
  return bills.filter((bill) => bill.status !== "void")
}

/** Prices come from the journal, so they do not depend on the server's snapshots. */
export function* findWrongBillAmounts(evidence: Evidence) {
  const { journal, orders } = evidence
  for (const bill of listValidBills(evidence)) {
    const lines = orders.find((order) => order.id === bill.orderId)?.lines ?? []
    const subtotal = sumBy(
      lines.filter((line) => !line.cancelled),
      (line) => line.qty * (journal.dishesByTag[getTag(line.note)]?.unitPrice ?? NaN),
    )
    const taxableAmount = subtotal - toMinorUnits(bill.discount)
    const total = taxableAmount + Math.round((taxableAmount * TAX_PERCENT) / 100)
    if (toMinorUnits(bill.subtotal) !== subtotal || toMinorUnits(bill.total) !== total) {
      yield (
        `billId=${bill.id} has subtotal=${bill.subtotal} and total=${bill.total},` +
        ` but its order's lines give ${subtotal} and ${total} minor units`
      )
    }
  }
}

export function* findWronglyBilledOrders(evidence: Evidence) {
  const bills = listValidBills(evidence)
  for (const { id, status, lines } of evidence.orders) {
    const billStatuses = bills.filter((bill) => bill.orderId === id).map((bill) => bill.status)
    if (billStatuses.join() !== BILL_STATUSES_BY_ORDER_STATUS[status].join()) {
      yield `orderId=${id} has status=${status} and billStatuses=[${billStatuses}]`
    }
    if (status === "cancelled" && lines.some((line) => line.kotId !== null && !line.cancelled)) {
      yield `orderId=${id} was cancelled with a sent line that no bill covers`
    }
  }
}

export function* findWrongPayments({ bills }: Evidence) {
  for (const { id, status, total, payments } of bills) {
    const paidAmount = sumBy(payments, (payment) => toMinorUnits(payment.amount))
    if (paidAmount !== (status === "settled" ? toMinorUnits(total) : 0)) {
      yield `billId=${id} has status=${status}, total=${total} and ${paidAmount} minor units paid`
    }
  }
}

export function* findWrongSettlements({ bills, journal }: Evidence) {
  const confirmedBillIds = new Set<string>()
  for (const { billId, total, changeAmount } of journal.settlements) {
    if (confirmedBillIds.has(billId)) yield `two users were told that they settled billId=${billId}`
    confirmedBillIds.add(billId)

    const bill = bills.find(({ id }) => id === billId)
    if (bill?.status !== "settled" || bill.total !== total || bill.changeAmount !== changeAmount) {
      yield `billId=${billId} is not settled with total=${total} and changeAmount=${changeAmount}`
    }
  }
}
