import { CACHE_KEY_PREFIX } from "@/services/sync/record-cache"
import { advanceTime, openRestaurant, reconnect, sendItem, table, tea } from "@test/restaurant"

test("the app takes orders from its cache after starting without a network", async () => {
  const { waiter, printer } = await openRestaurant()
  await waiter.goOffline()

  await waiter.restart()
  await sendItem(waiter, tea)

  expect(printer.tickets).toEqual([expect.stringMatching(/Table T1[^]*1 x Tea/)])
})

test("an event rewrites one shard and the manifest", async () => {
  const { server, waiter } = await openRestaurant()
  waiter.adapters.keyValueStorage.writtenKeys = []

  server.publish({ ...tea, available: false })
  await advanceTime()

  expect(waiter.adapters.keyValueStorage.writtenKeys).toEqual([
    expect.stringContaining("shard:menuItems"),
    expect.stringContaining("manifest"),
  ])
})

test("a deletion survives a restart", async () => {
  const { server, waiter } = await openRestaurant()
  server.publish({ ...table, deleted: true })
  await advanceTime()
  await waiter.goOffline()

  await waiter.restart()

  expect(Object.values(waiter.getState().tables)).toMatchObject([{ label: "T2" }])
})

test.each(["manifest", "shard:menuItems"])(
  "a corrupt %s is reloaded from the server without losing the queue",
  async (keyPart) => {
    const { waiter, listKots } = await openRestaurant()
    await waiter.goOffline()
    await sendItem(waiter, tea)
    const { values } = waiter.adapters.keyValueStorage
    values.set(
      [...values.keys()].find((key) => key.startsWith(CACHE_KEY_PREFIX + keyPart))!,
      "{",
    )

    await waiter.restart()
    await reconnect(waiter)

    expect(Object.keys(waiter.getState().menuItems)).toHaveLength(2)
    expect(listKots()).toHaveLength(1)
  },
)

test("signing out deletes the cache", async () => {
  const { waiter } = await openRestaurant()

  await waiter.services.session.signOut()
  await advanceTime()

  const keys = await waiter.adapters.keyValueStorage.getAllKeys()
  expect(keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX))).toEqual([])
})
