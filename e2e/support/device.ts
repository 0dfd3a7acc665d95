import type { Browser, Page } from "@playwright/test"

import type { Backend } from "../../dev/backend/start-backend"
import { LOCAL_STORAGE_KEYS, type Permission } from "../../dev/browser/test-interface"
import { startProxy, type Reachability } from "../../dev/proxy/start-proxy"

const NETWORKS = {
  online: { canReachServer: true, canReachPrinters: true },
  lanOnly: { canReachServer: false, canReachPrinters: true },
  mobileData: { canReachServer: true, canReachPrinters: false },
  offline: { canReachServer: false, canReachPrinters: false },
} satisfies Record<string, Reachability>

export type DeviceOptions = {
  deniedPermissions?: Permission[]
  storedValues?: Record<string, string>
}

export type Device = Awaited<ReturnType<typeof createDevice>>

function announceNetworkChange(page: Page, isOnLocalNetwork: boolean) {
  return page.evaluate(
    ({ key, value }) => {
      localStorage.setItem(key, value)
      window.dispatchEvent(new Event("online"))
    },
    { key: LOCAL_STORAGE_KEYS.isOnLocalNetwork, value: String(isOnLocalNetwork) },
  )
}

/** A browser context with its own storage and its own proxy, which acts as its network. */
export async function createDevice(
  browser: Browser,
  backend: Backend,
  { storedValues, deniedPermissions }: DeviceOptions,
) {
  const appUrl = process.env.E2E_APP_URL
  if (!appUrl) throw new Error("E2E_APP_URL is not set")

  const proxy = await startProxy({ apiUrl: backend.apiUrl, printers: backend.printerPool.printers })
  const localStorage = Object.entries({
    ...storedValues,
    [LOCAL_STORAGE_KEYS.proxyUrl]: proxy.url,
  }).map(([name, value]) => ({ name, value }))
  const context = await browser.newContext({
    baseURL: appUrl,
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
  })
  await context.addInitScript((permissions) => {
    window.deniedPermissions = permissions
  }, deniedPermissions)

  const page = await context.newPage()
  const pageErrors: string[] = []
  page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message))

  return {
    page,
    pageErrors,

    getActivity: () => page.evaluate(() => window.deviceActivity),

    async setNetwork(network: keyof typeof NETWORKS) {
      proxy.setReachability(NETWORKS[network])
      await announceNetworkChange(page, NETWORKS[network].canReachPrinters)
    },

    async stop() {
      await context.close()
      await proxy.stop()
    },
  }
}
