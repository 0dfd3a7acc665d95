import { test as baseTest, expect, type TestInfo } from "@playwright/test"

import type { Role } from "@/lib/records"

import { signIn, type Staff } from "../../dev/api/accounts"
import { startBackend, type Backend } from "../../dev/backend/start-backend"
import { createDevice, type Device, type DeviceOptions } from "./device"
import { createTestOutlet, type OutletPreset, type TestOutlet, type TestPrinters } from "./outlet"
import { createStoredSession } from "./stored-session"

const BACKEND_START_TIMEOUT_MS = 240_000
const APP_START_TIMEOUT_MS = 60_000

type SignedInDeviceOptions = DeviceOptions & {
  /** The route to open from the role's home screen. */
  path?: string
}

type TestFixtures = {
  outletPreset: OutletPreset
  printers: TestPrinters
  outlet: TestOutlet
  /** Opens the app as a fresh installation, or with `storedValues` in its storage. */
  openApp(options?: DeviceOptions): Promise<Device>
  /** Opens the app signed in as the outlet's owner, a new member with a role, or given staff. */
  openDevice(
    user: Role | Staff,
    options?: SignedInDeviceOptions,
  ): Promise<Device & { staff: Staff }>
}

type WorkerFixtures = { backend: Backend }

async function saveFailureScreenshots(devices: Device[], testInfo: TestInfo) {
  const captures = devices.map(async ({ page }, index) => {
    const path = testInfo.outputPath(`device-${index + 1}.png`)
    await page.screenshot({ path })
    testInfo.attachments.push({ name: `device ${index + 1}`, path, contentType: "image/png" })
  })
  // A closed or unresponsive page cannot be captured, which must not prevent the teardown.
  await Promise.allSettled(captures)
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  backend: [
    async ({}, provide) => {
      const backend = await startBackend()
      await provide(backend)
      await backend.stop()
    },
    { scope: "worker", timeout: BACKEND_START_TIMEOUT_MS },
  ],

  outletPreset: ["small", { option: true }],

  async printers({ backend: { printerPool } }, provide) {
    await provide({
      kitchen: await printerPool.startPrinter({ name: "Kitchen printer" }),
      counter: await printerPool.startPrinter({ name: "Counter printer" }),
    })
    await printerPool.stop()
  },

  async outlet({ backend, outletPreset, printers }, provide) {
    await provide(await createTestOutlet(backend, outletPreset, printers))
  },

  async openApp({ backend, browser }, provide, testInfo) {
    const devices: Device[] = []
    await provide(async (options = {}) => {
      const device = await createDevice(browser, backend, options)
      devices.push(device)
      await device.page.goto("/")
      return device
    })

    if (testInfo.status !== testInfo.expectedStatus) await saveFailureScreenshots(devices, testInfo)
    await Promise.all(devices.map((device) => device.stop()))
    const pageErrors = devices.flatMap((device) => device.pageErrors)
    expect(pageErrors, "uncaught page errors").toEqual([])
  },

  async openDevice({ backend, outlet, openApp }, provide) {
    async function signInAs(role: Role): Promise<Staff> {
      if (role !== "owner") return outlet.addStaff(role)
      return { ...outlet.owner, session: await signIn(backend, outlet.owner.email) }
    }

    await provide(async (user, { path, ...options } = {}) => {
      const staff = typeof user === "string" ? await signInAs(user) : user
      const storedValues = await createStoredSession(staff, outlet.id)
      const device = await openApp({ ...options, storedValues })
      await device.page.getByRole("tablist").first().waitFor({ timeout: APP_START_TIMEOUT_MS })
      if (path) await device.page.evaluate((route) => window.openRoute(route), path)
      return { ...device, staff }
    })
  },
})

export { expect }
