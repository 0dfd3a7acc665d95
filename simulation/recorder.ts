type CountCategory = "actions" | "faults" | "refusals" | "rejections" | "results"

/** `refusals` are errors that a user saw at a tap. `rejections` went to Needs attention. */
export type Counts = Record<CountCategory, Record<string, number>>

/** One delivery of a write, with the `performance.now()` of its start and end. */
export type WriteResponse = {
  idempotencyKey: string
  startTime: number
  endTime: number
  status: number
  body: string
}

export type Recorder = ReturnType<typeof createRecorder>

/** Collects one night's counts, responses and unexpected errors, and a trace for diagnosis. */
export function createRecorder() {
  const counts: Counts = { actions: {}, faults: {}, refusals: {}, rejections: {}, results: {} }
  const unexpectedErrors: string[] = []
  const traceLines: string[] = []
  const writeResponses: WriteResponse[] = []

  function recordTrace(source: string, message: string, time = new Date().toISOString()): void {
    traceLines.push(`${time} ${source} ${message}`)
  }

  return {
    counts,
    unexpectedErrors,
    traceLines,
    writeResponses,
    recordTrace,

    countEvent(source: string, category: CountCategory, name: string): void {
      counts[category][name] = (counts[category][name] ?? 0) + 1
      recordTrace(source, `${category}: ${name}`)
    },

    recordUnexpectedError(source: string, error: unknown): void {
      const description = error instanceof Error ? error.stack : String(error)
      unexpectedErrors.push(`source=${source} error=${description}`)
      recordTrace(source, `unexpected error: ${description}`)
    },
  }
}
