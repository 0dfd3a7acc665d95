import { createUniqueEmail } from "../../dev/api/accounts"
import { goBack, openSetting } from "../screens/navigation"
import { requestToJoin, setUpOutlet } from "../screens/outlets"
import { signInWithEmail } from "../screens/sign-in"
import { approveMember, getMemberRow } from "../screens/staff"
import { expect, test } from "../support/fixtures"

test("Acceptance check 1: a new user creates an outlet, sees the empty menu and is its owner", async ({
  backend,
  openApp,
}) => {
  const { page } = await openApp()

  await signInWithEmail(page, backend, createUniqueEmail("owner"))
  await setUpOutlet(page, { name: "Chai Corner", displayName: "Meera" })

  await expect(page.getByRole("heading", { name: "Add your first item" })).toBeVisible()
  await goBack(page)
  await expect(getMemberRow(page, "Meera")).toContainText("Owner")
})

test("Acceptance check 3: a second phone joins by code, is approved as a waiter and sees the tables", async ({
  backend,
  outlet,
  openApp,
  openDevice,
}) => {
  const owner = await openDevice("owner")
  const { page } = await openApp()
  await signInWithEmail(page, backend, createUniqueEmail("waiter"))
  await requestToJoin(page, { code: outlet.joinCode.toLowerCase(), displayName: "Ravi" })
  await expect(page.getByRole("heading", { name: "Waiting for approval" })).toBeVisible()

  await openSetting(owner.page, "Staff")
  await approveMember(owner.page, "Ravi", "waiter")

  await expect(page.getByRole("heading", { name: "Floor" })).toBeVisible()
  await expect(page.getByText(/^T\d$/)).toHaveText(["T1", "T2", "T3", "T4"])
})
