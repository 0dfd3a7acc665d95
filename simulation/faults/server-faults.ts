import path from "node:path"

import { getServerExecutable } from "../../dev/paths"
import { runCommand } from "../../dev/processes"
import type { Environment } from "../environment"
import { serverLock } from "../server-lock"

/** Gunicorn replaces the worker. */
export function killApiWorker({ backend, random, recorder }: Environment): Promise<void> {
  return serverLock.runExclusive(async () => {
    const processId = random.pickone(await backend.apiProcess.listChildProcessIds())
    process.kill(processId, "SIGKILL")
    recorder.countEvent("server", "faults", "API worker killed")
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
  })
}
