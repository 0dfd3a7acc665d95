import { createTextRasterizer, type LoadFont, type SkiaApi } from "@/adapters/text-rasterizer"
import type { TextRasterizer } from "@/adapters/types"

/** Runs the app's own rasterizer on CanvasKit, Skia's WebAssembly build, loaded on first use. */
export function createLazyTextRasterizer(
  loadSkiaApi: () => Promise<SkiaApi>,
  loadFont: LoadFont,
): TextRasterizer {
  let rasterizer: Promise<TextRasterizer> | undefined
  return {
    async rasterizeText(text, style) {
      rasterizer ??= loadSkiaApi().then((skiaApi) => createTextRasterizer(skiaApi, loadFont))
      return (await rasterizer).rasterizeText(text, style)
    },
  }
}
