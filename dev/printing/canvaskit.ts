import {
  AlphaType,
  ColorType,
  getSkiaExports,
  TextAlign,
} from "@shopify/react-native-skia/lib/commonjs/headless"
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb"
import type { CanvasKitInitOptions } from "canvaskit-wasm"

import { createTextRasterizer, type LoadFont, type SkiaApi } from "@/adapters/text-rasterizer"
import type { TextRasterizer } from "@/adapters/types"

/** Loads React Native Skia's headless API, which runs on Skia's WebAssembly build. */
export async function loadSkiaApi(options?: CanvasKitInitOptions): Promise<SkiaApi> {
  await LoadSkiaWeb(options)
  // The headless entry point ships a second copy of the package's type declarations.
  const Skia = getSkiaExports().Skia as unknown as SkiaApi["Skia"]
  return { Skia, TextAlign, ColorType, AlphaType }
}

/** Runs the app's own rasterizer on CanvasKit, which is loaded on first use. */
export function createCanvasKitRasterizer(
  loadFont: LoadFont,
  options?: CanvasKitInitOptions,
): TextRasterizer {
  let rasterizer: Promise<TextRasterizer> | undefined
  return {
    async rasterizeText(text, style) {
      rasterizer ??= loadSkiaApi(options).then((api) => createTextRasterizer(api, loadFont))
      return (await rasterizer).rasterizeText(text, style)
    },
  }
}
