import { randomUUID } from "node:crypto"

import type {
  Adapters,
  FilePicker,
  FileSharing,
  NetworkState,
  Notifier,
  PrinterDiscovery,
  TokenStorage,
} from "@/adapters/types"
import { createFakeKeyValueStorage } from "@test/fakes/key-value-storage"
import { createFakePrinterTransport } from "@test/fakes/printer-transport"
import { blankRasterizer } from "@test/print-ticket"

export type FakeAdapters = ReturnType<typeof createFakeAdapters>

function createListenerSet<Arguments extends unknown[]>() {
  const listeners = new Set<(...args: Arguments) => void>()
  return {
    addListener(listener: (...args: Arguments) => void) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    notifyListeners: (...args: Arguments) => listeners.forEach((listener) => listener(...args)),
  }
}

function createFakeNetworkMonitor() {
  const { addListener, notifyListeners } = createListenerSet<[NetworkState]>()
  let state: NetworkState = { isOnLocalNetwork: true }
  return {
    getNetworkState: async () => state,
    addChangeListener: addListener,
    setNetworkState(newState: NetworkState): void {
      state = newState
      notifyListeners(state)
    },
  }
}

function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null
  return {
    readToken: async () => storedToken,
    saveToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  }
}

/** Storage, the network monitor and printers hold state. The other adapters are Jest mocks. */
export function createFakeAdapters() {
  const foreground = createListenerSet<[]>()
  const adapters = {
    serverUrl: "http://127.0.0.1",
    createUuid: (): string => randomUUID(),
    keyValueStorage: createFakeKeyValueStorage(),
    tokenStorage: createFakeTokenStorage(),
    printerTransport: createFakePrinterTransport(),
    textRasterizer: blankRasterizer,
    networkMonitor: createFakeNetworkMonitor(),
    appLifecycle: {
      addForegroundListener: foreground.addListener,
      enterForeground: foreground.notifyListeners,
    },
    socketFactory: { openSocket: () => ({ send: jest.fn(), close: jest.fn() }) },
    printerDiscovery: jest.mocked<PrinterDiscovery>({
      checkLocalNetworkAccess: jest.fn().mockResolvedValue("granted"),
      startScan: jest.fn(() => jest.fn()),
    }),
    soundPlayer: { playNewKotSound: jest.fn(async () => {}) },
    notifier: jest.mocked<Notifier>({
      requestPermission: jest.fn().mockResolvedValue("granted"),
      showNotification: jest.fn(async () => {}),
    }),
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn(), signalAlert: jest.fn() },
    wakeLock: { keepScreenAwake: jest.fn(() => jest.fn()) },
    fileSharing: jest.mocked<FileSharing>({
      sharePdf: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    }),
    filePicker: jest.mocked<FilePicker>({ pickSpreadsheet: jest.fn(async () => null) }),
  }
  return adapters satisfies Adapters
}
