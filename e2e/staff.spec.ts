import type { Page } from "@playwright/test"

import { createUniqueEmail } from "../dev/api/accounts"
import { confirmDialog, getTab } from "./screens/navigation"
import { requestToJoin } from "./screens/outlets"
import { signInWithEmail } from "./screens/sign-in"
import { changeRole, getMemberRow, rejectMember, removeMember } from "./screens/staff"
import { expect, test } from "./support/fixtures"

const STAFF_SCREEN = { path: "/settings/staff" }

test("a replaced join code is refused beside its field", async ({
  backend,
  outlet,
  openApp,
  openDevice,
}) => {
  const owner = await openDevice("owner", STAFF_SCREEN)
  await owner.page.getByRole("button", { name: "New code" }).click()
  await confirmDialog(owner.page, "Replace")
  await expect(owner.page.getByText(outlet.joinCode)).toBeHidden()
  const { page } = await openApp()
  await signInWithEmail(page, backend, createUniqueEmail("waiter"))

  await requestToJoin(page, { code: outlet.joinCode, displayName: "Ravi" })

  await expect(page.getByRole("alert")).toContainText("No outlet has this code")
  await expect(page.getByLabel("Join code")).toHaveValue(outlet.joinCode)
})

test.describe("a pending request", () => {
  let ownerPage: Page
  let page: Page

  test.beforeEach(async ({ backend, outlet, openApp, openDevice }) => {
    ownerPage = (await openDevice("owner", STAFF_SCREEN)).page
    page = (await openApp()).page
    await signInWithEmail(page, backend, createUniqueEmail("waiter"))
    await requestToJoin(page, { code: outlet.joinCode, displayName: "Ravi" })
    await expect(page.getByRole("heading", { name: "Waiting for approval" })).toBeVisible()
    await expect(getMemberRow(ownerPage, "Ravi")).toBeVisible()
  })

  test("closes the waiting screen when it is rejected", async () => {
    await rejectMember(ownerPage, "Ravi")

    await expect(page.getByText("You don't have access to that outlet")).toBeVisible()
  })

  test("leaves the owner's list when it is withdrawn", async () => {
    await page.getByRole("button", { name: "Withdraw request" }).click()

    await expect(getMemberRow(ownerPage, "Ravi")).toBeHidden()
  })
})

test("a role change replaces the member's tabs", async ({ openDevice }) => {
  const { page } = await openDevice("waiter")
  await expect(getTab(page, "Floor")).toBeVisible()
  const owner = await openDevice("owner", STAFF_SCREEN)

  await changeRole(owner.page, "Ravi", "kitchen")

  await expect(page.getByRole("tab")).toHaveText([/Kitchen/, /Settings/])
})

test("a removed member's device leaves the outlet", async ({ openDevice }) => {
  const { page } = await openDevice("waiter")
  await expect(getTab(page, "Floor")).toBeVisible()
  const owner = await openDevice("owner", STAFF_SCREEN)

  await removeMember(owner.page, "Ravi")

  await expect(page.getByText("You don't have access to that outlet")).toBeVisible()
})

test("the last owner cannot take another role", async ({ openDevice }) => {
  const { page } = await openDevice("owner", STAFF_SCREEN)

  await changeRole(page, "Meera", "waiter")

  await expect(page.getByRole("alert")).toContainText("An outlet needs an owner")
})

test("one of two owners can remove themselves", async ({ outlet, openDevice }) => {
  await outlet.addStaff("owner", "Anita")
  const { page } = await openDevice("owner", STAFF_SCREEN)

  await removeMember(page, "Meera")

  await expect(page.getByRole("heading", { name: "Welcome to Parchi" })).toBeVisible()
})
