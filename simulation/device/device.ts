import type { Role } from "@/lib/records"
import { createServices, type Services } from "@/services/create-services"
import type { ServiceOptions } from "@/services/options"

import { createApiClient, type ApiClient } from "../../dev/api/api-client"
import type { Environment } from "../environment"
import { createAdapters, type PersistentData } from "./adapters"
import { AppProcess } from "./app-process"
import { createHttpAdapter } from "./http-adapter"
import { Network } from "./network"

/** A night takes about a minute, so retries come sooner. Timeouts keep their production values. */
const SHORTENED_INTERVALS: Partial<ServiceOptions> = {
  minRetryDelayMs: 100,
  maxRetryDelayMs: 1_000,
  evictionIntervalMs: 1_000,
  printScanIntervalMs: 500,
  printRetryIntervalMs: 2_000,
  printerStatusMaxAgeMs: 1_000,
}

/** A phone that runs the app's real services. */
export class Device {
  readonly network = new Network()
  clockErrorMs = 0
  /** Null between a force-quit and the next launch. */
  app: { process: AppProcess; services: Services; isUserBusy: boolean } | null = null

  private readonly data: PersistentData = { token: null, values: new Map() }

  constructor(
    readonly name: string,
    readonly role: Role,
    private readonly environment: Environment,
  ) {}

  async launchApp(): Promise<void> {
    const { recorder } = this.environment
    const process = new AppProcess(this.name, this.network, this.environment)
    const services = createServices(createAdapters(process, this.data), {
      ...SHORTENED_INTERVALS,
      httpAdapter: createHttpAdapter(process),
      now: () => Date.now() + this.clockErrorMs,
      random: () => this.environment.random.floating({ min: 0, max: 1 }),
    })
    services.events.on("storageFailed", (error) => recorder.recordUnexpectedError(this.name, error))
    services.events.on("writeRejected", ({ rejectionCode }) => {
      recorder.countEvent(this.name, "rejections", String(rejectionCode))
    })
    process.on("quit", () => {
      this.app = null
      // The adapters have already stopped, so this only clears the timers and may never settle.
      void services.stop()
    })

    const app = { process, services, isUserBusy: true }
    this.app = app
    recorder.recordTrace(this.name, "launch")
    await services.start()
    app.isUserBusy = false
  }

  quitApp(): void {
    this.app?.process.quit()
  }

  getServices(): Services {
    if (!this.app) throw new Error(`the app is not running on device=${this.name}`)
    return this.app.services
  }

  /** Returns a client with this device's credentials that bypasses the app and its faults. */
  createDirectClient(): ApiClient {
    return createApiClient(this.environment.backend.apiUrl, {
      token: this.data.token ?? undefined,
      outletId: this.getServices().sessionStore.getState().outletId ?? undefined,
    })
  }
}
