/** Builds API records. The defaults describe 2 × Masala Dosa at 120.00 on table T1. */

import { randomUUID } from "node:crypto"

import type {
  Bill,
  Category,
  Kot,
  KotLine,
  Member,
  MenuItem,
  OptionGroup,
  Order,
  OrderLine,
  Outlet,
  Printer,
  PrintJob,
  Station,
  Table,
} from "@/lib/records"

const OUTLET_ID = "00000000-0000-4000-8000-000000000001"

export const getTimestamp = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString()
const createRecordFields = () => ({ id: randomUUID(), outletId: OUTLET_ID, version: 1 })

function defineFactory<T>(createDefaults: () => T) {
  return (overrides: Partial<T> = {}): T => ({ ...createDefaults(), ...overrides })
}

/** Overrides in which `header` is partial too. */
type DocumentOverrides<T extends { header: object }> = Partial<Omit<T, "header">> & {
  header?: Partial<T["header"]>
}

export const buildOutlet = defineFactory<Outlet>(() => ({
  id: OUTLET_ID,
  version: 1,
  name: "Spice Route",
  currency: "INR",
  taxRate: "5.00",
  billFooter: "",
  joinCode: "SPICE7",
  kotCounter: 0,
  billCounter: 0,
  createdAt: "2026-01-01T00:00:00Z",
  timeZone: "Asia/Kolkata",
  utcOffsetMinutes: 330,
  dayStartHour: 4,
  lastClosedBusinessDate: null,
  address: "",
  phone: null,
  gstin: null,
  fssaiNumber: null,
  upiId: null,
  pricesIncludeTax: false,
  roundTotal: false,
  isBillOfSupply: false,
  staffDiscountLimitPercent: null,
}))

export const buildMember = defineFactory<Member>(() => ({
  ...createRecordFields(),
  userId: randomUUID(),
  email: "ravi@example.com",
  displayName: "Ravi",
  role: "waiter",
  status: "active",
}))

export const buildStation = defineFactory<Station>(() => ({
  ...createRecordFields(),
  recordType: "station",
  name: "Tandoor",
  deleted: false,
}))

export const buildCategory = defineFactory<Category>(() => ({
  ...createRecordFields(),
  recordType: "category",
  name: "Mains",
  sortOrder: 0,
  stationId: null,
  taxName: null,
  taxRate: null,
  deleted: false,
}))

export const buildOptionGroup = defineFactory<OptionGroup>(() => ({
  ...createRecordFields(),
  recordType: "optionGroup",
  name: "Portion",
  minChoices: 1,
  maxChoices: 1,
  options: [
    { id: randomUUID(), name: "Half", price: "0.00" },
    { id: randomUUID(), name: "Full", price: "80.00" },
  ],
  deleted: false,
}))

export const buildMenuItem = defineFactory<MenuItem>(() => ({
  ...createRecordFields(),
  recordType: "menuItem",
  categoryId: randomUUID(),
  name: "Masala Dosa",
  price: "120.00",
  isVeg: true,
  available: true,
  archived: false,
  optionGroupIds: [],
  deleted: false,
}))

export const buildTable = defineFactory<Table>(() => ({
  ...createRecordFields(),
  label: "T1",
  seats: 4,
  section: null,
  state: "free",
  deleted: false,
}))

export const buildPrinter = defineFactory<Printer>(() => ({
  ...createRecordFields(),
  name: "Kitchen printer",
  host: "127.0.0.1",
  port: 9100,
  role: "kitchen",
  columnCount: 48,
  stationId: null,
  lastStatus: "unknown",
  deleted: false,
}))

export const buildOrderLine = defineFactory<OrderLine>(() => ({
  id: randomUUID(),
  orderId: randomUUID(),
  version: 1,
  deviceId: randomUUID(),
  menuItemId: randomUUID(),
  nameSnapshot: "Masala Dosa",
  priceSnapshot: "120.00",
  options: [],
  qty: 2,
  note: "",
  held: false,
  kotId: null,
  cancelled: false,
  cancelReason: "",
}))

export const buildOrder = defineFactory<Order>(() => ({
  ...createRecordFields(),
  type: "dineIn",
  status: "open",
  tableId: randomUUID(),
  tokenNumber: null,
  customerName: null,
  waiterId: randomUUID(),
  waiterName: "Ravi",
  openedAt: getTimestamp(),
  closedAt: null,
  parentOrderId: null,
  mergedIntoOrderId: null,
  aliasIds: [],
  lines: [],
}))

export const buildPrintJob = defineFactory<PrintJob>(() => ({
  printerId: randomUUID(),
  status: "pending",
  queuedAt: getTimestamp(),
  claim: null,
  failureReason: null,
  retryUntil: null,
  isReprint: false,
  mayHavePrinted: false,
}))

export const buildKotLine = defineFactory<KotLine>(() => ({
  id: randomUUID(),
  menuItemId: randomUUID(),
  name: "Masala Dosa",
  optionNames: [],
  qty: 2,
  note: "",
  cancelledQty: 0,
  moves: [],
}))

export function buildKot(overrides: DocumentOverrides<Kot> = {}): Kot {
  const { id = randomUUID(), tableLabel = "T1" } = overrides
  return {
    ...createRecordFields(),
    id,
    printStatus: "pending",
    printJobs: [],
    orderId: randomUUID(),
    number: 1,
    shortId: id.slice(0, 4).toUpperCase(),
    businessDate: "2027-01-08",
    kind: "new",
    status: "sent",
    stationId: null,
    originalKotId: null,
    tableLabel,
    lines: [buildKotLine()],
    createdAt: getTimestamp(),
    createdBy: randomUUID(),
    sentOfflineAt: null,
    readyAt: null,
    liveUntil: getTimestamp(12 * 3_600_000),
    ...overrides,
    header: {
      tableLabel,
      tokenNumber: null,
      customerName: null,
      waiterName: "Ravi",
      stationName: null,
      originalKotNumber: null,
      cancelReason: null,
      ...overrides.header,
    },
  }
}

export function buildBill(overrides: DocumentOverrides<Bill> = {}): Bill {
  return {
    ...createRecordFields(),
    printStatus: "pending",
    printJobs: [],
    lines: [
      {
        menuItemId: randomUUID(),
        categoryName: "Mains",
        name: "Masala Dosa",
        optionNames: [],
        qty: 2,
        unitPrice: "120.00",
        amount: "240.00",
      },
    ],
    subtotal: "240.00",
    discount: "0.00",
    discountPercent: null,
    taxableAmount: "240.00",
    taxes: [{ name: "Tax", rate: "5.00", taxableAmount: "240.00", amount: "12.00" }],
    tax: "12.00",
    roundOff: "0.00",
    total: "252.00",
    orderId: randomUUID(),
    number: 1,
    businessDate: "2027-01-08",
    status: "unpaid",
    payments: [],
    changeAmount: "0.00",
    voidReason: "",
    voidedByName: null,
    isWrittenOff: false,
    refundBusinessDate: null,
    createdAt: getTimestamp(),
    settledAt: null,
    voidedAt: null,
    liveUntil: null,
    ...overrides,
    header: {
      documentType: "bill",
      outletName: "Spice Route",
      address: "",
      phone: null,
      gstin: null,
      fssaiNumber: null,
      upiId: null,
      footer: "",
      currency: "INR",
      utcOffsetMinutes: 330,
      pricesIncludeTax: false,
      tableLabel: "T1",
      tokenNumber: null,
      waiterName: "Ravi",
      customerName: null,
      customerGstin: null,
      ...overrides.header,
    },
  }
}
