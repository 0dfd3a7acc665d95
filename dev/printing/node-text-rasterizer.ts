import { readFile } from "node:fs/promises"

import type { LoadFont } from "@/adapters/text-rasterizer"
import type { TextRasterizer } from "@/adapters/types"

import { loadHeadlessSkia } from "./headless-skia"
import { createLazyTextRasterizer } from "./lazy-text-rasterizer"

export const loadFontFile: LoadFont = async (skia, { script, weight }) => {
  const packageName = `@expo-google-fonts/noto-sans-${script.toLowerCase()}`
  const path = require.resolve(`${packageName}/${weight}/NotoSans${script}_${weight}.ttf`)
  return skia.Data.fromBytes(await readFile(path))
}

export function createNodeTextRasterizer(): TextRasterizer {
  return createLazyTextRasterizer(loadHeadlessSkia, loadFontFile)
}
