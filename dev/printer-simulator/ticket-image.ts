import { readFile } from "node:fs/promises"

import type { SkCanvas, SkFont, SkPaint } from "@shopify/react-native-skia"

import type { SkiaApi } from "@/adapters/text-rasterizer"
import { DOTS_PER_COLUMN } from "@/lib/printers"

import { loadHeadlessSkia } from "../printing/headless-skia"
import { type Bitmap, isBlackDot } from "./escpos-parser"
import { decodeRows, type PaperRow, type PrintedCharacter } from "./ticket-decoder"

const MARGIN_DOTS = 28
const CHARACTER_HEIGHT_DOTS = 24
const BASELINE_DOTS = 20
const LINE_SPACING_DOTS = 6
/** At this size a JetBrains Mono character is as wide as a printer column. */
const FONT_SIZE_DOTS = 20
/** The share of a row's unused width that lies to its left. */
const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 }

type Fonts = { regular: SkFont; bold: SkFont }

let cachedFonts: Fonts | undefined

async function loadFont(skia: SkiaApi["Skia"], weight: string): Promise<SkFont> {
  const path = require.resolve(
    `@expo-google-fonts/jetbrains-mono/${weight}/JetBrainsMono_${weight}.ttf`,
  )
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(await readFile(path)))
  if (!typeface) throw new Error(`Cannot decode the font at path=${path}`)
  return skia.Font(typeface, FONT_SIZE_DOTS)
}

function measureRow(row: PaperRow): { width: number; height: number } {
  if (row.type === "image") return row.bitmap
  const heightScale = Math.max(1, ...row.characters.map((character) => character.heightScale))
  return {
    width: row.characters.reduce((sum, { widthScale }) => sum + widthScale * DOTS_PER_COLUMN, 0),
    height: heightScale * CHARACTER_HEIGHT_DOTS + LINE_SPACING_DOTS,
  }
}

function drawBitmap(canvas: SkCanvas, bitmap: Bitmap, paint: SkPaint) {
  for (let y = 0; y < bitmap.height; y++) {
    for (let x = 0; x < bitmap.width; x++) {
      if (isBlackDot(bitmap, x, y)) canvas.drawRect({ x, y, width: 1, height: 1 }, paint)
    }
  }
}

function drawText(canvas: SkCanvas, characters: PrintedCharacter[], paint: SkPaint, fonts: Fonts) {
  for (const { character, isBold, widthScale, heightScale } of characters) {
    canvas.save()
    canvas.scale(widthScale, heightScale)
    canvas.drawText(character, 0, BASELINE_DOTS, paint, isBold ? fonts.bold : fonts.regular)
    canvas.restore()
    canvas.translate(widthScale * DOTS_PER_COLUMN, 0)
  }
}

/** Draws the ESC/POS `bytes` as they would look on paper, at one pixel per dot. */
export async function renderTicketPng(bytes: Uint8Array, columnCount: number): Promise<Uint8Array> {
  const { Skia } = await loadHeadlessSkia()
  cachedFonts ??= {
    regular: await loadFont(Skia, "400Regular"),
    bold: await loadFont(Skia, "800ExtraBold"),
  }
  const rows = decodeRows(bytes)
  const width = columnCount * DOTS_PER_COLUMN
  const height = rows.reduce((sum, row) => sum + measureRow(row).height, 0)
  const surface = Skia.Surface.Make(width + 2 * MARGIN_DOTS, height + 2 * MARGIN_DOTS)
  if (!surface) throw new Error(`Cannot create a surface of width=${width} height=${height}`)

  const canvas = surface.getCanvas()
  const paint = Skia.Paint()
  canvas.clear(Skia.Color("white"))
  canvas.translate(MARGIN_DOTS, MARGIN_DOTS)
  for (const row of rows) {
    const size = measureRow(row)
    canvas.save()
    canvas.translate((width - size.width) * ALIGNMENT_FACTORS[row.alignment], 0)
    if (row.type === "image") drawBitmap(canvas, row.bitmap, paint)
    else drawText(canvas, row.characters, paint, cachedFonts)
    canvas.restore()
    canvas.translate(0, size.height)
  }

  const image = surface.makeImageSnapshot()
  const png = image.encodeToBytes()
  for (const resource of [image, paint, surface]) resource.dispose()
  return png
}
