import { encode } from "uqr"

const QUIET_ZONE_MODULES = 4

/** Returns the rows of a QR code, including its quiet zone. A dark module is `true`. */
export function encodeQr(content: string): boolean[][] {
  return encode(content, { ecc: "M", border: QUIET_ZONE_MODULES }).data
}

/** Returns an SVG path of the dark modules, for a view box of `size` × `size`. */
export function createQrSvgPath(content: string): { size: number; path: string } {
  const rows = encodeQr(content)
  const squares = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
  )
  return { size: rows.length, path: squares.join("") }
}
