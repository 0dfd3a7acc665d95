import { createMenu } from "../dev/api/menu"
import type { SimulatedPrinter } from "../dev/printer-simulator/simulated-printer"
import { disconnectOnFloor, sendFromTable } from "./screens/offline"
import { expect, test } from "./support/fixtures"

const HINDI_NAME = "पनीर टिक्का"
const TAMIL_NAME = "மசாலா தோசை"

test.beforeEach(async ({ outlet }) => {
  const items = [HINDI_NAME, TAMIL_NAME].map((name) => ({ name, price: "120.00", isVeg: true }))
  await createMenu(outlet.owner.api, { optionGroups: [], itemsByCategory: { Mains: items } })
})

/** Returns the first ticket's text-mode item lines, and its number of images that are not blank. */
async function readPrintedItems(printer: SimulatedPrinter) {
  await expect.poll(() => printer.tickets.length).toBe(1)
  const { lines, images } = printer.tickets[0]!
  return {
    textItems: lines.filter((line) => line.startsWith("1 x ")),
    imageCount: images.filter(({ bits }) => bits.some((byte) => byte !== 0)).length,
  }
}

test("Indian scripts print as images, and Latin names as text", async ({
  openDevice,
  printers,
}) => {
  const { page } = await openDevice("waiter")

  await sendFromTable(page, "T1", HINDI_NAME, TAMIL_NAME, "Masala Dosa")

  expect(await readPrintedItems(printers.kitchen)).toEqual({
    textItems: ["1 x Masala Dosa"],
    imageCount: 2,
  })
})

test("Indian scripts print as images without the server", async ({ openDevice, printers }) => {
  const waiter = await openDevice("waiter")
  await disconnectOnFloor(waiter)

  await sendFromTable(waiter.page, "T1", HINDI_NAME, TAMIL_NAME)

  expect(await readPrintedItems(printers.kitchen)).toEqual({ textItems: [], imageCount: 2 })
})
