import ReceiptPrinterEncoder from "@point-of-sale/receipt-printer-encoder"

import type { RasterImage, TextRasterizer } from "@/adapters/types"
import { INDIAN_SCRIPT_RUN } from "@/lib/indian-scripts"
import type { ColumnCount } from "@/lib/printers"

import type { Block, PrintDocument, RowBlock, TextBlock } from "./document"
import { rasterizeBlock, rasterizeQr } from "./raster-images"
import { formatTextLines } from "./text-lines"

export const RASTERIZER_TIMEOUT_MS = 10_000
/** Moves the last line past the cutter or the tear bar. */
const FEED_LINE_COUNT = 4
const CHARACTER_SCALES = {
  normal: { width: 1, height: 1 },
  tall: { width: 1, height: 2 },
  large: { width: 2, height: 2 },
}

const DLE = 0x10
/** EOT, ENQ and DC4, which form a real-time command after DLE. */
const REAL_TIME_COMMAND_BYTES = [0x04, 0x05, 0x14]

type EscPosOptions = { columnCount: ColumnCount; textRasterizer: TextRasterizer }

/** Gives each line of a multi-line text its own block, so that Latin lines stay in text mode. */
function splitAtLineFeeds(block: Block): Block[] {
  if (block.type !== "text" || block.prefix?.trim()) return [block]
  return block.text.split("\n").map((text) => ({ ...block, text }))
}

/**
 * Returns the image of each block that needs one, and null for the others. A block whose
 * rasterization fails also gets null: a transliterated ticket is better than no ticket.
 */
async function createImages(
  blocks: Block[],
  { columnCount, textRasterizer }: EscPosOptions,
): Promise<(RasterImage | null)[]> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), RASTERIZER_TIMEOUT_MS)
  })

  async function createImage(block: Block): Promise<RasterImage | null> {
    if (block.type === "divider") return null
    if (block.type === "qr") return rasterizeQr(block.content)
    const text = block.type === "text" ? block.text : block.label + block.value
    if (!INDIAN_SCRIPT_RUN.test(text)) return null
    const image = rasterizeBlock(block, columnCount, textRasterizer).catch((error: unknown) => {
      console.warn("Rasterization failed; the line is transliterated instead.", error)
      return null
    })
    return Promise.race([image, timeout])
  }

  return Promise.all(blocks.map(createImage)).finally(() => clearTimeout(timer))
}

function encodeText(
  encoder: ReceiptPrinterEncoder,
  block: TextBlock | RowBlock,
  columnCount: number,
) {
  const scale = CHARACTER_SCALES[block.size ?? "normal"]
  encoder.align(block.type === "text" ? (block.alignment ?? "left") : "left")
  encoder.bold(block.isBold ?? false).size(scale.width, scale.height)
  for (const line of formatTextLines(block, columnCount / scale.width)) encoder.line(line)
  encoder.bold(false).size(1, 1)
}

/**
 * Printers execute real-time commands even inside image data. There DLE is a single dot, so
 * widening it to two dots removes the command without a visible change.
 */
function removeRealTimeCommands(bytes: Uint8Array): Uint8Array {
  return bytes.map((byte, index) =>
    byte === DLE && REAL_TIME_COMMAND_BYTES.includes(bytes[index + 1] ?? 0) ? 0b0001_1000 : byte,
  )
}

export async function renderEscPos(
  document: PrintDocument,
  options: EscPosOptions,
): Promise<Uint8Array> {
  const { columnCount } = options
  const blocks = document.blocks.flatMap(splitAtLineFeeds)
  const images = await createImages(blocks, options)
  const encoder = new ReceiptPrinterEncoder({
    language: "esc-pos",
    columns: columnCount,
    newline: "\n",
    imageMode: "raster",
    feedAfterBlock: false,
    feedBeforeCut: FEED_LINE_COUNT,
  }).initialize()

  blocks.forEach((block, index) => {
    const image = images[index]
    if (image) encoder.align("center").image(image, image.width, image.height)
    else if (block.type === "divider") encoder.line("-".repeat(columnCount))
    else if (block.type !== "qr") encodeText(encoder, block, columnCount)
  })
  return removeRealTimeCommands(encoder.cut("partial").encode())
}
