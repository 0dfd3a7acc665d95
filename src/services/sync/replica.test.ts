import type { SyncRecord } from "@/store/server-records"
import type { Device } from "@test/device"
import type { EventServer } from "@test/event-server"
import { buildBill, buildKot, buildOrder, getTimestamp } from "@test/factories"
import { advanceTime, openRestaurant, reconnect, spyOnEvent, table } from "@test/restaurant"

/** Delivers `record` as the response to a write, without an event. */
async function deliverResponse(server: EventServer, device: Device, record: SyncRecord) {
  server.handle("DELETE /tables/{table_id}", () => record)
  void device.services.directWrites.delete("/tables/{table_id}", { path: { table_id: record.id } })
  await advanceTime()
}

describe("a late response", () => {
  test("does not replace a newer record", async () => {
    const { server, waiter } = await openRestaurant()
    server.publish({ ...table, label: "Patio" })

    await deliverResponse(server, waiter, table)

    expect(waiter.getState().tables[table.id]?.label).toBe("Patio")
  })

  test("does not restore a deleted record", async () => {
    const { server, waiter } = await openRestaurant()
    server.publish({ ...table, deleted: true })

    await deliverResponse(server, waiter, table)

    expect(waiter.getState().tables[table.id]).toBeUndefined()
  })

  test("does not restore a record whose deletion is ahead of the cursor", async () => {
    const { server, waiter } = await openRestaurant()
    await deliverResponse(server, waiter, { ...table, version: 100, deleted: true })

    await deliverResponse(server, waiter, { ...table, version: 99 })

    expect(waiter.getState().tables[table.id]).toBeUndefined()
  })

  test("does not restore an evicted order", async () => {
    const { server, waiter, setOrderStatus } = await openRestaurant()
    const openOrder = server.publish(buildOrder())
    setOrderStatus(openOrder.id, "settled")
    await advanceTime(6 * 60_000)

    await deliverResponse(server, waiter, openOrder)

    expect(waiter.getState().orders).toEqual({})
  })
})

describe("eviction", () => {
  test("removes KOTs and bills at liveUntil", async () => {
    const { server, waiter } = await openRestaurant()
    const liveUntil = getTimestamp(60_000)
    server.publish(buildKot({ liveUntil }), buildBill({ liveUntil }))

    await advanceTime(65_000)

    expect([waiter.getState().kots, waiter.getState().bills]).toEqual([{}, {}])
  })

  test("keeps an unpaid bill", async () => {
    const { server, waiter } = await openRestaurant()
    const bill = server.publish(buildBill({ liveUntil: null }))

    await advanceTime(65_000)

    expect(waiter.getState().bills[bill.id]).toEqual(bill)
  })

  test("keeps a live KOT when the device's clock jumps ahead", async () => {
    let clockErrorMs = 0
    const { server, waiter } = await openRestaurant({
      options: { now: () => Date.now() + clockErrorMs },
    })
    const kot = server.publish(buildKot())

    clockErrorMs = 24 * 3_600_000
    await advanceTime(60_000)

    expect(waiter.getState().kots[kot.id]).toEqual(kot)
  })
})

describe("kotsReceived", () => {
  test("is emitted once for a KOT, however often it changes", async () => {
    const { server, waiter } = await openRestaurant()
    const onKotsReceived = spyOnEvent(waiter, "kotsReceived")

    server.publish(server.publish(buildKot()))
    await advanceTime()

    expect(onKotsReceived).toHaveBeenCalledTimes(1)
  })

  test.each(["events", "a snapshot"])(
    "has the KOTs that a reconnect brings as %s",
    async (form) => {
      const { server, waiter } = await openRestaurant()
      const onKotsReceived = spyOnEvent(waiter, "kotsReceived")
      await waiter.goOffline()
      const kots = [server.publish(buildKot()), server.publish(buildKot())]
      if (form === "a snapshot") server.database.epoch = "restored"

      await reconnect(waiter)

      expect(onKotsReceived.mock.calls).toEqual([[kots]])
    },
  )
})

describe("kotReady", () => {
  test("is emitted once when a KOT becomes ready", async () => {
    const { server, waiter } = await openRestaurant()
    const onKotReady = spyOnEvent(waiter, "kotReady")
    const kot = server.publish(buildKot())

    server.publish(server.publish({ ...kot, status: "ready", readyAt: getTimestamp() }))
    await advanceTime()

    expect(onKotReady).toHaveBeenCalledTimes(1)
  })

  test("is not emitted for an acknowledged cancel KOT", async () => {
    const { server, waiter } = await openRestaurant()
    const onKotReady = spyOnEvent(waiter, "kotReady")

    server.publish(buildKot({ kind: "cancel", status: "ready", readyAt: getTimestamp() }))
    await advanceTime()

    expect(onKotReady).not.toHaveBeenCalled()
  })
})
