/** Exports the production entry point for both phones and checks what each bundle contains. */

import assert from "node:assert/strict"
import { mkdirSync, readFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { before, describe, it } from "node:test"

import { createExpoCommand } from "../expo"
import { ROOT_DIRECTORY } from "../paths"
import { runCommand } from "../processes"

const PLATFORMS = ["android", "ios"]
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist")
// Metro caches transforms in TMPDIR with the server URL inlined. A release must not reuse these.
const CACHE_DIRECTORY = path.join(tmpdir(), "parchi-bundle-check")
const HERMES_MAGIC_NUMBER = "c61fbc03c103191f"
const UNUSED_FONT_PATTERN = /MaterialCommunityIcons|Inter_(100|200|300|800|900)|_Italic/

function readExportedFile(relativePath: string): Buffer {
  return readFileSync(path.join(EXPORT_DIRECTORY, relativePath))
}

function getBundlePath(platform: string): string {
  return JSON.parse(readExportedFile("metadata.json").toString()).fileMetadata[platform].bundle
}

function findModulePaths(platform: string, pattern: RegExp): string[] {
  const sourceMap = JSON.parse(readExportedFile(`${getBundlePath(platform)}.map`).toString())
  return sourceMap.sources.filter((modulePath: string) => pattern.test(modulePath))
}

describe("production bundles", () => {
  before(async () => {
    const platformFlags = PLATFORMS.flatMap((platform) => ["--platform", platform])
    mkdirSync(CACHE_DIRECTORY, { recursive: true })
    await runCommand(
      createExpoCommand(ROOT_DIRECTORY, ["export", "--source-maps", ...platformFlags], {
        EXPO_PUBLIC_SERVER_URL: "https://parchi.example.com",
        TMPDIR: CACHE_DIRECTORY,
      }),
    )
  })

  for (const platform of PLATFORMS) {
    it(`${platform} is Hermes bytecode`, () => {
      const header = readExportedFile(getBundlePath(platform)).subarray(0, 8)
      assert.equal(header.toString("hex"), HERMES_MAGIC_NUMBER)
    })

    it(`${platform} contains the production entry point`, () => {
      assert.deepEqual(findModulePaths(platform, /^\/index\.ts$/), ["/index.ts"])
    })

    it(`${platform} contains the compiled stylesheet`, () => {
      assert.ok(readExportedFile(getBundlePath(platform)).includes("--color-background"))
    })

    it(`${platform} contains no development or test code`, () => {
      assert.deepEqual(findModulePaths(platform, /^\/(bench|dev|e2e|test)\/|\.test\.tsx?$/), [])
    })

    it(`${platform} contains no react-native-web`, () => {
      assert.deepEqual(findModulePaths(platform, /\/react-native-web\//), [])
    })

    it(`${platform} contains no unused font`, () => {
      assert.deepEqual(findModulePaths(platform, UNUSED_FONT_PATTERN), [])
    })
  }
})
