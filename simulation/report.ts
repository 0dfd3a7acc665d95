import { mkdtemp, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"

import sortBy from "lodash/sortBy"
import sum from "lodash/sum"
import sumBy from "lodash/sumBy"

import { getPrintState } from "@/store/print-state"

import type { Evidence } from "./invariants/evidence"
import type { Counts, Recorder } from "./recorder"

/** Shows that the invariants had something to check. */
export function countResults({ bills, devices, journal, kots, serverTime, tickets }: Evidence) {
  return {
    KOTs: kots.length,
    "cancel KOTs": kots.filter((kot) => kot.kind === "cancel").length,
    "KOTs that show a print failure": kots.filter(
      (kot) => getPrintState(kot, serverTime) === "failed",
    ).length,
    bills: bills.length,
    "settled bills": bills.filter((bill) => bill.status === "settled").length,
    "sent lines": journal.sends.length,
    "discarded lines and cancellations": journal.discards.length,
    "writes left in Needs attention": sumBy(devices, ({ state }) => state.rejectedWrites.length),
    tickets: tickets.length,
    "tickets printed offline": tickets.filter((ticket) => ticket.isOffline).length,
    "marked tickets": tickets.filter((ticket) => ticket.isMarked).length,
    "incomplete tickets": tickets.filter((ticket) => !ticket.isComplete).length,
  }
}

export function printCounts(counts: Counts): void {
  for (const [category, countsByName] of Object.entries(counts)) {
    const total = category === "results" ? "" : ` (${sum(Object.values(countsByName))})`
    console.log(`\n${category}${total}`)
    for (const [name, count] of sortBy(Object.entries(countsByName), ([, count]) => -count)) {
      console.log(`${String(count).padStart(8)}  ${name}`)
    }
  }
}

/** Resolves to the directory with the night's trace and evidence. */
export async function saveDiagnostics(seed: number, recorder: Recorder, evidence: Evidence) {
  const directory = await mkdtemp(path.join(tmpdir(), `parchi-simulation-${seed}-`))
  const traceLines = sortBy(recorder.traceLines, (line) => line.split(" ", 1)[0])
  await writeFile(path.join(directory, "trace.log"), traceLines.join("\n"))
  await writeFile(path.join(directory, "evidence.json"), JSON.stringify(evidence))
  return directory
}
