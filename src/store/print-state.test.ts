import type { PrintJob } from "@/lib/records"
import { getPrintState, type PrintState } from "@/store/print-state"
import { buildPrintJob } from "@test/factories"

const queuedAt = "2027-01-08T14:00:00Z"

function getStateAfter(elapsedMs: number, jobs: Partial<PrintJob>[]): PrintState {
  const printJobs = jobs.map((job) => buildPrintJob({ queuedAt, ...job }))
  return getPrintState({ printJobs }, Date.parse(queuedAt) + elapsedMs)
}

test("an outlet without printers sees no warning", () => {
  expect(getStateAfter(3_600_000, [])).toBe("none")
})

test("a document is printing until every job has printed", () => {
  expect(getStateAfter(59_999, [{ status: "printed" }, { status: "pending" }])).toBe("printing")
})

test("a printed document stays printed", () => {
  expect(getStateAfter(3_600_000, [{ status: "printed" }])).toBe("printed")
})

test("a job that nobody prints within a minute has failed", () => {
  expect(getStateAfter(60_000, [{ status: "pending" }])).toBe("failed")
})

test("a job stays failed while it is retried", () => {
  expect(getStateAfter(0, [{ status: "pending", failureReason: "paperOut" }])).toBe("failed")
})
