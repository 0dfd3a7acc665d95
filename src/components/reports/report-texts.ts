import type { Schemas } from "@/lib/records"

export type ReportName = Schemas["ReportName"]

type ReportText = { label: string; explanation: string; emptyTitle: string }

export const REPORT_TEXTS: Record<ReportName, ReportText> = {
  "sales-by-day": {
    label: "Days",
    explanation: "Settled bills with tax, less refunds.",
    emptyTitle: "No sales",
  },
  "sales-by-item": {
    label: "Items",
    explanation: "At menu prices, before bill discounts.",
    emptyTitle: "No sales",
  },
  "sales-by-category": {
    label: "Categories",
    explanation: "At menu prices, before bill discounts.",
    emptyTitle: "No sales",
  },
  "sales-by-waiter": {
    label: "Waiters",
    explanation: "A bill counts for whoever opened its order.",
    emptyTitle: "No sales",
  },
  payments: {
    label: "Payments",
    explanation: "After change, refunds and corrections.",
    emptyTitle: "No payments",
  },
  taxes: {
    label: "Tax",
    explanation: "Tax on settled bills, less refunds.",
    emptyTitle: "No tax collected",
  },
  discounts: {
    label: "Discounts",
    explanation: "On settled bills. A refund reverses its discount.",
    emptyTitle: "No discounts",
  },
  cancellations: {
    label: "Cancellations",
    explanation: "Items cancelled after their KOT was sent.",
    emptyTitle: "No cancelled items",
  },
  voids: {
    label: "Voids",
    explanation: "Bills that were voided, refunded or written off.",
    emptyTitle: "No voided bills",
  },
  "table-turnover": {
    label: "Table turnover",
    explanation: "From a table's first item to its payment.",
    emptyTitle: "No dine-in bills",
  },
  "kitchen-time": {
    label: "KOT to ready",
    explanation: "From Send KOT to Ready on the kitchen board.",
    emptyTitle: "No KOTs marked ready",
  },
}

export const REPORT_OPTIONS = Object.entries(REPORT_TEXTS).map(([name, { label }]) => ({
  value: name as ReportName,
  label,
}))
