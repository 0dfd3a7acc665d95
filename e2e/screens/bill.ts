import type { Locator, Page } from "@playwright/test"

type ModeLabel = "UPI" | "Card" | "Cash"

export function getGenerateButton(page: Page): Locator {
  return page.getByRole("button", { name: /generate bill$/i })
}

export function getSettleButton(page: Page): Locator {
  return page.getByRole("button", { name: /^(Send KOT and settle|Settle) / })
}

/** Also sends the order's unsent lines. */
export async function generateBillOnScreen(page: Page) {
  await getGenerateButton(page).click()
  await page.getByRole("heading", { name: /^Bill \d+$/ }).waitFor()
}

export async function submitDiscount(page: Page, unit: "Percent" | "Amount", value: string) {
  await page.getByRole("button", { name: /^(Discount|Edit discount)$/ }).click()
  await page.getByRole("radio", { name: unit }).click()
  await page.getByLabel(`${unit} off`).fill(value)
  await page.getByRole("button", { name: "Apply discount" }).click()
}

export async function saveCustomer(page: Page, name: string, gstin: string) {
  await page.getByRole("button", { name: "Customer" }).click()
  await page.getByLabel("Name", { exact: true }).fill(name)
  await page.getByLabel("GSTIN (optional)").fill(gstin)
  await page.getByRole("button", { name: "Save", exact: true }).click()
}

/** Without `amount`, the payment keeps the suggested amount. */
export async function addPayment(page: Page, mode: ModeLabel, amount?: string) {
  await page.getByRole("button", { name: mode, exact: true }).click()
  if (amount !== undefined) await page.getByLabel(`${mode} amount`).last().fill(amount)
}

export async function settleBillOnScreen(page: Page) {
  await getSettleButton(page).click()
  await page.waitForURL((url) => !url.pathname.endsWith("/bill"))
}

export async function submitVoidReason(page: Page, reason: string) {
  await page.getByLabel("Reason").fill(reason)
  await page.getByRole("button", { name: /^(Void|Write off) bill$/ }).click()
  await page.getByRole("dialog").waitFor({ state: "detached" })
}
