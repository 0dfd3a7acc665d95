import type { TextRasterizer } from "@/adapters/types"
import type { ColumnCount } from "@/lib/printers"
import type { PrintDocument } from "@/services/documents/document"
import { renderEscPos } from "@/services/documents/escpos-renderer"

import { decodeTicket } from "../dev/printer-simulator/ticket-decoder"

/** Returns a white image of one line, for tests that do not examine shaping. */
export const blankRasterizer: TextRasterizer = {
  async rasterizeText(_text, { widthDots: width, fontSizeDots: height }) {
    return { data: new Uint8ClampedArray(width * height * 4).fill(255), width, height }
  },
}

type PrintOptions = { columnCount?: ColumnCount; textRasterizer?: TextRasterizer }

/** Renders `document` as ESC/POS and decodes it as the printer simulator does. */
export async function printTicket(
  document: PrintDocument,
  { columnCount = 48, textRasterizer = blankRasterizer }: PrintOptions = {},
) {
  const bytes = await renderEscPos(document, { columnCount, textRasterizer })
  return { bytes, ...decodeTicket(bytes) }
}

/** Returns the printed text without dividers, with " | " between a row's label and value. */
export async function printLines(document: PrintDocument, options?: PrintOptions) {
  const { lines } = await printTicket(document, options)
  return lines.filter((line) => !/^-+$/.test(line)).map((line) => line.replace(/ {2,}/, " | "))
}
