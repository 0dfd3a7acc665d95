import type { Locator, Page } from "@playwright/test"

import { confirmDialog } from "./navigation"

/** A list row, whose accessible name starts with its title. */
export function getEditorRow(page: Page, title: string): Locator {
  return page.getByRole("button").filter({ has: page.getByText(title, { exact: true }) })
}

export async function fillSheet(page: Page, valuesByLabel: Record<string, string>) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole("dialog").getByRole("textbox", { name, exact: true }).fill(value)
  }
}

export async function saveSheet(page: Page, buttonLabel = "Save") {
  await page.getByRole("dialog").getByRole("button", { name: buttonLabel, exact: true }).click()
  await page.getByRole("dialog").waitFor({ state: "detached" })
}

export async function deleteRecord(page: Page, title: string) {
  await getEditorRow(page, title).click()
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Delete / })
    .click()
  await confirmDialog(page, "Delete")
}
