/** Reads the print jobs of the KOTs and bills in the store. */

import type { Bill, Kot, Printer, PrintJob } from "@/lib/records"
import { isWithinAutomaticPeriod } from "@/services/printing/retry-policy"
import type { OutletState } from "@/store/outlet-store"
import { listReachedPrinterIds, type DocumentType } from "@/store/writes"

export type DocumentJob = { document: Kot | Bill; job: PrintJob; printer: Printer }

export function isKot(document: Kot | Bill): document is Kot {
  return "shortId" in document
}

export function getDocumentType(document: Kot | Bill): DocumentType {
  return isKot(document) ? "kot" : "bill"
}

export function findJob(document: Kot | Bill, printer: Printer): DocumentJob | undefined {
  const job = document.printJobs.find(({ printerId }) => printerId === printer.id)
  return job && { document, job, printer }
}

export function findCurrentJob(state: OutletState, { document, printer }: DocumentJob) {
  const currentDocument = state.kots[document.id] ?? state.bills[document.id]
  return currentDocument && findJob(currentDocument, printer)
}

/** A reprint starts a new job with a new key. */
export function getJobKey({ document, job }: DocumentJob): string {
  return `${document.id}:${job.printerId}:${job.queuedAt}`
}

/** Lists the unprinted jobs that are recent enough to print without a person asking. */
export function listOpenJobs(state: OutletState, serverTime: number): DocumentJob[] {
  const documents = [...Object.values(state.kots), ...Object.values(state.bills)]
  return documents
    .filter((document) => document.printStatus !== "printed")
    .flatMap((document) =>
      document.printJobs.flatMap((job) => {
        const printer = state.printers[job.printerId]
        const isObsolete = document.status === "void" && !job.isReprint && job.claim === null
        const isOpen = job.status !== "printed" && isWithinAutomaticPeriod(job.queuedAt, serverTime)
        return printer && isOpen && !isObsolete ? { document, job, printer } : []
      }),
    )
}

export function findLiveClaim({ claim }: PrintJob, serverTime: number): PrintJob["claim"] {
  return claim && serverTime < Date.parse(claim.expiresAt) ? claim : null
}

export function isClaimable(job: PrintJob, serverTime: number): boolean {
  if (job.status === "pending") return findLiveClaim(job, serverTime) === null
  return job.retryUntil !== null && serverTime < Date.parse(job.retryUntil)
}

/** True while the queue holds an attempt at this job that the server has not recorded. */
export function hasUnreportedAttempt(state: OutletState, { document, printer }: DocumentJob) {
  return [...state.pendingWrites, ...state.rejectedWrites].some(({ write }) => {
    if (write.kind === "reportPrint" && write.documentId === document.id) {
      return write.results.some((result) => result.printerId === printer.id)
    }
    return (
      "kot" in write &&
      write.kot.id === document.id &&
      listReachedPrinterIds(write.kot).includes(printer.id)
    )
  })
}
