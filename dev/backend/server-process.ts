import type { ChildProcess } from "node:child_process"

import pWaitFor from "p-wait-for"

import {
  CommandError,
  hasExited,
  runCommand,
  startProcess,
  stopProcess,
  type Command,
} from "../processes"

const START_TIMEOUT_MS = 120_000

type ServerProcessOptions = {
  name: string
  command: Command
  stopSignal: NodeJS.Signals
  isReady(startupLines: string[]): boolean | Promise<boolean>
  onLogLine(line: string): void
}

/** A long-running server process that can be stopped and started again. */
export function createServerProcess(options: ServerProcessOptions) {
  let child: ChildProcess | undefined

  async function start() {
    const startupLines: string[] = []
    let isStarting = true
    const startedChild = startProcess(options.command, (line) => {
      if (isStarting) startupLines.push(line)
      options.onLogLine(`[${options.name}] ${line}`)
    })
    child = startedChild

    await pWaitFor(
      () => {
        if (!hasExited(startedChild)) return options.isReady(startupLines)
        throw new CommandError([`${options.name} exited at start-up:`, ...startupLines].join("\n"))
      },
      {
        interval: 100,
        timeout: { milliseconds: START_TIMEOUT_MS, message: `${options.name} start-up timed out` },
      },
    )
    isStarting = false
  }

  async function stop() {
    if (child) await stopProcess(child, options.stopSignal)
  }

  function getProcessId(): number {
    if (!child?.pid || hasExited(child)) throw new Error(`${options.name} is not running`)
    return child.pid
  }

  return {
    start,
    stop,
    getProcessId,

    async restart() {
      await stop()
      await start()
    },

    async listChildProcessIds(): Promise<number[]> {
      const processTable = await runCommand({
        file: "ps",
        args: ["-A", "-o", "ppid=", "-o", "pid="],
      })
      const childRows = processTable.matchAll(new RegExp(`^ *${getProcessId()} +(\\d+)`, "gm"))
      return [...childRows].map(([, processId]) => Number(processId))
    },
  }
}
