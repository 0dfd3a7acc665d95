import sumBy from "lodash/sumBy"

import { toDecimalString, toMinorUnits } from "@/lib/money"
import type { Order, OrderLine, Schemas } from "@/lib/records"
import { isOrderActive } from "@/store/views"
import { createApiError, type Database } from "@test/event-server/database"
import { buildOrderLine } from "@test/factories"

type LineReference = Pick<Schemas["LineRequest"], "id" | "expectedVersion">

export function findOrder({ records }: Database, orderId: string): Order | undefined {
  const orders = Object.values(records.orders)
  return orders.find((order) => order.aliasIds.includes(orderId)) ?? records.orders[orderId]
}

export function checkBaseCursor(database: Database, id: string, baseCursor?: number | null): void {
  if ((baseCursor ?? Infinity) < (database.minBaseCursors.get(id) ?? 0)) {
    throw createApiError(409, "stale_write")
  }
}

export function beginOrderChange(
  database: Database,
  orderId: string,
  baseCursor?: number | null,
): Order {
  const order = findOrder(database, orderId)
  if (!order) throw createApiError(404, "not_found")
  if (!isOrderActive(order)) throw createApiError(409, "order_closed", { orderId: order.id })
  checkBaseCursor(database, order.id, baseCursor)
  return { ...order, status: "open" }
}

export function checkLineInOrder({ records }: Database, order: Order, lineId: string): void {
  const holder = Object.values(records.orders).find(({ lines }) =>
    lines.some(({ id }) => id === lineId),
  )
  if (holder && holder.id !== order.id) {
    throw createApiError(409, "line_moved", { lineIds: [lineId], orderId: holder.id })
  }
}

export function checkLinesEditable(database: Database, order: Order, references: LineReference[]) {
  const matches = Object.values(database.records.orders).flatMap(({ lines }) =>
    lines.flatMap((line) => {
      const reference = references.find(({ id }) => id === line.id)
      return reference ? { line, reference } : []
    }),
  )
  const sentIds = matches.filter(({ line }) => line.kotId !== null).map(({ line }) => line.id)
  if (sentIds.length > 0) throw createApiError(409, "line_already_sent", { lineIds: sentIds })

  for (const { line, reference } of matches) {
    checkLineInOrder(database, order, line.id)
    if ((reference.expectedVersion ?? line.version) !== line.version) {
      throw createApiError(409, "version_conflict", { lineIds: [line.id] })
    }
  }
}

export function checkItemsAvailable({ records }: Database, requests: Schemas["LineRequest"][]) {
  const lineIds = requests
    .filter((request) => !records.menuItems[request.menuItemId]?.available)
    .map((request) => request.id)
  if (lineIds.length > 0) throw createApiError(409, "item_unavailable", { lineIds })
}

export function saveLines(
  database: Database,
  order: Order,
  requests: Schemas["LineRequest"][],
  { deviceId, kotId }: Pick<OrderLine, "deviceId" | "kotId">,
): Order {
  checkLinesEditable(database, order, requests)
  const lines = new Map(order.lines.map((line) => [line.id, line]))
  for (const request of requests) {
    const { id, qty, note = "", held = false } = request
    const line = lines.get(id) ?? { ...createLine(database, request), orderId: order.id, deviceId }
    lines.set(id, { ...line, qty, note, held, kotId, version: database.cursor + 1 })
  }
  return { ...order, lines: [...lines.values()] }
}

function createLine({ records }: Database, request: Schemas["LineRequest"]): OrderLine {
  const item = records.menuItems[request.menuItemId]
  if (!item) throw createApiError(404, "not_found")
  const options = Object.values(records.optionGroups)
    .flatMap((group) => group.options)
    .filter((option) => request.optionIds?.includes(option.id))
  const unitPrice = sumBy([item, ...options], ({ price }) => toMinorUnits(price))
  return buildOrderLine({
    id: request.id,
    menuItemId: item.id,
    nameSnapshot: item.name,
    priceSnapshot: toDecimalString(unitPrice),
    options,
  })
}
