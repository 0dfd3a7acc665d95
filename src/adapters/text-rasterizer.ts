import type * as SkiaModule from "@shopify/react-native-skia"

import { findIndianScripts, type IndianScript } from "@/lib/indian-scripts"

import type { RasterImage, RasterTextStyle, TextRasterizer } from "./types"

/** Leaves room for the vowel signs and conjuncts above and below a line. */
const LINE_HEIGHT_MULTIPLIER = 1.6
/** Every Noto font includes ASCII. This one serves text without an Indian script, such as "2 x". */
const FALLBACK_SCRIPT: IndianScript = "Devanagari"

export type SkiaApi = Pick<typeof SkiaModule, "Skia" | "TextAlign" | "ColorType" | "AlphaType">

/** Medium is the lighter weight because regular strokes break up on thermal paper. */
type TicketFont = { script: IndianScript; weight: "500Medium" | "700Bold" }

export type LoadFont = (skia: SkiaApi["Skia"], font: TicketFont) => Promise<SkiaModule.SkData>

function drawParagraph(
  { Skia, ColorType, AlphaType }: SkiaApi,
  paragraph: SkiaModule.SkParagraph,
  width: number,
): RasterImage {
  paragraph.layout(width)
  const height = Math.ceil(paragraph.getHeight())
  const surface = Skia.Surface.Make(width, height)
  if (!surface) throw new Error(`Cannot create a surface of width=${width} height=${height}`)
  try {
    const canvas = surface.getCanvas()
    canvas.clear(Skia.Color("white"))
    paragraph.paint(canvas, 0, 0)
    const pixels = canvas.readPixels(0, 0, {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    })
    if (!pixels) throw new Error(`Cannot read a surface of width=${width} height=${height}`)
    return { data: new Uint8ClampedArray(pixels), width, height }
  } finally {
    surface.dispose()
  }
}

/** Shapes text with Skia's Paragraph API. Each font is loaded when a ticket first needs it. */
export function createTextRasterizer(skiaApi: SkiaApi, loadFont: LoadFont): TextRasterizer {
  const { Skia, TextAlign } = skiaApi
  const alignments = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right }
  const fontProvider = Skia.TypefaceFontProvider.Make()
  const registrations = new Map<string, Promise<void>>()

  async function registerFont(font: TicketFont, family: string): Promise<void> {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await loadFont(Skia, font))
    if (!typeface) throw new Error(`Cannot decode the font of family=${family}`)
    fontProvider.registerFont(typeface, family)
  }

  async function loadFontFamily(font: TicketFont): Promise<string> {
    const family = `${font.script}_${font.weight}`
    if (!registrations.has(family)) registrations.set(family, registerFont(font, family))
    try {
      await registrations.get(family)
    } catch (error) {
      registrations.delete(family)
      throw error
    }
    return family
  }

  async function buildParagraph(text: string, style: RasterTextStyle) {
    const weight = style.isBold ? "700Bold" : "500Medium"
    const scripts = [...findIndianScripts(text), FALLBACK_SCRIPT]
    const fontFamilies = await Promise.all(
      scripts.map((script) => loadFontFamily({ script, weight })),
    )
    return Skia.ParagraphBuilder.Make({ textAlign: alignments[style.alignment] }, fontProvider)
      .pushStyle({
        color: Skia.Color("black"),
        fontFamilies,
        fontSize: style.fontSizeDots,
        heightMultiplier: LINE_HEIGHT_MULTIPLIER,
        halfLeading: true,
      })
      .addText(text)
      .build()
  }

  return {
    async rasterizeText(text, style) {
      const paragraph = await buildParagraph(text, style)
      try {
        return drawParagraph(skiaApi, paragraph, style.widthDots)
      } finally {
        paragraph.dispose()
      }
    },
  }
}
