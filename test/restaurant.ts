/** The scenario that the service tests share. They run on fake timers with production timings. */

import { randomUUID } from "node:crypto"

import type { MenuItem, Order, Role, Table } from "@/lib/records"
import type { ServiceEvents } from "@/services/events"
import type { LineChanges } from "@/services/orders/draft-lines"
import { selectOrderView } from "@/store/selectors"
import { startDevice, type Device, type DeviceConfig } from "@test/device"
import { createEventServer } from "@test/event-server"
import { buildCategory, buildMenuItem, buildPrinter, buildTable } from "@test/factories"
import { createFakePrinterTransport } from "@test/fakes/printer-transport"

export const mains = buildCategory({ name: "Mains" })
export const drinks = buildCategory({ name: "Drinks" })
export const dosa = buildMenuItem({ categoryId: mains.id })
export const tea = buildMenuItem({ categoryId: drinks.id, name: "Tea", price: "40.00" })
export const table = buildTable({ label: "T1" })
export const otherTable = buildTable({ label: "T2" })
export const kitchenPrinter = buildPrinter()

export const SEND_KOT_ROUTE = "POST /orders/{order_id}/kots"
export const SAVE_LINE_ROUTE = "PUT /orders/{order_id}/lines/{line_id}"

// `expect.not.stringMatching` would also match a missing ticket.
export const UNMARKED_TICKET = expect.stringMatching(/^(?!.*(POSSIBLE DUPLICATE|REPRINT))/s)
export const MARKED_TICKET = expect.stringContaining("POSSIBLE DUPLICATE")

beforeEach(() => void jest.useFakeTimers({ now: Date.parse("2027-01-08T14:00:00Z") }))

/** Runs every request, message and timer that is due within `durationMs`. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs)
}

export async function openRestaurant(waiterConfig: DeviceConfig = {}) {
  const records = [mains, drinks, dosa, tea, table, otherTable, kitchenPrinter]
  const server = createEventServer({ records })
  const printerTransport = createFakePrinterTransport()

  const addDevice = (role: Role, config: DeviceConfig = {}) =>
    startDevice(server, { role, ...config, adapters: { printerTransport, ...config.adapters } })

  const waiter = await addDevice("waiter", waiterConfig)
  await advanceTime()

  return {
    server,
    addDevice,
    waiter,
    getPrinter: printerTransport.getPrinter,
    printer: printerTransport.getPrinter(kitchenPrinter),
    listKots: () => Object.values(server.records.kots),
    listOrders: () => Object.values(server.records.orders),

    /** Changes the order as the counter would. */
    setOrderStatus(orderId: string, status: Exclude<Order["status"], "open">): void {
      const closedAt = status === "billed" ? null : new Date().toISOString()
      server.publish({ ...server.records.orders[orderId]!, status, closedAt })
    },
  }
}

type OrderChoice = LineChanges & { orderId?: string; at?: Table | null }

/** Adds an item to a new order at T1, unless `choice` says otherwise, and lets the device sync. */
export async function addItem(device: Device, item: MenuItem, choice: OrderChoice = {}) {
  const { orderId = randomUUID(), at = table, ...changes } = choice
  const lineId = await device.services.orders.addItem(
    { orderId, tableId: at?.id ?? null },
    { menuItemId: item.id, ...changes },
  )
  await advanceTime()
  return { orderId, lineId }
}

export async function sendKot(device: Device, orderId: string): Promise<string> {
  const [kotId = ""] = await device.services.orders.sendKot(orderId)
  await advanceTime()
  return kotId
}

export async function sendItem(device: Device, item: MenuItem, choice: OrderChoice = {}) {
  const ids = await addItem(device, item, choice)
  return { ...ids, kotId: await sendKot(device, ids.orderId) }
}

export async function reconnect(device: Device): Promise<void> {
  await device.goOnline()
  await advanceTime()
}

export async function switchToMobileData(device: Device): Promise<void> {
  device.adapters.networkMonitor.setNetworkState({ isOnLocalNetwork: false })
  await advanceTime()
}

export function listQueuedWrites(device: Device) {
  return device.getState().pendingWrites.map((entry) => entry.write)
}

export function getOrderView(device: Device, orderId: string) {
  return selectOrderView(device.getState(), orderId)
}

export function spyOnEvent(device: Device, eventName: keyof ServiceEvents): jest.Mock {
  const listener = jest.fn()
  device.services.events.on(eventName, listener)
  return listener
}
