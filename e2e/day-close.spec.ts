import { getData } from "../dev/api/api-client"
import {
  closeDay,
  enterCashCount,
  getCloseDayButton,
  getDaySummary,
  recordCashOut,
} from "./screens/day-close"
import { getFigure } from "./screens/figures"
import { openTable } from "./screens/floor"
import { goBack, openSetting, openTab } from "./screens/navigation"
import { addItem, sendKotOnScreen } from "./screens/order"
import { createSettledBill } from "./support/bills"
import { expect, test } from "./support/fixtures"

test("the counter's close is printed with the cash count", async ({
  outlet,
  printers,
  openDevice,
}) => {
  await createSettledBill(outlet, "cash")
  const { page } = await openDevice("counter", { path: "/day-close" })
  await recordCashOut(page, "120", "Milk")
  await enterCashCount(page, { opening: "1000", counted: "1100" })

  await closeDay(page)

  await expect
    .poll(() => printers.counter.tickets.flatMap((ticket) => ticket.lines).join("\n"))
    .toMatch(
      /Milk +-120\.00\nExpected cash +Rs\.1,132\.00\nCounted cash +1,100\.00\nShort by +Rs\.32\.00/,
    )
})

test("the counter's close is emailed to the owner", async ({ backend, outlet, openDevice }) => {
  await createSettledBill(outlet, "cash")
  const { page } = await openDevice("counter", { path: "/day-close" })
  await enterCashCount(page, { counted: "250" })

  await closeDay(page)

  const message = await backend.mailSink.waitForMessage(outlet.owner.email)
  expect(message.text).toMatch(/Net sales: 252\.00.*Short by: 2\.00/s)
})

test("a void after closing is a refund that leaves the summary unchanged", async ({
  outlet,
  openDevice,
}) => {
  const bill = await createSettledBill(outlet, "cash")
  const { page } = await openDevice("owner", { path: "/day-close" })
  await enterCashCount(page, { counted: "252" })
  await closeDay(page)
  await getDaySummary(page).getByRole("button", { name: "Close" }).click()

  const params = { path: { bill_id: bill.id } }
  await getData(
    outlet.owner.api.POST("/bills/{bill_id}/void", { params, body: { reason: "Cold" } }),
  )

  await expect(getFigure(page, "Cash from bills -₹252.00")).toBeVisible()
  await page.getByRole("button", { name: "Past closes" }).click()
  await expect(page.getByRole("button", { name: /₹252\.00 1 bill/ })).toBeVisible()
})

test("closing is refused until two queued writes have synced", async ({ openDevice }) => {
  const { page, setNetwork } = await openDevice("counter")
  await openSetting(page, "Day close")
  await expect(getCloseDayButton(page)).toBeEnabled()
  await goBack(page)
  await setNetwork("offline")
  await openTab(page, "Floor")
  await openTable(page, "T1")
  await addItem(page, "Masala Dosa")
  await sendKotOnScreen(page)
  await goBack(page)

  await openSetting(page, "Day close")
  await expect(page.getByText("must sync before you close the day")).toBeVisible()
  await expect(getCloseDayButton(page)).toBeDisabled()

  await setNetwork("online")
  await enterCashCount(page, { counted: "0" })
  await closeDay(page)
  await expect(getDaySummary(page)).toContainText("Not included: 1 open order.")
})
