/** What a user can do about a rejected write. `rejectionId` is the id of a Rejection. */

import { ActionError } from "@/services/api/errors"
import { layoutKot } from "@/services/documents/kot-layout"
import { summarizeOrder } from "@/services/orders/order-writer"
import type { OutletRuntime } from "@/services/outlet-runtime"
import { toQueuedKotView } from "@/store/projection/project-kots"
import { listAddedLines, selectRejections, type Rejection } from "@/store/rejections"
import { selectUtcOffsetMinutes } from "@/store/selectors"
import {
  listReachedPrinterIds,
  mapWriteLines,
  type QueueEntry,
  type Write,
  type WriteOfKind,
} from "@/store/writes"

/** Sends the writes again, overriding the changes that the user has now been told about. */
export async function retryRejection(runtime: OutletRuntime, rejectionId: string): Promise<void> {
  const rejection = getRejection(runtime, rejectionId)
  const entries = rejection.entries.map((entry) => resetEntry(runtime, entry))
  await replaceEntries(runtime, rejection, entries)
}

/**
 * Sends the rejected items to a table, or as a takeaway if `tableId` is null. Each KOT keeps its
 * id and print results, so a ticket that the kitchen already has does not print again.
 */
export async function sendAsNewOrder(
  runtime: OutletRuntime,
  rejectionId: string,
  tableId: string | null,
): Promise<void> {
  const rejection = getRejection(runtime, rejectionId)
  const orderId = runtime.adapters.createUuid()
  const customerName = rejection.refusedEntry.orderSummary?.customerName ?? null
  const orderSummary = summarizeOrder(runtime.outletStore.getState(), { tableId, customerName })
  const addedLineIds = listAddedLines(rejection).map((line) => line.id)

  function moveWrite(write: Write): Write | undefined {
    if (write.kind === "saveLine") return { ...write, orderId }
    const cancelsAddedLine = write.kind === "cancelLine" && addedLineIds.includes(write.line.id)
    if (write.kind !== "sendKot" && !cancelsAddedLine) return undefined
    const header = { ...write.kot.header, tableLabel: orderSummary.tableLabel, tokenNumber: null }
    return { ...write, orderId, kot: { ...write.kot, header } }
  }

  const movedEntries = rejection.entries.flatMap((entry) => {
    const write = moveWrite(entry.write)
    if (write) return resetEntry(runtime, { ...entry, write, orderSummary })
    // This cancellation stays with the old order, where its refusal is a separate decision.
    return entry.write.kind === "cancelLine" ? { ...entry, rejectionCode: null } : []
  })
  const createOrder: Write = { kind: "createOrder", orderId, tableId, customerName }
  const orderEntry = runtime.queue.createEntry(createOrder, orderSummary)
  await replaceEntries(runtime, rejection, [orderEntry, ...movedEntries])
}

/**
 * Drops the writes, after printing a cancel ticket wherever one of their KOTs may have printed.
 * `isKitchenInformed` is false if such a ticket did not print.
 */
export async function discardRejection(
  runtime: OutletRuntime,
  rejectionId: string,
): Promise<{ isKitchenInformed: boolean }> {
  const rejection = getRejection(runtime, rejectionId)
  const reason =
    rejection.code === "line_already_sent" ? "Sent twice. Make it only once." : "Order discarded"
  const printResults = await Promise.all(
    rejection.entries.flatMap(({ write }) =>
      write.kind === "sendKot" ? printCancelTickets(runtime, write, reason) : [],
    ),
  )
  await replaceEntries(runtime, rejection, listLineDeletions(runtime, rejection))
  return { isKitchenInformed: printResults.every(Boolean) }
}

function getRejection({ outletStore }: OutletRuntime, rejectionId: string): Rejection {
  const rejection = selectRejections(outletStore.getState()).find(({ id }) => id === rejectionId)
  if (!rejection) throw new ActionError("not_found", `rejectionId=${rejectionId} does not exist`)
  return rejection
}

function resetEntry({ outletStore }: OutletRuntime, entry: QueueEntry): QueueEntry {
  const write = mapWriteLines(entry.write, (line) => ({ ...line, expectedVersion: null }))
  const baseCursor = outletStore.getState().cursor
  return { ...entry, write, baseCursor, transmission: null, rejectionCode: null }
}

async function replaceEntries(
  { queue }: OutletRuntime,
  rejection: Rejection,
  newEntries: QueueEntry[],
): Promise<void> {
  const replacedIds = new Set(rejection.entries.map((entry) => entry.id))
  await queue.updateEntries((entries) =>
    entries.flatMap((entry) => {
      if (entry.id === rejection.id) return newEntries
      return replacedIds.has(entry.id) ? [] : entry
    }),
  )
}

/** An unsent copy of a line that the menu refuses would make every later Send fail too. */
function listLineDeletions({ queue }: OutletRuntime, rejection: Rejection): QueueEntry[] {
  const { write, orderSummary } = rejection.refusedEntry
  const isRefusedByMenu = ["item_unavailable", "invalid_options"].includes(rejection.code)
  if (write.kind !== "sendKot" || !isRefusedByMenu) return []
  return write.lines.map((line) =>
    queue.createEntry({ kind: "deleteLine", orderId: write.orderId, line }, orderSummary),
  )
}

/** Each promise resolves to true if its ticket printed. */
function printCancelTickets(
  { membership, outletStore, spooler }: OutletRuntime,
  write: WriteOfKind<"sendKot">,
  cancelReason: string,
): Promise<boolean>[] {
  const state = outletStore.getState()
  // After repeated internal errors, the server may have saved the KOT all the same.
  if (write.kot.id in state.kots) return []

  const kot = toQueuedKotView(write, membership.id)
  const cancelKot = { ...kot, kind: "cancel", header: { ...kot.header, cancelReason } } as const
  const document = layoutKot(cancelKot, selectUtcOffsetMinutes(state))
  return listReachedPrinterIds(write.kot).map(async (printerId) => {
    const printer = state.printers[printerId]
    if (!printer) return false
    const delivery = await spooler.enqueueTask(printer, (handle) => handle.printDocument(document))
    return delivery.outcome === "printed"
  })
}
