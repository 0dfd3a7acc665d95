import { QUEUE_KEY_PREFIX } from "@/services/write-queue/queue-storage"
import {
  addItem,
  dosa,
  getOrderView,
  listQueuedWrites,
  openRestaurant,
  sendItem,
  spyOnEvent,
  tea,
} from "@test/restaurant"

test("a queued KOT survives a force-quit", async () => {
  const { waiter } = await openRestaurant()
  await waiter.goOffline()
  const { orderId } = await sendItem(waiter, tea)

  await waiter.restart()

  expect(getOrderView(waiter, orderId)?.lines).toMatchObject([{ name: "Tea", state: "queued" }])
})

test("a tap writes one value, however long the queue is", async () => {
  const { waiter } = await openRestaurant()
  await waiter.goOffline()
  const { orderId } = await sendItem(waiter, tea)
  waiter.adapters.keyValueStorage.writtenKeys = []

  await addItem(waiter, dosa, { orderId })

  expect(waiter.adapters.keyValueStorage.writtenKeys).toHaveLength(1)
})

test("full storage deletes the cache to store the queue", async () => {
  const { waiter } = await openRestaurant()
  const storage = waiter.adapters.keyValueStorage
  await waiter.goOffline()
  storage.maxLength = storage.getLength()

  await addItem(waiter, tea)
  await waiter.restart()

  expect(listQueuedWrites(waiter)).toHaveLength(2)
})

test("a failed storage write emits storageFailed", async () => {
  const { waiter } = await openRestaurant()
  const onStorageFailed = spyOnEvent(waiter, "storageFailed")
  await waiter.goOffline()
  waiter.adapters.keyValueStorage.maxLength = 0

  await addItem(waiter, tea)

  expect(onStorageFailed).toHaveBeenCalledTimes(1)
})

test("a write that could not be stored still reaches the server", async () => {
  const { waiter, listKots } = await openRestaurant()
  waiter.adapters.keyValueStorage.maxLength = 0

  await sendItem(waiter, tea)

  expect(listKots()).toHaveLength(1)
})

test("a write that could not be stored is stored with the next one", async () => {
  const { waiter } = await openRestaurant()
  await waiter.goOffline()
  waiter.adapters.keyValueStorage.maxLength = 0
  const { orderId } = await addItem(waiter, tea)

  waiter.adapters.keyValueStorage.maxLength = Infinity
  await addItem(waiter, dosa, { orderId })
  await waiter.restart()

  expect(listQueuedWrites(waiter)).toHaveLength(3)
})

test.each([
  ["corrupt", "{"],
  ["newer", JSON.stringify({ formatVersion: 2, value: {} })],
])("a %s entry is skipped and stays in storage", async (_name, text) => {
  const { waiter } = await openRestaurant()
  const { values } = waiter.adapters.keyValueStorage
  await waiter.goOffline()
  await addItem(waiter, tea)
  const key = [...values.keys()].findLast((other) => other.startsWith(QUEUE_KEY_PREFIX))!
  values.set(key, text)

  await waiter.restart()

  expect(listQueuedWrites(waiter)).toMatchObject([{ kind: "createOrder" }])
  expect(values.get(key)).toBe(text)
})
