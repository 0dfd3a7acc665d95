/** Runs the fault simulation: `npm run test:simulation -- --seed 7 --nights 4`. */

import { fork } from "node:child_process"
import { once } from "node:events"
import { availableParallelism } from "node:os"
import path from "node:path"
import { parseArgs } from "node:util"

import chunk from "lodash/chunk"
import mergeWith from "lodash/mergeWith"
import range from "lodash/range"
import { z } from "zod"

import { printCounts } from "./report"
import type { NightOutcome } from "./shard"

/** Each shard's server opens up to 24 connections, and PostgreSQL allows 100 by default. */
const MAX_SHARD_COUNT = 3

const optionsSchema = z.object({
  seed: z.coerce.number().int().nonnegative().default(1),
  nights: z.coerce.number().int().min(1).max(1_000).default(1),
})

function parseSeeds(): number[] {
  const { values } = parseArgs({
    options: { seed: { type: "string" }, nights: { type: "string" } },
  })
  const { data, error } = optionsSchema.safeParse(values)
  if (error) throw new Error(z.prettifyError(error))
  return range(data.seed, data.seed + data.nights)
}

/** Resolves to the outcomes of the nights that finished. */
async function forkShard(seeds: number[]): Promise<NightOutcome[]> {
  const outcomes: NightOutcome[] = []
  const shard = fork(path.join(__dirname, "shard.ts"), seeds.map(String))
  shard.on("message", (outcome: NightOutcome) => outcomes.push(outcome))
  for (const signal of ["SIGINT", "SIGTERM"] as const)
    process.once(signal, () => shard.kill(signal))
  const [exitCode] = await once(shard, "close")
  if (exitCode !== 0) process.exitCode = 1
  return outcomes
}

function addNumbers(first: unknown, second: unknown): number | undefined {
  return typeof first === "number" && typeof second === "number" ? first + second : undefined
}

async function runSimulation(seeds: number[]): Promise<void> {
  const shardCount = Math.min(availableParallelism(), MAX_SHARD_COUNT)
  const seedsByShard = chunk(seeds, Math.ceil(seeds.length / shardCount))
  const outcomes = (await Promise.all(seedsByShard.map(forkShard))).flat()
  if (outcomes.length === 0) return

  const { counts, violationCount } = outcomes.reduce((sum, next) =>
    mergeWith(sum, next, addNumbers),
  )
  printCounts(counts)
  console.log(
    `\nFinished ${outcomes.length} of ${seeds.length} nights in ${Math.round(process.uptime())} s` +
      ` with violationCount=${violationCount}`,
  )
  if (violationCount > 0) process.exitCode = 1
}

void runSimulation(parseSeeds())
