import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"

const STOP_TIMEOUT_MS = 10_000

export type Command = Pick<SpawnOptions, "cwd" | "env"> & { file: string; args: string[] }

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null
}

/** Without `onOutputLine`, the process shares this terminal. */
export function startProcess(
  { file, args, cwd, env }: Command,
  onOutputLine?: (line: string) => void,
): ChildProcess {
  const child = spawn(file, args, {
    cwd,
    env,
    stdio: onOutputLine ? ["ignore", "pipe", "pipe"] : "inherit",
  })
  for (const input of [child.stdout, child.stderr]) {
    if (input && onOutputLine) createInterface({ input }).on("line", onOutputLine)
  }

  const terminateChild = () => child.kill()
  process.once("exit", terminateChild)
  child.once("exit", () => process.off("exit", terminateChild))
  return child
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals = "SIGTERM") {
  if (hasExited(child)) return
  const killTimer = setTimeout(() => child.kill("SIGKILL"), STOP_TIMEOUT_MS)
  child.kill(signal)
  await once(child, "exit")
  clearTimeout(killTimer)
}

export class CommandError extends Error {}

/** Resolves to the command's output, or rejects with that output as a CommandError. */
export async function runCommand(command: Command): Promise<string> {
  const lines: string[] = []
  const child = startProcess(command, (line) => lines.push(line))
  const [exitCode] = await once(child, "close")
  const output = lines.join("\n")
  if (exitCode !== 0) {
    throw new CommandError(output || `${command.file} failed with exitCode=${exitCode}`)
  }
  return output
}
