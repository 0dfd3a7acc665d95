import type { Locator, Page } from "@playwright/test"

import type { Role } from "@/lib/records"
import { ROLE_NAMES } from "@/lib/roles"

import { confirmDialog } from "./navigation"

export function getMemberRow(page: Page, displayName: string): Locator {
  return page.getByRole("button", { name: displayName })
}

async function chooseRole(page: Page, displayName: string, role: Role) {
  await getMemberRow(page, displayName).click()
  await page.getByRole("radio", { name: ROLE_NAMES[role] }).click()
}

export async function approveMember(page: Page, displayName: string, role: Role) {
  await chooseRole(page, displayName, role)
  await page.getByRole("button", { name: `Approve as ${role}` }).click()
}

export async function changeRole(page: Page, displayName: string, role: Role) {
  await chooseRole(page, displayName, role)
  await page.getByRole("button", { name: "Change role" }).click()
}

export async function rejectMember(page: Page, displayName: string) {
  await getMemberRow(page, displayName).click()
  await page.getByRole("button", { name: "Reject request" }).click()
  await confirmDialog(page, "Reject")
}

export async function removeMember(page: Page, displayName: string) {
  await getMemberRow(page, displayName).click()
  await page.getByRole("button", { name: "Remove from outlet" }).click()
  await confirmDialog(page, "Remove")
}
