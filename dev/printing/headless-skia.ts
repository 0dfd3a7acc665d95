import * as headlessSkia from "@shopify/react-native-skia/lib/commonjs/headless"
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb"

import type { SkiaApi } from "@/adapters/text-rasterizer"

/** Loads React Native Skia's API for Node. */
export async function loadHeadlessSkia(): Promise<SkiaApi> {
  await LoadSkiaWeb()
  // The headless entry point ships a second copy of the package's type declarations.
  return { ...headlessSkia, ...headlessSkia.getSkiaExports() } as unknown as SkiaApi
}
