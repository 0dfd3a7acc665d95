import { readFile } from "node:fs/promises"

import once from "lodash/once"

import { createTextRasterizer, type LoadFont } from "@/adapters/text-rasterizer"
import type { TextRasterizer } from "@/adapters/types"

import { loadHeadlessSkia } from "./headless-skia"

export const loadFontFile: LoadFont = async (skia, { script, weight }) => {
  const packageName = `@expo-google-fonts/noto-sans-${script.toLowerCase()}`
  const path = require.resolve(`${packageName}/${weight}/NotoSans${script}_${weight}.ttf`)
  return skia.Data.fromBytes(await readFile(path))
}

/** Runs the app's own rasterizer on CanvasKit, Skia's WebAssembly build, loaded on first use. */
export function createNodeTextRasterizer(loadFont = loadFontFile): TextRasterizer {
  const loadRasterizer = once(async () => createTextRasterizer(await loadHeadlessSkia(), loadFont))
  return {
    rasterizeText: async (text, style) => (await loadRasterizer()).rasterizeText(text, style),
  }
}
