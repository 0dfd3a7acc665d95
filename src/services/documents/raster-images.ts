import type { RasterImage, RasterTextStyle, TextRasterizer } from "@/adapters/types"
import { DOTS_PER_COLUMN } from "@/lib/printers"
import { encodeQr } from "@/lib/qr"

import type { RowBlock, TextBlock, TextSize } from "./document"
import { convertToRasterText, splitParagraphs } from "./printable-text"

const BYTES_PER_PIXEL = 4
const BLACK_PIXEL = [0, 0, 0, 255]
const FONT_SIZES_DOTS: Record<TextSize, number> = { normal: 24, tall: 32, large: 44 }
/** 40 mm at 203 dpi, which fits 58 mm paper. */
const MAX_QR_SIZE_DOTS = 320

type Cell = Pick<RasterTextStyle, "widthDots" | "alignment"> & { text: string }

function createWhiteImage(width: number, height: number): RasterImage {
  return { data: new Uint8ClampedArray(width * height * BYTES_PER_PIXEL).fill(255), width, height }
}

function joinHorizontally(left: RasterImage, right: RasterImage): RasterImage {
  const joined = createWhiteImage(left.width + right.width, Math.max(left.height, right.height))

  function copyImage(source: RasterImage, x: number) {
    const rowBytes = source.width * BYTES_PER_PIXEL
    for (let y = 0; y < source.height; y++) {
      const row = source.data.subarray(y * rowBytes, (y + 1) * rowBytes)
      joined.data.set(row, (y * joined.width + x) * BYTES_PER_PIXEL)
    }
  }

  copyImage(left, 0)
  copyImage(right, left.width)
  return joined
}

/** Divides the line into the block's prefix, its text and its value. */
function splitIntoCells(block: TextBlock | RowBlock, lineWidthDots: number): Cell[] {
  const { prefix = "", size = "normal" } = block
  const value = block.type === "row" ? convertToRasterText(block.value) : ""
  const prefixWidthDots = (prefix.length * FONT_SIZES_DOTS[size]) / 2
  // No digit is wider than two thirds of the font size, so an amount never wraps.
  const valueWidthDots = Math.min(
    Math.ceil((value.length * FONT_SIZES_DOTS[size] * 2) / 3),
    lineWidthDots / 2,
  )
  const cells: Cell[] = [
    { text: convertToRasterText(prefix), widthDots: prefixWidthDots, alignment: "left" },
    {
      text: splitParagraphs(
        convertToRasterText(block.type === "row" ? block.label : block.text),
      ).join("\n"),
      widthDots: lineWidthDots - prefixWidthDots - valueWidthDots,
      alignment: block.type === "text" ? (block.alignment ?? "left") : "left",
    },
    { text: value, widthDots: valueWidthDots, alignment: "right" },
  ]
  return cells.filter((cell) => cell.widthDots > 0)
}

export async function rasterizeBlock(
  block: TextBlock | RowBlock,
  columnCount: number,
  textRasterizer: TextRasterizer,
): Promise<RasterImage> {
  const font = {
    fontSizeDots: FONT_SIZES_DOTS[block.size ?? "normal"],
    isBold: block.isBold ?? false,
  }
  const images = await Promise.all(
    splitIntoCells(block, columnCount * DOTS_PER_COLUMN).map(({ text, ...cellStyle }) =>
      textRasterizer.rasterizeText(text, { ...font, ...cellStyle }),
    ),
  )
  return images.reduce(joinHorizontally)
}

/** Draws a QR code as an image, because some printers lack the QR command. */
export function rasterizeQr(content: string): RasterImage {
  const rows = encodeQr(content)
  const moduleDots = Math.floor(MAX_QR_SIZE_DOTS / rows.length)
  const image = createWhiteImage(rows.length * moduleDots, rows.length * moduleDots)
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      if (rows[Math.floor(y / moduleDots)]?.[Math.floor(x / moduleDots)]) {
        image.data.set(BLACK_PIXEL, (y * image.width + x) * BYTES_PER_PIXEL)
      }
    }
  }
  return image
}
