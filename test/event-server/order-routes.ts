import type { Schemas } from "@/lib/records"
import { isOrderActive } from "@/store/views"
import { createApiError, type Database } from "@test/event-server/database"
import {
  beginOrderChange,
  checkBaseCursor,
  checkItemsAvailable,
  checkLinesEditable,
  findOrder,
  saveLines,
} from "@test/event-server/order-rules"
import type { Router } from "@test/event-server/router"
import { buildOrder } from "@test/factories"

export function addOrderRoutes(router: Router, database: Database): void {
  const { records, publish } = database

  router.handle<Schemas["CreateOrderRequest"]>("POST /orders", ({ body, session }) => {
    const { id, type, tableId = null, customerName = null } = body
    const existingOrder = findOrder(database, id)
    if (existingOrder) return existingOrder

    const orders = Object.values(records.orders)
    if (tableId !== null) {
      if (!records.tables[tableId]) throw createApiError(409, "table_deleted")
      checkBaseCursor(database, tableId, body.baseCursor)
      const order = orders.find((other) => other.tableId === tableId && isOrderActive(other))
      if (order) return publish({ ...order, aliasIds: [...order.aliasIds, id] })
    }
    const tokenNumber = tableId ? null : orders.filter((order) => order.tokenNumber).length + 1
    const { id: waiterId, displayName: waiterName } = session.member
    return publish(
      buildOrder({ id, type, tableId, tokenNumber, customerName, waiterId, waiterName }),
    )
  })

  router.handle<Schemas["UpdateOrderRequest"]>("PATCH /orders/{order_id}", ({ path, body }) =>
    publish({ ...beginOrderChange(database, path.order_id!), ...body }),
  )

  router.handle("POST /orders/{order_id}/cancel", ({ path }) => {
    const order = beginOrderChange(database, path.order_id!)
    if (order.lines.some((line) => line.kotId !== null && !line.cancelled)) {
      throw createApiError(409, "order_has_sent_lines")
    }
    return publish({ ...order, status: "cancelled", closedAt: new Date().toISOString() })
  })

  router.handle<Schemas["SaveLineRequest"]>(
    "PUT /orders/{order_id}/lines/{line_id}",
    ({ path, body, session: { deviceId } }) => {
      const order = beginOrderChange(database, path.order_id!, body.baseCursor)
      const lines = [{ ...body, id: path.line_id! }]
      checkItemsAvailable(database, lines)
      return publish(saveLines(database, order, lines, { deviceId, kotId: null }))
    },
  )

  router.handle("DELETE /orders/{order_id}/lines/{line_id}", ({ path }) => {
    const order = beginOrderChange(database, path.order_id!)
    checkLinesEditable(database, order, [{ id: path.line_id! }])
    return publish({ ...order, lines: order.lines.filter((line) => line.id !== path.line_id) })
  })
}
