import path from "node:path"

import { ROOT_DIRECTORY } from "./paths"
import type { Command } from "./processes"

export function createExpoCommand(args: string[], env: Record<string, string> = {}): Command {
  return {
    file: path.join(ROOT_DIRECTORY, "node_modules", ".bin", "expo"),
    args,
    cwd: ROOT_DIRECTORY,
    // The project uses no Expo account or service, so the CLI needs no internet access.
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env, ...env },
  }
}
