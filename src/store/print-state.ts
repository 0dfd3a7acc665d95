import type { PrintJob } from "@/lib/records"

/** The server cannot report a job that no device attempted, so its age does. */
const UNPRINTED_JOB_TIMEOUT_MS = 60_000

export type PrintState = "none" | "printing" | "printed" | "failed"

type Printable = { printJobs: PrintJob[] }

/** A job keeps its `failureReason` during an automatic retry, so it stays in this list. */
export function listFailedJobs(document: Printable, serverTime: number): PrintJob[] {
  return document.printJobs.filter((job) => {
    if (job.status !== "pending") return job.status === "failed"
    const isOverdue = serverTime - Date.parse(job.queuedAt) >= UNPRINTED_JOB_TIMEOUT_MS
    return job.failureReason !== null || isOverdue
  })
}

export function getPrintState(document: Printable, serverTime: number): PrintState {
  if (document.printJobs.length === 0) return "none"
  if (listFailedJobs(document, serverTime).length > 0) return "failed"
  return document.printJobs.every((job) => job.status === "printed") ? "printed" : "printing"
}
