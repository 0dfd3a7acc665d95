import { createOutlet, createUniqueEmail, signIn } from "../../dev/api/accounts"
import { createApiClient } from "../../dev/api/api-client"
import { goBack, openSetting } from "../screens/navigation"
import { requestToJoin } from "../screens/outlets"
import { enterCode, requestCode, signInWithEmail, triggerLockout } from "../screens/sign-in"
import { getMemberRow } from "../screens/staff"
import { captureScreen } from "../support/capture-screen"
import { expect, test } from "../support/fixtures"

const LONG_OUTLET_NAME = "Sri Venkateshwara Pure Vegetarian Family Restaurant and Banquet Hall"
const LONG_DISPLAY_NAME = "Lakshminarayanan Iyengar"

test("sign-in", async ({ backend, openApp }) => {
  const email = createUniqueEmail("ravi")
  const { page, setNetwork } = await openApp()
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible()
  await captureScreen(page, "sign-in", { dark: true })

  await setNetwork("offline")
  await requestCode(page, email)
  await expect(page.getByRole("alert")).toBeVisible()
  await captureScreen(page, "sign-in-offline")

  await setNetwork("online")
  await page.getByRole("button", { name: "Retry" }).click()
  await enterCode(page, "4821")
  await captureScreen(page, "sign-in-code")

  await triggerLockout(page, await backend.mailSink.waitForCode(email))
  await expect(page.getByText("Too many wrong codes")).toBeVisible()
  await captureScreen(page, "sign-in-locked")
})

test("creating and joining an outlet", async ({ backend, outlet, openApp }) => {
  const { page } = await openApp()
  await signInWithEmail(page, backend, createUniqueEmail("ravi"))
  await expect(page.getByRole("heading", { name: "Welcome to Parchi" })).toBeVisible()
  await captureScreen(page, "outlets-empty")

  await page.getByRole("button", { name: "Create an outlet" }).click()
  await page.getByLabel("Outlet name").fill("Chai Corner")
  await captureScreen(page, "outlet-setup")

  await page.goto("/outlets")
  await requestToJoin(page, { code: "100000", displayName: "Ravi" })
  await expect(page.getByRole("alert")).toBeVisible()
  await captureScreen(page, "outlet-join-error")

  await page.getByLabel("Join code").fill(outlet.joinCode)
  await page.getByRole("button", { name: "Ask to join" }).click()
  await expect(page.getByRole("heading", { name: "Waiting for approval" })).toBeVisible()
  await captureScreen(page, "outlet-waiting")
})

test("choosing an outlet", async ({ backend, outlet, openDevice }) => {
  await createOutlet(backend, outlet.owner.session, { name: LONG_OUTLET_NAME, taxRate: "5" })
  const { page, setNetwork } = await openDevice("owner", { path: "/settings" })
  await openSetting(page, "Switch outlet")
  await expect(page.getByText(LONG_OUTLET_NAME)).toBeVisible()
  await captureScreen(page, "outlets")

  await setNetwork("offline")
  await page.getByText(LONG_OUTLET_NAME).click()
  await expect(page.getByRole("heading", { name: "Can't reach server" })).toBeVisible()
  await captureScreen(page, "outlet-loading-offline")
})

test("settings", async ({ openDevice }) => {
  const { page } = await openDevice("owner", { path: "/settings" })
  await expect(page.getByText("6 items")).toBeVisible()
  await captureScreen(page, "settings", { dark: true })

  await openSetting(page, "Outlet")
  await captureScreen(page, "settings-outlet")
  await goBack(page)

  await openSetting(page, "Invoice")
  await page.getByLabel("GSTIN").fill("27AAPFU0939F1ZO")
  await page.getByRole("switch", { name: "Prices include tax" }).click()
  await page.getByRole("button", { name: "Save" }).click()
  await expect(page.getByRole("alert")).toBeVisible()
  await captureScreen(page, "settings-invoice-error", { dark: true })

  await goBack(page)
  await expect(page.getByRole("alertdialog")).toBeVisible()
  await captureScreen(page, "settings-discard-changes")
})

test("a waiter's settings, offline", async ({ openDevice }) => {
  const { page, setNetwork } = await openDevice("waiter", { path: "/settings" })
  await expect(getMemberRow(page, "Ravi")).toBeVisible()
  await setNetwork("offline")
  await expect(page.getByRole("status")).toBeVisible()
  await captureScreen(page, "settings-waiter-offline")

  await getMemberRow(page, "Ravi").click()
  await captureScreen(page, "settings-name-offline")
})

test("staff", async ({ backend, outlet, openDevice }) => {
  await outlet.addStaff("waiter")
  await outlet.addStaff("kitchen")
  const { token } = await signIn(backend, createUniqueEmail("lakshminarayanan"))
  await createApiClient(backend.apiUrl, { token }).POST("/outlets/join", {
    body: { code: outlet.joinCode, displayName: LONG_DISPLAY_NAME },
  })
  const { page } = await openDevice("owner", { path: "/settings/staff" })
  await expect(getMemberRow(page, LONG_DISPLAY_NAME)).toBeVisible()
  await captureScreen(page, "staff")

  await getMemberRow(page, LONG_DISPLAY_NAME).click()
  await captureScreen(page, "staff-approve", { dark: true })
})
