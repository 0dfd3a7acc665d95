import type { Locator, Page } from "@playwright/test"

import { confirmDialog } from "./navigation"

export function getCloseDayButton(page: Page): Locator {
  return page.getByRole("button", { name: "Close day" })
}

export function getDaySummary(page: Page): Locator {
  return page.getByRole("dialog", { name: /^Summary of / })
}

export async function recordCashOut(page: Page, amount: string, reason: string) {
  await page.getByRole("button", { name: "Cash out" }).click()
  const sheet = page.getByRole("dialog", { name: "Cash out" })
  await sheet.getByLabel("Amount").fill(amount)
  await sheet.getByLabel("Reason").fill(reason)
  await sheet.getByRole("button", { name: "Save" }).click()
  await page.getByRole("group", { name: `${reason} Cash out` }).waitFor()
}

export async function enterCashCount(page: Page, cash: { opening?: string; counted: string }) {
  if (cash.opening) await page.getByRole("textbox", { name: "Opening cash" }).fill(cash.opening)
  await page.getByRole("textbox", { name: "Counted cash" }).fill(cash.counted)
}

export async function closeDay(page: Page) {
  await getCloseDayButton(page).click()
  await confirmDialog(page, "Yes, close")
  await getDaySummary(page).waitFor()
}
