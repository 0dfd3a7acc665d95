/** Decides which part of a refused write still applies, and which part the user must see. */

import partition from "lodash/partition"
import { z } from "zod"

import type { Order } from "@/lib/records"
import type { ApiError } from "@/services/api/errors"
import { supersedesWrite } from "@/services/write-queue/coalescing"
import type { ById } from "@/store/server-records"
import { isOrderActive } from "@/store/views"
import {
  listReachedPrinterIds,
  mapWriteLines,
  type DraftLine,
  type QueueEntry,
  type Write,
  type WriteOfKind,
} from "@/store/writes"

/** Neither field is set when the write's effect already holds on the server. */
type Resolution = { resubmitted?: Write[]; rejected?: Write }

export type Conflict = {
  entry: QueueEntry
  laterWrites: Write[]
  error: Pick<ApiError, "code" | "details">
  /** Refreshed after the refusal. */
  orders: ById<Order>
  createUuid(): string
}

const detailsSchema = z.object({
  lineIds: z.array(z.string()).catch([]),
  orderId: z.string().catch(""),
})

export function resolveConflict(conflict: Conflict): Resolution {
  const { write } = conflict.entry
  const { code, details } = conflict.error
  if (conflict.laterWrites.some((later) => supersedesWrite(later, write))) return {}
  // Every queued write can be repeated safely, because it names its record by id.
  if (code === "idempotency_key_reused") return { resubmitted: [write] }

  const { orderId } = detailsSchema.parse(details)
  switch (write.kind) {
    case "sendKot":
      return resolveKotConflict(write, conflict)
    case "saveLine":
      if (code === "line_moved") return { resubmitted: [followMovedLines(write, conflict)] }
      if (isSentUnchanged(write.line, conflict.orders)) return {}
      break
    case "deleteLine":
      if (code === "line_moved") return { resubmitted: [{ ...write, orderId }] }
      // Unsent lines end with their order.
      if (code === "order_closed") return {}
      break
    case "cancelLine":
      if (code === "line_moved") return { resubmitted: [{ ...write, orderId }] }
      if (code === "line_already_cancelled") return {}
  }
  return { rejected: write }
}

function resolveKotConflict(write: WriteOfKind<"sendKot">, conflict: Conflict): Resolution {
  const { code, details } = conflict.error
  const wasSentAsOnline = !conflict.entry.transmission?.kotFields?.sentOfflineAt
  // The ticket was printed after the first transmission, so the dishes may already be cooked.
  if (code === "item_unavailable" && write.kot.isSentOffline && wasSentAsOnline) {
    return { resubmitted: [write] }
  }

  const { lineIds } = detailsSchema.parse(details)
  const [refusedLines, otherLines] = partition(write.lines, (line) => lineIds.includes(line.id))
  if (refusedLines.length === 0) return { rejected: write }

  // Both parts keep the print results. The part that still applies also keeps the KOT's id.
  const resubmitted = otherLines.length > 0 ? [{ ...write, lines: otherLines }] : []
  const id = otherLines.length > 0 ? conflict.createUuid() : write.kot.id
  const refusedPart = { ...write, lines: refusedLines, kot: { ...write.kot, id } }

  if (code === "line_moved") {
    return { resubmitted: [...resubmitted, followMovedLines(refusedPart, conflict)] }
  }
  if (code === "line_already_sent" && listReachedPrinterIds(write.kot).length === 0) {
    const lines = refusedLines.filter((line) => !isSentUnchanged(line, conflict.orders))
    return { resubmitted, rejected: lines.length > 0 ? { ...refusedPart, lines } : undefined }
  }
  return { resubmitted, rejected: refusedPart }
}

/** A line that was left unsent in a closed order cannot be reused, so a copy replaces it. */
function followMovedLines(write: WriteOfKind<"saveLine" | "sendKot">, conflict: Conflict): Write {
  const { orderId } = detailsSchema.parse(conflict.error.details)
  const order = conflict.orders[orderId]
  if (order && isOrderActive(order)) return { ...write, orderId: order.id }
  return mapWriteLines(write, (line) => ({
    ...line,
    id: deriveCopyId(line.id, orderId),
    expectedVersion: null,
  }))
}

/** Every device derives the same UUID, so the server refuses to send a second device's copy. */
function deriveCopyId(lineId: string, closedOrderId: string): string {
  const middleIndex = lineId.length / 2
  return lineId.slice(0, middleIndex) + closedOrderId.slice(middleIndex)
}

function isSentUnchanged({ id, qty, note }: DraftLine, orders: ById<Order>): boolean {
  return Object.values(orders)
    .flatMap((order) => order.lines)
    .some((line) => line.id === id && line.kotId !== null && line.qty === qty && line.note === note)
}
