/** One night in a new outlet: service under faults, recovery without them, then the checks. */

import { setTimeout as sleep } from "node:timers/promises"

import noop from "lodash/noop"
import size from "lodash/size"
import sumBy from "lodash/sumBy"
import pWaitFor from "p-wait-for"

import type { PrintJob } from "@/lib/records"

import { getData } from "../dev/api/api-client"
import { performAction } from "./actions/perform-action"
import { collectEvidence } from "./collect-evidence"
import type { Device } from "./device/device"
import type { Environment } from "./environment"
import { createFaultSchedule } from "./faults/fault-schedule"
import type { Evidence } from "./invariants/evidence"
import { createJournal, type Journal } from "./journal"
import { createRestaurant, isOutletOpen, type Restaurant } from "./restaurant"
import { serverLock } from "./server-lock"

const MIN_KOT_COUNT = 125
const MIN_STEP_INTERVAL_MS = 5
const STEP_DELAY_PER_QUEUED_WRITE_MS = 3
const MAX_STEP_INTERVAL_MS = 250
const RECOVERY_TIMEOUT_MS = 150_000

export async function runNight(environment: Environment): Promise<Evidence> {
  const journal = createJournal()
  const restaurant = await serverLock.runExclusive(() => createRestaurant(environment))
  try {
    await runService(environment, restaurant, journal)
    await waitForRecovery(restaurant)
    return await serverLock.runExclusive(() =>
      collectEvidence(restaurant, journal, environment.recorder),
    )
  } finally {
    for (const device of restaurant.devices) device.quitApp()
    for (const printer of restaurant.printers) {
      for (const { printedAt, lines } of printer.tickets) {
        environment.recorder.recordTrace(printer.name, `ticket: ${lines.join(" | ")}`, printedAt)
      }
      printer.clearTickets()
    }
  }
}

async function runService(
  environment: Environment,
  restaurant: Restaurant,
  journal: Journal,
): Promise<void> {
  const { devices } = restaurant
  const faultSchedule = createFaultSchedule(environment, restaurant)
  const activityWeights = devices.map(({ role }) => (role === "kitchen" ? 1 : 4))
  const hasEnoughKots = ({ app }: Device) =>
    size(app?.services.outletStore.getState().kots) >= MIN_KOT_COUNT

  while (!faultSchedule.isFirstRoundComplete() || !devices.some(hasEnoughKots)) {
    faultSchedule.advanceStep()
    // Actions overlap, and one that a force-quit interrupts never settles.
    void performAction(environment, environment.random.weighted(devices, activityWeights), journal)
    await sleep(getStepIntervalMs(devices))
  }
  environment.recorder.recordTrace("night", "service ended")
  await faultSchedule.stopFaults()
}

/** Users slow down while connected devices have a backlog, so they cannot outrun the server. */
function getStepIntervalMs(devices: Device[]): number {
  const queuedWriteCount = sumBy(
    devices.filter((device) => device.app && isOutletOpen(device)),
    (device) => device.getServices().outletStore.getState().pendingWrites.length,
  )
  const intervalMs = MIN_STEP_INTERVAL_MS + queuedWriteCount * STEP_DELAY_PER_QUEUED_WRITE_MS
  return Math.min(intervalMs, MAX_STEP_INTERVAL_MS)
}

/** Users only reopen the app. Rejections and failed tickets stay as the service left them. */
async function waitForRecovery(restaurant: Restaurant): Promise<void> {
  for (const device of restaurant.devices) if (!device.app) await device.launchApp()
  await pWaitFor(() => serverLock.runExclusive(() => isRestaurantIdle(restaurant)), {
    interval: 500,
    // The invariants then report whatever is stuck.
    timeout: { milliseconds: RECOVERY_TIMEOUT_MS, fallback: noop },
  })
}

async function isRestaurantIdle({ owner, devices }: Restaurant): Promise<boolean> {
  const query = { since: owner.getServices().outletStore.getState().cursor }
  if (!devices.every((device) => isDeviceIdle(device, query.since))) return false
  const { cursor } = await getData(owner.createDirectClient().GET("/sync", { params: { query } }))
  return devices.every((device) => isDeviceIdle(device, cursor))
}

function isDeviceIdle(device: Device, expectedCursor: number): boolean {
  const { cursor, pendingWrites, kots, bills } = device.getServices().outletStore.getState()
  const documents = [...Object.values(kots), ...Object.values(bills)]
  return (
    isOutletOpen(device) &&
    !device.app?.isUserBusy &&
    cursor === expectedCursor &&
    pendingWrites.length === 0 &&
    documents.every((document) => document.printJobs.every(isJobFinished))
  )
}

function isJobFinished({ status, retryUntil }: PrintJob): boolean {
  return status !== "pending" && retryUntil === null
}
