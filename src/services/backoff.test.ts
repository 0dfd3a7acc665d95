import { getRetryDelayMs } from "@/services/backoff"
import { DEFAULT_OPTIONS } from "@/services/options"

test.each([
  { failureCount: 1, expectedRangeMs: [1_000, 2_000] },
  { failureCount: 2, expectedRangeMs: [2_000, 4_000] },
  { failureCount: 5_000, expectedRangeMs: [15_000, 30_000] },
])(
  "failure $failureCount waits within $expectedRangeMs ms",
  ({ failureCount, expectedRangeMs }) => {
    const rangeMs = [0, 1].map((value) =>
      getRetryDelayMs(failureCount, { ...DEFAULT_OPTIONS, random: () => value }),
    )

    expect(rangeMs).toEqual(expectedRangeMs)
  },
)
