/** A child process of run.ts. It starts a backend, and runs one night for each seed in argv. */

import { Semaphore } from "async-mutex"
import once from "lodash/once"

import { startBackend, type Backend } from "../dev/backend/start-backend"
import { createEnvironment } from "./environment"
import { findViolations } from "./invariants/find-violations"
import { runNight } from "./night"
import type { Counts } from "./recorder"
import { countResults, saveDiagnostics } from "./report"

const API_WORKER_COUNT = 2
/** A night spends part of its time waiting for leases and heartbeats, so nights overlap. */
const CONCURRENT_NIGHT_COUNT = 3
/** Below the 10 minutes after which a settled bill leaves the snapshot. */
const NIGHT_TIMEOUT_MS = 9 * 60_000

export type NightOutcome = { counts: Counts; violationCount: number }

async function checkNight(backend: Backend, seed: number): Promise<void> {
  const environment = createEnvironment(backend, seed)
  const { recorder } = environment
  const timer = setTimeout(() => {
    throw new Error(`seed=${seed} did not finish within timeoutMs=${NIGHT_TIMEOUT_MS}`)
  }, NIGHT_TIMEOUT_MS)
  const evidence = await runNight(environment)
  clearTimeout(timer)

  const violations = [
    ...findViolations(evidence),
    ...recorder.unexpectedErrors.map((detail) => ({ invariant: "No unexpected error", detail })),
  ]
  console.log(`seed=${seed} kotCount=${evidence.kots.length} violationCount=${violations.length}`)
  for (const { invariant, detail } of violations) console.log(`  ${invariant}: ${detail}`)
  if (violations.length > 0) console.log(`  See ${await saveDiagnostics(seed, recorder, evidence)}`)

  const counts = { ...recorder.counts, results: countResults(evidence) }
  process.send?.({ counts, violationCount: violations.length } satisfies NightOutcome)
}

/** The injected faults fill the server's log with other errors. These are the causes of a 500. */
function printUnhandledException(logLine: string): void {
  if (/Exception on|Error handling request/.test(logLine)) console.error(logLine)
}

async function runShard(seeds: number[]): Promise<void> {
  const backend = await startBackend({
    apiWorkerCount: API_WORKER_COUNT,
    onLogLine: printUnhandledException,
  })
  const abortShard = once(async (reason: unknown) => {
    console.error(reason)
    await backend.stop().finally(() => process.exit(1))
  })
  for (const event of ["SIGINT", "SIGTERM", "uncaughtException"]) process.on(event, abortShard)

  const semaphore = new Semaphore(CONCURRENT_NIGHT_COUNT)
  await Promise.all(seeds.map((seed) => semaphore.runExclusive(() => checkNight(backend, seed))))
  await backend.stop()
}

void runShard(process.argv.slice(2).map(Number))
