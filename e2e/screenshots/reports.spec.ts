import { randomUUID } from "node:crypto"

import { addDaysToDate } from "@/lib/formatters"

import { getData } from "../../dev/api/api-client"
import { generateSales } from "../../dev/seed/sales"
import {
  enterCashCount,
  getCloseDayButton,
  getDaySummary,
  recordCashOut,
} from "../screens/day-close"
import { confirmDialog, goBack, openSetting } from "../screens/navigation"
import { selectRangePreset, selectReport } from "../screens/reports"
import { showYesterday } from "../screens/today"
import { createSettledBill, OUTLET_GSTIN, sendDosaKot, updateOutlet } from "../support/bills"
import { captureScreen } from "../support/capture-screen"
import { expect, test } from "../support/fixtures"

test.describe("with a month of sales", () => {
  test.use({ outletPreset: "demo" })
  test.slow()

  test.beforeEach(async ({ backend, outlet }) => {
    await updateOutlet(outlet, { gstin: OUTLET_GSTIN, roundTotal: true })
    await outlet.addStaff("waiter", "Venkatanarasimharajuvari")
    await outlet.addStaff("counter")
    await generateSales(backend, outlet.id)
  })

  test("today, reports and audit log", async ({ outlet, openDevice }) => {
    await createSettledBill(outlet, "cash")
    const { page, setNetwork } = await openDevice("owner", { path: "/today" })
    await expect(page.getByRole("figure")).toBeVisible()
    await captureScreen(page, "today")
    await showYesterday(page)
    await expect(page.getByRole("figure")).toBeVisible()
    await captureScreen(page, "today-past-date", { dark: true })

    await openSetting(page, "Reports")
    await expect(page.getByText("Net sales")).toBeVisible()
    await captureScreen(page, "reports-days", { dark: true })
    await selectReport(page, "Cancellations")
    await expect(page.getByText("Cancelled value")).toBeVisible()
    await captureScreen(page, "reports-cancellations")
    await selectRangePreset(page, "Yesterday")
    await selectReport(page, "Items")
    await expect(page.getByText("At menu prices")).toBeVisible()
    await captureScreen(page, "reports-items")
    await setNetwork("offline")
    await selectReport(page, "Tax")
    await expect(page.getByText("Can't reach server")).toBeVisible()
    await captureScreen(page, "reports-offline")
    await setNetwork("online")

    await goBack(page)
    await openSetting(page, "Audit log")
    await expect(page.getByRole("group", { name: /^Discount: / }).first()).toBeVisible()
    await captureScreen(page, "audit")
  })

  test("day close", async ({ outlet, openDevice }) => {
    await createSettledBill(outlet, "cash")
    await sendDosaKot(outlet)
    const { page } = await openDevice("owner", { path: "/day-close" })
    await expect(getCloseDayButton(page)).toBeEnabled()
    await captureScreen(page, "day-close")
    await recordCashOut(page, "1850", "Vegetables, milk and a gas cylinder for tomorrow")
    await enterCashCount(page, { opening: "2500", counted: "300" })
    await page.getByText("Short by").scrollIntoViewIfNeeded()
    await captureScreen(page, "day-close-count", { dark: true })

    await getCloseDayButton(page).click()
    await expect(page.getByRole("alertdialog")).toBeVisible()
    await captureScreen(page, "day-close-confirm")
    await confirmDialog(page, "Yes, close")
    await expect(getDaySummary(page)).toBeVisible()
    await captureScreen(page, "day-close-summary")
    await getDaySummary(page).getByRole("button", { name: "Close" }).click()
    await expect(page.getByRole("heading", { name: "Today is closed" })).toBeVisible()
    await captureScreen(page, "day-close-closed")

    await page.getByRole("button", { name: "Past closes" }).click()
    await expect(page.getByText("Cash matches").first()).toBeVisible()
    await captureScreen(page, "day-closes")
  })
})

test("day close after a forgotten day", async ({ outlet, openDevice }) => {
  const { businessDate } = await createSettledBill(outlet, "cash")
  const movement = { id: randomUUID(), direction: "in", amount: "500", reason: "Change" } as const
  const body = { ...movement, businessDate: addDaysToDate(businessDate, -1) }
  await getData(outlet.owner.api.POST("/cash-movements", { body }))
  const { page, setNetwork } = await openDevice("counter", { path: "/day-close" })
  await expect(page.getByText("An earlier day is still open")).toBeVisible()
  await setNetwork("offline")
  await expect(getCloseDayButton(page)).toBeDisabled()
  await captureScreen(page, "day-close-forgotten-offline")
})

test.describe("in a new outlet", () => {
  test.use({ outletPreset: "empty" })

  test("setup checklist and empty states", async ({ openDevice }) => {
    const { page } = await openDevice("owner", { path: "/today" })
    await expect(page.getByText("No sales yet")).toBeVisible()
    await captureScreen(page, "today-new-outlet")
    await page.getByRole("button", { name: "Day close" }).scrollIntoViewIfNeeded()
    await captureScreen(page, "today-without-sales")

    await openSetting(page, "Reports")
    await expect(page.getByText("Try other dates.")).toBeVisible()
    await captureScreen(page, "reports-empty")
  })
})
