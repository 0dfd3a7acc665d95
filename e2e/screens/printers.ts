import type { Locator, Page } from "@playwright/test"

import type { SimulatedPrinter } from "../../dev/printer-simulator/simulated-printer"
import { fillSheet, saveSheet } from "./editor"

export const PRINTERS_PATH = "/settings/printers"

export function getPrinterCard(page: Page, name: string): Locator {
  return page.getByRole("group", { name, exact: true })
}

export async function addPrinterByAddress(
  page: Page,
  { name, host, port }: SimulatedPrinter,
  role: "Kitchen" | "Counter",
) {
  await page.getByRole("button", { name: "Add by IP address" }).click()
  await fillSheet(page, { Name: name, "IP address": host, Port: String(port) })
  await page.getByRole("radiogroup", { name: "Role" }).getByRole("radio", { name: role }).click()
  await saveSheet(page)
}

export async function editPrinter(page: Page, name: string) {
  await getPrinterCard(page, name).getByRole("button", { name: "Edit" }).click()
}

export async function sendTestPrint(page: Page, name: string) {
  await getPrinterCard(page, name).getByRole("button", { name: "Test print" }).click()
}
