import type { Page } from "@playwright/test"

import { sendKot } from "../../dev/api/orders"
import { getFigure } from "../screens/figures"
import { openTable } from "../screens/floor"
import { getKotCard, tapCardAction } from "../screens/kitchen"
import {
  addItem,
  cancelSentLine,
  getOrderSummary,
  openBill,
  sendKotOnScreen,
  toggleOrderLines,
} from "../screens/order"
import { expect, test } from "../support/fixtures"
import { listKots } from "../support/kots"
import { listTicketTexts } from "../support/tickets"

async function sendDosa(page: Page) {
  await openTable(page, "T1")
  await addItem(page, "Masala Dosa")
  await sendKotOnScreen(page)
}

test("Acceptance check 4: a KOT appears on the kitchen board with the next number", async ({
  outlet,
  openDevice,
}) => {
  await sendKot(outlet.owner.api, outlet.getTable("T2"), [{ item: outlet.getItem("Masala Chai") }])
  const waiter = await openDevice("waiter")
  const kitchen = await openDevice("kitchen")
  await expect(getKotCard(kitchen.page, 1)).toBeVisible()

  await sendDosa(waiter.page)

  await expect(getKotCard(kitchen.page, 2)).toContainText("1 × Masala Dosa")
})

test("Acceptance check 5: a sent KOT prints and becomes printed", async ({
  outlet,
  openDevice,
  printers,
}) => {
  const waiter = await openDevice("waiter")

  await sendDosa(waiter.page)

  await expect
    .poll(() => listTicketTexts(printers.kitchen))
    .toEqual([expect.stringContaining("1 x Masala Dosa")])
  await expect.poll(() => listKots(outlet.owner.api)).toMatchObject([{ printStatus: "printed" }])
})

test("Acceptance check 6: a failed print is shown, and Reprint prints it after power-on", async ({
  openDevice,
  printers,
}) => {
  await printers.kitchen.setFaults({ isPoweredOff: true })
  const waiter = await openDevice("waiter")
  const kitchen = await openDevice("kitchen")

  await sendDosa(waiter.page)

  await expect(waiter.page.getByText("Kitchen printer can't be reached")).toBeVisible()
  await expect(getKotCard(kitchen.page, 1)).toContainText("Print failed")

  await printers.kitchen.setFaults({ isPoweredOff: false })
  await tapCardAction(kitchen.page, 1, "Reprint")

  await expect.poll(() => listTicketTexts(printers.kitchen).join()).toContain("1 x Masala Dosa")
  await expect(getKotCard(kitchen.page, 1)).not.toContainText("Print failed")
})

test("Acceptance check 9: an offline KOT is queued and reaches the kitchen on reconnect", async ({
  openDevice,
}) => {
  const waiter = await openDevice("waiter")
  const kitchen = await openDevice("kitchen")
  await openTable(waiter.page, "T1")
  await waiter.setNetwork("offline")

  await addItem(waiter.page, "Masala Dosa")
  await sendKotOnScreen(waiter.page)

  await expect(getOrderSummary(waiter.page)).toContainText("Queued")
  await expect(kitchen.page.getByText("Nothing to cook")).toBeVisible()

  await waiter.setNetwork("online")

  await expect(getKotCard(kitchen.page, 1)).toContainText("1 × Masala Dosa")
})

test("Acceptance check 11: a cancelled line prints a cancel KOT and leaves the subtotal", async ({
  openDevice,
  printers,
}) => {
  const { page } = await openDevice("waiter")
  await openTable(page, "T1")
  await addItem(page, "Masala Dosa")
  await addItem(page, "Sweet Lassi")
  await sendKotOnScreen(page)

  await toggleOrderLines(page)
  await cancelSentLine(page, "Sweet Lassi", "Wrong drink")

  await expect
    .poll(() => listTicketTexts(printers.kitchen))
    .toContainEqual(expect.stringMatching(/CANCEL.*Sweet Lassi.*Wrong drink/s))
  await openBill(page)
  await expect(getFigure(page, "Subtotal ₹120.00")).toBeVisible()
})
