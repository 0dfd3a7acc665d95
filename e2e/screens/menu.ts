import type { Page } from "@playwright/test"

import { fillSheet, saveSheet } from "./editor"

export async function addMenuItem(page: Page, item: { name: string; price: string }) {
  await page.getByRole("button", { name: "Add item" }).click()
  await fillSheet(page, { Name: item.name, Price: item.price })
  await saveSheet(page)
}

export async function addStation(page: Page, name: string) {
  await page.getByRole("button", { name: "Add station" }).click()
  await fillSheet(page, { Name: name })
  await saveSheet(page)
}

export async function chooseMenuFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent("filechooser")
  await page.getByRole("button", { name: "Choose file" }).click()
  const file = { name: "menu.csv", mimeType: "text/csv", buffer: Buffer.from(content) }
  await (await fileChooser).setFiles(file)
}

export async function confirmImport(page: Page) {
  await page.getByRole("button", { name: "Import", exact: true }).click()
  await page.getByRole("heading", { name: "Menu", exact: true }).waitFor()
}
