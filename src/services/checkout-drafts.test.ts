import {
  EMPTY_CHECKOUT_DRAFT,
  loadCheckoutDraft,
  saveCheckoutDraft,
} from "@/services/checkout-drafts"
import { startDevice } from "@test/device"
import { createEventServer } from "@test/event-server"
import { buildOrder } from "@test/factories"
import { createFakeKeyValueStorage } from "@test/fakes/key-value-storage"
import type { Order } from "@/lib/records"

const draft = { ...EMPTY_CHECKOUT_DRAFT, shareCount: 3 }
const order = buildOrder()
const otherOrder = buildOrder()

async function createState(orders: Order[]) {
  const device = await startDevice(createEventServer({ records: orders }))
  return device.getState()
}

async function createStorageWithDraft() {
  const storage = createFakeKeyValueStorage()
  await saveCheckoutDraft(storage, await createState([order]), order.id, draft)
  return storage
}

test("keeps a draft when another order's draft is saved", async () => {
  const storage = await createStorageWithDraft()
  const state = await createState([order, otherOrder])

  await saveCheckoutDraft(storage, state, otherOrder.id, EMPTY_CHECKOUT_DRAFT)

  expect(await loadCheckoutDraft(storage, state, order.id)).toEqual(draft)
})

test("deletes the draft of a settled order on the next save", async () => {
  const storage = await createStorageWithDraft()
  const state = await createState([{ ...order, status: "settled" }, otherOrder])

  await saveCheckoutDraft(storage, state, otherOrder.id, draft)

  expect(await loadCheckoutDraft(storage, state, order.id)).toEqual(EMPTY_CHECKOUT_DRAFT)
})

test("gives a merged order's draft to the order that it joined", async () => {
  const storage = await createStorageWithDraft()
  const state = await createState([{ ...otherOrder, aliasIds: [order.id] }])

  expect(await loadCheckoutDraft(storage, state, otherOrder.id)).toEqual(draft)
})
