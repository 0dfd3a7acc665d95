/** How an end-to-end test configures and observes the browser stand-ins. */

export const LOCAL_STORAGE_KEYS = {
  token: "stand-in.token",
  proxyUrl: "stand-in.proxyUrl",
  isOnLocalNetwork: "stand-in.isOnLocalNetwork",
}

export type SharedFile =
  { name: string; html: string } | { name: string; mimeType: string; bytes: Uint8Array }

/** What a phone would have done since the page loaded. */
export type DeviceActivity = {
  soundCount: number
  notifications: { title: string; body: string }[]
  vibrations: ("selection" | "success" | "alert")[]
  sharedFiles: SharedFile[]
  wakeLockCount: number
}

export type Permission = "localNetwork" | "notifications"

declare global {
  interface Window {
    deviceActivity: DeviceActivity
    deniedPermissions?: Permission[]
    openRoute(path: string): void
  }
}
