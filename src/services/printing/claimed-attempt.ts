/**
 * One attempt at a print job under a claim.
 *
 * Before the first byte, the attempt's report is stored in the write queue as `uncertain`, and the
 * real result then replaces it. After a force-quit in between, the server hears `uncertain`.
 */

import type { PrintDelivery } from "@/adapters/types"
import type { PrintResult } from "@/lib/records"
import { isRefusal } from "@/services/api/errors"
import { layoutBill } from "@/services/documents/bill-layout"
import { layoutKot } from "@/services/documents/kot-layout"
import type { OutletRuntime } from "@/services/outlet-runtime"
import {
  findCurrentJob,
  findJob,
  findLiveClaim,
  getDocumentType,
  isKot,
  type DocumentJob,
} from "@/services/printing/print-jobs"
import type { PrinterHandle } from "@/services/printing/spooler"
import { selectIsOnline } from "@/store/connection-store"
import { selectUtcOffsetMinutes } from "@/store/selectors"
import type { Write } from "@/store/writes"

/** Claims the job, or renews the lease that `attemptId` holds. */
export async function requestClaim(
  { adapters, api, replica }: OutletRuntime,
  { document, printer }: DocumentJob,
  attemptId: string,
): Promise<DocumentJob | undefined> {
  const body = { attemptId, printerIds: [printer.id] }
  const input = { body, idempotencyKey: adapters.createUuid() }
  const claimedDocument = isKot(document)
    ? await api.post("/kots/{kot_id}/claim-print", { path: { kot_id: document.id }, ...input })
    : await api.post("/bills/{bill_id}/claim-print", { path: { bill_id: document.id }, ...input })
  replica.applyRecords([claimedDocument])
  return findJob(claimedDocument, printer)
}

/**
 * Resolves to undefined if the claim was lost. Without an answer the attempt continues, because
 * the server marks the copy of any device that takes the job over.
 */
export async function renewClaim(
  runtime: OutletRuntime,
  documentJob: DocumentJob,
  attemptId: string,
): Promise<DocumentJob | undefined> {
  if (selectIsOnline(runtime.connectionStore.getState())) {
    try {
      return await requestClaim(runtime, documentJob, attemptId)
    } catch (error) {
      if (isRefusal(error)) return undefined
    }
  }
  const current = findCurrentJob(runtime.outletStore.getState(), documentJob)
  return current?.job.claim?.attemptId === attemptId ? current : undefined
}

/** Resolves to undefined if the outlet was closed before the first byte. */
export function printClaimedJob(
  { clock, outletStore, queue, signal }: OutletRuntime,
  { document, job }: DocumentJob,
  handle: PrinterHandle,
): Promise<PrintDelivery | undefined> {
  const createReport = (result: Pick<PrintResult, "outcome" | "printerStatus">): Write => ({
    kind: "reportPrint",
    documentType: getDocumentType(document),
    documentId: document.id,
    results: [{ printerId: job.printerId, attemptId: job.claim?.attemptId, ...result }],
  })
  const entry = queue.createEntry(createReport({ outcome: "uncertain" }))

  return queue.runWithEntryLock(entry.id, async () => {
    const isStored = await queue.appendEntries([entry])
    if (signal.aborted) return undefined

    const isLeaseExpired = findLiveClaim(job, clock.getServerTime()) === null
    const mayHavePrinted = job.mayHavePrinted || isLeaseExpired || !isStored
    const copyFlags = { isReprint: job.isReprint, mayHavePrinted }
    const delivery = await handle.printDocument(
      isKot(document)
        ? layoutKot(document, selectUtcOffsetMinutes(outletStore.getState()), copyFlags)
        : layoutBill(document, copyFlags),
    )
    await queue.replaceEntry(entry.id, (stored) => ({ ...stored, write: createReport(delivery) }))
    return delivery
  })
}
