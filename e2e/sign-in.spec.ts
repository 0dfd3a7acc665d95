import { createUniqueEmail } from "../dev/api/accounts"
import { confirmDialog, getTab, openSetting } from "./screens/navigation"
import { enterCode, requestCode, triggerLockout } from "./screens/sign-in"
import { expect, test } from "./support/fixtures"

test("a member signs in with an address typed in capitals and reaches their outlet", async ({
  backend,
  outlet,
  openApp,
}) => {
  const { email } = await outlet.addStaff("kitchen")
  const { page } = await openApp()

  await requestCode(page, ` ${email.toUpperCase()} `)
  await enterCode(page, await backend.mailSink.waitForCode(email))

  await expect(getTab(page, "Kitchen")).toHaveAttribute("aria-selected", "true")
})

test("five wrong codes lock the address and show the time left", async ({ backend, openApp }) => {
  const email = createUniqueEmail("waiter")
  const { page } = await openApp()
  await requestCode(page, email)

  await triggerLockout(page, await backend.mailSink.waitForCode(email))

  await expect(page.getByRole("alert")).toHaveText(/Too many wrong codes\. Try again in 1\d:\d\d/)
})

test("Retry signs in with the same code after the server was unreachable", async ({
  backend,
  openApp,
}) => {
  const email = createUniqueEmail("waiter")
  const { page, setNetwork } = await openApp()
  await requestCode(page, email)
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible()
  await setNetwork("offline")
  await enterCode(page, await backend.mailSink.waitForCode(email))
  await expect(page.getByRole("alert")).toHaveText("Can't reach server")

  await setNetwork("online")
  await page.getByRole("button", { name: "Retry" }).click()

  await expect(page.getByRole("heading", { name: "Welcome to Parchi" })).toBeVisible()
})

test("a device that signed out stays signed out after a restart", async ({ openDevice }) => {
  const { page } = await openDevice("waiter", { path: "/settings" })
  await openSetting(page, "Sign out")
  await confirmDialog(page, "Sign out")
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible()

  await page.goto("/settings")

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible()
})
