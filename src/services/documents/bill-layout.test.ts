import { decodeQrBitmap } from "@test/decode-qr"
import { buildBill } from "@test/factories"
import { printLines, printTicket } from "@test/print-ticket"

import { COLUMN_COUNTS } from "@/lib/printers"
import type { Bill, Payment } from "@/lib/records"

import { layoutBill } from "./bill-layout"

const GSTIN = "27AAPFU0939F1ZV"
const UPI_ID = "spice@okbank"

/** Lays out 2 × 120.00 at 5% tax, unless the arguments change that. */
function createDocument(changes: Partial<Bill> = {}, headerChanges: Partial<Bill["header"]> = {}) {
  const bill = buildBill({ number: 12, createdAt: "2027-01-08T07:00:00Z", ...changes })
  return layoutBill({ ...bill, header: { ...bill.header, ...headerChanges } })
}

function buildPayment(fields: Pick<Payment, "mode" | "amount"> & Partial<Payment>): Payment {
  const createdAt = "2027-01-08T07:05:00Z"
  return { id: "", billId: "", createdBy: "", createdAt, reference: null, voided: false, ...fields }
}

test("a plain bill shows its lines and totals", async () => {
  const document = createDocument({}, { waiterName: "Ravi", footer: "Thank you" })

  expect(await printLines(document)).toEqual([
    "Spice Route",
    "Bill 12 | Table T1",
    "Ravi | 8 Jan 2027, 12:30 pm",
    "2 x Masala Dosa | 240.00",
    "120.00 each",
    "Subtotal | 240.00",
    "Tax 5% | 12.00",
    "Total | Rs.252.00",
    "Thank you",
  ])
})

test("a tax invoice identifies the supplier, the buyer and the supply", async () => {
  const header: Partial<Bill["header"]> = {
    documentType: "taxInvoice",
    address: "12 MG Road",
    gstin: GSTIN,
    fssaiNumber: "11223344556677",
    customerName: "Acme Ltd",
    customerGstin: "29ABCDE1234F1ZW",
  }

  expect(await printLines(createDocument({}, header))).toEqual(
    expect.arrayContaining([
      "TAX INVOICE",
      "12 MG Road",
      `GSTIN ${GSTIN}`,
      "FSSAI 11223344556677",
      "Invoice 12 | Table T1",
      "Customer | Acme Ltd",
      "Customer GSTIN | 29ABCDE1234F1ZW",
      "SAC | 996331",
      "Reverse charge | No",
    ]),
  )
})

test("a tax invoice shows each step from the subtotal to the total", async () => {
  const tax = { rate: "2.50", taxableAmount: "216.00", amount: "5.40" }
  const amounts: Partial<Bill> = {
    discount: "24.00",
    discountPercent: "10.00",
    taxableAmount: "216.00",
    taxes: ["CGST", "SGST"].map((name) => ({ name, ...tax })),
    roundOff: "0.20",
    total: "227.00",
  }

  const lines = await printLines(
    createDocument(amounts, { documentType: "taxInvoice", gstin: GSTIN, footer: "" }),
  )

  expect(lines.slice(-7)).toEqual([
    "Subtotal | 240.00",
    "Discount 10% | -24.00",
    "Taxable value | 216.00",
    "CGST 2.5% | 5.40",
    "SGST 2.5% | 5.40",
    "Round-off | 0.20",
    "Total | Rs.227.00",
  ])
})

test("a Bill of Supply starts with the composition declaration", async () => {
  const lines = await printLines(createDocument({}, { documentType: "billOfSupply" }))

  expect(lines.slice(0, 3).join(" ")).toBe(
    "BILL OF SUPPLY Composition taxable person, not eligible to collect tax on supplies",
  )
})

test("a takeaway's token and name are large", () => {
  const { blocks } = createDocument(
    {},
    { tableLabel: null, tokenNumber: 14, customerName: "Priya" },
  )

  expect(blocks).toContainEqual(expect.objectContaining({ text: "Token 14", size: "large" }))
  expect(blocks).toContainEqual(expect.objectContaining({ text: "Priya", size: "large" }))
})

test("a settled bill shows its payments and the change", async () => {
  const payments = [
    buildPayment({ mode: "upi", amount: "200.00", reference: "4021" }),
    buildPayment({ mode: "cash", amount: "52.00" }),
  ]
  const document = createDocument(
    { status: "settled", payments, changeAmount: "48.00" },
    { footer: "" },
  )

  expect((await printLines(document)).slice(-4)).toEqual([
    "UPI (4021) | 200.00",
    "Cash | 52.00",
    "Cash received | 100.00",
    "Change | 48.00",
  ])
})

test("a corrected payment is omitted", async () => {
  const payments = [
    buildPayment({ mode: "cash", amount: "252.00", voided: true }),
    buildPayment({ mode: "card", amount: "252.00" }),
  ]

  const lines = await printLines(createDocument({ status: "settled", payments }))

  expect(lines.filter((line) => line.endsWith("| 252.00"))).toEqual(["Card | 252.00"])
})

test.each([
  ["VOID", false],
  ["WRITTEN OFF", true],
])("a void bill starts with %s and the reason", async (heading, isWrittenOff) => {
  const document = createDocument({ status: "void", voidReason: "Guest left", isWrittenOff })

  expect((await printLines(document)).slice(0, 2)).toEqual([heading, "Guest left"])
})

test.each(COLUMN_COUNTS)("the UPI QR on %i columns requests the total", async (columnCount) => {
  const { images } = await printTicket(createDocument({}, { upiId: UPI_ID }), { columnCount })

  expect(images.map(decodeQrBitmap)).toEqual([
    "upi://pay?pa=spice@okbank&pn=Spice%20Route&am=252.00&cu=INR&tn=Bill%2012",
  ])
})

test.each<[string, Partial<Bill>, Partial<Bill["header"]>]>([
  ["a settled bill", { status: "settled" }, {}],
  ["a void bill", { status: "void" }, {}],
  ["a zero total", { total: "0.00" }, {}],
  ["a currency other than INR", {}, { currency: "AED" }],
])("%s has no UPI QR", (_, changes, headerChanges) => {
  const { blocks } = createDocument(changes, { upiId: UPI_ID, ...headerChanges })

  expect(blocks.map((block) => block.type)).not.toContain("qr")
})
