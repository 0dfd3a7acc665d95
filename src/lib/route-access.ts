import type { Role } from "@/lib/records"
import { ALL_ROLES, SERVICE_ROLES } from "@/lib/roles"

/** The user's role once their outlet has loaded, or the step they have reached before that. */
export type AccessLevel = "signedOut" | "choosingOutlet" | "pending" | "loadingOutlet" | Role

export const HOME_PATHS: Record<AccessLevel, string> = {
  signedOut: "/sign-in",
  choosingOutlet: "/outlets",
  pending: "/outlets/waiting",
  loadingOutlet: "/outlets/loading",
  owner: "/today",
  waiter: "/floor",
  counter: "/floor",
  kitchen: "/kitchen",
}

/** Who may open each route of the root stack. A key is a file's path within src/app. */
export const ROUTE_ACCESS: Record<string, readonly AccessLevel[]> = {
  "sign-in": ["signedOut"],
  "outlets/index": ["choosingOutlet"],
  "outlets/join": ["choosingOutlet"],
  // Stays open until the new outlet has loaded, and then opens the menu editor.
  "outlets/new": ["choosingOutlet", "loadingOutlet", "owner"],
  "outlets/waiting": ["pending"],
  "outlets/loading": ["loadingOutlet"],
  "(tabs)": ALL_ROLES,
  "needs-attention": ALL_ROLES,
  "orders/[id]/index": SERVICE_ROLES,
  "orders/[id]/bill": SERVICE_ROLES,
  "bills/[id]": SERVICE_ROLES,
  "day-close": ["owner", "counter"],
  "day-closes": ["owner", "counter"],
  reports: ["owner"],
  audit: ["owner"],
  "settings/outlet": ["owner"],
  "settings/invoice": ["owner"],
  "settings/staff": ["owner"],
  "settings/menu/index": ["owner"],
  "settings/menu/categories": ["owner"],
  "settings/menu/import": ["owner"],
  "settings/options": ["owner"],
  "settings/stations": ["owner"],
  "settings/tables": ["owner"],
  "settings/printers": ["owner"],
}

export function canOpenRoute(accessLevel: AccessLevel, routeName: string): boolean {
  return ROUTE_ACCESS[routeName]?.includes(accessLevel) ?? false
}

export function listForbiddenRoutes(accessLevel: AccessLevel): string[] {
  return Object.keys(ROUTE_ACCESS).filter((routeName) => !canOpenRoute(accessLevel, routeName))
}
