import { formatPrinterAddress } from "@/lib/printers"
import type { PrinterStatus } from "@/lib/records"

import { PrinterConnection } from "./printer-connection"
import type { OpenTcpConnection } from "./tcp-connection"
import type { PrintDelivery, PrinterTransport } from "./types"

export const CONNECT_TIMEOUT_MS = 5_000
/** Bounds a whole connection, since writes have no timeout. Shorter than a print job's lease. */
export const CONNECTION_DEADLINE_MS = 18_000
/** Applies where no response is expected, so that a silent printer adds little delay. */
const SHORT_STATUS_TIMEOUT_MS = 400

type StatusSupport = "supported" | "unsupported" | "unknown"

/** A printer may have to finish serving another device's connection before it responds. */
const INITIAL_STATUS_TIMEOUTS_MS: Record<StatusSupport, number> = {
  supported: 8_000,
  unsupported: SHORT_STATUS_TIMEOUT_MS,
  unknown: 3_000,
}

/** `DLE EOT 2` (cause of being offline) and `DLE EOT 4` (paper sensor). Each returns one byte. */
const STATUS_QUERY = Uint8Array.of(0x10, 0x04, 2, 0x10, 0x04, 4)
const OFFLINE_CAUSE_MASKS = { coverOpen: 0x04, paperOut: 0x20, error: 0x40 }
const PAPER_SENSOR_MASKS = { paperLow: 0x0c, paperOut: 0x60 }

function isStatusByte(byte: number | null): byte is number {
  return byte !== null && (byte & 0x93) === 0x12
}

function decodeStatus(offlineCause: number, paperSensor: number): PrinterStatus {
  if (offlineCause & OFFLINE_CAUSE_MASKS.coverOpen) return "coverOpen"
  if (offlineCause & OFFLINE_CAUSE_MASKS.paperOut) return "paperOut"
  if (paperSensor & PAPER_SENSOR_MASKS.paperOut) return "paperOut"
  if (offlineCause & OFFLINE_CAUSE_MASKS.error) return "error"
  return paperSensor & PAPER_SENSOR_MASKS.paperLow ? "paperLow" : "ready"
}

function canPrint(status: PrinterStatus): boolean {
  return status === "ready" || status === "paperLow"
}

/** Resolves to null if the printer gives no valid response within `timeoutMs`. */
async function readStatus(
  connection: PrinterConnection,
  timeoutMs: number,
): Promise<PrinterStatus | null> {
  connection.discardReceivedBytes()
  await connection.write(STATUS_QUERY)
  const offlineCause = await connection.readByte(timeoutMs)
  if (!isStatusByte(offlineCause)) return null
  const paperSensor = await connection.readByte(SHORT_STATUS_TIMEOUT_MS)
  return decodeStatus(offlineCause, isStatusByte(paperSensor) ? paperSensor : 0)
}

async function writeTicket(
  connection: PrinterConnection,
  bytes: Uint8Array,
  isSilent: boolean,
): Promise<PrintDelivery> {
  try {
    await connection.write(bytes)
    // TCP is ordered, so a response proves that the whole ticket arrived. If a printer that
    // responded earlier does not, the deadline closes the connection.
    const timeoutMs = isSilent ? SHORT_STATUS_TIMEOUT_MS : CONNECTION_DEADLINE_MS
    const printerStatus = (await readStatus(connection, timeoutMs)) ?? "ready"
    return { outcome: canPrint(printerStatus) ? "printed" : "uncertain", printerStatus }
  } catch {
    return { outcome: "uncertain", printerStatus: "interrupted" }
  }
}

/** Implements ESC/POS delivery over raw TCP, for any socket library. */
export function createPrinterTransport(openTcpConnection: OpenTcpConnection): PrinterTransport {
  const statusSupportByAddress = new Map<string, StatusSupport>()

  async function readInitialStatus(
    connection: PrinterConnection,
    address: string,
  ): Promise<PrinterStatus | null> {
    const statusSupport = statusSupportByAddress.get(address) ?? "unknown"
    const status = await readStatus(connection, INITIAL_STATUS_TIMEOUTS_MS[statusSupport])
    // Writes also succeed after the Wi-Fi has dropped. If another model now has this address,
    // the next attempt prints on it.
    if (status === null && statusSupport === "supported") {
      statusSupportByAddress.delete(address)
      throw new Error(`The printer at address=${address} stopped responding`)
    }
    statusSupportByAddress.set(address, status === null ? "unsupported" : "supported")
    return status
  }

  /** Connects, reads the status (null for a silent printer), runs `operation`, and closes. */
  async function runConnected<Result>(
    host: string,
    port: number,
    operation: (status: PrinterStatus | null, connection: PrinterConnection) => Promise<Result>,
  ): Promise<Result> {
    const connection = new PrinterConnection(openTcpConnection)
    const deadline = Date.now() + CONNECTION_DEADLINE_MS
    const deadlineTimer = setTimeout(() => connection.close(), CONNECTION_DEADLINE_MS)
    try {
      await connection.connect({ host, port, connectTimeoutMs: CONNECT_TIMEOUT_MS })
      const status = await readInitialStatus(connection, formatPrinterAddress({ host, port }))
      // Timers pause while the app is suspended, and another device may have printed the job since.
      if (Date.now() >= deadline) throw new Error(`The connection outlived deadline=${deadline}`)
      return await operation(status, connection)
    } finally {
      clearTimeout(deadlineTimer)
      connection.close()
    }
  }

  return {
    async send(host, port, bytes) {
      try {
        return await runConnected<PrintDelivery>(host, port, async (status, connection) => {
          // A printer without paper would buffer the ticket and print it in addition to the retry.
          if (status && !canPrint(status)) return { outcome: "failed", printerStatus: status }
          return writeTicket(connection, bytes, status === null)
        })
      } catch {
        return { outcome: "failed", printerStatus: "unreachable" }
      }
    },

    async queryStatus(host, port) {
      try {
        return await runConnected(host, port, async (status) => status ?? "ready")
      } catch {
        return "unreachable"
      }
    },
  }
}
