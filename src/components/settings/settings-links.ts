import type { IconName } from "@/components/ui/icon"
import { formatCount } from "@/lib/formatters"
import type { Tone } from "@/lib/theme"
import type { OutletState } from "@/store/outlet-store"
import {
  selectMembers,
  selectMenuItems,
  selectOptionGroups,
  selectPrinters,
  selectStations,
  selectTables,
} from "@/store/selectors"

export type SettingsLink = {
  /** A key of ROUTE_ACCESS, which decides the roles that see the link. */
  routeName: string
  title: string
  icon: IconName
  selectDescription(state: OutletState): string
}

function describeCount(records: readonly unknown[], noun: string, emptyDescription: string) {
  return records.length > 0 ? formatCount(records.length, noun) : emptyDescription
}

function describeStaff(state: OutletState): string {
  const members = selectMembers(state)
  const pendingCount = members.filter((member) => member.status === "pending").length
  if (pendingCount > 0) return `${pendingCount} waiting for your approval`
  return members.length > 1 ? `${members.length} people` : "Invite your team"
}

export const SETTINGS_LINK_GROUPS: { title: string; tone: Tone; links: SettingsLink[] }[] = [
  {
    title: "Menu and floor",
    tone: "brand",
    links: [
      {
        routeName: "settings/menu/index",
        title: "Menu",
        icon: "restaurant-outline",
        selectDescription: (state) =>
          describeCount(selectMenuItems(state), "item", "Add items or import a spreadsheet"),
      },
      {
        routeName: "settings/options",
        title: "Options",
        icon: "options-outline",
        selectDescription: (state) =>
          describeCount(selectOptionGroups(state), "group", "Sizes, add-ons and spice levels"),
      },
      {
        routeName: "settings/tables",
        title: "Tables",
        icon: "grid-outline",
        selectDescription: (state) =>
          describeCount(selectTables(state), "table", "Add tables for dine-in orders"),
      },
    ],
  },
  {
    title: "Team and kitchen",
    tone: "info",
    links: [
      {
        routeName: "settings/staff",
        title: "Staff",
        icon: "people-outline",
        selectDescription: describeStaff,
      },
      {
        routeName: "settings/printers",
        title: "Printers",
        icon: "print-outline",
        selectDescription: (state) =>
          describeCount(selectPrinters(state), "printer", "Print KOTs and bills"),
      },
      {
        routeName: "settings/stations",
        title: "Stations",
        icon: "flame-outline",
        selectDescription: (state) =>
          describeCount(selectStations(state), "station", "Separate KOTs for each station"),
      },
    ],
  },
  {
    title: "Sales",
    tone: "success",
    links: [
      {
        routeName: "reports",
        title: "Reports",
        icon: "bar-chart-outline",
        selectDescription: () => "Sales, tax and speed of service",
      },
      {
        routeName: "day-close",
        title: "Day close",
        icon: "cash-outline",
        selectDescription: () => "Count the cash and end the day",
      },
      {
        routeName: "audit",
        title: "Audit log",
        icon: "shield-checkmark-outline",
        selectDescription: () => "Who changed what, and why",
      },
    ],
  },
  {
    title: "Business",
    tone: "warning",
    links: [
      {
        routeName: "settings/outlet",
        title: "Outlet",
        icon: "storefront-outline",
        selectDescription: () => "Name, tax rate and business day",
      },
      {
        routeName: "settings/invoice",
        title: "Invoice",
        icon: "document-text-outline",
        selectDescription: () => "Address, GSTIN, FSSAI and UPI",
      },
    ],
  },
]
