import type { Permission } from "./test-interface"

export async function getPermissionStatus(permission: Permission): Promise<"granted" | "denied"> {
  return window.deniedPermissions?.includes(permission) ? "denied" : "granted"
}
