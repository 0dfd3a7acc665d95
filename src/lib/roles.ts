import type { Role } from "@/lib/records"

export const ALL_ROLES: readonly Role[] = ["waiter", "kitchen", "counter", "owner"]
export const SERVICE_ROLES: readonly Role[] = ["waiter", "counter", "owner"]

export const ROLE_NAMES: Record<Role, string> = {
  waiter: "Waiter",
  kitchen: "Kitchen",
  counter: "Counter",
  owner: "Owner",
}

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  waiter: "Takes orders and bills tables",
  kitchen: "Sees KOTs and marks them ready",
  counter: "Bills orders and closes the day",
  owner: "Also manages the menu, staff and voids",
}
