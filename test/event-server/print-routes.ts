import { randomUUID } from "node:crypto"

import type { Bill, Kot, Printer, PrintJob, PrintResult, Schemas } from "@/lib/records"
import { isClaimable, isKot } from "@/services/printing/print-jobs"
import { listStationPrinters } from "@/services/printing/routing"
import { createApiError, type Database } from "@test/event-server/database"
import type { Router, ServerRequest } from "@test/event-server/router"
import { buildPrintJob } from "@test/factories"

const LEASE_DURATION_MS = 30_000
const RETRY_PERIOD_MS = 10 * 60_000

function claimJob(job: PrintJob, deviceId: string, attemptId: string): PrintJob {
  const isRenewal = job.claim?.attemptId === attemptId
  if (!isRenewal && !isClaimable(job, Date.now())) return job
  const expiresAt = new Date(Date.now() + LEASE_DURATION_MS).toISOString()
  const mayHavePrinted = job.mayHavePrinted || (job.claim !== null && !isRenewal)
  const claim = { attemptId, deviceId, expiresAt }
  return { ...job, status: "pending", claim, retryUntil: null, mayHavePrinted }
}

function applyResult(job: PrintJob, result: PrintResult): PrintJob {
  if (result.printerId !== job.printerId || job.status === "printed") return job
  if (result.outcome === "printed") {
    return { ...job, status: "printed", claim: null, failureReason: null, retryUntil: null }
  }
  const isUncertain = result.outcome === "uncertain"
  const mayHavePrinted = job.mayHavePrinted || isUncertain
  if (job.claim?.attemptId !== result.attemptId) return { ...job, mayHavePrinted }
  const retryUntil = new Date(Date.parse(job.queuedAt) + RETRY_PERIOD_MS).toISOString()
  return {
    ...job,
    status: "failed",
    claim: null,
    failureReason: result.printerStatus ?? "unknown",
    retryUntil: isUncertain ? null : retryUntil,
    mayHavePrinted,
  }
}

function setPrintJobs<T extends Kot | Bill>(document: T, printJobs: PrintJob[]): T {
  const printStatus = (["failed", "pending", "printed"] as const).find((status) =>
    printJobs.some((job) => job.status === status),
  )
  return { ...document, printJobs, printStatus: printStatus ?? "pending" }
}

function listPrinters({ records }: Database, document: Kot | Bill): Printer[] {
  if (isKot(document)) return listStationPrinters(records.printers, document.stationId)
  return Object.values(records.printers).filter((printer) => printer.role === "counter")
}

type SaveRequest = ServerRequest<{ claimPrint?: boolean; offlinePrintResults?: PrintResult[] }>

function claimIfRequested(jobs: PrintJob[], { body, session }: SaveRequest): PrintJob[] {
  const attemptId = randomUUID()
  return body.claimPrint ? jobs.map((job) => claimJob(job, session.deviceId, attemptId)) : jobs
}

/** Gives a new KOT or bill the jobs that the request which saves it would create. */
export function addPrintJobs<T extends Kot | Bill>(
  database: Database,
  document: T,
  request: SaveRequest,
): T {
  const results = request.body.offlinePrintResults ?? []
  const jobs = listPrinters(database, document).map((printer) =>
    results.reduce(applyResult, buildPrintJob({ printerId: printer.id })),
  )
  return setPrintJobs(document, claimIfRequested(jobs, request))
}

export function addPrintRoutes(router: Router, database: Database): void {
  const { records, publish } = database
  const getDocument = ({ path }: ServerRequest) =>
    (records.kots[path.kot_id!] ?? records.bills[path.bill_id!])!

  for (const base of ["/kots/{kot_id}", "/bills/{bill_id}"] as const) {
    router.handle<Required<Schemas["ClaimPrintRequest"]>>(`POST ${base}/claim-print`, (request) => {
      const { attemptId, printerIds } = request.body
      const document = getDocument(request)
      const jobs = document.printJobs.map((job) =>
        printerIds?.includes(job.printerId)
          ? claimJob(job, request.session.deviceId, attemptId)
          : job,
      )
      if (jobs.every((job) => document.printJobs.includes(job))) {
        throw createApiError(409, "print_not_claimable")
      }
      return publish(setPrintJobs(document, jobs))
    })

    router.handle<Schemas["ReportPrintResultsRequest"]>(`POST ${base}/print-results`, (request) => {
      const document = getDocument(request)
      const jobs = document.printJobs.map((job) => request.body.results.reduce(applyResult, job))
      return publish(setPrintJobs(document, jobs))
    })

    router.handle<Schemas["ReprintRequest"]>(`POST ${base}/reprint`, (request) => {
      const document = getDocument(request)
      const isReprint = document.printJobs.every((job) => job.status === "printed")
      const jobs = listPrinters(database, document).map(({ id: printerId }) => {
        const job = document.printJobs.find((other) => other.printerId === printerId)
        if (isReprint || !job) return buildPrintJob({ printerId, isReprint })
        if (job.status === "printed") return job
        return buildPrintJob({ printerId, mayHavePrinted: job.mayHavePrinted })
      })
      return publish(setPrintJobs(document, claimIfRequested(jobs, request)))
    })
  }
}
