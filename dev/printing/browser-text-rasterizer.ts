import canvasKitBinary from "canvaskit-wasm/bin/full/canvaskit.wasm"
import { Asset } from "expo-asset"

import { loadBundledFont } from "@/adapters/ticket-fonts"
import type { TextRasterizer } from "@/adapters/types"

import { createCanvasKitRasterizer } from "./canvaskit"

export function createBrowserTextRasterizer(): TextRasterizer {
  return createCanvasKitRasterizer(loadBundledFont, {
    locateFile: () => Asset.fromModule(canvasKitBinary).uri,
  })
}
