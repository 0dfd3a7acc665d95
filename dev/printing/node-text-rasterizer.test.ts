import type { RasterImage, RasterTextStyle } from "@/adapters/types"

import { createNodeTextRasterizer, loadFontFile } from "./node-text-rasterizer"

const STYLE: RasterTextStyle = {
  widthDots: 384,
  fontSizeDots: 32,
  isBold: false,
  alignment: "left",
}
const rasterizer = createNodeTextRasterizer()

function findRightmostBlackColumn({ data, width }: RasterImage): number {
  let column = -1
  for (let index = 0; index < data.length; index += 4) {
    if (data[index] === 0) column = Math.max(column, (index / 4) % width)
  }
  return column
}

// Without a font for the script, both letters would be drawn as the same placeholder.
describe.each([false, true])("isBold=%s", (isBold) => {
  test.each([
    ["Devanagari", "क", "म"],
    ["Bengali", "ক", "ম"],
    ["Gujarati", "ક", "મ"],
    ["Gurmukhi", "ਕ", "ਮ"],
    ["Kannada", "ಕ", "ಮ"],
    ["Malayalam", "ക", "മ"],
    ["Odia", "କ", "ମ"],
    ["Tamil", "க", "ம"],
    ["Telugu", "క", "మ"],
  ])("two %s letters have distinct glyphs", async (_, firstLetter, secondLetter) => {
    const first = await rasterizer.rasterizeText(firstLetter, { ...STYLE, isBold })
    const second = await rasterizer.rasterizeText(secondLetter, { ...STYLE, isBold })

    expect(Buffer.from(first.data).equals(Buffer.from(second.data))).toBe(false)
  })
})

test("a conjunct is shaped into one narrower glyph", async () => {
  const conjunct = await rasterizer.rasterizeText("क्ष", STYLE)
  const separateLetters = await rasterizer.rasterizeText("क्\u200cष", STYLE)

  expect(findRightmostBlackColumn(conjunct)).toBeLessThan(findRightmostBlackColumn(separateLetters))
})

test("long text wraps onto more lines", async () => {
  const oneLine = await rasterizer.rasterizeText("पनीर टिक्का", STYLE)
  const wrapped = await rasterizer.rasterizeText("पनीर टिक्का ".repeat(4), STYLE)

  expect(wrapped.height).toBe(2 * oneLine.height)
})

test("right-aligned text ends at the right edge", async () => {
  const image = await rasterizer.rasterizeText("240.00", { ...STYLE, alignment: "right" })

  expect(findRightmostBlackColumn(image)).toBeGreaterThan(STYLE.widthDots - 8)
})

test("a font that failed to load is loaded again for the next text", async () => {
  const loadFont = jest.fn(loadFontFile).mockRejectedValueOnce(new Error("Disk full"))
  const { rasterizeText } = createNodeTextRasterizer(loadFont)
  await expect(rasterizeText("क", STYLE)).rejects.toThrow("Disk full")

  const image = await rasterizeText("क", STYLE)

  expect(findRightmostBlackColumn(image)).toBeGreaterThan(0)
})
