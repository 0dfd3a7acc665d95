import type { Role, Schemas } from "@/lib/records"

export const DEMO_OUTLET = {
  name: "Spice Route",
  taxRate: "5",
  billFooter: "Thank you. Visit again!",
} satisfies Schemas["CreateOutletRequest"]

export const DEMO_DISPLAY_NAMES: Record<Role, string> = {
  owner: "Meera",
  waiter: "Ravi",
  kitchen: "Imran",
  counter: "Anita",
}

export const DEMO_TABLES: Schemas["CreateTableRequest"][] = [
  { label: "T1", seats: 4 },
  { label: "T2", seats: 4 },
  { label: "T3", seats: 2 },
  { label: "T4", seats: 4 },
  { label: "T5", seats: 2 },
  { label: "T6", seats: 6 },
  { label: "T7", seats: 6 },
  { label: "T8", seats: 4 },
  { label: "T9", seats: 4 },
  { label: "T10", seats: 4 },
  { label: "T11", seats: 2 },
  { label: "T12", seats: 8 },
]
