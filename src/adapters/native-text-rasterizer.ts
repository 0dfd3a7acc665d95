import { AlphaType, ColorType, Skia, TextAlign } from "@shopify/react-native-skia"

import { createTextRasterizer } from "./text-rasterizer"
import { loadBundledFont } from "./ticket-fonts"
import type { TextRasterizer } from "./types"

export function createNativeTextRasterizer(): TextRasterizer {
  return createTextRasterizer({ Skia, TextAlign, ColorType, AlphaType }, loadBundledFont)
}
