/** Quits the app before and after each storage write of a scenario, then lets it recover. */

import noop from "lodash/noop"

import { getPrintState } from "@/store/print-state"
import { listWriteLines } from "@/store/writes"
import {
  addItem,
  advanceTime,
  dosa,
  openRestaurant,
  SEND_KOT_ROUTE,
  sendItem,
  tea,
} from "@test/restaurant"

type Scenario = (restaurant: Awaited<ReturnType<typeof openRestaurant>>) => Promise<unknown>

const RECOVERY_DURATION_MS = 65_000

/** Each scenario sends one tea. */
const SCENARIOS: Record<string, Scenario> = {
  "an online send": ({ waiter }) => sendItem(waiter, tea),

  "an offline send and its sync": async ({ waiter }) => {
    await waiter.goOffline()
    await sendItem(waiter, tea)
    waiter.link.isConnected = true
  },

  "a lost request": ({ waiter }) => {
    waiter.link.failNextRequests(SEND_KOT_ROUTE, "loseRequest")
    return sendItem(waiter, tea)
  },

  "a lost response on a half-open socket": ({ waiter }) => {
    waiter.link.isSocketSilent = true
    waiter.link.failNextRequests(SEND_KOT_ROUTE, "loseResponse")
    return sendItem(waiter, tea)
  },

  "a refusal that divides the KOT": async ({ server, waiter }) => {
    const { orderId } = await addItem(waiter, tea)
    server.publish({ ...tea, available: false })
    await sendItem(waiter, dosa, { orderId })
  },
}

/** Resolves to undefined if the scenario ends before the boundary at `quitIndex`. */
async function runWithForceQuit(scenario: Scenario, quitIndex: number) {
  const restaurant = await openRestaurant()
  const { waiter, printer, addDevice, listKots } = restaurant
  const counter = await addDevice("counter")
  await advanceTime()
  const storage = waiter.adapters.keyValueStorage
  let boundaryIndex = 0
  let valuesAtQuit: [string, string][] | undefined
  storage.onWriteBoundary = () => {
    if (boundaryIndex++ !== quitIndex) return
    valuesAtQuit = [...storage.values]
    void waiter.services.stop()
  }

  // Once the app has quit, the scenario's remaining actions are refused.
  await scenario(restaurant).catch(noop)
  await advanceTime(5_000)
  storage.onWriteBoundary = noop
  if (!valuesAtQuit) return undefined

  storage.values.clear()
  await storage.multiSet(valuesAtQuit)
  Object.assign(waiter.link, { isConnected: true, isSocketSilent: false })
  await waiter.restart()
  await advanceTime(RECOVERY_DURATION_MS)
  await Promise.all([waiter.services.stop(), counter.services.stop()])

  const hasTea = (lines: { name: string }[]) => lines.some((line) => line.name === tea.name)
  const kots = listKots().filter((kot) => hasTea(kot.lines))
  const tickets = printer.tickets.filter((ticket) => ticket.includes(tea.name))
  return {
    quitIndex,
    wasSent: tickets.length > 0 || valuesAtQuit.some(([, value]) => value.includes("sendKot")),
    kotCount: kots.length,
    isRejected: waiter.getState().rejectedWrites.some(({ write }) => hasTea(listWriteLines(write))),
    ticketCount: tickets.length,
    unmarkedTicketCount: tickets.filter((ticket) => !ticket.includes("POSSIBLE DUPLICATE")).length,
    isFailureShown: kots.some((kot) => getPrintState(kot, Date.now()) === "failed"),
  }
}

describe.each(Object.entries(SCENARIOS))("a force-quit at any step of %s", (_name, scenario) => {
  const outcomes: NonNullable<Awaited<ReturnType<typeof runWithForceQuit>>>[] = []

  beforeAll(async () => {
    jest.useFakeTimers()
    for (let quitIndex = 0; ; quitIndex++) {
      const outcome = await runWithForceQuit(scenario, quitIndex)
      if (!outcome) break
      outcomes.push(outcome)
    }
  })

  test("leaves a sent line in one KOT or in the rejected writes", () => {
    const sentOutcomes = outcomes.filter((outcome) => outcome.wasSent)

    expect(sentOutcomes).not.toEqual([])
    expect(
      sentOutcomes.filter(({ kotCount, isRejected }) => kotCount !== (isRejected ? 0 : 1)),
    ).toEqual([])
  })

  test("prints at most one unmarked ticket", () => {
    expect(outcomes.filter((outcome) => outcome.unmarkedTicketCount > 1)).toEqual([])
  })

  test("prints each KOT or shows that it failed", () => {
    const unprinted = outcomes.filter(
      ({ kotCount, ticketCount }) => kotCount > 0 && ticketCount === 0,
    )

    expect(unprinted.filter((outcome) => !outcome.isFailureShown)).toEqual([])
  })
})
