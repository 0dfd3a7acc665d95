import type { Page } from "@playwright/test"

export async function showYesterday(page: Page) {
  await page.getByRole("button", { name: "Choose a date" }).click()
  await page.getByRole("button", { name: "Yesterday" }).click()
}
