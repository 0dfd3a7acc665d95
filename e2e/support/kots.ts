import { randomUUID } from "node:crypto"

import type { Kot, KotStatus, Table } from "@/lib/records"

import { type ApiClient, getData } from "../../dev/api/api-client"
import type { LineDefinition } from "../../dev/api/orders"

export async function listKots(api: ApiClient): Promise<Kot[]> {
  return (await getData(api.GET("/kots"))).items
}

export async function setKotStatus(api: ApiClient, kot: Kot, status: KotStatus) {
  await getData(
    api.PATCH("/kots/{kot_id}", { params: { path: { kot_id: kot.id } }, body: { status } }),
  )
}

/** Delivers a KOT that a waiter sent offline `ageMinutes` ago. */
export async function sendAgedKot(
  api: ApiClient,
  table: Table,
  definitions: LineDefinition[],
  ageMinutes: number,
): Promise<Kot> {
  const order = await getData(
    api.POST("/orders", { body: { id: randomUUID(), type: "dineIn", tableId: table.id } }),
  )
  const lines = definitions.map(({ item, qty = 1, note }) => ({
    id: randomUUID(),
    menuItemId: item.id,
    qty,
    note,
  }))
  const sentOfflineAt = new Date(Date.now() - ageMinutes * 60_000).toISOString()
  return getData(
    api.POST("/orders/{order_id}/kots", {
      params: { path: { order_id: order.id } },
      body: { id: randomUUID(), lines, sentOfflineAt },
    }),
  )
}
