import {
  type Notification,
  scheduleNotificationAsync,
  setNotificationHandler,
} from "expo-notifications"

import { createNotifier } from "@/adapters/notifier"

const mockAndroid = { channelIds: new Set<string>(), titlesById: new Map(), doesUserAllow: true }

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(({ identifier = Symbol(), content }) =>
    mockAndroid.titlesById.set(identifier, content.title),
  ),
  setNotificationChannelAsync: async (id: string) => mockAndroid.channelIds.add(id),
  // Android 13 shows no prompt to an app without a channel.
  requestPermissionsAsync: async () => ({
    granted: mockAndroid.channelIds.size > 0 && mockAndroid.doesUserAllow,
  }),
}))

beforeEach(() => {
  mockAndroid.channelIds.clear()
  mockAndroid.titlesById.clear()
  mockAndroid.doesUserAllow = true
})

test("the first permission request can be granted", async () => {
  expect(await createNotifier().requestPermission()).toBe("granted")
})

test("a refusal is reported as denied", async () => {
  mockAndroid.doesUserAllow = false

  expect(await createNotifier().requestPermission()).toBe("denied")
})

test("a notification uses a channel that exists", async () => {
  const content = { title: "KOT 7", body: "Table T1" }

  await createNotifier().showNotification(content)

  const [channelId] = mockAndroid.channelIds
  expect(scheduleNotificationAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ content, trigger: { channelId } }),
  )
})

test("a notification replaces the previous one", async () => {
  const notifier = createNotifier()

  await notifier.showNotification({ title: "KOT 7", body: "Table T1" })
  await notifier.showNotification({ title: "KOT 8", body: "Table T2" })

  expect([...mockAndroid.titlesById.values()]).toEqual(["KOT 8"])
})

test("a notification is shown in the foreground", async () => {
  createNotifier()
  const handler = jest.mocked(setNotificationHandler).mock.lastCall?.[0]

  expect(await handler?.handleNotification({} as Notification)).toMatchObject({
    shouldShowBanner: true,
  })
})
