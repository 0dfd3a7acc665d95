import { existsSync } from "node:fs"

import getPort from "get-port"

import { createCleanupStack } from "../cleanup-stack"
import { isResponding, LOOPBACK_HOST } from "../http-server"
import { getServerExecutable, SERVER_DIRECTORY } from "../paths"
import { CommandError, runCommand, type Command } from "../processes"
import { startMailSink } from "./mail-sink"
import { createPrinterPool } from "./printer-pool"
import { createServerProcess } from "./server-process"
import { createServerEnvironment, createTemporaryDatastores, type Datastores } from "./settings"

// Celery's default pool forks, which is slow to start and unsafe on macOS.
const CELERY_ARGUMENTS = [
  "--app=parchi.worker",
  "worker",
  "--pool=threads",
  "--concurrency=2",
  "--loglevel=INFO",
  "--without-gossip",
  "--without-mingle",
]

type BackendOptions = {
  /** Defaults to a temporary database and Redis key prefix. */
  datastores?: Datastores
  /** The address that the API and the simulated printers listen on. */
  host?: string
  preferredApiPort?: number
  apiWorkerCount?: number
  /** Receives the output of the API and the worker. By default, only errors are printed. */
  onLogLine?(line: string): void
}

export type Backend = Awaited<ReturnType<typeof startBackend>>

function printServerError(line: string) {
  if (/\b(ERROR|CRITICAL)\b/.test(line)) console.error(line)
}

/** Starts the real API and worker on a migrated database, with stand-ins for mail and printers. */
export async function startBackend({
  datastores = createTemporaryDatastores(),
  host = LOOPBACK_HOST,
  preferredApiPort,
  apiWorkerCount = 1,
  onLogLine = printServerError,
}: BackendOptions = {}) {
  if (!existsSync(getServerExecutable("gunicorn"))) {
    throw new CommandError("The server's packages are missing. Run: poetry -C server install")
  }

  const cleanup = createCleanupStack()
  const mailSink = cleanup.add(await startMailSink())
  const printerPool = cleanup.add(createPrinterPool(host))
  const env = createServerEnvironment(datastores, mailSink.port)
  const apiAddress = `${host}:${await getPort({ host, port: preferredApiPort })}`
  const apiUrl = `http://${apiAddress}`

  function createCommand(executable: string, args: string[]): Command {
    return { file: getServerExecutable(executable), args, cwd: SERVER_DIRECTORY, env }
  }

  /** Runs a module of the server or of dev/ with this backend's settings. */
  function runPythonModule(moduleName: string, ...args: string[]) {
    return runCommand(createCommand("python", ["-m", moduleName, ...args]))
  }

  const apiProcess = createServerProcess({
    name: "api",
    command: createCommand("gunicorn", [
      "parchi.wsgi:app",
      `--bind=${apiAddress}`,
      `--workers=${apiWorkerCount}`,
    ]),
    // SIGTERM would wait for idle keep-alive connections.
    stopSignal: "SIGINT",
    isReady: () => isResponding(`${apiUrl}/health`),
    onLogLine,
  })
  const workerProcess = createServerProcess({
    name: "worker",
    command: createCommand("celery", CELERY_ARGUMENTS),
    stopSignal: "SIGTERM",
    isReady: (startupLines) => startupLines.some((line) => line.includes(" ready.")),
    onLogLine,
  })

  try {
    await runPythonModule("backend.datastores", "create")
    if (datastores.isTemporary) {
      cleanup.add({ stop: () => runPythonModule("backend.datastores", "drop") })
    }
    await runPythonModule("flask", "--app=parchi", "db", "upgrade")
    await Promise.all([cleanup.add(apiProcess).start(), cleanup.add(workerProcess).start()])
  } catch (error) {
    await cleanup.stop()
    throw error
  }

  return {
    host,
    apiUrl,
    databaseUrl: datastores.databaseUrl,
    apiProcess,
    mailSink,
    printerPool,
    runPythonModule,
    stop: cleanup.stop,
  }
}
