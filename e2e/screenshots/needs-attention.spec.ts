import { getData } from "../../dev/api/api-client"
import { generateBill, sendKot, settleBill } from "../../dev/api/orders"
import { openTable } from "../screens/floor"
import { confirmDialog } from "../screens/navigation"
import { getRejectionCard, tapRecoveryAction } from "../screens/needs-attention"
import { disconnectOnFloor, getOfflineBanner, sendFromTable } from "../screens/offline"
import { addItem, addNote, sendKotOnScreen } from "../screens/order"
import { captureScreen } from "../support/capture-screen"
import { expect, test } from "../support/fixtures"

const LONG_LABEL = "Garden terrace corner 12"

test("late KOTs", async ({ outlet, openDevice }) => {
  const { api } = outlet.owner
  const lines = [{ item: outlet.getItem("Masala Dosa") }]
  const settledKot = await sendKot(api, outlet.getTable("T1"), lines)
  const billedKot = await sendKot(api, outlet.getTable("T2"), lines)
  const waiter = await openDevice("waiter")
  const { page } = waiter
  await disconnectOnFloor(waiter)
  await sendFromTable(page, "T1", "Butter Chicken", "Butter Naan")
  await sendFromTable(page, "T2", "Masala Chai")

  await settleBill(api, await generateBill(api, settledKot.orderId), "upi")
  await generateBill(api, billedKot.orderId)
  await waiter.setNetwork("online")
  await expect(page.getByText("2 changes need attention")).toBeVisible()
  await page.reload()
  await expect(page.getByText("2 changes need attention")).toBeVisible()
  await captureScreen(page, "floor-needs-attention")

  await page.goto("/needs-attention")
  await expect(getRejectionCard(page, "Table T2")).toBeVisible()
  await captureScreen(page, "needs-attention", { dark: true })

  await tapRecoveryAction(page, "Table T1", "Discard")
  await captureScreen(page, "needs-attention-discard")
  await confirmDialog(page, "Keep")

  await tapRecoveryAction(page, "Table T1", "Choose a table")
  await captureScreen(page, "needs-attention-choose-table")
})

test("a deleted table with long text, offline", async ({ outlet, openDevice }) => {
  const { api } = outlet.owner
  const table = await getData(api.POST("/tables", { body: { label: LONG_LABEL, seats: 6 } }))
  const waiter = await openDevice("waiter")
  const { page } = waiter
  await disconnectOnFloor(waiter, "offline")
  await openTable(page, LONG_LABEL)
  await addItem(page, "Paneer Tikka", 2)
  await addNote(page, "Paneer Tikka", "No onion or garlic, and bring it before the other dishes")
  await sendKotOnScreen(page)
  await addItem(page, "Masala Dosa")
  await getData(api.DELETE("/tables/{table_id}", { params: { path: { table_id: table.id } } }))
  await waiter.setNetwork("online")
  await expect(page.getByRole("link", { name: "1 change needs attention" })).toBeVisible()
  await waiter.setNetwork("offline")

  await page.goto("/needs-attention")
  await expect(getOfflineBanner(page)).toBeVisible()
  await captureScreen(page, "needs-attention-offline")
})

test("nothing needs attention", async ({ openDevice }) => {
  const { page } = await openDevice("waiter", { path: "/needs-attention" })

  await expect(page.getByText("Nothing needs attention")).toBeVisible()
  await captureScreen(page, "needs-attention-empty")
})
