import remove from "lodash/remove"

import { CHECKPOINTS, type Environment } from "../environment"
import type { Restaurant } from "../restaurant"
import * as deviceFaults from "./device-faults"
import type { Fault } from "./fault"
import { PRINTER_FAULTS } from "./printer-faults"
import { dropDatabaseConnections, killApiWorker } from "./server-faults"

const STEPS_PER_FAULT = 15

const DEVICE_FAULTS = [
  deviceFaults.dropSocket,
  deviceFaults.silenceSocket,
  deviceFaults.changeClock,
  deviceFaults.quitApp,
  deviceFaults.createOutage("Wi-Fi without internet"),
  deviceFaults.createOutage("mobile data"),
  deviceFaults.createOutage("no network"),
  ...CHECKPOINTS.map(deviceFaults.createScheduledQuit),
]

const ROUND_FAULTS = [
  ...DEVICE_FAULTS,
  ...DEVICE_FAULTS,
  ...PRINTER_FAULTS,
  killApiWorker,
  dropDatabaseConnections,
]

/** Injects shuffled rounds of faults, so that every night has every kind. */
export function createFaultSchedule(environment: Environment, restaurant: Restaurant) {
  const { random, recorder } = environment
  // It takes the longest, so it starts first.
  const upcomingFaults: Fault[] = [deviceFaults.expireLease]
  const startedFaults: Promise<void>[] = []
  const timers: { endStep: number; resolve(hasElapsed: boolean): void }[] = []
  let currentStep = 0
  let isStopped = false

  async function waitForSteps(stepCount: number): Promise<boolean> {
    if (isStopped) return false
    return new Promise((resolve) => timers.push({ endStep: currentStep + stepCount, resolve }))
  }

  function startNextFault(): void {
    if (upcomingFaults.length === 0) upcomingFaults.push(...random.shuffle(ROUND_FAULTS))
    for (const injectFault of upcomingFaults.splice(0, 1)) {
      const fault = injectFault({ ...environment, ...restaurant, waitForSteps })
      startedFaults.push(fault.catch((error) => recorder.recordUnexpectedError("faults", error)))
    }
  }

  environment.areRequestFaultsEnabled = true
  return {
    isFirstRoundComplete: () => startedFaults.length > ROUND_FAULTS.length,

    advanceStep(): void {
      currentStep += 1
      for (const timer of remove(timers, ({ endStep }) => endStep <= currentStep)) {
        timer.resolve(true)
      }
      if (currentStep % STEPS_PER_FAULT === 0) startNextFault()
    },

    /** Resolves when every fault has ended. */
    async stopFaults(): Promise<void> {
      isStopped = true
      environment.areRequestFaultsEnabled = false
      environment.quitCountdowns.clear()
      for (const timer of timers) timer.resolve(false)
      await Promise.all([...startedFaults, ...environment.detachedRequests])
    },
  }
}
