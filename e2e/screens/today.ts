import type { Locator, Page } from "@playwright/test"

/** A tile, an amount row or a report's card, named by its label and value: "Sales ₹252". */
export function getFigure(page: Page, name: string): Locator {
  return page.getByRole("group", { name, exact: true })
}

export async function showYesterday(page: Page) {
  await page.getByRole("button", { name: "Choose a date" }).click()
  await page.getByRole("button", { name: "Yesterday" }).click()
}
