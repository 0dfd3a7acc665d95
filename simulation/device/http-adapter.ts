import { setTimeout as sleep } from "node:timers/promises"

import { AxiosError, getAdapter, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios"
import noop from "lodash/noop"

import type { AppProcess } from "./app-process"

const FAULT_PERCENT = 7
/** Bills, payments and transfers are a small share of the requests, so more of them get a fault. */
const RARE_REQUEST_FAULT_PERCENT = 50
const RARE_REQUEST_PATTERN = /\/(bill|payments|move|move-lines|split)$/
const MAX_DELAY_MS = 500
const MAX_LATE_DELIVERY_DELAY_MS = 5_000

const sendOverHttp = getAdapter("http")

/** Sends the app's requests to the real server, and applies a fault to some of them. */
export function createHttpAdapter(app: AppProcess): AxiosAdapter {
  const { deviceName, environment, network } = app
  const { random, recorder } = environment

  const sleepRandomly = (maxDelayMs: number) => sleep(random.integer({ min: 0, max: maxDelayMs }))

  async function deliverRequest(request: InternalAxiosRequestConfig) {
    const key = request.headers.get("Idempotency-Key")
    const summary = `${request.method} ${request.url} key=${key} body=${request.data}`
    recorder.recordTrace(deviceName, `request: ${summary}`)
    const startTime = performance.now()
    const response = await sendOverHttp({ ...request, proxy: false, maxRedirects: 0 })
    const { status, data } = response
    recorder.recordTrace(deviceName, `status=${status} ${status < 400 ? "" : data} for ${summary}`)
    if (status === 500) recorder.recordUnexpectedError(deviceName, `status=500 for ${summary}`)
    if (typeof key === "string") {
      const endTime = performance.now()
      recorder.writeResponses.push({ idempotencyKey: key, startTime, endTime, status, body: data })
    }
    return response
  }

  function deliverCopy(request: InternalAxiosRequestConfig, maxDelayMs: number): void {
    const copy = { ...request, signal: undefined }
    const delivery = sleepRandomly(maxDelayMs).then(() => deliverRequest(copy))
    environment.detachedRequests.push(delivery.catch(noop))
  }

  async function failWithTimeout(): Promise<never> {
    await sleepRandomly(MAX_DELAY_MS)
    throw new AxiosError("injected timeout", AxiosError.ETIMEDOUT)
  }

  const faults: Record<string, AxiosAdapter> = {
    "lost request": failWithTimeout,
    "lost response": (request) => deliverRequest(request).then(failWithTimeout),
    "delayed request": (request) => sleepRandomly(MAX_DELAY_MS).then(() => deliverRequest(request)),
    "delayed response": (request) =>
      deliverRequest(request).finally(() => sleepRandomly(MAX_DELAY_MS)),
    "request delivered after its timeout"(request) {
      deliverCopy(request, MAX_LATE_DELIVERY_DELAY_MS)
      return failWithTimeout()
    },
    "concurrent duplicate"(request) {
      deliverCopy(request, 0)
      return deliverRequest(request)
    },
    "late duplicate"(request) {
      deliverCopy(request, MAX_LATE_DELIVERY_DELAY_MS)
      return deliverRequest(request)
    },
  }

  function chooseDelivery({ url = "" }: InternalAxiosRequestConfig): AxiosAdapter {
    const likelihood = RARE_REQUEST_PATTERN.test(url) ? RARE_REQUEST_FAULT_PERCENT : FAULT_PERCENT
    const isFaulty = environment.areRequestFaultsEnabled && random.bool({ likelihood })
    if (!isFaulty) return deliverRequest
    const [name, deliverWithFault] = random.pickone(Object.entries(faults))
    recorder.countEvent(deviceName, "faults", name)
    return deliverWithFault
  }

  function checkServerReachable(): void {
    if (!network.state.canReachServer) throw new AxiosError("no route", AxiosError.ERR_NETWORK)
  }

  return async (request) => {
    await app.passCheckpoint("request")
    checkServerReachable()
    const sendRequest = chooseDelivery(request)
    const response = await sendRequest(request).finally(() => app.passCheckpoint("response"))
    checkServerReachable()
    return response
  }
}
