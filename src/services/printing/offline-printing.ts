/**
 * Prints queued KOTs over the LAN while the server is unreachable.
 *
 * Before the first byte, the KOT's entry is stored with an `uncertain` result for that printer,
 * which the real result then replaces. A force-quit in between leaves it uncertain, so any later
 * copy is headed "POSSIBLE DUPLICATE".
 */

import type { Printer, PrinterStatus, PrintResult } from "@/lib/records"
import { runOnAbort, startInterval } from "@/services/abortable"
import { layoutKot } from "@/services/documents/kot-layout"
import type { OutletRuntime } from "@/services/outlet-runtime"
import { createCooldowns, isWithinAutomaticPeriod } from "@/services/printing/retry-policy"
import { listStationPrinters } from "@/services/printing/routing"
import type { PrinterHandle } from "@/services/printing/spooler"
import { selectCanUsePrinters, selectIsServerUnreachable } from "@/store/connection-store"
import { toQueuedKotView } from "@/store/projection/project-kots"
import { selectUtcOffsetMinutes } from "@/store/selectors"
import { isKotEntry, type DraftKot, type KotWrite, type QueueEntry } from "@/store/writes"

type KotEntry = QueueEntry<KotWrite>

export function startOfflinePrinting(runtime: OutletRuntime): void {
  const { clock, connectionStore, events, options, outletStore, queue, signal, spooler } = runtime
  const spooledKeys = new Set<string>()
  const cooldowns = createCooldowns(options.now)
  const getAttemptKey = (kotId: string, printer: Printer) => `${kotId}:${printer.id}`

  function isOfflinePrintingNeeded(): boolean {
    const state = connectionStore.getState()
    return !signal.aborted && selectIsServerUnreachable(state) && selectCanUsePrinters(state)
  }

  function isAttemptDue(kot: DraftKot, printer: Printer): boolean {
    // Once the KOT's event has arrived, its print jobs decide who prints it.
    if (kot.id in outletStore.getState().kots) return false
    const result = findPrintResult(kot, printer)
    if (!result || isProvisional(result)) return true
    return (
      result.outcome === "failed" && isWithinAutomaticPeriod(kot.createdAt, clock.getServerTime())
    )
  }

  async function attemptPrint(kotId: string, printer: Printer, handle: PrinterHandle) {
    const entry = findQueuedKot(runtime, kotId)
    if (!entry || !isOfflinePrintingNeeded() || !isAttemptDue(entry.write.kot, printer)) return
    const emitFailure = (printerStatus: PrinterStatus) =>
      events.emit("printFailed", { documentType: "kot", documentId: kotId, printer, printerStatus })

    const previousResult = findPrintResult(entry.write.kot, printer)
    if (previousResult && isProvisional(previousResult)) {
      // The ticket may have printed, so the user decides whether to print it again.
      await savePrintResult(runtime, entry.id, { ...previousResult, printerStatus: "interrupted" })
      emitFailure("interrupted")
      return
    }
    const delivery = await printQueuedKot(runtime, entry, printer, handle)
    cooldowns.startCooldown(getAttemptKey(kotId, printer), options.printRetryIntervalMs)
    if (delivery && delivery.outcome !== "printed" && !previousResult) {
      emitFailure(delivery.printerStatus)
    }
  }

  function scanQueue(): void {
    if (!isOfflinePrintingNeeded()) return
    const { pendingWrites, printers } = outletStore.getState()
    for (const { kot } of pendingWrites.filter(isKotEntry).map((entry) => entry.write)) {
      for (const printer of listStationPrinters(printers, kot.stationId)) {
        const key = getAttemptKey(kot.id, printer)
        if (spooledKeys.has(key) || cooldowns.isActive(key) || !isAttemptDue(kot, printer)) continue
        spooledKeys.add(key)
        void spooler
          .enqueueTask(printer, (handle) => attemptPrint(kot.id, printer, handle))
          .finally(() => spooledKeys.delete(key))
      }
    }
  }

  queue.addChangeListener(scanQueue)
  runOnAbort(signal, connectionStore.subscribe(scanQueue))
  startInterval(signal, options.printScanIntervalMs, scanQueue)
}

export function findQueuedKot({ outletStore }: OutletRuntime, kotId: string): KotEntry | undefined {
  const entries = outletStore.getState().pendingWrites.filter(isKotEntry)
  return entries.find((entry) => entry.write.kot.id === kotId)
}

/** Resolves to undefined if the outlet was closed before the first byte. */
export function printQueuedKot(
  runtime: OutletRuntime,
  { id: entryId, write }: KotEntry,
  printer: Printer,
  handle: PrinterHandle,
) {
  return runtime.queue.runWithEntryLock(entryId, async () => {
    const printerId = printer.id
    const previousOutcome = findPrintResult(write.kot, printer)?.outcome ?? "failed"
    const isStored = await savePrintResult(runtime, entryId, { printerId, outcome: "uncertain" })
    if (runtime.signal.aborted) return undefined

    const document = layoutKot(
      toQueuedKotView(write, runtime.membership.id),
      selectUtcOffsetMinutes(runtime.outletStore.getState()),
      {
        isReprint: false,
        mayHavePrinted: write.kot.mayBeDuplicate || previousOutcome !== "failed" || !isStored,
      },
    )
    const delivery = await handle.printDocument(document)
    // A failure to connect does not undo what an earlier attempt may have printed.
    const outcome = delivery.outcome === "failed" ? previousOutcome : delivery.outcome
    await savePrintResult(runtime, entryId, { ...delivery, printerId, outcome })
    return delivery
  })
}

function findPrintResult(kot: DraftKot, printer: Printer): PrintResult | undefined {
  return kot.printResults.find((result) => result.printerId === printer.id)
}

/** Only the result that is stored before the first byte has no printer status. */
function isProvisional(result: PrintResult): boolean {
  return result.printerStatus === undefined
}

function savePrintResult({ queue }: OutletRuntime, entryId: string, result: PrintResult) {
  return queue.replaceEntry(entryId, (entry) => {
    if (!isKotEntry(entry)) return entry
    const { write } = entry
    const otherResults = write.kot.printResults.filter(
      ({ printerId }) => printerId !== result.printerId,
    )
    const kot = { ...write.kot, isSentOffline: true, printResults: [...otherResults, result] }
    return { ...entry, write: { ...write, kot } }
  })
}
