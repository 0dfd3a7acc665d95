import { randomUUID } from "node:crypto"

import type { Bill, Kot, MenuItem, PaymentMode, Table } from "@/lib/records"

import { getData, type ApiClient } from "./api-client"

export type LineDefinition = { item: MenuItem; qty?: number; note?: string; optionIds?: string[] }

/** Sends `lines` from `table`, or as a new takeaway order when `table` is null. */
export async function sendKot(
  api: ApiClient,
  table: Table | null,
  definitions: LineDefinition[],
): Promise<Kot> {
  const lines = definitions.map(({ item, qty = 1, ...fields }) => ({
    id: randomUUID(),
    menuItemId: item.id,
    qty,
    ...fields,
  }))
  const order = await getData(
    api.POST("/orders", {
      body: { id: randomUUID(), type: table ? "dineIn" : "takeaway", tableId: table?.id, lines },
    }),
  )
  return getData(
    api.POST("/orders/{order_id}/kots", {
      params: { path: { order_id: order.id } },
      body: { id: randomUUID(), lines },
    }),
  )
}

export function generateBill(api: ApiClient, orderId: string): Promise<Bill> {
  return getData(
    api.POST("/orders/{order_id}/bill", {
      params: { path: { order_id: orderId } },
      body: { id: randomUUID() },
    }),
  )
}

export function settleBill(api: ApiClient, bill: Bill, mode: PaymentMode): Promise<Bill> {
  return getData(
    api.POST("/bills/{bill_id}/payments", {
      params: { path: { bill_id: bill.id } },
      body: { payments: [{ id: randomUUID(), mode, amount: bill.total }] },
    }),
  )
}
