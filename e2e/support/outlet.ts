import type { MenuItem, Role, Table } from "@/lib/records"

import {
  addStaff,
  createOutlet,
  createUniqueEmail,
  signIn,
  type Staff,
} from "../../dev/api/accounts"
import { getData, type ApiClient } from "../../dev/api/api-client"
import { createMenu, type MenuDefinition } from "../../dev/api/menu"
import { registerPrinter } from "../../dev/api/printers"
import type { Backend } from "../../dev/backend/start-backend"
import type { SimulatedPrinter } from "../../dev/printer-simulator/simulated-printer"
import { DEMO_MENU } from "../../dev/seed/demo-menu"
import { DEMO_DISPLAY_NAMES, DEMO_OUTLET, DEMO_TABLES } from "../../dev/seed/demo-outlet"

const SMALL_MENU: MenuDefinition = {
  optionGroups: [],
  itemsByCategory: {
    Mains: [
      { name: "Masala Dosa", price: "120.00", isVeg: true },
      { name: "Paneer Tikka", price: "200.00", isVeg: true },
      { name: "Butter Chicken", price: "340.00", isVeg: false },
    ],
    Breads: [{ name: "Butter Naan", price: "60.00", isVeg: true }],
    Drinks: [
      { name: "Masala Chai", price: "40.00", isVeg: true },
      { name: "Sweet Lassi", price: "90.00", isVeg: true },
    ],
  },
}

const PRESETS = {
  small: { menu: SMALL_MENU, tables: DEMO_TABLES.slice(0, 4) },
  demo: { menu: DEMO_MENU, tables: DEMO_TABLES },
}

export type OutletPreset = keyof typeof PRESETS | "empty"
export type TestPrinters = { kitchen: SimulatedPrinter; counter: SimulatedPrinter }
export type TestOutlet = Awaited<ReturnType<typeof createTestOutlet>>

async function applyPreset(
  api: ApiClient,
  preset: OutletPreset,
  printers: TestPrinters,
): Promise<{ items: MenuItem[]; tables: Table[] }> {
  if (preset === "empty") return { items: [], tables: [] }

  const { menu, tables } = PRESETS[preset]
  await registerPrinter(api, printers.kitchen, { role: "kitchen" })
  await registerPrinter(api, printers.counter, { role: "counter" })
  return {
    items: await createMenu(api, menu),
    tables: (await getData(api.POST("/tables/batch", { body: { tables } }))).items,
  }
}

export async function createTestOutlet(
  backend: Backend,
  preset: OutletPreset,
  printers: TestPrinters,
) {
  const session = await signIn(backend, createUniqueEmail("owner"))
  const outlet = await createOutlet(backend, session, {
    ...DEMO_OUTLET,
    displayName: DEMO_DISPLAY_NAMES.owner,
  })
  const { items, tables } = await applyPreset(outlet.owner.api, preset, printers)

  return {
    ...outlet,

    getItem(name: string): MenuItem {
      const item = items.find((candidate) => candidate.name === name)
      if (!item) throw new Error(`preset=${preset} has no item with name=${name}`)
      return item
    },

    getTable(label: string): Table {
      const table = tables.find((candidate) => candidate.label === label)
      if (!table) throw new Error(`preset=${preset} has no table with label=${label}`)
      return table
    },

    addStaff(role: Role, displayName = DEMO_DISPLAY_NAMES[role]): Promise<Staff> {
      return addStaff(backend, outlet, { role, displayName })
    },
  }
}
