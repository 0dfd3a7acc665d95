import { sendKot } from "../dev/api/orders"
import { getTableTile } from "./screens/floor"
import { getKotCard } from "./screens/kitchen"
import { disconnectOnFloor, getOfflineBanner, sendFromTable } from "./screens/offline"
import { expect, test } from "./support/fixtures"
import { listKots } from "./support/kots"
import { listTicketTexts } from "./support/tickets"

const UNMARKED_TICKET = expect.stringMatching(/^(?!.*POSSIBLE DUPLICATE)/s)

test("without the server, a KOT prints at once and not again on sync", async ({
  outlet,
  openDevice,
  printers,
}) => {
  const waiter = await openDevice("waiter")
  await disconnectOnFloor(waiter)

  await sendFromTable(waiter.page, "T1", "Masala Chai")
  await expect
    .poll(() => listTicketTexts(printers.kitchen))
    .toEqual([expect.stringContaining("KOT (offline)")])
  await waiter.setNetwork("online")

  await expect.poll(() => listKots(outlet.owner.api)).toMatchObject([{ printStatus: "printed" }])
  expect(listTicketTexts(printers.kitchen)).toEqual([UNMARKED_TICKET])
})

test("KOTs from before and after an offline restart sync in order", async ({
  outlet,
  openDevice,
}) => {
  const waiter = await openDevice("waiter")
  await disconnectOnFloor(waiter, "offline")
  await sendFromTable(waiter.page, "T2", "Masala Chai")

  await waiter.page.reload()
  await expect(getTableTile(waiter.page, "T2")).toContainText("Queued")
  await sendFromTable(waiter.page, "T1", "Masala Dosa")
  await expect(getOfflineBanner(waiter.page)).toContainText("2 KOTs will sync")
  await waiter.setNetwork("online")

  await expect
    .poll(() => listKots(outlet.owner.api))
    .toMatchObject([
      { number: 1, tableLabel: "T2" },
      { number: 2, tableLabel: "T1" },
    ])
})

test("an offline order joins the order that another waiter opened on its table", async ({
  outlet,
  openDevice,
}) => {
  const waiter = await openDevice("waiter")
  await disconnectOnFloor(waiter)
  await sendFromTable(waiter.page, "T1", "Masala Chai")
  const lines = [{ item: outlet.getItem("Masala Dosa") }]
  const { orderId } = await sendKot(outlet.owner.api, outlet.getTable("T1"), lines)

  await waiter.setNetwork("online")

  await expect.poll(() => listKots(outlet.owner.api)).toMatchObject([{ orderId }, { orderId }])
  await expect(getTableTile(waiter.page, "T1")).toContainText("₹160")
})

test("the counter prints for a waiter on mobile data", async ({ outlet, openDevice, printers }) => {
  await openDevice("counter")
  const waiter = await openDevice("waiter")
  await waiter.setNetwork("mobileData")

  await sendFromTable(waiter.page, "T1", "Masala Chai")

  await expect.poll(() => listKots(outlet.owner.api)).toMatchObject([{ printStatus: "printed" }])
  await expect.poll(() => listTicketTexts(printers.kitchen)).toEqual([UNMARKED_TICKET])
})

test("a KOT that arrived during a disconnection alerts the kitchen", async ({
  outlet,
  openDevice,
}) => {
  const kitchen = await openDevice("kitchen")
  await expect(kitchen.page.getByText("Nothing to cook")).toBeVisible()
  await kitchen.setNetwork("offline")
  await expect(getOfflineBanner(kitchen.page)).toBeVisible()
  await sendKot(outlet.owner.api, null, [{ item: outlet.getItem("Masala Chai") }])

  await kitchen.setNetwork("online")

  await expect(getKotCard(kitchen.page, 1)).toBeVisible()
  await expect.poll(kitchen.getActivity).toMatchObject({ soundCount: 1 })
})
