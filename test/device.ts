/** A complete device: the real services on fake adapters, connected to the event server. */

import type { Member } from "@/lib/records"
import { waitForState } from "@/services/abortable"
import { createServices, type Services } from "@/services/create-services"
import type { ServiceOptions } from "@/services/options"
import { SIGN_IN_CODE, type EventServer } from "@test/event-server"
import { createNetworkLink } from "@test/event-server/network-link"
import { buildMember } from "@test/factories"
import { createFakeAdapters, type FakeAdapters } from "@test/fakes/adapters"

export { SIGN_IN_CODE }

const CONNECTION_TIMEOUT_MS = 30_000

export type DeviceConfig = { adapters?: Partial<FakeAdapters>; options?: Partial<ServiceOptions> }

export type Device = Awaited<ReturnType<typeof startDevice>>

const runningServices: Services[] = []

afterEach(() => Promise.all(runningServices.splice(0).map((services) => services.stop())))

/** Starts a device on which nobody has signed in. */
export async function createDevice(server: EventServer, config: DeviceConfig = {}) {
  const link = createNetworkLink(server)
  const { socketFactory, httpAdapter } = link
  const adapters = { ...createFakeAdapters(), ...config.adapters, socketFactory }

  async function startServices(): Promise<Services> {
    const services = createServices(adapters, { httpAdapter, ...config.options })
    runningServices.push(services)
    await services.start()
    return services
  }

  const device = {
    adapters,
    link,
    services: await startServices(),

    getState: () => device.services.outletStore.getState(),

    async waitForStatus(status: "online" | "offline"): Promise<void> {
      const hasStatus = await waitForState(
        device.services.connectionStore,
        (state) => state.status === status,
        { timeoutMs: CONNECTION_TIMEOUT_MS, signal: new AbortController().signal },
      )
      if (!hasStatus) throw new Error(`the device did not reach status=${status}`)
    },

    /** The server becomes unreachable. The printers stay reachable. */
    async goOffline(): Promise<void> {
      link.isConnected = false
      link.closeSockets()
      await device.waitForStatus("offline")
    },

    async goOnline(): Promise<void> {
      link.isConnected = true
      adapters.appLifecycle.enterForeground()
      await device.waitForStatus("online")
    },

    /** Replaces `services` with an instance that knows only what is in storage. */
    async restart(): Promise<void> {
      await device.services.stop()
      device.services = await startServices()
    },
  }
  return device
}

/** Adds a member to the outlet, and starts a device on which they are signed in and online. */
export async function startDevice(
  server: EventServer,
  { adapters, options, ...memberFields }: DeviceConfig & Partial<Member> = {},
) {
  const email = `staff${server.sessions.size + 1}@example.com`
  const member = server.publish(buildMember({ email, ...memberFields }))
  const device = await createDevice(server, { adapters, options })
  await device.services.session.verifyCode(member.email, SIGN_IN_CODE)
  await device.waitForStatus("online")
  return Object.assign(device, { member })
}
