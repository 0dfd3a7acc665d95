import type { Role } from "@/lib/records"

import type { MenuDefinition } from "../dev/api/menu"

export const TAX_PERCENT = 5
/** Few enough that devices often work on the same table. */
export const TABLE_COUNT = 10

export const STAFF_ROLES: Role[] = [
  "waiter",
  "waiter",
  "waiter",
  "waiter",
  "kitchen",
  "kitchen",
  "counter",
]

export const COUNTER_PRINTER_NAME = "Counter"

/** Each category's printers. A category with `hasStation: false` uses the unassigned printers. */
export const KITCHEN_ROUTES = [
  { categoryName: "Mains", hasStation: false, printerNames: ["Kitchen", "Pass"] },
  { categoryName: "Tandoor", hasStation: true, printerNames: ["Tandoor"] },
  { categoryName: "Bar", hasStation: true, printerNames: ["Bar"] },
]

export const MENU: MenuDefinition = {
  optionGroups: [
    {
      name: "Portion",
      minChoices: 1,
      maxChoices: 1,
      options: [
        { name: "Half", price: "0.00" },
        { name: "Full", price: "140.00" },
      ],
    },
    {
      name: "Add-ons",
      minChoices: 0,
      maxChoices: 2,
      options: [
        { name: "Cheese", price: "30.50" },
        { name: "Ghee", price: "19.99" },
      ],
    },
  ],
  itemsByCategory: {
    Mains: [
      { name: "Masala Dosa", price: "120.00", isVeg: true, optionGroups: ["Add-ons"] },
      { name: "Dal Makhani", price: "210.25", isVeg: true, optionGroups: ["Portion", "Add-ons"] },
    ],
    Tandoor: [
      { name: "Tandoori Chicken", price: "280.00", isVeg: false, optionGroups: ["Portion"] },
      { name: "Paneer Tikka", price: "199.99", isVeg: true },
      { name: "Butter Naan", price: "60.00", isVeg: true, optionGroups: ["Add-ons"] },
    ],
    Bar: [
      { name: "Masala Chai", price: "40.10", isVeg: true },
      { name: "Sweet Lassi", price: "90.00", isVeg: true },
      { name: "Lime Soda", price: "55.55", isVeg: true },
    ],
  },
}
