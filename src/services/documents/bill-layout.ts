import compact from "lodash/compact"

import { listTotalRows } from "@/lib/bill-totals"
import { formatDateTime } from "@/lib/formatters"
import { formatAmount, formatMoney, toDecimalString, toMinorUnits } from "@/lib/money"
import { formatOrderTitle } from "@/lib/order-title"
import { PAYMENT_MODE_LABELS } from "@/lib/payment-modes"
import type { Bill, Schemas } from "@/lib/records"
import { createUpiLink } from "@/lib/upi"

import { type Block, type CopyFlags, DIVIDER, type PrintDocument, type RowBlock } from "./document"
import { createCaption, createHeading, layoutCopyHeadings } from "./headings"

const RESTAURANT_SERVICE_SAC = "996331"
const COMPOSITION_DECLARATION =
  "Composition taxable person, not eligible to collect tax on supplies"

function isNonZero(amount: string): boolean {
  return toMinorUnits(amount) !== 0
}

function isTaxInvoice(bill: Bill): boolean {
  return bill.header.documentType === "taxInvoice"
}

function formatBillTitle(bill: Bill): string {
  return `${isTaxInvoice(bill) ? "Invoice" : "Bill"} ${bill.number}`
}

function formatBillAmount(bill: Bill, amount: string): string {
  return formatAmount(toMinorUnits(amount), bill.header.currency)
}

function createAmountRow(bill: Bill, label: string, amount: string): RowBlock {
  return { type: "row", label, value: formatBillAmount(bill, amount) }
}

function layoutVoidHeading(bill: Bill): Block[] {
  if (bill.status !== "void") return []
  const heading = bill.isWrittenOff ? "WRITTEN OFF" : "VOID"
  return [createHeading(heading, "large"), createCaption(bill.voidReason), DIVIDER]
}

function layoutDocumentType({ header }: Bill): Block[] {
  switch (header.documentType) {
    case "bill":
      return []
    case "taxInvoice":
      return [createHeading("TAX INVOICE", "normal")]
    case "billOfSupply":
      return [createHeading("BILL OF SUPPLY", "normal"), createCaption(COMPOSITION_DECLARATION)]
  }
}

function layoutSupplier({ header }: Bill): Block[] {
  return compact<Block>([
    createHeading(header.outletName, "large"),
    header.address && createCaption(header.address),
    header.phone && createCaption(`Phone ${header.phone}`),
    header.gstin && createCaption(`GSTIN ${header.gstin}`),
    header.fssaiNumber && createCaption(`FSSAI ${header.fssaiNumber}`),
  ])
}

function layoutDetails(bill: Bill): Block[] {
  const { header } = bill
  const issuedAt = formatDateTime(bill.createdAt, header.utcOffsetMinutes)
  // A takeaway is called out by its token and name, so they are large.
  const isTakeaway = header.tableLabel === null
  const orderTitle = formatOrderTitle(header)
  return compact<Block>([
    isTakeaway && createHeading(orderTitle, "large"),
    isTakeaway && header.customerName && createHeading(header.customerName, "large"),
    {
      type: "row",
      label: formatBillTitle(bill),
      value: isTakeaway ? "Takeaway" : orderTitle,
      isBold: true,
    },
    { type: "row", label: header.waiterName, value: issuedAt },
    !isTakeaway &&
      header.customerName && { type: "row", label: "Customer", value: header.customerName },
    header.customerGstin && { type: "row", label: "Customer GSTIN", value: header.customerGstin },
    header.gstin && { type: "row", label: "SAC", value: RESTAURANT_SERVICE_SAC },
    isTaxInvoice(bill) && { type: "row", label: "Reverse charge", value: "No" },
  ])
}

function layoutLine(bill: Bill, line: Schemas["BillLine"]): Block[] {
  const prefix = `${line.qty} × `
  const indent = " ".repeat(prefix.length)
  const unitPrice = formatBillAmount(bill, line.unitPrice)
  return compact<Block>([
    { ...createAmountRow(bill, line.name, line.amount), prefix },
    line.optionNames.length > 0 && {
      type: "text",
      prefix: indent,
      text: line.optionNames.join(", "),
    },
    line.qty > 1 && { type: "text", prefix: indent, text: `${unitPrice} each` },
  ])
}

function layoutTotals(bill: Bill): Block[] {
  const rows = listTotalRows(bill, bill.header)
  const total = formatMoney(toMinorUnits(bill.total), bill.header.currency)
  return [
    ...rows.map(({ label, amount }) => createAmountRow(bill, label, amount)),
    DIVIDER,
    { type: "row", label: "Total", value: total, size: "tall", isBold: true },
  ]
}

function layoutPayments(bill: Bill): Block[] {
  const payments = bill.payments.filter((payment) => !payment.voided)
  if (payments.length === 0) return []

  const rows = payments.map(({ mode, reference, amount }) =>
    createAmountRow(bill, PAYMENT_MODE_LABELS[mode] + (reference ? ` (${reference})` : ""), amount),
  )
  // A cash payment stores the amount due, so the amount handed over includes the change.
  const cashDue = payments
    .filter((payment) => payment.mode === "cash")
    .reduce((sum, payment) => sum + toMinorUnits(payment.amount), 0)
  const cashReceived = toDecimalString(cashDue + toMinorUnits(bill.changeAmount))
  const hasChange = cashDue > 0 && isNonZero(bill.changeAmount)
  return compact<Block>([
    ...rows,
    hasChange && createAmountRow(bill, "Cash received", cashReceived),
    hasChange && createAmountRow(bill, "Change", bill.changeAmount),
    DIVIDER,
  ])
}

function layoutUpiQr({ header, status, total, number }: Bill): Block[] {
  const { upiId } = header
  if (!upiId || status !== "unpaid" || header.currency !== "INR" || !isNonZero(total)) return []
  const content = createUpiLink({
    upiId,
    payeeName: header.outletName,
    amount: total,
    billNumber: number,
  })
  return [
    createHeading("Scan to pay by UPI", "normal"),
    { type: "qr", content },
    createCaption(upiId),
    DIVIDER,
  ]
}

/** Uses only the bill's own snapshot, so a reprint is unaffected by later changes of settings. */
export function layoutBill(bill: Bill, copyFlags?: CopyFlags): PrintDocument {
  const blocks = compact<Block>([
    ...layoutCopyHeadings(copyFlags),
    ...layoutVoidHeading(bill),
    ...layoutDocumentType(bill),
    ...layoutSupplier(bill),
    DIVIDER,
    ...layoutDetails(bill),
    DIVIDER,
    ...bill.lines.flatMap((line) => layoutLine(bill, line)),
    DIVIDER,
    ...layoutTotals(bill),
    DIVIDER,
    ...layoutPayments(bill),
    ...layoutUpiQr(bill),
    bill.header.footer && createCaption(bill.header.footer),
  ])
  return { title: formatBillTitle(bill), blocks }
}
