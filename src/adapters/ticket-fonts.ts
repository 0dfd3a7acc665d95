// Each weight is imported by its own path: a package's index would bundle all nine weights.
import { NotoSansBengali_500Medium } from "@expo-google-fonts/noto-sans-bengali/500Medium"
import { NotoSansBengali_700Bold } from "@expo-google-fonts/noto-sans-bengali/700Bold"
import { NotoSansDevanagari_500Medium } from "@expo-google-fonts/noto-sans-devanagari/500Medium"
import { NotoSansDevanagari_700Bold } from "@expo-google-fonts/noto-sans-devanagari/700Bold"
import { NotoSansGujarati_500Medium } from "@expo-google-fonts/noto-sans-gujarati/500Medium"
import { NotoSansGujarati_700Bold } from "@expo-google-fonts/noto-sans-gujarati/700Bold"
import { NotoSansGurmukhi_500Medium } from "@expo-google-fonts/noto-sans-gurmukhi/500Medium"
import { NotoSansGurmukhi_700Bold } from "@expo-google-fonts/noto-sans-gurmukhi/700Bold"
import { NotoSansKannada_500Medium } from "@expo-google-fonts/noto-sans-kannada/500Medium"
import { NotoSansKannada_700Bold } from "@expo-google-fonts/noto-sans-kannada/700Bold"
import { NotoSansMalayalam_500Medium } from "@expo-google-fonts/noto-sans-malayalam/500Medium"
import { NotoSansMalayalam_700Bold } from "@expo-google-fonts/noto-sans-malayalam/700Bold"
import { NotoSansOriya_500Medium } from "@expo-google-fonts/noto-sans-oriya/500Medium"
import { NotoSansOriya_700Bold } from "@expo-google-fonts/noto-sans-oriya/700Bold"
import { NotoSansTamil_500Medium } from "@expo-google-fonts/noto-sans-tamil/500Medium"
import { NotoSansTamil_700Bold } from "@expo-google-fonts/noto-sans-tamil/700Bold"
import { NotoSansTelugu_500Medium } from "@expo-google-fonts/noto-sans-telugu/500Medium"
import { NotoSansTelugu_700Bold } from "@expo-google-fonts/noto-sans-telugu/700Bold"
import { Asset } from "expo-asset"

import type { LoadFont } from "./text-rasterizer"

const FONT_ASSETS = {
  NotoSansBengali_500Medium,
  NotoSansBengali_700Bold,
  NotoSansDevanagari_500Medium,
  NotoSansDevanagari_700Bold,
  NotoSansGujarati_500Medium,
  NotoSansGujarati_700Bold,
  NotoSansGurmukhi_500Medium,
  NotoSansGurmukhi_700Bold,
  NotoSansKannada_500Medium,
  NotoSansKannada_700Bold,
  NotoSansMalayalam_500Medium,
  NotoSansMalayalam_700Bold,
  NotoSansOriya_500Medium,
  NotoSansOriya_700Bold,
  NotoSansTamil_500Medium,
  NotoSansTamil_700Bold,
  NotoSansTelugu_500Medium,
  NotoSansTelugu_700Bold,
}

export const loadBundledFont: LoadFont = async (skia, { script, weight }) => {
  const asset = await Asset.fromModule(FONT_ASSETS[`NotoSans${script}_${weight}`]).downloadAsync()
  return skia.Data.fromURI(asset.localUri ?? asset.uri)
}
