import type { Locator, Page } from "@playwright/test"

export async function searchMenu(page: Page, query: string) {
  await page.getByRole("searchbox", { name: "Search menu" }).fill(query)
}

export function getAddButton(page: Page, itemName: string): Locator {
  return page.getByRole("button", { name: `Add ${itemName}`, exact: true })
}

export async function increaseQuantity(scope: Page | Locator, name: string, tapCount = 1) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    await scope.getByRole("button", { name: `Increase ${name}`, exact: true }).click()
  }
}

/** The item must be visible in the list, and not yet among this device's unsent lines. */
export async function addItem(page: Page, itemName: string, qty = 1) {
  await getAddButton(page, itemName).click()
  await increaseQuantity(page, itemName, qty - 1)
}

/** Opens the sheet with the item's options, note and hold switch. */
export async function openCustomization(page: Page, itemName: string): Promise<Locator> {
  await page.getByRole("button").getByText(itemName, { exact: true }).click()
  return page.getByRole("dialog", { name: itemName })
}

export async function saveCustomization(sheet: Locator) {
  await sheet.getByRole("button", { name: /^(Add · |Save)/ }).click()
}

export async function addNote(page: Page, itemName: string, note: string) {
  const sheet = await openCustomization(page, itemName)
  await sheet.getByLabel("Note for the kitchen").fill(note)
  await saveCustomization(sheet)
}

export function getSendButton(page: Page): Locator {
  return page.getByRole("button", { name: /^Send KOT/ })
}

export async function sendKotOnScreen(page: Page) {
  await getSendButton(page).click()
}

/** Reads like "2 items sent · KOT 1". Tapping it switches between the menu and the lines. */
export function getOrderSummary(page: Page): Locator {
  return page.getByRole("button", { name: /items? (not )?sent/ })
}

export async function toggleOrderLines(page: Page) {
  await getOrderSummary(page).click()
}

export function getLineSection(page: Page, title: string): Locator {
  return page.getByRole("group", { name: title })
}

/** The order's lines must be showing. */
export async function cancelSentLine(page: Page, itemName: string, reason: string) {
  await page.getByRole("button", { name: `Cancel line ${itemName}` }).click()
  await page.getByLabel("Reason").fill(reason)
  await page.getByRole("button", { name: "Cancel line", exact: true }).click()
}

export async function chooseTable(page: Page, label: string) {
  await page
    .getByRole("dialog")
    .getByRole("button", { name: `${label},` })
    .click()
}

export async function openBill(page: Page) {
  await page.getByRole("button", { name: "Bill", exact: true }).click()
}
