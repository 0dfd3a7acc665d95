import { selectTables, selectUtcOffsetMinutes } from "@/store/selectors"
import type { Device } from "@test/device"
import { buildTable } from "@test/factories"
import { advanceTime, openRestaurant, reconnect, table } from "@test/restaurant"

const listTableLabels = (device: Device) =>
  selectTables(device.getState()).map(({ label }) => label)

async function missOneWrite() {
  const restaurant = await openRestaurant()
  restaurant.waiter.link.isSocketSilent = true
  restaurant.server.publish(buildTable({ label: "T3" }))
  restaurant.waiter.link.isSocketSilent = false
  return restaurant
}

test("a cursor gap fetches the missed write", async () => {
  const { server, waiter } = await missOneWrite()

  server.publish(buildTable({ label: "T4" }))
  await advanceTime()

  expect(listTableLabels(waiter)).toEqual(["T1", "T2", "T3", "T4"])
})

test("a ping with a later cursor fetches the missed write", async () => {
  const { waiter } = await missOneWrite()

  await advanceTime(10_000)

  expect(listTableLabels(waiter)).toContain("T3")
})

test("every page of missed events is fetched", async () => {
  const { server, waiter } = await openRestaurant()
  const lastCursor = server.database.cursor + 3
  server.handle("GET /sync", ({ query }) => {
    const cursor = Number(query.since) + 1
    return {
      cursor,
      serverTime: new Date().toISOString(),
      events: [],
      hasMore: cursor < lastCursor,
    }
  })

  await reconnect(waiter)

  expect(waiter.getState().cursor).toBe(lastCursor)
})

test("after a restore, the snapshot replaces newer records", async () => {
  const { server, waiter } = await openRestaurant()
  server.publish({ ...table, label: "Patio" })
  await advanceTime()
  server.database.epoch = "restored"
  server.records.tables = { [table.id]: table }

  await reconnect(waiter)

  expect(listTableLabels(waiter)).toEqual(["T1"])
})

test("a change to daylight saving time arrives without an event", async () => {
  const { server, waiter } = await openRestaurant()
  server.records.outlet = { ...server.records.outlet!, utcOffsetMinutes: 390 }

  await reconnect(waiter)

  expect(selectUtcOffsetMinutes(waiter.getState())).toBe(390)
})
