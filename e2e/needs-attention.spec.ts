import type { Page } from "@playwright/test"

import { generateBill, sendKot, settleBill } from "../dev/api/orders"
import { confirmDialog } from "./screens/navigation"
import { openNeedsAttention, tapRecoveryAction } from "./screens/needs-attention"
import { disconnectOnFloor, sendFromTable } from "./screens/offline"
import { chooseTable } from "./screens/order"
import { expect, test as baseTest } from "./support/fixtures"
import { listKots } from "./support/kots"
import { listTicketTexts } from "./support/tickets"

/** `waiterPage` shows a chai that was sent offline while T1 was billed and possibly settled. */
const test = baseTest.extend<{ isSettled: boolean; waiterPage: Page }>({
  isSettled: [true, { option: true }],
  async waiterPage({ outlet, openDevice, isSettled }, provideFixture) {
    const { api } = outlet.owner
    const kot = await sendKot(api, outlet.getTable("T1"), [{ item: outlet.getItem("Masala Dosa") }])
    const waiter = await openDevice("waiter")
    await disconnectOnFloor(waiter)
    await sendFromTable(waiter.page, "T1", "Masala Chai")
    const bill = await generateBill(api, kot.orderId)
    if (isSettled) await settleBill(api, bill, "cash")
    await waiter.setNetwork("online")
    await openNeedsAttention(waiter.page)
    await provideFixture(waiter.page)
  },
})

test("a late KOT becomes a new order without printing again", async ({
  waiterPage,
  outlet,
  printers,
}) => {
  await tapRecoveryAction(waiterPage, "Table T1", "Send as a new order")

  await expect
    .poll(() => listKots(outlet.owner.api))
    .toMatchObject([{ number: 1 }, { number: 2, tableLabel: "T1", printStatus: "printed" }])
  expect(listTicketTexts(printers.kitchen)).toEqual([expect.stringContaining("Masala Chai")])
})

test("a late KOT can go to another table", async ({ waiterPage, outlet }) => {
  await tapRecoveryAction(waiterPage, "Table T1", "Choose a table")
  await chooseTable(waiterPage, "T3")

  await expect
    .poll(() => listKots(outlet.owner.api))
    .toMatchObject([{ tableLabel: "T1" }, { tableLabel: "T3" }])
})

test("discarding a printed KOT prints a cancel ticket", async ({ waiterPage, printers }) => {
  await tapRecoveryAction(waiterPage, "Table T1", "Discard")
  await confirmDialog(waiterPage, "Discard")

  await expect.poll(() => listTicketTexts(printers.kitchen).at(-1)).toMatch(/CANCEL.*Masala Chai/s)
})

test.describe("before the bill is paid", () => {
  test.use({ isSettled: false })

  test("a late KOT joins its order once the waiter agrees to void the bill", async ({
    waiterPage,
    outlet,
  }) => {
    const [firstKot] = await listKots(outlet.owner.api)

    await tapRecoveryAction(waiterPage, "Table T1", "Add to this order")
    await confirmDialog(waiterPage, "Void bill")

    await expect
      .poll(() => listKots(outlet.owner.api))
      .toMatchObject([{ number: 1 }, { orderId: firstKot?.orderId }])
  })
})
