import type { Page } from "@playwright/test"

export async function selectReport(page: Page, label: string) {
  await page.getByRole("radiogroup", { name: "Report" }).getByText(label, { exact: true }).click()
}

export async function selectRangePreset(page: Page, label: string) {
  await page.getByRole("button", { name: "Choose dates" }).click()
  await page.getByRole("dialog").getByRole("button", { name: label, exact: true }).click()
}

export async function shareReport(page: Page) {
  await page.getByRole("button", { name: "Share CSV" }).click()
}
