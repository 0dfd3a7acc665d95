/** Turns a queue entry into its API request. */

import type { Bill, Kot, Order, Schemas } from "@/lib/records"
import type { ApiClient } from "@/services/api/client"
import type { DraftLine, QueueEntry } from "@/store/writes"

export function sendEntryRequest(api: ApiClient, entry: QueueEntry): Promise<Order | Kot | Bill> {
  const { write, baseCursor } = entry
  const { idempotencyKey, kotFields } = entry.transmission ?? {}

  switch (write.kind) {
    case "createOrder": {
      const { orderId: id, tableId, customerName } = write
      const type = tableId === null ? "takeaway" : "dineIn"
      return api.post("/orders", {
        body: { id, type, tableId, customerName, baseCursor },
        idempotencyKey,
      })
    }
    case "setCustomerName":
      return api.patch("/orders/{order_id}", {
        path: { order_id: write.orderId },
        body: { customerName: write.customerName },
        idempotencyKey,
      })
    case "cancelOrder":
      return api.post("/orders/{order_id}/cancel", {
        path: { order_id: write.orderId },
        body: { baseCursor },
        idempotencyKey,
      })
    case "saveLine":
      return api.put("/orders/{order_id}/lines/{line_id}", {
        path: { order_id: write.orderId, line_id: write.line.id },
        body: { ...toLineFields(write.line), baseCursor },
        idempotencyKey,
      })
    case "deleteLine":
      return api.delete("/orders/{order_id}/lines/{line_id}", {
        path: { order_id: write.orderId, line_id: write.line.id },
        query: { expectedVersion: write.line.expectedVersion, baseCursor },
        idempotencyKey,
      })
    case "sendKot": {
      const lines = write.lines.map((line) => ({ id: line.id, ...toLineFields(line) }))
      return api.post("/orders/{order_id}/kots", {
        path: { order_id: write.orderId },
        body: { id: write.kot.id, stationId: write.kot.stationId, lines, baseCursor, ...kotFields },
        idempotencyKey,
      })
    }
    case "cancelLine": {
      const { kot, line, reason } = write
      return api.post("/orders/{order_id}/lines/{line_id}/cancel", {
        path: { order_id: write.orderId, line_id: line.id },
        body: { kotId: kot.id, qty: line.qty, reason, baseCursor, ...kotFields },
        idempotencyKey,
      })
    }
    case "setKotStatus":
      return api.patch("/kots/{kot_id}", {
        path: { kot_id: write.kotId },
        body: { status: write.status },
        idempotencyKey,
      })
    case "reportPrint": {
      const id = write.documentId
      const input = { body: { results: write.results }, idempotencyKey }
      return write.documentType === "kot"
        ? api.post("/kots/{kot_id}/print-results", { path: { kot_id: id }, ...input })
        : api.post("/bills/{bill_id}/print-results", { path: { bill_id: id }, ...input })
    }
  }
}

function toLineFields(line: DraftLine): Omit<Schemas["LineRequest"], "id"> {
  const { menuItemId, qty, note, held, expectedVersion } = line
  const optionIds = line.options.map((option) => option.id)
  return { menuItemId, qty, note, optionIds, held, expectedVersion }
}
