/** The prints that a user asks for. */

import noop from "lodash/noop"

import type { PrintDelivery } from "@/adapters/types"
import type { Printer } from "@/lib/records"
import { ActionError } from "@/services/api/errors"
import { createWriteCalls } from "@/services/api/operations"
import type { PrintDocument } from "@/services/documents/document"
import { layoutKot } from "@/services/documents/kot-layout"
import { layoutTestPrint } from "@/services/documents/test-print-layout"
import type { OutletRuntime } from "@/services/outlet-runtime"
import { findQueuedKot, printQueuedKot } from "@/services/printing/offline-printing"
import { listStationPrinters } from "@/services/printing/routing"
import type { PrinterHandle } from "@/services/printing/spooler"
import { selectCanUsePrinters, selectIsOnline } from "@/store/connection-store"
import { selectUtcOffsetMinutes } from "@/store/selectors"
import type { KotView } from "@/store/views"

/** Prints without a job or a claim. The printer's status is reported if the server answers. */
export async function printDocument(
  { api, replica, spooler }: OutletRuntime,
  printer: Printer,
  document: PrintDocument,
): Promise<PrintDelivery> {
  const delivery = await spooler.enqueueTask(printer, (handle) => handle.printDocument(document))
  api
    .post("/printers/{printer_id}/status", {
      path: { printer_id: printer.id },
      body: { status: delivery.printerStatus },
    })
    .then((updatedPrinter) => replica.applyRecords([updatedPrinter]), noop)
  return delivery
}

export function printTestPage(runtime: OutletRuntime, printer: Printer): Promise<PrintDelivery> {
  return printDocument(runtime, printer, layoutTestPrint(printer))
}

export async function reprintBill(runtime: OutletRuntime, billId: string): Promise<void> {
  await createWriteCalls(runtime.sendDirectWrite).post("/bills/{bill_id}/reprint", {
    path: { bill_id: billId },
    body: { claimPrint: selectCanUsePrinters(runtime.connectionStore.getState()) },
  })
}

/** Retries the KOT's unprinted jobs or, if there are none, prints copies headed "REPRINT". */
export async function reprintKot(runtime: OutletRuntime, kotId: string): Promise<void> {
  const kot = runtime.outletStore.getState().kotViews[kotId]
  const connection = runtime.connectionStore.getState()
  const claimPrint = selectCanUsePrinters(connection)

  if (selectIsOnline(connection) && !kot?.isQueued) {
    await createWriteCalls(runtime.sendDirectWrite).post("/kots/{kot_id}/reprint", {
      path: { kot_id: kotId },
      body: { claimPrint },
    })
  } else if (kot && claimPrint) {
    await reprintKotWithoutClaim(runtime, kot)
  } else {
    throw new ActionError("offline", `kotId=${kotId} needs the server or the local network`)
  }
}

async function reprintKotWithoutClaim(runtime: OutletRuntime, kot: KotView): Promise<void> {
  const printers = listStationPrinters(runtime.outletStore.getState().printers, kot.stationId)
  const unprinted = printers.filter(
    ({ id }) => !kot.printJobs.some((job) => job.printerId === id && job.status === "printed"),
  )
  const isReprint = unprinted.length === 0

  async function printAt(printer: Printer): Promise<void> {
    const delivery = await runtime.spooler.enqueueTask(printer, (handle) => {
      const entry = isReprint ? undefined : findQueuedKot(runtime, kot.id)
      if (entry) return printQueuedKot(runtime, entry, printer, handle)
      return printKotCopy(runtime, kot, printer, handle, isReprint)
    })
    if (!delivery || delivery.outcome === "printed") return
    runtime.events.emit("printFailed", {
      documentType: "kot",
      documentId: kot.id,
      printer,
      printerStatus: delivery.printerStatus,
    })
  }

  await Promise.all((isReprint ? printers : unprinted).map(printAt))
}

/** Always has a heading, because a connected device may be printing the same job. */
async function printKotCopy(
  { outletStore, queue }: OutletRuntime,
  kot: KotView,
  printer: Printer,
  handle: PrinterHandle,
  isReprint: boolean,
): Promise<PrintDelivery> {
  const utcOffsetMinutes = selectUtcOffsetMinutes(outletStore.getState())
  const copyFlags = { isReprint, mayHavePrinted: !isReprint }
  const delivery = await handle.printDocument(layoutKot(kot, utcOffsetMinutes, copyFlags))
  if (!isReprint && delivery.outcome !== "failed") {
    const results = [{ printerId: printer.id, ...delivery }]
    await queue.appendEntries([
      queue.createEntry({ kind: "reportPrint", documentType: "kot", documentId: kot.id, results }),
    ])
  }
  return delivery
}
