import type { Locator, Page } from "@playwright/test"

export async function openNeedsAttention(page: Page) {
  await page.getByRole("link", { name: /needs? attention/ }).click()
}

export function getRejectionCard(page: Page, title: string): Locator {
  return page.getByRole("group", { name: title })
}

export async function tapRecoveryAction(page: Page, title: string, label: string) {
  await getRejectionCard(page, title).getByRole("button", { name: label }).click()
}
