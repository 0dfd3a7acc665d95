import sumBy from "lodash/sumBy"

import type { LineView, OrderView } from "@/store/views"

/** The kitchen has the line, or will have it once its queued KOT is delivered. */
export function isLineLocked(line: LineView): boolean {
  return line.state === "sent" || line.state === "queued"
}

export function isLineUnsent(line: LineView): boolean {
  return line.state === "unsent"
}

export function listActiveLines(order: Pick<OrderView, "lines"> | undefined): LineView[] {
  return order?.lines.filter((line) => line.state !== "cancelled") ?? []
}

export function countItems(lines: readonly LineView[]): number {
  return sumBy(lines, (line) => line.qty)
}

/** Returns minor units. */
export function sumLineAmounts(lines: readonly LineView[]): number {
  return sumBy(lines, (line) => line.qty * line.unitPrice)
}
