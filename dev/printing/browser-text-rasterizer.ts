import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web"
import canvasKitBinary from "canvaskit-wasm/bin/full/canvaskit.wasm"
import { Asset } from "expo-asset"

import type { SkiaApi } from "@/adapters/text-rasterizer"
import { loadBundledFont } from "@/adapters/ticket-fonts"
import type { TextRasterizer } from "@/adapters/types"

import { createLazyTextRasterizer } from "./lazy-text-rasterizer"

async function loadBrowserSkia(): Promise<SkiaApi> {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitBinary).uri })
  // The package binds to CanvasKit when it is evaluated. A dynamic import would fail, because
  // Metro serves no separate bundle for a module outside dev/.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("@shopify/react-native-skia")
}

export function createBrowserTextRasterizer(): TextRasterizer {
  return createLazyTextRasterizer(loadBrowserSkia, loadBundledFont)
}
