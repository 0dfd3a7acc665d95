import noop from "lodash/noop"

import { createApiError } from "@test/event-server"
import { advanceTime, openRestaurant, table } from "@test/restaurant"

const ROUTE = "PATCH /tables/{table_id}"

async function openTableEditor() {
  const { server, addDevice } = await openRestaurant()
  const owner = await addDevice("owner")
  server.handle(ROUTE, ({ body }) => server.publish({ ...table, ...body }))
  return {
    owner,
    renameTable: (label: string) =>
      owner.services.directWrites.patch("/tables/{table_id}", {
        path: { table_id: table.id },
        body: { label },
      }),
    getLabel: () => owner.getState().tables[table.id]?.label,
    countKeys: () =>
      new Set(server.listRequests(ROUTE).map((request) => request.idempotencyKey)).size,
  }
}

test("the response is applied without waiting for its event", async () => {
  const { owner, renameTable, getLabel } = await openTableEditor()
  owner.link.isSocketSilent = true

  void renameTable("Patio")
  await advanceTime()

  expect(getLabel()).toBe("Patio")
})

test("a retry after an unknown outcome keeps its Idempotency-Key", async () => {
  const { owner, renameTable, countKeys } = await openTableEditor()
  owner.link.failNextRequests(ROUTE, "loseResponse")
  await renameTable("Patio").catch(noop)

  await renameTable("Patio")

  expect(countKeys()).toBe(1)
})

test("repeating a successful write is a new write", async () => {
  const { renameTable, countKeys } = await openTableEditor()

  await renameTable("Patio")
  await renameTable("Patio")

  expect(countKeys()).toBe(2)
})

test("an unresolved write takes effect again after a different one", async () => {
  const { owner, renameTable, getLabel } = await openTableEditor()
  owner.link.failNextRequests(ROUTE, "loseResponse")
  await renameTable("Patio").catch(noop)
  await renameTable("Garden")

  await renameTable("Patio")

  expect(getLabel()).toBe("Patio")
})

test("a refusal reaches the caller", async () => {
  const { owner, renameTable } = await openTableEditor()
  owner.link.failNextRequests(ROUTE, createApiError(422, "duplicate_name"))

  await expect(renameTable("T2")).rejects.toMatchObject({ code: "duplicate_name" })
})
