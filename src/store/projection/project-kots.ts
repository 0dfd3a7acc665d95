import mapValues from "lodash/mapValues"

import type { PrintJob, PrintResult } from "@/lib/records"
import type { SourceState } from "@/store/outlet-store"
import type { ById } from "@/store/server-records"
import type { KotView } from "@/store/views"
import { listWriteLines, toKotLine, type KotWrite, type WriteOfKind } from "@/store/writes"

const SHORT_ID_LENGTH = 4

export function projectKots(
  state: SourceState,
  orderAliases: ById<string>,
  memberId: string,
): ById<KotView> {
  const views: Record<string, KotView> = mapValues(state.kots, (kot) => ({
    ...kot,
    isQueued: false,
  }))
  for (const { write } of state.pendingWrites) {
    if (write.kind === "setKotStatus") {
      const view = views[write.kotId]
      if (view) views[view.id] = { ...view, status: write.status }
    } else if ("kot" in write && !(write.kot.id in views)) {
      const orderId = orderAliases[write.orderId] ?? write.orderId
      views[write.kot.id] = toQueuedKotView({ ...write, orderId }, memberId)
      if (write.kind === "cancelLine") strikeCancelledLine(views, write)
    }
  }
  return views
}

export function toQueuedKotView(write: KotWrite, memberId: string): KotView {
  const { kot } = write
  const isCancel = write.kind === "cancelLine"
  return {
    id: kot.id,
    shortId: kot.id.slice(0, SHORT_ID_LENGTH).toUpperCase(),
    number: null,
    isQueued: true,
    orderId: write.orderId,
    kind: isCancel ? "cancel" : "new",
    status: "sent",
    stationId: kot.stationId,
    originalKotId: isCancel ? write.originalKotId : null,
    tableLabel: kot.header.tableLabel,
    header: kot.header,
    lines: listWriteLines(write).map(toKotLine),
    createdAt: kot.createdAt,
    createdBy: memberId,
    sentOfflineAt: kot.isSentOffline ? kot.createdAt : null,
    readyAt: null,
    printJobs: kot.printResults.map((result) => toPrintJob(result, kot.createdAt)),
  }
}

function toPrintJob(result: PrintResult, queuedAt: string): PrintJob {
  const failureReason = result.outcome === "printed" ? null : (result.printerStatus ?? null)
  const unprintedStatus = failureReason === null ? "pending" : "failed"
  return {
    printerId: result.printerId,
    status: result.outcome === "printed" ? "printed" : unprintedStatus,
    queuedAt,
    claim: null,
    failureReason,
    retryUntil: null,
    isReprint: false,
    mayHavePrinted: result.outcome === "uncertain",
  }
}

function strikeCancelledLine(
  views: Record<string, KotView>,
  { originalKotId, line: cancelledLine }: WriteOfKind<"cancelLine">,
): void {
  const view = views[originalKotId]
  if (!view) return
  const lines = view.lines.map((line) =>
    line.id === cancelledLine.id
      ? { ...line, cancelledQty: Math.min(line.qty, line.cancelledQty + cancelledLine.qty) }
      : line,
  )
  views[view.id] = { ...view, lines }
}
