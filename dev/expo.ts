import path from "node:path"

import { ROOT_DIRECTORY } from "./paths"
import type { Command } from "./processes"

// The project uses no Expo account or service. Headless mode also stops the CLI from downloading
// a debugger and from announcing itself on the network.
const OFFLINE_SETTINGS = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" }

export function createExpoCommand(
  projectRoot: string,
  args: string[],
  env: Record<string, string> = {},
): Command {
  return {
    file: path.join(ROOT_DIRECTORY, "node_modules", ".bin", "expo"),
    args,
    // From any other directory, NativeWind silently leaves its styles out of phone bundles.
    cwd: projectRoot,
    env: { ...OFFLINE_SETTINGS, ...process.env, ...env },
  }
}
