/** The writes that a device queues. Each carries what the screens need to show it offline. */

import type { ErrorCode, KotLine, KotStatus, PrintResult, Schemas } from "@/lib/records"

export type DocumentType = "kot" | "bill"

export type DraftLine = {
  id: string
  menuItemId: string
  name: string
  /** Minor units, including options. The server takes its own snapshot of the price. */
  unitPrice: number
  options: Schemas["LineOption"][]
  qty: number
  note: string
  held: boolean
  /** The line's version if another device created it, otherwise null. */
  expectedVersion: number | null
}

/** What a new or cancel KOT needs in order to print before the server has it. */
export type DraftKot = {
  id: string
  stationId: string | null
  header: Schemas["KotHeader"]
  createdAt: string
  isSentOffline: boolean
  /** The server may have this KOT or one of its lines, so another device may print it too. */
  mayBeDuplicate: boolean
  /** The latest attempt without a claim at each printer. */
  printResults: PrintResult[]
}

export type Write =
  | {
      kind: "createOrder"
      orderId: string
      tableId: string | null
      customerName: string | null
    }
  | { kind: "setCustomerName"; orderId: string; customerName: string | null }
  | { kind: "cancelOrder"; orderId: string }
  | { kind: "saveLine"; orderId: string; line: DraftLine }
  | { kind: "deleteLine"; orderId: string; line: DraftLine }
  | { kind: "sendKot"; orderId: string; lines: DraftLine[]; kot: DraftKot }
  | {
      kind: "cancelLine"
      orderId: string
      /** `line.qty` is the quantity to cancel. */
      line: DraftLine
      reason: string
      originalKotId: string
      kot: DraftKot
    }
  | { kind: "setKotStatus"; kotId: string; status: KotStatus }
  | { kind: "reportPrint"; documentType: DocumentType; documentId: string; results: PrintResult[] }

export type WriteOfKind<Kind extends Write["kind"]> = Extract<Write, { kind: Kind }>
export type OrderWrite = Extract<Write, { orderId: string }>
export type KotWrite = Extract<Write, { kot: DraftKot }>

/** The parts of a request that are fixed at its first transmission, so that retries are equal. */
type Transmission = {
  idempotencyKey: string
  kotFields?: Pick<
    Schemas["SendKotRequest"],
    "claimPrint" | "sentOfflineAt" | "offlinePrintResults"
  >
}

/** Identifies a write's order to the user after the order has left the device. */
export type OrderSummary = {
  tableId: string | null
  tableLabel: string | null
  tokenNumber: number | null
  customerName: string | null
}

export type QueueEntry<W extends Write = Write> = {
  id: string
  sequenceNumber: number
  write: W
  queuedAt: string
  /** The device's cursor at the tap. */
  baseCursor: number
  orderSummary: OrderSummary | null
  transmission: Transmission | null
  rejectionCode: ErrorCode | null
}

export function isOrderEntry(entry: QueueEntry): entry is QueueEntry<OrderWrite> {
  return "orderId" in entry.write
}

export function isKotEntry(entry: QueueEntry): entry is QueueEntry<KotWrite> {
  return "kot" in entry.write
}

export function addsLines(write: Write): write is WriteOfKind<"saveLine" | "sendKot"> {
  return write.kind === "saveLine" || write.kind === "sendKot"
}

export function listWriteLines(write: Write): DraftLine[] {
  if ("lines" in write) return write.lines
  return "line" in write ? [write.line] : []
}

export function mapWriteLines(write: Write, mapLine: (line: DraftLine) => DraftLine): Write {
  if ("lines" in write) return { ...write, lines: write.lines.map(mapLine) }
  return "line" in write ? { ...write, line: mapLine(write.line) } : write
}

/** Lists the printers at which the kitchen may already have a ticket for `kot`. */
export function listReachedPrinterIds(kot: DraftKot): string[] {
  return kot.printResults
    .filter((result) => result.outcome !== "failed")
    .map((result) => result.printerId)
}

export function toKotLine(line: DraftLine): KotLine {
  const { id, menuItemId, name, qty, note } = line
  const optionNames = line.options.map((option) => option.name)
  return { id, menuItemId, name, optionNames, qty, note, cancelledQty: 0, moves: [] }
}
