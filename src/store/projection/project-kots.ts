import type { Kot, PrintJob, PrintResult } from "@/lib/records"
import { resolveOrderId, type OutletState } from "@/store/outlet-store"
import { collectViews, deriveView } from "@/store/projection/derive-view"
import type { ById } from "@/store/server-records"
import type { KotView } from "@/store/views"
import { listWriteLines, toKotLine, type KotWrite, type WriteOfKind } from "@/store/writes"

const SHORT_ID_LENGTH = 4

type CardChange = WriteOfKind<"setKotStatus" | "cancelLine">

/** `base` is the server's record or, until there is one, the write that creates it. */
type KotSource = { base: Kot | KotWrite; changes: CardChange[] }

export function projectKots(state: OutletState, memberId: string): ById<KotView> {
  const sources = new Map<string, KotSource>()
  for (const kot of Object.values(state.kots)) sources.set(kot.id, { base: kot, changes: [] })
  for (const { write } of state.pendingWrites) {
    if (write.kind === "setKotStatus") {
      sources.get(write.kotId)?.changes.push(write)
    } else if ("kot" in write && !sources.has(write.kot.id)) {
      sources.set(write.kot.id, { base: write, changes: [] })
      if (write.kind === "cancelLine") sources.get(write.originalKotId)?.changes.push(write)
    }
  }

  const views = [...sources].map(([id, { base, changes }]): [string, KotView] => {
    const orderId = resolveOrderId(state, base.orderId)
    const view = deriveView(state.kotViews[id], [base, orderId, ...changes], () => {
      const card = "kot" in base ? toQueuedKotView(base, memberId) : { ...base, isQueued: false }
      return changes.reduce(applyCardChange, { ...card, orderId })
    })
    return [id, view]
  })
  return collectViews(state.kotViews, views)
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

function applyCardChange(view: KotView, change: CardChange): KotView {
  if (change.kind === "setKotStatus") return { ...view, status: change.status }
  const lines = view.lines.map((line) =>
    line.id === change.line.id
      ? { ...line, cancelledQty: Math.min(line.qty, line.cancelledQty + change.line.qty) }
      : line,
  )
  return { ...view, lines }
}
