import uniq from "lodash/uniq"
import uniqBy from "lodash/uniqBy"

import type { Order, Schemas } from "@/lib/records"

import { getData } from "../dev/api/api-client"
import type { Device } from "./device/device"
import type { DeviceEvidence, Evidence } from "./invariants/evidence"
import type { Journal } from "./journal"
import { readTicket } from "./paper"
import type { Recorder } from "./recorder"
import type { Restaurant } from "./restaurant"

type Snapshot = Schemas["SnapshotResponse"]

async function fetchSnapshot(device: Device): Promise<Snapshot> {
  const response = await getData(device.createDirectClient().GET("/sync"))
  if ("events" in response) throw new Error("GET /sync without a cursor returned events")
  return response
}

async function fetchOrders(owner: Device, snapshot: Snapshot): Promise<Order[]> {
  const api = owner.createDirectClient()
  const orders = [...snapshot.orders]
  for (const id of uniq([...snapshot.kots, ...snapshot.bills].map(({ orderId }) => orderId))) {
    orders.push(
      await getData(api.GET("/orders/{order_id}", { params: { path: { order_id: id } } })),
    )
  }
  // A merged order's id resolves to the order that it joined.
  return uniqBy(orders, (order) => order.id)
}

/** A night is shorter than the life of a settled bill, so the snapshot has every KOT and bill. */
export async function collectEvidence(
  restaurant: Restaurant,
  journal: Journal,
  { writeResponses }: Recorder,
): Promise<Evidence> {
  const snapshot = await fetchSnapshot(restaurant.owner)
  const devices: DeviceEvidence[] = []
  for (const device of restaurant.devices) {
    const state = device.getServices().outletStore.getState()
    devices.push({ name: device.name, state, snapshot: await fetchSnapshot(device) })
  }
  return {
    journal,
    writeResponses,
    serverTime: Date.parse(snapshot.serverTime),
    printers: snapshot.printers,
    orders: await fetchOrders(restaurant.owner, snapshot),
    kots: snapshot.kots,
    bills: snapshot.bills,
    devices,
    tickets: restaurant.printers.flatMap(({ name, tickets }) =>
      tickets.map((ticket) => readTicket(name, ticket)),
    ),
  }
}
