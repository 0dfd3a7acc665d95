/** Billing routes for the event server. They return fixed amounts; the real server computes them. */

import { randomUUID } from "node:crypto"

import type { Bill, Order, OrderLine, Payment, Schemas } from "@/lib/records"
import { createEventServer } from "@test/event-server"
import {
  buildBill,
  buildCategory,
  buildMenuItem,
  buildOrder,
  buildOrderLine,
  buildTable,
} from "@test/factories"

export const PREVIEW_ROUTE = "GET /orders/{order_id}/bill-preview"
export const GENERATE_ROUTE = "POST /orders/{order_id}/bill"
export const SETTLE_ROUTE = "POST /bills/{bill_id}/payments"

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: randomUUID(),
    billId: randomUUID(),
    mode: "cash",
    amount: "252.00",
    reference: null,
    voided: false,
    createdAt: new Date().toISOString(),
    createdBy: randomUUID(),
    ...overrides,
  }
}

export function buildSettledBill(overrides: Partial<Bill> = {}): Bill {
  const id = randomUUID()
  return buildBill({
    id,
    status: "settled",
    payments: [buildPayment({ billId: id })],
    ...overrides,
  })
}

/** Creates a server with one open order of 2 sent dosas, whose bill totals 252.00. */
export function createBillingServer(
  orderFields: Partial<Order> = {},
  lineFields: Partial<OrderLine> = {},
) {
  const table = buildTable({ label: "T1" })
  const category = buildCategory()
  const item = buildMenuItem({ categoryId: category.id })
  const orderId = randomUUID()
  const line = buildOrderLine({ orderId, menuItemId: item.id, kotId: randomUUID(), ...lineFields })
  const order = buildOrder({ id: orderId, tableId: table.id, lines: [line], ...orderFields })
  const server = createEventServer({ records: [table, category, item, order] })

  function publishBill(bill: Bill, orderStatus: Order["status"]): Bill {
    return server.publish(bill, { ...server.records.orders[orderId]!, status: orderStatus })
  }

  function generateBill(overrides: Partial<Bill> = {}): Bill {
    const number = Object.keys(server.records.bills).length + 1
    return publishBill(buildBill({ orderId, number, ...overrides }), "billed")
  }

  function settleBill(billId: string, overrides: Partial<Bill>): Bill {
    return publishBill(
      { ...server.records.bills[billId]!, status: "settled", ...overrides },
      "settled",
    )
  }

  function voidBill(bill: Bill): Bill {
    return publishBill(
      { ...bill, status: "void", voidedByName: "Meera", voidReason: "Wrong items" },
      "open",
    )
  }

  server.handle(PREVIEW_ROUTE, () => buildBill())
  server.handle(GENERATE_ROUTE, () => generateBill())
  server.handle<Schemas["SettleBillRequest"]>(SETTLE_ROUTE, ({ path, body }) =>
    settleBill(path.bill_id!, { payments: body.payments.map((payment) => buildPayment(payment)) }),
  )

  return {
    ...server,
    orderId,
    billPath: `/orders/${orderId}/bill`,
    generateBill,
    settleBill,
    voidBill,
  }
}

export type BillingServer = ReturnType<typeof createBillingServer>
