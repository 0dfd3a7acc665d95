/** Watches the print jobs in the store, and prints those that this device holds or may claim. */

import noop from "lodash/noop"

import type { PrinterStatus } from "@/lib/records"
import { runOnAbort, startInterval } from "@/services/abortable"
import type { OutletRuntime } from "@/services/outlet-runtime"
import { printClaimedJob, renewClaim, requestClaim } from "@/services/printing/claimed-attempt"
import {
  findCurrentJob,
  findLiveClaim,
  getDocumentType,
  getJobKey,
  hasUnreportedAttempt,
  isClaimable,
  isKot,
  listOpenJobs,
  type DocumentJob,
} from "@/services/printing/print-jobs"
import { AUTOMATIC_PRINT_PERIOD_MS, createCooldowns } from "@/services/printing/retry-policy"
import type { PrinterHandle } from "@/services/printing/spooler"
import { selectCanUsePrinters, selectIsOnline } from "@/store/connection-store"
import { listFailedJobs } from "@/store/print-state"

type AcquireClaim = (handle: PrinterHandle) => Promise<DocumentJob | void>

export function startJobDispatcher(runtime: OutletRuntime): void {
  const { adapters, clock, connectionStore, membership, options, outletStore, signal } = runtime
  const { deviceId } = runtime.getAuthor()
  const isFallbackDevice = membership.role !== "waiter"
  const spooledJobKeys = new Set<string>()
  const claimCooldowns = createCooldowns(clock.getServerTime)
  const alertCooldowns = createCooldowns(clock.getServerTime)
  const isOnline = () => selectIsOnline(connectionStore.getState())
  let hasCaughtUp = false

  function scanJobs(): void {
    // Until the device has caught up, a cached claim may be one that it has already printed.
    hasCaughtUp ||= isOnline()
    if (signal.aborted || !hasCaughtUp) return
    const serverTime = clock.getServerTime()
    for (const documentJob of listOpenJobs(outletStore.getState(), serverTime)) {
      if (isOnline()) alertIfOwnKotFailed(documentJob, serverTime)
      if (selectCanUsePrinters(connectionStore.getState())) dispatchJob(documentJob, serverTime)
    }
  }

  function dispatchJob(documentJob: DocumentJob, serverTime: number): void {
    const isOwnJob = documentJob.job.claim?.deviceId === deviceId
    const claim = findLiveClaim(documentJob.job, serverTime)
    const jobKey = getJobKey(documentJob)
    const canClaim = isOnline() && (isFallbackDevice || isOwnJob)
    if (claim && isOwnJob) {
      const attemptKey = `${jobKey}:${claim.attemptId}`
      spoolJob(documentJob, attemptKey, () => renewClaim(runtime, documentJob, claim.attemptId))
    } else if (canClaim && isClaimable(documentJob.job, serverTime)) {
      spoolJob(documentJob, jobKey, (handle) => claimAsFallback(documentJob, handle))
    }
  }

  async function claimAsFallback(documentJob: DocumentJob, handle: PrinterHandle) {
    if (!(await handle.checkReachable())) return
    const current = findCurrentJob(outletStore.getState(), documentJob)
    if (!current || !isClaimable(current.job, clock.getServerTime())) return
    // If only the response is lost, the claim's event dispatches the job again as this device's.
    return requestClaim(runtime, current, adapters.createUuid()).catch(noop)
  }

  function spoolJob(documentJob: DocumentJob, cooldownKey: string, acquireClaim: AcquireClaim) {
    const jobKey = getJobKey(documentJob)
    const isAwaitingReport = () => hasUnreportedAttempt(outletStore.getState(), documentJob)
    if (spooledJobKeys.has(jobKey) || claimCooldowns.isActive(cooldownKey)) return
    if (isAwaitingReport()) return

    spooledJobKeys.add(jobKey)
    void runtime.spooler
      .enqueueTask(documentJob.printer, async (handle) => {
        if (signal.aborted || isAwaitingReport()) return
        claimCooldowns.startCooldown(cooldownKey, options.printRetryIntervalMs)
        const claimedJob = await acquireClaim(handle)
        if (!claimedJob) return
        const delivery = await printClaimedJob(runtime, claimedJob, handle)
        if (delivery && delivery.outcome !== "printed") {
          alertOnce(claimedJob, delivery.printerStatus)
        }
      })
      .finally(() => spooledJobKeys.delete(jobKey))
  }

  /** The waiter must know even if the attempt was another device's, or no device made one. */
  function alertIfOwnKotFailed(documentJob: DocumentJob, serverTime: number): void {
    const { document, job } = documentJob
    const isOwnKot = isKot(document) && document.createdBy === membership.id
    if (isOwnKot && !job.isReprint && listFailedJobs(document, serverTime).includes(job)) {
      alertOnce(documentJob, job.failureReason ?? "unreachable")
    }
  }

  function alertOnce(documentJob: DocumentJob, printerStatus: PrinterStatus): void {
    const { document, printer } = documentJob
    if (alertCooldowns.isActive(getJobKey(documentJob))) return
    alertCooldowns.startCooldown(getJobKey(documentJob), AUTOMATIC_PRINT_PERIOD_MS)
    runtime.events.emit("printFailed", {
      documentType: getDocumentType(document),
      documentId: document.id,
      printer,
      printerStatus,
    })
  }

  const unsubscribe = outletStore.subscribe((state, previous) => {
    if (state.kots !== previous.kots || state.bills !== previous.bills) scanJobs()
  })
  runOnAbort(signal, unsubscribe)
  runOnAbort(signal, connectionStore.subscribe(scanJobs))
  startInterval(signal, options.printScanIntervalMs, scanJobs)
}
