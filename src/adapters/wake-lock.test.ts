import { setImmediate } from "node:timers/promises"

import { createWakeLock } from "@/adapters/wake-lock"

const mockActiveTags = new Set<string>()

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: (tag: string) => Promise.resolve().then(() => mockActiveTags.add(tag)),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}))

beforeEach(() => mockActiveTags.clear())

test("a lock that is released before it activates does not stay active", async () => {
  const releaseLock = createWakeLock().keepScreenAwake()

  releaseLock()
  await setImmediate()

  expect(mockActiveTags.size).toBe(0)
})

test("releasing one of two locks keeps the other", async () => {
  const wakeLock = createWakeLock()
  const releaseFirstLock = wakeLock.keepScreenAwake()
  wakeLock.keepScreenAwake()

  releaseFirstLock()
  await setImmediate()

  expect(mockActiveTags.size).toBe(1)
})
