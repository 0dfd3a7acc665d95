import { getData } from "../dev/api/api-client"
import { registerPrinter } from "../dev/api/printers"
import { openTable } from "./screens/floor"
import { listKotCards, selectBoardStation } from "./screens/kitchen"
import { addItem, sendKotOnScreen } from "./screens/order"
import { expect, test } from "./support/fixtures"
import { listTicketTexts } from "./support/tickets"

test("one Send reaches each station's printer and board", async ({
  backend,
  openDevice,
  outlet,
  printers,
}) => {
  const { api } = outlet.owner

  async function createStation(name: string, itemName: string) {
    const station = await getData(api.POST("/stations", { body: { name } }))
    await getData(
      api.PATCH("/categories/{category_id}", {
        params: { path: { category_id: outlet.getItem(itemName).categoryId } },
        body: { stationId: station.id },
      }),
    )
    return station
  }

  await createStation("Tandoor", "Butter Naan")
  const bar = await createStation("Bar", "Sweet Lassi")
  const barPrinter = await backend.printerPool.startPrinter({ name: "Bar printer" })
  await registerPrinter(api, barPrinter, { role: "kitchen", stationId: bar.id })
  const { page } = await openDevice("waiter")
  const barBoard = await openDevice("kitchen")
  await selectBoardStation(barBoard.page, "Bar")

  await openTable(page, "T1")
  await addItem(page, "Butter Naan")
  await addItem(page, "Sweet Lassi")
  await sendKotOnScreen(page)

  await expect(listKotCards(barBoard.page)).toHaveText([/1 × Sweet Lassi/])
  await expect
    .poll(() => listTicketTexts(barPrinter))
    .toEqual([expect.stringContaining("Sweet Lassi")])
  await expect
    .poll(() => listTicketTexts(printers.kitchen))
    .toEqual([expect.stringContaining("Butter Naan")])
})
