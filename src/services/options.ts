import type { AxiosAdapter } from "axios"

export const DEFAULT_OPTIONS = {
  /** The device's clock, in epoch milliseconds. */
  now: () => Date.now(),
  random: () => Math.random(),
  /** Replaces the platform's HTTP transport. */
  httpAdapter: undefined as AxiosAdapter | undefined,
  /** Also limits the socket's handshake. */
  requestTimeoutMs: 10_000,
  /** The server sends a ping every 10 seconds. */
  heartbeatTimeoutMs: 25_000,
  minRetryDelayMs: 1_000,
  maxRetryDelayMs: 30_000,
  /** How long a write's events may follow its response before GET /sync fetches them. */
  eventTimeoutMs: 1_000,
  evictionIntervalMs: 5_000,
  /** A lease expires without an event, so print jobs are also checked at this interval. */
  printScanIntervalMs: 2_000,
  printRetryIntervalMs: 20_000,
  /** How long a connection to a printer, or a failure to connect, counts as recent. */
  printerStatusMaxAgeMs: 10_000,
}

export type ServiceOptions = typeof DEFAULT_OPTIONS
