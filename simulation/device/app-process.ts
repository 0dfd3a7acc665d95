import { EventEmitter } from "eventemitter3"

import type { Checkpoint, Environment } from "../environment"
import type { Network } from "./network"

/** One run of the app, from its launch to its force-quit. Its adapters end with it. */
export class AppProcess extends EventEmitter<{ quit: () => void }> {
  isRunning = true

  constructor(
    readonly deviceName: string,
    readonly network: Network,
    readonly environment: Environment,
  ) {
    super()
  }

  quit(): void {
    if (!this.isRunning) return
    this.isRunning = false
    this.emit("quit")
  }

  /** Counts a pass of `checkpoint`. If it returns true, the caller must call `quit`. */
  isQuitDue(checkpoint: Checkpoint): boolean {
    const { quitCountdowns, recorder } = this.environment
    const remainingCount = quitCountdowns.get(checkpoint)
    if (!this.isRunning || remainingCount === undefined) return false
    if (remainingCount > 0) {
      quitCountdowns.set(checkpoint, remainingCount - 1)
      return false
    }
    quitCountdowns.delete(checkpoint)
    recorder.countEvent(this.deviceName, "faults", `force-quit at a ${checkpoint}`)
    return true
  }

  /** Never settles in a process that has quit, so the caller's next step does not run. */
  async passCheckpoint(checkpoint: Checkpoint): Promise<void> {
    if (this.isQuitDue(checkpoint)) this.quit()
    if (!this.isRunning) await new Promise(() => {})
  }
}
