/** Sends lines to the kitchen, cancels sent lines and moves cards on the board. */

import uniq from "lodash/uniq"

import { MAX_NOTE_LENGTH } from "@/lib/limits"
import type { KotStatus } from "@/lib/records"
import { ActionError } from "@/services/api/errors"
import { changeLine, normalizeText } from "@/services/orders/draft-lines"
import {
  getActiveOrder,
  getLine,
  queueOrderWrites,
  summarizeOrder,
} from "@/services/orders/order-writer"
import type { OutletRuntime } from "@/services/outlet-runtime"
import { selectIsOnline, selectIsServerUnreachable } from "@/store/connection-store"
import type { OutletState } from "@/store/outlet-store"
import { listSendableLines, type OrderView } from "@/store/views"
import type { DraftKot, DraftLine, WriteOfKind } from "@/store/writes"

/** Queues one KOT per station. Resolves to their ids, of which there are none if no line is due. */
export async function sendKot(
  runtime: OutletRuntime,
  orderId: string,
  { includeHeld = false } = {},
): Promise<string[]> {
  const state = runtime.outletStore.getState()
  const order = getActiveOrder(state, orderId)
  const isOnline = selectIsOnline(runtime.connectionStore.getState())
  const sendableLines = listSendableLines(order, { isOnline, includeHeld })

  const stationIds = uniq(sendableLines.map((line) => getStationId(state, line)))
  const writes = stationIds.map((stationId): WriteOfKind<"sendKot"> => {
    const lines = sendableLines
      .filter((line) => getStationId(state, line) === stationId)
      .map((line) => changeLine(line, { held: false }))
    const mayBeDuplicate = lines.some((line) => mayBeOnServer(state, line.id))
    const kot = { ...createDraftKot(runtime, order, stationId), mayBeDuplicate }
    return { kind: "sendKot", orderId: order.id, lines, kot }
  })

  await queueOrderWrites(runtime, order, writes)
  return writes.map((write) => write.kot.id)
}

export async function cancelLine(
  runtime: OutletRuntime,
  orderId: string,
  lineId: string,
  cancellation: { qty: number; reason: string },
): Promise<void> {
  const state = runtime.outletStore.getState()
  const order = getActiveOrder(state, orderId)
  const line = getLine(order, lineId)
  const { qty } = cancellation
  const reason = normalizeText(cancellation.reason, MAX_NOTE_LENGTH)
  if (line.kotId === null) throw new ActionError("line_not_sent", `lineId=${lineId} is unsent`)
  if (line.state === "cancelled") {
    throw new ActionError("line_already_cancelled", `lineId=${lineId} is already cancelled`)
  }
  if (qty > line.qty) {
    throw new ActionError("qty_exceeds_line", `qty=${qty} exceeds the line's qty=${line.qty}`)
  }
  if (qty < 1 || reason === "") {
    throw new ActionError("validation_failed", `qty=${qty} must be positive and reason not blank`)
  }

  const originalKot = state.kotViews[line.kotId]
  const stationId = originalKot ? originalKot.stationId : getStationId(state, line)
  const kot = createDraftKot(runtime, order, stationId, {
    originalKotNumber: originalKot?.number ?? null,
    cancelReason: reason,
  })
  await queueOrderWrites(runtime, order, [
    {
      kind: "cancelLine",
      orderId: order.id,
      line: changeLine(line, { qty }),
      reason,
      originalKotId: line.kotId,
      kot,
    },
  ])
}

export async function setKotStatus({ queue }: OutletRuntime, kotId: string, status: KotStatus) {
  await queue.appendEntries([queue.createEntry({ kind: "setKotStatus", kotId, status })])
}

function createDraftKot(
  runtime: OutletRuntime,
  order: OrderView,
  stationId: string | null,
  cancelFields?: Pick<DraftKot["header"], "originalKotNumber" | "cancelReason">,
): DraftKot {
  const state = runtime.outletStore.getState()
  const { tableLabel, tokenNumber, customerName } = summarizeOrder(state, order)
  return {
    id: runtime.adapters.createUuid(),
    stationId,
    header: {
      tableLabel,
      tokenNumber,
      customerName,
      waiterName: runtime.getAuthor().displayName,
      stationName: stationId === null ? null : (state.stations[stationId]?.name ?? null),
      originalKotNumber: null,
      cancelReason: null,
      ...cancelFields,
    },
    createdAt: runtime.clock.getTimestamp(),
    isSentOffline: selectIsServerUnreachable(runtime.connectionStore.getState()),
    mayBeDuplicate: false,
    printResults: [],
  }
}

function getStationId(state: OutletState, line: DraftLine): string | null {
  const item = state.menuItems[line.menuItemId]
  return (item && state.categories[item.categoryId]?.stationId) ?? null
}

/** Another device can send a line that the server has, unseen by this one while it is offline. */
function mayBeOnServer({ orders, pendingWrites }: OutletState, lineId: string): boolean {
  return (
    Object.values(orders).some((order) => order.lines.some((line) => line.id === lineId)) ||
    pendingWrites.some(
      ({ write, transmission }) =>
        transmission !== null && write.kind === "saveLine" && write.line.id === lineId,
    )
  )
}
