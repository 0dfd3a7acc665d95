import { randomUUID } from "node:crypto"

import type { Kot, Order, OrderLine, Schemas } from "@/lib/records"
import { createApiError, type Database } from "@test/event-server/database"
import {
  beginOrderChange,
  checkItemsAvailable,
  checkLineInOrder,
  saveLines,
} from "@test/event-server/order-rules"
import { addPrintJobs } from "@test/event-server/print-routes"
import type { Router, ServerRequest } from "@test/event-server/router"
import { buildKot, buildKotLine } from "@test/factories"

export function addKotRoutes(router: Router, database: Database): void {
  const { records, publish } = database

  function publishKot(
    request: ServerRequest<Schemas["SendKotRequest"] | Schemas["CancelLineRequest"]>,
    order: Order,
    lines: OrderLine[],
    fields: Partial<Kot>,
  ): Kot {
    const { member } = request.session
    const kot = buildKot({
      ...fields,
      orderId: order.id,
      number: Math.max(0, ...Object.values(records.kots).map(({ number }) => number)) + 1,
      tableLabel: records.tables[order.tableId ?? ""]?.label ?? null,
      header: {
        tokenNumber: order.tokenNumber,
        customerName: order.customerName,
        waiterName: member.displayName,
        cancelReason: lines[0]?.cancelReason || null,
      },
      lines: lines.map(({ id, menuItemId, nameSnapshot: name, options, qty, note }) => {
        const optionNames = options.map((option) => option.name)
        return buildKotLine({ id, menuItemId, name, optionNames, qty, note })
      }),
      createdBy: member.id,
      sentOfflineAt: request.body.sentOfflineAt ?? null,
    })
    return publish(addPrintJobs(database, kot, request), order)
  }

  router.handle<Schemas["SendKotRequest"]>("POST /orders/{order_id}/kots", (request) => {
    const { id, lines, stationId = null, baseCursor, sentOfflineAt } = request.body
    if (records.kots[id]) return records.kots[id]
    const openOrder = beginOrderChange(database, request.path.order_id!, baseCursor)
    const { deviceId } = request.session
    const order = saveLines(database, openOrder, lines, { deviceId, kotId: id })
    if (!sentOfflineAt) checkItemsAvailable(database, lines)
    const sentLines = order.lines.filter((line) => line.kotId === id)
    return publishKot(request, order, sentLines, { id, stationId })
  })

  router.handle<Schemas["CancelLineRequest"]>(
    "POST /orders/{order_id}/lines/{line_id}/cancel",
    (request) => {
      const { kotId: id, qty, reason, baseCursor } = request.body
      if (records.kots[id]) return records.kots[id]
      const order = beginOrderChange(database, request.path.order_id!, baseCursor)
      checkLineInOrder(database, order, request.path.line_id!)
      const line = order.lines.find((other) => other.id === request.path.line_id)
      if (!line?.kotId) throw createApiError(409, "line_not_sent")
      if (line.cancelled) throw createApiError(409, "line_already_cancelled")

      const cancelledLine = { ...line, qty, cancelled: true, cancelReason: reason }
      const parts =
        qty === line.qty
          ? [cancelledLine]
          : [
              { ...line, qty: line.qty - qty },
              { ...cancelledLine, id: randomUUID() },
            ]
      const lines = order.lines.flatMap((other) => (other === line ? parts : other))
      const stationId = records.kots[line.kotId]?.stationId ?? null
      const fields = { id, kind: "cancel", originalKotId: line.kotId, stationId } as const
      return publishKot(request, { ...order, lines }, [cancelledLine], fields)
    },
  )

  router.handle<Schemas["UpdateKotRequest"]>("PATCH /kots/{kot_id}", ({ path, body }) => {
    const readyAt = body.status === "ready" ? new Date().toISOString() : null
    return publish({ ...records.kots[path.kot_id!]!, status: body.status, readyAt })
  })

  router.handle("GET /order-suggestions", () => ({ popularMenuItemIds: [], recentNotes: [] }))
}
