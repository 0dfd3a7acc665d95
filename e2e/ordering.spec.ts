import { getData } from "../dev/api/api-client"
import { generateBill, sendKot, settleBill } from "../dev/api/orders"
import { getTableTile, openTable } from "./screens/floor"
import { confirmDialog, selectOverflowAction } from "./screens/navigation"
import {
  addItem,
  addNote,
  getLineSection,
  getOrderSummary,
  getSendButton,
  openCustomization,
  saveCustomization,
  sendKotOnScreen,
  toggleOrderLines,
} from "./screens/order"
import { expect, test } from "./support/fixtures"
import { listKots } from "./support/kots"

test("three items take five taps from Floor to sent", async ({ openDevice }) => {
  const { page } = await openDevice("waiter")

  for (const name of [
    /^T1,/,
    "Add Masala Dosa",
    "Add Butter Naan",
    "Add Masala Chai",
    /^Send KOT/,
  ]) {
    await page.getByRole("button", { name }).click()
  }

  await expect(getOrderSummary(page)).toContainText("3 items sent · KOT 1")
})

test("a line sent by another waiter moves to the locked section", async ({ openDevice }) => {
  const first = await openDevice("waiter")
  const second = await openDevice("waiter")
  await openTable(second.page, "T1")
  await openTable(first.page, "T1")
  await addItem(first.page, "Masala Dosa")
  await toggleOrderLines(first.page)

  await sendKotOnScreen(second.page)

  await expect(getLineSection(first.page, "Sent · KOT 1")).toContainText("1 × Masala Dosa")
})

test("swiping an unsent line removes it", async ({ openDevice }) => {
  const { page } = await openDevice("waiter")
  await openTable(page, "T1")
  await addItem(page, "Masala Dosa")
  await addItem(page, "Butter Naan", 2)
  await toggleOrderLines(page)
  const box = (await page.getByText("1 × Masala Dosa").boundingBox())!

  await page.mouse.move(box.x + box.width, box.y)
  await page.mouse.down()
  await page.mouse.move(box.x, box.y, { steps: 10 })
  await page.mouse.up()

  await expect(getSendButton(page)).toHaveAccessibleName("Send KOT (2)")
})

test("a sent note is offered as a chip", async ({ openDevice, outlet }) => {
  const { page } = await openDevice("waiter")
  await openTable(page, "T1")
  await addNote(page, "Masala Dosa", "No onion")
  await sendKotOnScreen(page)

  const sheet = await openCustomization(page, "Paneer Tikka")
  await sheet.getByRole("button", { name: "No onion" }).click()
  await saveCustomization(sheet)
  await sendKotOnScreen(page)

  await expect
    .poll(async () => (await listKots(outlet.owner.api))[1]?.lines)
    .toMatchObject([{ name: "Paneer Tikka", note: "No onion" }])
})

test("a held line is sent only after its release", async ({ openDevice }) => {
  const { page } = await openDevice("waiter")
  await openTable(page, "T1")
  await addItem(page, "Paneer Tikka")
  const sheet = await openCustomization(page, "Sweet Lassi")
  await sheet.getByRole("switch", { name: "Hold for a later course" }).click()
  await saveCustomization(sheet)

  await sendKotOnScreen(page)
  await toggleOrderLines(page)
  await page.getByRole("button", { name: "Release" }).click()
  await sendKotOnScreen(page)

  await expect(getLineSection(page, "Sent · KOT 2")).toContainText("1 × Sweet Lassi")
})

test("cancelling an unsent order frees its table", async ({ openDevice }) => {
  const { page } = await openDevice("waiter")
  await openTable(page, "T1")
  await addItem(page, "Masala Dosa")

  await selectOverflowAction(page, "Cancel order")
  await confirmDialog(page, "Cancel order")

  await expect(getTableTile(page, "T1")).toContainText("Free")
})

test("repeating a line of a billed order voids the bill after a confirmation", async ({
  openDevice,
  outlet,
}) => {
  const { api } = outlet.owner
  const kot = await sendKot(api, outlet.getTable("T1"), [{ item: outlet.getItem("Masala Chai") }])
  await generateBill(api, kot.orderId)
  const { page } = await openDevice("waiter")
  await openTable(page, "T1")

  await page.getByRole("button", { name: "Repeat Masala Chai" }).click()
  await confirmDialog(page, "Void bill and change")

  await expect.poll(() => getData(api.GET("/bills"))).toMatchObject({ items: [{ status: "void" }] })
})

test("an order that is settled elsewhere takes no more items", async ({ openDevice, outlet }) => {
  const { api } = outlet.owner
  const kot = await sendKot(api, outlet.getTable("T1"), [{ item: outlet.getItem("Masala Chai") }])
  const { page } = await openDevice("waiter")
  await openTable(page, "T1")

  await settleBill(api, await generateBill(api, kot.orderId), "cash")

  await expect(page.getByText("This order is closed")).toBeVisible()
})
