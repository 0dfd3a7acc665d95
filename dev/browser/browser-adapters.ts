import AsyncStorage from "@react-native-async-storage/async-storage"
import { Asset } from "expo-asset"
import { router } from "expo-router"

import type { Adapters, AppLifecycle, TokenStorage } from "@/adapters/types"

import { browserFilePicker, createBrowserFileSharing } from "./file-adapters"
import { browserNetworkMonitor, proxiedSocketFactory } from "./network-adapters"
import { getPermissionStatus } from "./permissions"
import {
  createRelayedPrinterDiscovery,
  createRelayedPrinterTransport,
  createRelayedTextRasterizer,
} from "./printer-adapters"
import { LOCAL_STORAGE_KEYS, type DeviceActivity } from "./test-interface"

const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(LOCAL_STORAGE_KEYS.token),
  saveToken: async (token) => localStorage.setItem(LOCAL_STORAGE_KEYS.token, token),
  deleteToken: async () => localStorage.removeItem(LOCAL_STORAGE_KEYS.token),
}

const appLifecycle: AppLifecycle = {
  addForegroundListener(listener) {
    function notifyIfVisible() {
      if (document.visibilityState === "visible") listener()
    }
    document.addEventListener("visibilitychange", notifyIfVisible)
    return () => document.removeEventListener("visibilitychange", notifyIfVisible)
  },
}

function getProxyUrl(): string {
  const proxyUrl =
    localStorage.getItem(LOCAL_STORAGE_KEYS.proxyUrl) ?? process.env.EXPO_PUBLIC_PROXY_URL
  if (!proxyUrl) throw new Error("EXPO_PUBLIC_PROXY_URL is not set. Start with: npm run dev")
  return proxyUrl
}

async function playNewKotSound() {
  // A browser refuses to play audio before the first interaction with the page.
  if (!navigator.userActivation.hasBeenActive) return
  await new Audio(Asset.fromModule(require("@/assets/sounds/new-kot.wav")).uri).play()
}

export function createBrowserAdapters(): Adapters {
  const proxyUrl = getProxyUrl()
  const activity: DeviceActivity = {
    soundCount: 0,
    notifications: [],
    vibrations: [],
    sharedFiles: [],
    wakeLockCount: 0,
  }
  window.deviceActivity = activity
  window.openRoute = router.navigate

  return {
    serverUrl: proxyUrl,
    createUuid: () => crypto.randomUUID(),
    printerTransport: createRelayedPrinterTransport(proxyUrl),
    printerDiscovery: createRelayedPrinterDiscovery(proxyUrl),
    textRasterizer: createRelayedTextRasterizer(proxyUrl),
    tokenStorage,
    keyValueStorage: AsyncStorage,
    socketFactory: proxiedSocketFactory,
    networkMonitor: browserNetworkMonitor,
    appLifecycle,
    soundPlayer: {
      playNewKotSound() {
        activity.soundCount++
        return playNewKotSound()
      },
    },
    notifier: {
      requestPermission: () => getPermissionStatus("notifications"),
      async showNotification(content) {
        activity.notifications.push(content)
      },
    },
    haptics: {
      signalSelection: () => activity.vibrations.push("selection"),
      signalSuccess: () => activity.vibrations.push("success"),
      signalAlert: () => activity.vibrations.push("alert"),
    },
    wakeLock: {
      keepScreenAwake() {
        activity.wakeLockCount++
        return () => activity.wakeLockCount--
      },
    },
    fileSharing: createBrowserFileSharing(activity.sharedFiles),
    filePicker: browserFilePicker,
  }
}
