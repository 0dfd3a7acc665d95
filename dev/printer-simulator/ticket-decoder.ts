import { type Bitmap, DEFAULT_STYLE, parseCommands, type PrintStyle } from "./escpos-parser"

const BAND_HEIGHT_DOTS = 255

export type PrintedCharacter = PrintStyle & { character: string }

export type PaperRow = Pick<PrintStyle, "alignment"> &
  ({ type: "text"; characters: PrintedCharacter[] } | { type: "image"; bitmap: Bitmap })

export type TicketContent = {
  /** The text-mode lines that are not blank, trimmed. */
  lines: string[]
  images: Bitmap[]
}

/** Returns what a printer would put on paper for `bytes`, from top to bottom. */
export function decodeRows(bytes: Uint8Array): PaperRow[] {
  const rows: PaperRow[] = []
  let style = DEFAULT_STYLE
  let characters: PrintedCharacter[] = []

  for (const [command] of parseCommands(Buffer.from(bytes))) {
    if (command.type === "style") {
      style = { ...style, ...command.style }
    } else if (command.type === "character") {
      characters.push({ ...style, character: command.character })
    } else if (command.type === "image") {
      rows.push({ type: "image", bitmap: command.bitmap, alignment: style.alignment })
    } else if (command.type === "lineFeed") {
      rows.push({ type: "text", characters, alignment: style.alignment })
      characters = []
    }
  }
  return rows
}

/** Rejoins the bands into which the encoder splits a tall image. */
function joinBands(bands: Bitmap[]): Bitmap[] {
  const images: Bitmap[] = []
  for (const band of bands) {
    const previous = images.at(-1)
    if (previous?.width === band.width && previous.height % BAND_HEIGHT_DOTS === 0) {
      previous.height += band.height
      previous.bits = Buffer.concat([previous.bits, band.bits])
    } else {
      images.push({ ...band })
    }
  }
  return images
}

export function decodeTicket(bytes: Uint8Array): TicketContent {
  const rows = decodeRows(bytes)
  return {
    lines: rows
      .filter((row) => row.type === "text")
      .map((row) => row.characters.map(({ character }) => character).join(""))
      .map((line) => line.trim())
      .filter((line) => line !== ""),
    images: joinBands(rows.filter((row) => row.type === "image").map((row) => row.bitmap)),
  }
}
