import type { Locator, Page } from "@playwright/test"

/** Its accessible name reads like "T1, Occupied, ₹240, 5 min". */
export function getTableTile(page: Page, label: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${label}, .+,`) })
}

export async function openTable(page: Page, label: string) {
  await getTableTile(page, label).click()
}
