import type { Page } from "@playwright/test"

import { fillSheet, saveSheet } from "./editor"

export async function addSeveralTables(page: Page, tableCount: number, section = "") {
  await page.getByRole("button", { name: "Add several" }).click()
  await fillSheet(page, { "How many": String(tableCount), Section: section })
  await saveSheet(page, `Add ${tableCount} tables`)
}
