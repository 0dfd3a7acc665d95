/** One bit per dot, row by row, with the most significant bit at the left. A set bit is black. */
export type Bitmap = { width: number; height: number; bits: Uint8Array }

export function isBlackDot({ width, bits }: Bitmap, x: number, y: number): boolean {
  const dotIndex = y * width + x
  return ((bits[dotIndex >> 3] ?? 0) & (0x80 >> (dotIndex % 8))) !== 0
}

export type PrintStyle = {
  isBold: boolean
  widthScale: number
  heightScale: number
  alignment: "left" | "center" | "right"
}

type Command = { byteCount: number } & (
  | { type: "character"; character: string }
  | { type: "style"; style: Partial<PrintStyle> }
  | { type: "image"; bitmap: Bitmap }
  | { type: "statusQuery"; statusType: number }
  | { type: "lineFeed" | "cut" | "ignored" }
)

export const DEFAULT_STYLE: PrintStyle = {
  isBold: false,
  widthScale: 1,
  heightScale: 1,
  alignment: "left",
}

const LINE_FEED = 0x0a
const PREFIX_NAMES: Record<number, string> = { 0x10: "DLE", 0x1b: "ESC", 0x1c: "FS", 0x1d: "GS" }
const ALIGNMENTS = ["left", "center", "right"] as const
const IMAGE_HEADER_BYTES = 8

/** A byte that the simulator does not implement is printed as U+FFFD, so that tests notice it. */
function parseCharacter(byte: number): Command {
  const isPrintable = byte >= 0x20 && byte <= 0x7e
  const character = isPrintable ? String.fromCharCode(byte) : "\ufffd"
  return { type: "character", character, byteCount: 1 }
}

function parseImage(bytes: Buffer): Command | null {
  if (bytes.length < IMAGE_HEADER_BYTES) return null
  const rowBytes = bytes.readUInt16LE(4)
  const height = bytes.readUInt16LE(6)
  const byteCount = IMAGE_HEADER_BYTES + rowBytes * height
  const bits = bytes.subarray(IMAGE_HEADER_BYTES, byteCount)
  return { type: "image", bitmap: { width: rowBytes * 8, height, bits }, byteCount }
}

function identifyCommand(bytes: Buffer): Command | null {
  const [first, second, argument = 0] = bytes
  if (first === undefined) return null
  if (first === LINE_FEED) return { type: "lineFeed", byteCount: 1 }
  if (!PREFIX_NAMES[first]) return parseCharacter(first)
  if (second === undefined) return null

  switch (`${PREFIX_NAMES[first]} ${String.fromCharCode(second)}`) {
    case "DLE \x04":
      return { type: "statusQuery", statusType: argument, byteCount: 3 }
    case "ESC @":
      return { type: "style", style: DEFAULT_STYLE, byteCount: 2 }
    case "ESC E":
      return { type: "style", style: { isBold: argument === 1 }, byteCount: 3 }
    case "ESC a":
      return { type: "style", style: { alignment: ALIGNMENTS[argument] ?? "left" }, byteCount: 3 }
    case "GS !": {
      const style = { widthScale: (argument >> 4) + 1, heightScale: (argument & 0x0f) + 1 }
      return { type: "style", style, byteCount: 3 }
    }
    case "GS v":
      return parseImage(bytes)
    case "GS V":
      return { type: "cut", byteCount: 3 }
    case "FS .": // Single-byte character mode
      return { type: "ignored", byteCount: 2 }
    case "ESC M": // Font
    case "ESC t": // Code page
      return { type: "ignored", byteCount: 3 }
    default:
      return parseCharacter(first)
  }
}

/** Yields each complete command at the start of `bytes`, with the bytes that encode it. */
export function* parseCommands(bytes: Buffer): Generator<[Command, Buffer]> {
  let remaining = bytes
  while (true) {
    const command = identifyCommand(remaining)
    if (!command || command.byteCount > remaining.length) return
    yield [command, remaining.subarray(0, command.byteCount)]
    remaining = remaining.subarray(command.byteCount)
  }
}
