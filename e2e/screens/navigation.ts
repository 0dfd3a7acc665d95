import type { Locator, Page } from "@playwright/test"

type TabTitle = "Today" | "Floor" | "Kitchen" | "Bills" | "Settings"

export function getTab(page: Page, title: TabTitle): Locator {
  return page.getByRole("tab", { name: title })
}

export async function openTab(page: Page, title: TabTitle) {
  await getTab(page, title).click()
}

export async function goBack(page: Page) {
  await page.getByRole("button", { name: "Back", exact: true }).click()
}

export async function openOverflowMenu(page: Page) {
  await page.getByRole("button", { name: "More actions" }).click()
}

export async function selectOverflowAction(page: Page, label: string) {
  await openOverflowMenu(page)
  await page.getByRole("menuitem", { name: label }).click()
}

export async function confirmDialog(page: Page, label: string) {
  await page.getByRole("alertdialog").getByRole("button", { name: label, exact: true }).click()
}

/** Opens the Settings tab and taps the row with this title. */
export async function openSetting(page: Page, title: string) {
  await openTab(page, "Settings")
  await page.getByRole("button").getByText(title, { exact: true }).click()
}
