import Chance from "chance"

import type { Backend } from "../dev/backend/start-backend"
import { createRecorder, type Recorder } from "./recorder"

/** The steps of the app at which a force-quit can be scheduled. */
export const CHECKPOINTS = [
  "queue write",
  "cache write",
  "request",
  "response",
  "printer write",
] as const

export type Checkpoint = (typeof CHECKPOINTS)[number]

/** What the devices, users and faults of one night share. */
export type Environment = {
  backend: Backend
  random: Chance.Chance
  recorder: Recorder
  areRequestFaultsEnabled: boolean
  /** The number of times that any app may still pass each checkpoint before one is quit there. */
  quitCountdowns: Map<Checkpoint, number>
  /** Copies of requests that are delivered whatever happens to their sender. */
  detachedRequests: Promise<unknown>[]
}

export function createEnvironment(backend: Backend, seed: number): Environment {
  return {
    backend,
    random: new Chance(seed),
    recorder: createRecorder(),
    areRequestFaultsEnabled: false,
    quitCountdowns: new Map(),
    detachedRequests: [],
  }
}
