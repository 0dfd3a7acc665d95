import { blankRasterizer, printLines, printTicket } from "@test/print-ticket"
import fc from "fast-check"

import type { TextRasterizer } from "@/adapters/types"
import { COLUMN_COUNTS, DOTS_PER_COLUMN } from "@/lib/printers"

import type { Block, PrintDocument } from "./document"
import { RASTERIZER_TIMEOUT_MS } from "./escpos-renderer"

const PARTIAL_CUT = "\x1dV\x01"

function createDocument(block: Block): PrintDocument {
  return { title: "Ticket", blocks: [block] }
}

function createTextDocument(text: string): PrintDocument {
  return createDocument({ type: "text", text })
}

describe("text mode", () => {
  test.each([
    ["₹252.00", "Rs.252.00"],
    ["“Chef’s” special – hot…", '"Chef\'s" special - hot...'],
    ["Café crème", "Cafe creme"],
    ["1½ plates", "1 1/2 plates"],
    ["no 🌶️", "no (hot pepper)"],
    ["Борщ", "Borshch"],
  ])("prints %j as %j", async (text, expected) => {
    expect(await printLines(createTextDocument(text))).toEqual([expected])
  })

  test("control characters become spaces", async () => {
    const document = createTextDocument("Dosa\x1b@\x1dV\x00\x10\x04\x01end")

    expect(await printLines(document)).toEqual(["Dosa @ V end"])
  })

  test("a 40-character name wraps on 32 columns beside an unbroken amount", async () => {
    const label = "Hyderabadi Chicken Dum Biryani Family XL"
    const document = createDocument({ type: "row", prefix: "1 × ", label, value: "1,250.00" })

    const { lines } = await printTicket(document, { columnCount: 32 })

    expect(lines).toEqual(["1 x Hyderabadi Chicken  1,250.00", "Dum Biryani Family", "XL"])
  })

  test("large text wraps at half the columns", async () => {
    const document = createDocument({ type: "text", text: "Spice Route Garden", size: "large" })

    expect(await printLines(document, { columnCount: 32 })).toEqual(["Spice Route", "Garden"])
  })

  test("wrapping loses no character", async () => {
    const property = fc.asyncProperty(fc.string({ maxLength: 200, size: "max" }), async (text) => {
      const { lines } = await printTicket(createTextDocument(text), { columnCount: 32 })

      expect(lines.join("").replaceAll(" ", "")).toBe(text.replaceAll(" ", ""))
    })
    await fc.assert(property, { seed: 1 })
  })

  test.each(COLUMN_COUNTS)(
    "any row becomes printable ASCII within %i columns",
    async (columnCount) => {
      const anyText = fc.oneof(
        fc.string({ unit: "binary-ascii", size: "medium" }),
        fc.string({ unit: "binary" }),
      )
      const property = fc.asyncProperty(anyText, anyText, async (label, value) => {
        const document = createDocument({ type: "row", label, value })

        const { lines } = await printTicket(document, { columnCount })

        for (const line of lines) expect(line).toMatch(new RegExp(`^[ -~]{1,${columnCount}}$`))
      })
      await fc.assert(property, { seed: 1 })
    },
  )

  test("a ticket is fed past the cutter and cut", async () => {
    const { bytes } = await printTicket(createTextDocument("Dosa"))

    expect(Buffer.from(bytes).toString("latin1")).toContain(`Dosa${"\n".repeat(5)}${PARTIAL_CUT}`)
  })
})

describe("Indian scripts", () => {
  afterEach(() => jest.useRealTimers())

  test("only the line with an Indian script becomes an image", async () => {
    const { lines, images } = await printTicket(createTextDocument("धन्यवाद\nThank you"))

    expect(lines).toEqual(["Thank you"])
    expect(images).toHaveLength(1)
  })

  test.each(COLUMN_COUNTS)("a row is one image that spans %i columns", async (columnCount) => {
    const row: Block = { type: "row", prefix: "2 × ", label: "पनीर टिक्का", value: "240.00" }

    const { images } = await printTicket(createDocument(row), { columnCount })

    expect(images).toMatchObject([{ width: columnCount * DOTS_PER_COLUMN }])
  })

  test("the rasterizer receives joiners, and no character that its fonts lack", async () => {
    const rasterizeText = jest.fn(blankRasterizer.rasterizeText)

    await printTicket(createTextDocument("र्\u200dया 🌶️"), { textRasterizer: { rasterizeText } })

    expect(rasterizeText).toHaveBeenCalledWith("र्\u200dया (hot pepper)", expect.anything())
  })

  test("text is transliterated when the rasterizer fails", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {})
    const textRasterizer = { rasterizeText: () => Promise.reject(new Error("Out of memory")) }

    const lines = await printLines(createTextDocument("पनीर टिक्का"), { textRasterizer })

    expect(lines).toEqual(["pnir tikka"])
  })

  test("text is transliterated when the rasterizer times out", async () => {
    jest.useFakeTimers()
    const textRasterizer: TextRasterizer = { rasterizeText: () => new Promise(() => {}) }

    const lines = printLines(createTextDocument("पनीर टिक्का"), { textRasterizer })
    await jest.advanceTimersByTimeAsync(RASTERIZER_TIMEOUT_MS)

    expect(await lines).toEqual(["pnir tikka"])
  })

  test("image data never contains a real-time command", async () => {
    // Dots 3 and 13 of a row encode as DLE EOT.
    const data = new Uint8ClampedArray(16 * 4).fill(255)
    for (const x of [3, 13]) data.fill(0, x * 4, x * 4 + 3)
    const textRasterizer = { rasterizeText: async () => ({ data, width: 16, height: 1 }) }

    const { images } = await printTicket(createTextDocument("प"), { textRasterizer })

    expect(images.map(({ bits }) => [bits[0], bits[1]])).toEqual([[0x18, 0x04]])
  })
})
