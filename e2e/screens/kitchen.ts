import type { Locator, Page } from "@playwright/test"

type CardActionLabel = "Preparing" | "Ready" | "Undo" | "Got it" | "Reprint"

export function getKotCard(page: Page, kotNumber: number): Locator {
  return page.getByRole("group", { name: `KOT ${kotNumber},` })
}

export function listKotCards(page: Page): Locator {
  return page.getByRole("group", { name: /^KOT/ })
}

export async function tapCardAction(page: Page, kotNumber: number, label: CardActionLabel) {
  await getKotCard(page, kotNumber).getByRole("button", { name: label }).click()
}

export async function markKotReady(page: Page, kotNumber: number) {
  await tapCardAction(page, kotNumber, "Preparing")
  await tapCardAction(page, kotNumber, "Ready")
}

export async function selectBoardView(page: Page, label: "To cook" | "By dish" | "Ready") {
  await page.getByRole("radio", { name: label }).click()
}

export async function selectBoardStation(page: Page, name: string) {
  await page.getByRole("button", { name: "Choose station" }).click()
  await page.getByRole("dialog").getByRole("radio", { name }).click()
}
