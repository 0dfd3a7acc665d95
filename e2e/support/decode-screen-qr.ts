import type { Locator } from "@playwright/test"

import { decodeQr } from "../../test/decode-qr"

async function readBlackPixels(pngBase64: string) {
  const image = new Image()
  image.src = `data:image/png;base64,${pngBase64}`
  await image.decode()
  const { width, height } = image
  const context = new OffscreenCanvas(width, height).getContext("2d")
  if (!context) throw new Error("the browser has no 2D canvas context")
  context.drawImage(image, 0, 0)
  const redValues = context
    .getImageData(0, 0, width, height)
    .data.filter((_, index) => index % 4 === 0)
  return { width, height, bits: redValues.map((red) => Number(red < 128)).join("") }
}

/** Decodes the QR code in a screenshot of `element`, as a guest's camera would see it. */
export async function decodeScreenQr(element: Locator): Promise<string | undefined> {
  const png = await element.screenshot()
  const { width, height, bits } = await element
    .page()
    .evaluate(readBlackPixels, png.toString("base64"))
  return decodeQr(width, height, (x, y) => bits[y * width + x] === "1")
}
