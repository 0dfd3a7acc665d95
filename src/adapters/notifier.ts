import * as Notifications from "expo-notifications"

import type { Notifier } from "@/adapters/types"

const CHANNEL_ID = "orders"
// Android drops new notifications once an app has about 50 showing, so each replaces the last.
const NOTIFICATION_ID = "latest-kots"

/** Does nothing on iOS, and nothing on Android once the channel exists. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "New KOTs",
    importance: Notifications.AndroidImportance.HIGH,
  })
}

export function createNotifier(): Notifier {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // The app plays its own sound.
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })

  return {
    async requestPermission() {
      // Android 13 shows the permission prompt only after a channel exists.
      await createChannel()
      const { granted } = await Notifications.requestPermissionsAsync()
      return granted ? "granted" : "denied"
    },

    async showNotification(content) {
      await createChannel()
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content,
        trigger: { channelId: CHANNEL_ID },
      })
    },
  }
}
