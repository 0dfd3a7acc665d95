import { randomUUID } from "node:crypto"

import noop from "lodash/noop"

import { createPrinterTransport } from "@/adapters/printer-transport"
import type { Adapters, NetworkMonitor } from "@/adapters/types"

import { createNodeTextRasterizer } from "../../dev/printing/node-text-rasterizer"
import type { AppProcess } from "./app-process"
import type { Network } from "./network"
import { createPrinterConnector } from "./printer-connection"
import { createSocketFactory } from "./socket-factory"
import { createStorage } from "./storage"

/** What a device keeps across a force-quit. */
export type PersistentData = { token: string | null; values: Map<string, string> }

function rejectScreenCall(): never {
  throw new Error("a service called an adapter that only screens use")
}

const SCREEN_ADAPTERS = {
  soundPlayer: { playNewKotSound: rejectScreenCall },
  notifier: { requestPermission: rejectScreenCall, showNotification: rejectScreenCall },
  haptics: {
    signalSelection: rejectScreenCall,
    signalSuccess: rejectScreenCall,
    signalAlert: rejectScreenCall,
  },
  wakeLock: { keepScreenAwake: rejectScreenCall },
  fileSharing: { sharePdf: rejectScreenCall, shareFile: rejectScreenCall },
  filePicker: { pickSpreadsheet: rejectScreenCall },
}

function createNetworkMonitor(network: Network): NetworkMonitor {
  return {
    getNetworkState: async () => network.state,
    addChangeListener(listener) {
      const notifyListener = () => listener(network.state)
      network.on("localNetworkChanged", notifyListener)
      return () => network.off("localNetworkChanged", notifyListener)
    },
  }
}

export function createAdapters(app: AppProcess, data: PersistentData): Adapters {
  return {
    ...SCREEN_ADAPTERS,
    serverUrl: app.environment.backend.apiUrl,
    createUuid: randomUUID,
    keyValueStorage: createStorage(app, data.values),
    tokenStorage: {
      readToken: async () => data.token,
      saveToken: async (token) => void (data.token = token),
      deleteToken: async () => void (data.token = null),
    },
    socketFactory: createSocketFactory(app),
    networkMonitor: createNetworkMonitor(app.network),
    appLifecycle: { addForegroundListener: () => noop },
    printerTransport: createPrinterTransport(createPrinterConnector(app)),
    printerDiscovery: {
      checkLocalNetworkAccess: async () => "granted",
      startScan: rejectScreenCall,
    },
    textRasterizer: createNodeTextRasterizer(),
  }
}
