import type { Environment } from "../environment"
import type { Restaurant } from "../restaurant"

export type FaultContext = Environment &
  Restaurant & {
    /**
     * A fault lasts for a number of user actions, so a slow machine gets the same mix as a fast one.
     * Resolves to false if the service ends first.
     */
    waitForSteps(stepCount: number): Promise<boolean>
  }

/** Resolves when the fault has ended. */
export type Fault = (context: FaultContext) => Promise<void>
