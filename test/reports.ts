/** Responses of the report, day close and audit routes, for one bill of 252.00. */

import { randomUUID } from "node:crypto"

import type { AuditEntry } from "@/lib/audit-entries"
import type { DayClose, DayClosePreview } from "@/lib/day-close"
import type { Schemas } from "@/lib/records"

const BUSINESS_DATE = "2027-01-08"

const TOTALS: Schemas["SalesTotalsResponse"] = {
  billCount: 1,
  sales: "252.00",
  refundCount: 0,
  refunds: "0.00",
  netSales: "252.00",
  payments: [
    { mode: "upi", amount: "200.00" },
    { mode: "card", amount: "0.00" },
    { mode: "cash", amount: "52.00" },
  ],
}

const SALES_SECTION: Schemas["SummarySection"] = {
  title: "Sales",
  rows: [
    { label: "1 bill", amount: "252.00", isTotal: false },
    { label: "Net sales", amount: "252.00", isTotal: true },
  ],
}

export function buildSalesSummary(
  overrides: Partial<Schemas["SalesSummaryResponse"]> = {},
): Schemas["SalesSummaryResponse"] {
  return {
    ...TOTALS,
    businessDate: BUSINESS_DATE,
    averageBill: "252.00",
    hourlySales: [{ hour: 13, netSales: "252.00" }],
    tableTurnoverSeconds: 2400,
    kitchenTimeSeconds: 540,
    ...overrides,
  }
}

export function buildDayClosePreview(overrides: Partial<DayClosePreview> = {}): DayClosePreview {
  return {
    startDate: BUSINESS_DATE,
    businessDate: BUSINESS_DATE,
    latestClosableDate: BUSINESS_DATE,
    totals: TOTALS,
    sections: [SALES_SECTION],
    previousCountedCash: "1000.00",
    cashPayments: "52.00",
    cashMovements: [],
    netCashFlow: "52.00",
    openOrderCount: 0,
    offlineDevices: [],
    ...overrides,
  }
}

export function buildDayClose(summaryOverrides: Partial<DayClose["summary"]> = {}): DayClose {
  return {
    id: randomUUID(),
    number: 3,
    startDate: BUSINESS_DATE,
    businessDate: BUSINESS_DATE,
    closedAt: "2027-01-08T17:35:00Z",
    summary: {
      outletName: "Spice Route",
      currency: "INR",
      utcOffsetMinutes: 330,
      closedByName: "Anita",
      totals: TOTALS,
      openingCash: "1000.00",
      expectedCash: "1052.00",
      countedCash: "1050.00",
      cashDifference: "-2.00",
      sections: [SALES_SECTION],
      notes: [],
      ...summaryOverrides,
    },
  }
}

export function buildAuditEntry(overrides: Partial<AuditEntry> = {}): AuditEntry {
  return {
    id: 1,
    businessDate: BUSINESS_DATE,
    createdAt: "2027-01-08T08:00:00Z",
    memberId: randomUUID(),
    memberName: "Meera",
    action: "billVoided",
    subject: "Bill 7",
    reason: "Billed twice",
    amount: "252.00",
    oldValue: null,
    newValue: null,
    ...overrides,
  }
}
