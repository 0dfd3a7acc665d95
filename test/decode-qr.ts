import jsQR from "jsqr"

import { type Bitmap, isBlackDot } from "../dev/printer-simulator/escpos-parser"

/** Returns the content of the QR code in a monochrome image, if it has one. */
export function decodeQr(
  width: number,
  height: number,
  isBlack: (x: number, y: number) => boolean,
): string | undefined {
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255)
  for (let index = 0; index < width * height; index++) {
    if (isBlack(index % width, Math.floor(index / width))) pixels.fill(0, index * 4, index * 4 + 3)
  }
  return jsQR(pixels, width, height)?.data
}

export function decodeQrBitmap(bitmap: Bitmap): string | undefined {
  return decodeQr(bitmap.width, bitmap.height, (x, y) => isBlackDot(bitmap, x, y))
}
