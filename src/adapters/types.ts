/** Everything that the app needs from the device. An entry point supplies the implementations. */

import type { PrinterStatus, PrintOutcome } from "@/lib/records"

export type Unsubscribe = () => void

export type PrintDelivery = {
  /** `failed` guarantees that no ticket byte was written. */
  outcome: PrintOutcome
  printerStatus: PrinterStatus
}

/** Each call opens one connection and closes it. Neither method rejects. */
export type PrinterTransport = {
  send(host: string, port: number, bytes: Uint8Array): Promise<PrintDelivery>
  queryStatus(host: string, port: number): Promise<PrinterStatus>
}

export type DiscoveredPrinter = { name: string; host: string; port: number }

export type PrinterDiscovery = {
  checkLocalNetworkAccess(): Promise<"granted" | "denied">
  startScan(listener: {
    onPrinterFound(printer: DiscoveredPrinter): void
    onError(error: Error): void
  }): Unsubscribe
}

/** `data` holds RGBA pixels, row by row. */
export type RasterImage = { data: Uint8ClampedArray; width: number; height: number }

export type RasterTextStyle = {
  widthDots: number
  fontSizeDots: number
  isBold: boolean
  alignment: "left" | "center" | "right"
}

/** Shapes and wraps text that a printer's code pages cannot represent. */
export type TextRasterizer = {
  rasterizeText(text: string, style: RasterTextStyle): Promise<RasterImage>
}

export type TokenStorage = {
  readToken(): Promise<string | null>
  saveToken(token: string): Promise<void>
  deleteToken(): Promise<void>
}

/** The part of AsyncStorage's interface that the app uses. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>
  multiSet(entries: [string, string][]): Promise<void>
  multiRemove(keys: readonly string[]): Promise<void>
}

type SocketListener = {
  onOpen(): void
  onMessage(data: string): void
  /** Called once, also when the connection could not be opened. */
  onClose(): void
}

export type SocketConnection = { send(data: string): void; close(): void }

export type SocketFactory = {
  /** Opens a WebSocket whose handshake carries `token` as a bearer header. */
  openSocket(url: string, token: string, listener: SocketListener): SocketConnection
}

export type NetworkState = {
  /** True on Wi-Fi or Ethernet, where the outlet's printers may be reachable. */
  isOnLocalNetwork: boolean
}

export type NetworkMonitor = {
  getNetworkState(): Promise<NetworkState>
  addChangeListener(listener: (state: NetworkState) => void): Unsubscribe
}

export type AppLifecycle = {
  addForegroundListener(listener: () => void): Unsubscribe
}

export type SoundPlayer = { playNewKotSound(): Promise<void> }

export type Notifier = {
  requestPermission(): Promise<"granted" | "denied">
  showNotification(content: { title: string; body: string }): Promise<void>
}

export type Haptics = { signalSelection(): void; signalSuccess(): void; signalAlert(): void }

export type WakeLock = { keepScreenAwake(): Unsubscribe }

export type FileSharing = {
  sharePdf(file: { name: string; html: string }): Promise<void>
  shareFile(file: { name: string; mimeType: string; bytes: Uint8Array }): Promise<void>
}

export type PickedFile = {
  name: string
  sizeBytes: number | null
  appendToForm(form: FormData, fieldName: string): void
}

export type FilePicker = {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>
}

export type Adapters = {
  serverUrl: string
  createUuid(): string
  printerTransport: PrinterTransport
  printerDiscovery: PrinterDiscovery
  textRasterizer: TextRasterizer
  tokenStorage: TokenStorage
  keyValueStorage: KeyValueStorage
  socketFactory: SocketFactory
  networkMonitor: NetworkMonitor
  appLifecycle: AppLifecycle
  soundPlayer: SoundPlayer
  notifier: Notifier
  haptics: Haptics
  wakeLock: WakeLock
  fileSharing: FileSharing
  filePicker: FilePicker
}
