import path from "node:path"
import { setTimeout as sleep } from "node:timers/promises"

import { getServerExecutable } from "../../dev/paths"
import { runCommand } from "../../dev/processes"
import type { Environment } from "../environment"
import { serverLock } from "../server-lock"

/** Time for the pools to discard their broken connections before another night sets up. */
const POOL_RECOVERY_MS = 1_000

/** Gunicorn replaces the worker. */
export function killApiWorker({ backend, random, recorder }: Environment): Promise<void> {
  return serverLock.runExclusive(async () => {
    const processId = random.pickone(await backend.apiProcess.listChildProcessIds())
    process.kill(processId, "SIGKILL")
    recorder.countEvent("server", "faults", "API worker killed")
    await sleep(POOL_RECOVERY_MS)
  })
}

/** Affects only the simulation's own temporary database. */
export function dropDatabaseConnections({ backend, recorder }: Environment): Promise<void> {
  return serverLock.runExclusive(async () => {
    const connectionCount = await runCommand({
      file: getServerExecutable("python"),
      args: [path.join(__dirname, "terminate_connections.py"), backend.databaseUrl],
    })
    if (Number(connectionCount) > 0) {
      recorder.countEvent("server", "faults", "database connections dropped")
    }
    await sleep(POOL_RECOVERY_MS)
  })
}
