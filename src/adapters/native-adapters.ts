import AsyncStorage from "@react-native-async-storage/async-storage"
import { randomUUID } from "expo-crypto"

import { createAppLifecycle } from "@/adapters/app-lifecycle"
import { createFilePicker } from "@/adapters/file-picker"
import { createFileSharing } from "@/adapters/file-sharing"
import { createHaptics } from "@/adapters/haptics"
import { openNativeTcpConnection } from "@/adapters/native-tcp-connection"
import { createNativeTextRasterizer } from "@/adapters/native-text-rasterizer"
import { createNetworkMonitor } from "@/adapters/network-monitor"
import { createNotifier } from "@/adapters/notifier"
import { createPrinterDiscovery } from "@/adapters/printer-discovery"
import { createPrinterTransport } from "@/adapters/printer-transport"
import { createSocketFactory } from "@/adapters/socket-factory"
import { createSoundPlayer } from "@/adapters/sound-player"
import { createTokenStorage } from "@/adapters/token-storage"
import type { Adapters } from "@/adapters/types"
import { createWakeLock } from "@/adapters/wake-lock"
import { parseServerUrl } from "@/lib/server-url"

export function createNativeAdapters(serverUrl = process.env.EXPO_PUBLIC_SERVER_URL): Adapters {
  return {
    serverUrl: parseServerUrl(serverUrl),
    createUuid: randomUUID,
    printerTransport: createPrinterTransport(openNativeTcpConnection),
    printerDiscovery: createPrinterDiscovery(),
    textRasterizer: createNativeTextRasterizer(),
    tokenStorage: createTokenStorage(),
    keyValueStorage: AsyncStorage,
    socketFactory: createSocketFactory(),
    networkMonitor: createNetworkMonitor(),
    appLifecycle: createAppLifecycle(),
    soundPlayer: createSoundPlayer(),
    notifier: createNotifier(),
    haptics: createHaptics(),
    wakeLock: createWakeLock(),
    fileSharing: createFileSharing(),
    filePicker: createFilePicker(),
  }
}
