/** Sets up one night's outlet, printers and signed-in devices. */

import pWaitFor from "p-wait-for"

import { selectIsOnline } from "@/store/connection-store"

import { createUniqueEmail } from "../dev/api/accounts"
import { getData, type ApiClient } from "../dev/api/api-client"
import { createMenu } from "../dev/api/menu"
import { registerPrinter } from "../dev/api/printers"
import type { Backend } from "../dev/backend/start-backend"
import type { SimulatedPrinter } from "../dev/printer-simulator/simulated-printer"
import { Device } from "./device/device"
import type { Environment } from "./environment"
import {
  COUNTER_PRINTER_NAME,
  KITCHEN_ROUTES,
  MENU,
  STAFF_ROLES,
  TABLE_COUNT,
  TAX_PERCENT,
} from "./outlet-definition"

const SETUP_TIMEOUT_MS = 120_000

export type Restaurant = { owner: Device; devices: Device[]; printers: SimulatedPrinter[] }

export async function createRestaurant(environment: Environment): Promise<Restaurant> {
  const { backend } = environment
  const owner = new Device("owner", "owner", environment)
  const staff = STAFF_ROLES.map((role, index) => new Device(`${role}-${index}`, role, environment))
  const devices = [owner, ...staff]
  await Promise.all(devices.map((device) => signInDevice(backend, device)))

  const outletFields = { name: "Spice Route", taxRate: String(TAX_PERCENT) }
  await owner.getServices().session.createOutlet(outletFields)
  const api = owner.createDirectClient()
  const printers = await createPrintersAndCategories(backend, api)
  await createMenu(api, MENU)
  for (let number = 1; number <= TABLE_COUNT; number += 1) {
    await api.POST("/tables", { body: { label: `T${number}`, seats: 4 } })
  }

  await waitUntilOpen([owner])
  await enrollStaff(owner, staff)
  await waitUntilOpen(devices)
  return { owner, devices, printers }
}

export function isOutletOpen(device: Device): boolean {
  const { connectionStore, outletStore } = device.getServices()
  return outletStore.getState().isLoaded && selectIsOnline(connectionStore.getState())
}

async function waitUntilOpen(devices: Device[]): Promise<void> {
  await pWaitFor(() => devices.every(isOutletOpen), {
    timeout: { milliseconds: SETUP_TIMEOUT_MS, message: "devices did not open the outlet" },
  })
}

async function signInDevice({ mailSink }: Backend, device: Device): Promise<void> {
  await device.launchApp()
  const { session } = device.getServices()
  const email = createUniqueEmail(device.name)
  await session.requestCode(email)
  await session.verifyCode(email, await mailSink.waitForCode(email))
}

async function enrollStaff(owner: Device, staff: Device[]): Promise<void> {
  const code = owner.getServices().outletStore.getState().outlet?.joinCode ?? ""
  for (const device of staff) {
    await device.getServices().session.joinOutlet({ code, displayName: device.name })
  }

  const api = owner.createDirectClient()
  const { items: members } = await getData(api.GET("/members"))
  for (const member of members) {
    const device = staff.find(({ name }) => name === member.displayName)
    if (!device) continue
    await api.PATCH("/members/{member_id}", {
      params: { path: { member_id: member.id } },
      body: { status: "active", role: device.role },
    })
  }
}

async function createPrintersAndCategories({ printerPool }: Backend, api: ApiClient) {
  const counterPrinter = await printerPool.startPrinter({ name: COUNTER_PRINTER_NAME })
  await registerPrinter(api, counterPrinter, { role: "counter" })
  const printers = [counterPrinter]

  for (const { categoryName: name, hasStation, printerNames } of KITCHEN_ROUTES) {
    const station = hasStation ? await getData(api.POST("/stations", { body: { name } })) : null
    await api.POST("/categories", { body: { name, stationId: station?.id } })
    for (const printerName of printerNames) {
      const printer = await printerPool.startPrinter({ name: printerName })
      await registerPrinter(api, printer, { role: "kitchen", stationId: station?.id })
      printers.push(printer)
    }
  }
  return printers
}
