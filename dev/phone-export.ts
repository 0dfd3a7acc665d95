/** Exports the production entry point for both phones, and reads the result. */

import { mkdirSync, readFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

import { createExpoCommand } from "./expo"
import { ROOT_DIRECTORY } from "./paths"
import { runCommand } from "./processes"

export const PLATFORMS = ["android", "ios"]
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist")
// Metro caches transforms in TMPDIR with the server URL inlined. A release must not reuse these.
const CACHE_DIRECTORY = path.join(tmpdir(), "parchi-bundle-check")

type ExportedFiles = { bundle: string; assets: { path: string; ext: string }[] }

export async function exportPhoneBundles(): Promise<void> {
  const platformFlags = PLATFORMS.flatMap((platform) => ["--platform", platform])
  mkdirSync(CACHE_DIRECTORY, { recursive: true })
  await runCommand(
    createExpoCommand(ROOT_DIRECTORY, ["export", "--source-maps", ...platformFlags], {
      EXPO_PUBLIC_SERVER_URL: "https://parchi.example.com",
      TMPDIR: CACHE_DIRECTORY,
    }),
  )
}

export function readExportedFile(relativePath: string): Buffer {
  return readFileSync(path.join(EXPORT_DIRECTORY, relativePath))
}

export function getExportedFiles(platform: string): ExportedFiles {
  return JSON.parse(readExportedFile("metadata.json").toString()).fileMetadata[platform]
}
