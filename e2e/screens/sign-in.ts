import { expect, type Page } from "@playwright/test"

import type { Backend } from "../../dev/backend/start-backend"

export async function requestCode(page: Page, email: string) {
  await page.getByRole("textbox", { name: "Email" }).fill(email)
  await page.getByRole("button", { name: "Send code" }).click()
}

/** The screen submits the code as soon as it has six digits. */
export async function enterCode(page: Page, code: string) {
  await page.getByRole("textbox", { name: "Code" }).fill(code)
}

export async function signInWithEmail(page: Page, { mailSink }: Backend, email: string) {
  await requestCode(page, email)
  await enterCode(page, await mailSink.waitForCode(email))
}

/** Enters five wrong codes, and then `correctCode`. */
export async function triggerLockout(page: Page, correctCode: string) {
  const candidates = ["111111", "222222", "333333", "444444", "555555", "666666"]
  for (const wrongCode of candidates.filter((code) => code !== correctCode).slice(0, 5)) {
    await enterCode(page, wrongCode)
    await expect(page.getByRole("alert")).toHaveText("That code is wrong or has expired.")
  }
  await enterCode(page, correctCode)
}
