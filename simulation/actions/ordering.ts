import { randomUUID } from "node:crypto"

import sumBy from "lodash/sumBy"

import { toMinorUnits } from "@/lib/money"
import type { MenuItem } from "@/lib/records"
import type { OrderTarget } from "@/services/orders/line-actions"
import { selectIsOnline } from "@/store/connection-store"
import { isLineLocked, isLineUnsent } from "@/store/order-lines"
import { selectMenuItems, selectOrderView, selectTableViews } from "@/store/selectors"
import { listSendableLines, type OrderView } from "@/store/views"

import { allocateTag, getTag } from "../journal"
import { KITCHEN_ROUTES } from "../outlet-definition"
import { pickCandidate, pickLine, pickOrder, type User } from "./user"

const NOTES = ["", "no onion", "extra spicy", "serve first"]

function createNote({ random }: User, tag: string): string {
  return `${tag} ${random.pickone(NOTES)}`.trim()
}

function pickQty({ random }: User): number {
  return random.integer({ min: 1, max: 5 })
}

function pickOptions({ random, getState }: User, item: MenuItem) {
  return item.optionGroupIds
    .flatMap((groupId) => getState().optionGroups[groupId] ?? [])
    .flatMap(({ options, minChoices, maxChoices }) =>
      random.pickset(options, random.integer({ min: minChoices, max: maxChoices })),
    )
}

async function addLine(user: User, target: OrderTarget): Promise<void> {
  const { journal, random, services } = user
  const availableItems = selectMenuItems(user.getState()).filter((item) => item.available)
  const item = pickCandidate(user, availableItems)
  const options = pickOptions(user, item)
  const category = user.getState().categories[item.categoryId]
  const routes = KITCHEN_ROUTES.filter((route) => route.categoryName === category?.name)
  const tag = allocateTag(journal)
  journal.dishesByTag[tag] = {
    name: item.name,
    optionNames: options.map((option) => option.name),
    unitPrice: sumBy([item, ...options], ({ price }) => toMinorUnits(price)),
    printerNames: routes.flatMap((route) => route.printerNames),
  }
  await services.orders.addItem(target, {
    menuItemId: item.id,
    optionIds: options.map((option) => option.id),
    qty: pickQty(user),
    note: createNote(user, tag),
    held: random.bool({ likelihood: 10 }),
  })
}

/** Some lines stay unsent, so that other devices can edit, move and send them. */
async function addLines(user: User, target: OrderTarget): Promise<void> {
  const lineCount = user.random.integer({ min: 1, max: 4 })
  for (let index = 0; index < lineCount; index += 1) await addLine(user, target)
  const order = selectOrderView(user.getState(), target.orderId)
  if (order && user.random.bool({ likelihood: 80 })) {
    await sendLines(user, order, { includeHeld: false })
  }
}

export async function sendLines(user: User, order: OrderView, options: { includeHeld: boolean }) {
  const { deviceName, journal, services } = user
  const isOnline = selectIsOnline(services.connectionStore.getState())
  const sends = listSendableLines(order, { isOnline, ...options }).map(({ note, qty }) => ({
    deviceName,
    tag: getTag(note),
    qty,
    note,
    isConfirmed: false,
  }))
  journal.sends.push(...sends)
  await services.orders.sendKot(order.id, options)
  for (const send of sends) send.isConfirmed = true
}

export async function takeTableOrder(user: User): Promise<void> {
  const { table, orders } = pickCandidate(user, selectTableViews(user.getState()))
  await addLines(user, { orderId: orders[0]?.id ?? randomUUID(), tableId: table.id })
}

export async function takeTakeawayOrder(user: User): Promise<void> {
  const orderId = randomUUID()
  await addLines(user, { orderId, tableId: null })
  if (user.random.bool()) await user.services.orders.setCustomerName(orderId, user.random.first())
}

export async function sendUnsentLines(user: User): Promise<void> {
  const { order, line } = pickLine(user, isLineUnsent)
  await sendLines(user, order, { includeHeld: line.held })
}

export async function editLine(user: User): Promise<void> {
  const { order, line } = pickLine(user, isLineUnsent)
  const changes = user.random.pickone([
    { qty: pickQty(user) },
    { note: createNote(user, getTag(line.note)) },
    { held: !line.held },
  ])
  await user.services.orders.updateLine(order.id, line.id, changes)
}

export async function removeLine(user: User): Promise<void> {
  const { order, line } = pickLine(user, isLineUnsent)
  await user.services.orders.removeLine(order.id, line.id)
}

export async function cancelLine(user: User): Promise<void> {
  const { deviceName, journal, random, services } = user
  const { order, line } = pickLine(user, isLineLocked)
  const tag = allocateTag(journal)
  const qty = random.integer({ min: 1, max: line.qty })
  const lineTag = getTag(line.note)
  const cancellation = { deviceName, tag, lineTag, lineId: line.id, qty, isConfirmed: false }
  journal.cancellations.push(cancellation)
  await services.orders.cancelLine(order.id, line.id, { qty, reason: `${tag} guest left` })
  cancellation.isConfirmed = true
}

export async function cancelOrder(user: User): Promise<void> {
  const order = pickOrder(user, ({ lines }) => !lines.some(isLineLocked))
  await user.services.orders.cancelOrder(order.id)
}
