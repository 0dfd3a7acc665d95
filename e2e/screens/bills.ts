import type { Locator, Page } from "@playwright/test"

export function getBillRows(page: Page): Locator {
  return page.getByRole("button", { name: /^Bill \d+ / })
}

export async function openPastBill(page: Page, billNumber: number) {
  await page.getByRole("button", { name: new RegExp(`^Bill ${billNumber} `) }).click()
  await page.getByRole("heading", { name: `Bill ${billNumber}` }).waitFor()
}

export async function selectBillFilter(page: Page, label: string) {
  await page.getByRole("radio", { name: label, exact: true }).click()
}
