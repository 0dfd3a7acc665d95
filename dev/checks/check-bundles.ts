/** Exports the production entry point for both phones and checks what each bundle contains. */

import assert from "node:assert/strict"
import { before, describe, it } from "node:test"

import { exportPhoneBundles, getExportedFiles, PLATFORMS, readExportedFile } from "../phone-export"

const HERMES_MAGIC_NUMBER = "c61fbc03c103191f"
const UNUSED_FONT_PATTERN = /MaterialCommunityIcons|Inter_(100|200|300|800|900)|_Italic|_Filled/

function findModulePaths(platform: string, pattern: RegExp): string[] {
  const sourceMap = JSON.parse(
    readExportedFile(`${getExportedFiles(platform).bundle}.map`).toString(),
  )
  return sourceMap.sources.filter((modulePath: string) => pattern.test(modulePath))
}

describe("production bundles", () => {
  before(exportPhoneBundles)

  for (const platform of PLATFORMS) {
    it(`${platform} is Hermes bytecode`, () => {
      const header = readExportedFile(getExportedFiles(platform).bundle).subarray(0, 8)
      assert.equal(header.toString("hex"), HERMES_MAGIC_NUMBER)
    })

    it(`${platform} contains the production entry point`, () => {
      assert.deepEqual(findModulePaths(platform, /^\/index\.ts$/), ["/index.ts"])
    })

    it(`${platform} contains the compiled stylesheet`, () => {
      assert.ok(readExportedFile(getExportedFiles(platform).bundle).includes("--color-background"))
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
