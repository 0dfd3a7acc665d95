/** Explains a rejected write in the waiter's words. */

import { ERROR_MESSAGES } from "@/lib/error-messages"
import { formatOrderTitle } from "@/lib/order-title"
import type { ErrorCode } from "@/lib/records"
import type { Rejection } from "@/store/rejections"
import type { DraftLine, Write } from "@/store/writes"

type ChangeText = { summary: string; details?: string }

const REASONS: Partial<Record<ErrorCode, string>> = {
  order_closed: "This order was settled or cancelled before your change arrived.",
  stale_write: "This order was billed or changed before your change arrived.",
  table_deleted: "This table was deleted before your order arrived.",
  item_unavailable: "This is sold out now. Let the guest know.",
  line_already_sent: "Someone else had already sent this to the kitchen. Check the order.",
  version_conflict: "Someone else changed this item at the same time.",
  order_has_sent_lines: "Someone has sent items from this order to the kitchen.",
  qty_exceeds_line: "Some of these were already cancelled or moved. Check the order.",
  limit_exceeded: "This order can't hold any more items.",
}

export function formatRejectionTitle({ refusedEntry: { orderSummary, write } }: Rejection): string {
  if (!orderSummary) return write.kind === "setKotStatus" ? "Kitchen board" : "Printing"
  return [formatOrderTitle(orderSummary), orderSummary.customerName].filter(Boolean).join(" · ")
}

export function explainRejection({ code, refusedEntry }: Rejection): string {
  if (code === "stale_write" && refusedEntry.write.kind === "createOrder") {
    return "This table was billed, cleared or moved before your order arrived."
  }
  return REASONS[code] ?? ERROR_MESSAGES[code]
}

export function describeWrite(write: Write): ChangeText[] {
  switch (write.kind) {
    case "createOrder":
      return []
    case "sendKot":
      return write.lines.map((line) => describeLine("", line))
    case "saveLine":
      return [describeLine("", write.line, "Not sent yet")]
    case "deleteLine":
      return [describeLine("Remove ", write.line)]
    case "cancelLine":
      return [describeLine("Cancel ", write.line, write.reason)]
    case "cancelOrder":
      return [{ summary: "Cancel the order" }]
    case "setCustomerName":
      return [{ summary: write.customerName ? `Name: ${write.customerName}` : "Remove the name" }]
    case "setKotStatus":
      return [{ summary: `Mark a KOT as ${write.status === "sent" ? "new" : write.status}` }]
    case "reportPrint":
      return [{ summary: "Record whether a ticket printed" }]
  }
}

function describeLine(prefix: string, line: DraftLine, remark?: string): ChangeText {
  const details = [...line.options.map((option) => option.name), line.note, remark]
  return {
    summary: `${prefix}${line.qty} × ${line.name}`,
    details: details.filter(Boolean).join(" · "),
  }
}
