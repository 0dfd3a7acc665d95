import { expect, type Locator, type Page } from "@playwright/test"

import type { Device } from "../support/device"
import { getTableTile, openTable } from "./floor"
import { goBack } from "./navigation"
import { addItem, sendKotOnScreen } from "./order"

export function getOfflineBanner(page: Page): Locator {
  return page.getByRole("status").filter({ hasText: "Offline." })
}

/** Waits for Floor to load, then cuts the device off from the server. */
export async function disconnectOnFloor(
  { page, setNetwork }: Device,
  network: "lanOnly" | "offline" = "lanOnly",
) {
  await expect(getTableTile(page, "T1")).toBeVisible()
  await setNetwork(network)
  await expect(getOfflineBanner(page)).toBeVisible()
}

/** Starts and ends on Floor. */
export async function sendFromTable(page: Page, tableLabel: string, ...itemNames: string[]) {
  await openTable(page, tableLabel)
  for (const itemName of itemNames) await addItem(page, itemName)
  await sendKotOnScreen(page)
  await goBack(page)
}
