import type { Role } from "@/lib/records"
import { ALL_ROLES, SERVICE_ROLES } from "@/lib/roles"
import type { OutletState } from "@/store/outlet-store"
import { selectActiveOrders, selectKotViews, selectMembers } from "@/store/selectors"

type TabDefinition = {
  /** The file's name within src/app/(tabs). */
  name: string
  title: string
  icon: "stats-chart" | "grid" | "flame" | "receipt" | "settings"
  roles: readonly Role[]
  /** `label` follows the count in the tab's accessible name. */
  badge?: { label: string; selectCount(state: OutletState): number }
}

export const TAB_DEFINITIONS: TabDefinition[] = [
  { name: "today", title: "Today", icon: "stats-chart", roles: ["owner"] },
  {
    name: "floor",
    title: "Floor",
    icon: "grid",
    roles: SERVICE_ROLES,
    badge: { label: "open", selectCount: (state) => selectActiveOrders(state).length },
  },
  {
    name: "kitchen",
    title: "Kitchen",
    icon: "flame",
    roles: ["owner", "kitchen"],
    badge: {
      label: "waiting",
      selectCount: (state) => selectKotViews(state).filter((kot) => kot.status !== "ready").length,
    },
  },
  {
    name: "bills",
    title: "Bills",
    icon: "receipt",
    roles: SERVICE_ROLES,
    badge: {
      label: "unpaid",
      selectCount: (state) =>
        Object.values(state.bills).filter((bill) => bill.status === "unpaid").length,
    },
  },
  {
    name: "settings",
    title: "Settings",
    icon: "settings",
    roles: ALL_ROLES,
    badge: {
      label: "asking to join",
      selectCount: (state) =>
        selectMembers(state).filter((member) => member.status === "pending").length,
    },
  },
]
