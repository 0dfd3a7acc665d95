import type { Role } from "@/lib/records"
import { ActionError, ApiError, NetworkError } from "@/services/api/errors"

import type { Device } from "../device/device"
import type { Environment } from "../environment"
import type { Journal } from "../journal"
import * as billing from "./billing"
import * as kitchen from "./kitchen"
import * as ordering from "./ordering"
import * as recovery from "./recovery"
import * as transfers from "./transfers"
import { NoCandidateError, type User } from "./user"

type WeightedAction = [action: (user: User) => Promise<void>, weight: number]

const SERVICE_ACTIONS: WeightedAction[] = [
  [ordering.takeTableOrder, 28],
  [ordering.takeTakeawayOrder, 4],
  [ordering.sendUnsentLines, 6],
  [ordering.editLine, 5],
  [ordering.removeLine, 2],
  [ordering.cancelLine, 5],
  [ordering.cancelOrder, 3],
  [transfers.moveOrder, 2],
  [transfers.mergeOrders, 2],
  [transfers.moveItems, 3],
  [transfers.splitOrder, 3],
  [billing.generateBill, 13],
  [billing.settleBill, 14],
  [recovery.retryRejection, 14],
  [recovery.sendRejectionAsNewOrder, 10],
  [recovery.discardRejection, 9],
]

const KITCHEN_ACTIONS: WeightedAction[] = [
  [kitchen.advanceKotStatus, 8],
  [kitchen.reprintRecentKot, 1],
  [kitchen.reprintFailedKot, 1],
  [kitchen.markItemSoldOut, 1],
  [kitchen.markItemAvailable, 3],
]

const ACTIONS_BY_ROLE: Record<Role, WeightedAction[]> = {
  waiter: SERVICE_ACTIONS,
  counter: SERVICE_ACTIONS,
  kitchen: KITCHEN_ACTIONS,
  owner: [...SERVICE_ACTIONS, ...KITCHEN_ACTIONS],
}

/** The device's user does one thing: a random action or, after a force-quit, opening the app. */
export async function performAction(environment: Environment, device: Device, journal: Journal) {
  const { random, recorder } = environment
  const { app, name: deviceName } = device
  if (!app) return device.launchApp()
  if (app.isUserBusy) return

  const { services } = app
  const weightedActions = ACTIONS_BY_ROLE[device.role]
  const weights = weightedActions.map(([, weight]) => weight)
  const [action] = random.weighted(weightedActions, weights)
  app.isUserBusy = true
  try {
    await action({ deviceName, services, random, journal, getState: services.outletStore.getState })
    recorder.countEvent(deviceName, "actions", action.name)
  } catch (error) {
    if (error instanceof ApiError || error instanceof ActionError) {
      recorder.countEvent(deviceName, "refusals", error.code)
    } else if (error instanceof NetworkError) {
      recorder.countEvent(deviceName, "refusals", "no answer")
    } else if (!(error instanceof NoCandidateError)) {
      recorder.recordUnexpectedError(deviceName, error)
    }
  } finally {
    app.isUserBusy = false
  }
}
