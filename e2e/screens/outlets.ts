import type { Page } from "@playwright/test"

export async function setUpOutlet(page: Page, outlet: { name: string; displayName: string }) {
  await page.getByRole("button", { name: "Create an outlet" }).click()
  await page.getByLabel("Your name").fill(outlet.displayName)
  await page.getByLabel("Outlet name").fill(outlet.name)
  await page.getByRole("button", { name: "Create outlet" }).click()
}

export async function requestToJoin(page: Page, request: { code: string; displayName: string }) {
  await page.getByRole("button", { name: "Join an outlet" }).click()
  await page.getByLabel("Join code").fill(request.code)
  await page.getByLabel("Your name").fill(request.displayName)
  await page.getByRole("button", { name: "Ask to join" }).click()
}
