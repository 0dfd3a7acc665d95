import type { Bill, PaymentMode, Schemas } from "@/lib/records"

import { getData } from "../../dev/api/api-client"
import { generateBill, sendKot, settleBill } from "../../dev/api/orders"
import type { TestOutlet } from "./outlet"

export const OUTLET_GSTIN = "27AAPFU0939F1ZV"
export const CUSTOMER_GSTIN = "29AABCA1234C1ZB"
export const UPI_ID = "spiceroute@examplebank"

export function getBillPath({ orderId }: { orderId: string }): string {
  return `/orders/${orderId}/bill`
}

/** Sends 2 × 120.00 from table T1, which totals 252.00. */
export function sendDosaKot(outlet: TestOutlet) {
  const line = { item: outlet.getItem("Masala Dosa"), qty: 2 }
  return sendKot(outlet.owner.api, outlet.getTable("T1"), [line])
}

export async function createUnpaidBill(outlet: TestOutlet): Promise<Bill> {
  const { orderId } = await sendDosaKot(outlet)
  return generateBill(outlet.owner.api, orderId)
}

export async function createSettledBill(outlet: TestOutlet, mode: PaymentMode): Promise<Bill> {
  return settleBill(outlet.owner.api, await createUnpaidBill(outlet), mode)
}

export function updateOutlet(outlet: TestOutlet, body: Schemas["UpdateOutletRequest"]) {
  const params = { path: { outlet_id: outlet.id } }
  return getData(outlet.owner.api.PATCH("/outlets/{outlet_id}", { params, body }))
}
