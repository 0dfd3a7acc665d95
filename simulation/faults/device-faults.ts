import { setTimeout as sleep } from "node:timers/promises"

import type { Device } from "../device/device"
import { NETWORK_MODES, type NetworkMode } from "../device/network"
import type { Checkpoint } from "../environment"
import type { Fault, FaultContext } from "./fault"

const MAX_CLOCK_ERROR_MS = 48 * 3_600_000
/** The server's print lease lasts 30 s of real time. */
const LEASE_EXPIRY_OUTAGE_MS = 33_000

function listConnectedDevices({ devices }: FaultContext): Device[] {
  return devices.filter(({ app, network }) => app && network.state === NETWORK_MODES.online)
}

function createDeviceFault(
  name: string,
  applyFault: (device: Device, context: FaultContext) => unknown,
): Fault {
  return async (context) => {
    const [device] = context.random.shuffle(listConnectedDevices(context))
    if (!device) return
    context.recorder.countEvent(device.name, "faults", name)
    await applyFault(device, context)
  }
}

export const dropSocket = createDeviceFault("dropped socket", ({ network }) =>
  network.emit("socketsDropped"),
)

export const silenceSocket = createDeviceFault("half-open socket", ({ network }) =>
  network.emit("socketsSilenced"),
)

export const quitApp = createDeviceFault("force-quit at a random time", (device) =>
  device.quitApp(),
)

export const changeClock = createDeviceFault("wrong clock", (device, { random }) => {
  const maxErrorMs = random.pickone([4_000, 60_000, MAX_CLOCK_ERROR_MS])
  device.clockErrorMs = random.integer({ min: -maxErrorMs, max: maxErrorMs })
})

export function createOutage(mode: NetworkMode): Fault {
  return createDeviceFault(mode, async ({ network }, { random, waitForSteps }) => {
    network.setMode(mode)
    await waitForSteps(random.integer({ min: 20, max: 150 }))
    network.setMode("online")
  })
}

/** The app counts the fault when it reaches `checkpoint`. */
export function createScheduledQuit(checkpoint: Checkpoint): Fault {
  return async ({ quitCountdowns, random }) => {
    quitCountdowns.set(checkpoint, random.integer({ min: 0, max: 20 }))
  }
}

/** True while the device prints a claimed job, whose result it can report only afterwards. */
function isPrintingClaimedJob(device: Device): boolean {
  const { pendingWrites } = device.getServices().outletStore.getState()
  return pendingWrites.some(
    ({ write, transmission }) =>
      write.kind === "reportPrint" && !transmission && write.results[0]?.attemptId,
  )
}

export async function expireLease(context: FaultContext): Promise<void> {
  while (await context.waitForSteps(1)) {
    const device = listConnectedDevices(context).find(isPrintingClaimedJob)
    if (!device) continue
    context.recorder.countEvent(device.name, "faults", "outage that outlasts a print lease")
    device.network.setMode("Wi-Fi without internet")
    await sleep(LEASE_EXPIRY_OUTAGE_MS)
    return device.network.setMode("online")
  }
}
