/** What the kitchen board derives from KOTs. */

import groupBy from "lodash/groupBy"
import orderBy from "lodash/orderBy"
import sumBy from "lodash/sumBy"

import { getElapsedMinutes } from "@/lib/formatters"
import { formatOrderTitle } from "@/lib/order-title"
import type { KotLine } from "@/lib/records"
import type { KotView } from "@/store/views"

const LATE_AFTER_MINUTES = 15

export type DishTotal = { name: string; qty: number }

/** A KOT without a station appears on every board, so that no board has to be left unfiltered. */
export function isKotOnBoard(kot: Pick<KotView, "stationId">, boardStationId: string | null) {
  return boardStationId === null || kot.stationId === null || kot.stationId === boardStationId
}

/** Counts from the waiter's tap, and stops when the KOT is ready. */
export function getWaitingMinutes(kot: KotView, serverTime: number): number {
  return getElapsedMinutes(kot.sentOfflineAt ?? kot.createdAt, kot.readyAt ?? serverTime)
}

export function isKotLate(kot: KotView, serverTime: number): boolean {
  return kot.status !== "ready" && getWaitingMinutes(kot, serverTime) >= LATE_AFTER_MINUTES
}

export function getRemainingQty(line: KotLine): number {
  return line.qty - line.cancelledQty
}

export function hasRemainingLines(kot: Pick<KotView, "lines">): boolean {
  return kot.lines.some((line) => getRemainingQty(line) > 0)
}

/** True when the kitchen has finished food for this KOT, as opposed to dismissing its card. */
export function isFoodReady(kot: Pick<KotView, "kind" | "status" | "lines">): boolean {
  return kot.kind === "new" && kot.status === "ready" && hasRemainingLines(kot)
}

/** Names the KOT's current table, or its token. */
export function formatKotTitle(kot: Pick<KotView, "tableLabel" | "header">): string {
  return formatOrderTitle({ tableLabel: kot.tableLabel, tokenNumber: kot.header.tokenNumber })
}

/** "2 × Masala Dosa, 1 × Lassi" */
export function formatKotLines(kot: Pick<KotView, "lines">): string {
  return kot.lines
    .filter((line) => getRemainingQty(line) > 0)
    .map((line) => `${getRemainingQty(line)} × ${line.name}`)
    .join(", ")
}

/** Totals the quantity still to cook for each dish and choice of options, largest first. */
export function sumPendingDishes(kots: readonly KotView[]): DishTotal[] {
  const lines = kots
    .filter((kot) => kot.kind === "new" && kot.status !== "ready")
    .flatMap((kot) => kot.lines)
    .filter((line) => getRemainingQty(line) > 0)
  const linesByDish = groupBy(lines, (line) => [line.name, ...line.optionNames].join(" · "))
  const totals = Object.entries(linesByDish).map(([name, dishLines]) => ({
    name,
    qty: sumBy(dishLines, getRemainingQty),
  }))
  return orderBy(totals, ["qty", "name"], ["desc", "asc"])
}
