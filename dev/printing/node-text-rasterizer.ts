import { readFile } from "node:fs/promises"

import type { TextRasterizer } from "@/adapters/types"

import { createCanvasKitRasterizer } from "./canvaskit"

export function createNodeTextRasterizer(): TextRasterizer {
  return createCanvasKitRasterizer(async (skia, { script, weight }) => {
    const packageName = `@expo-google-fonts/noto-sans-${script.toLowerCase()}`
    const path = require.resolve(`${packageName}/${weight}/NotoSans${script}_${weight}.ttf`)
    return skia.Data.fromBytes(await readFile(path))
  })
}
