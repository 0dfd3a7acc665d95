import { Mutex } from "async-mutex"

/** Nights share a server, so its faults wait while any night sets up or reads its results. */
export const serverLock = new Mutex()
