import type { EventEmitter } from "eventemitter3"

import type { Kot, Printer, PrinterStatus } from "@/lib/records"
import type { DocumentType, QueueEntry } from "@/store/writes"

export type PrintFailure = {
  documentType: DocumentType
  documentId: string
  printer: Printer
  printerStatus: PrinterStatus
}

export type ServiceEvents = {
  /** New cards for the board, including those that arrived while the device was disconnected. */
  kotsReceived: (kots: Kot[]) => void
  kotReady: (kot: Kot) => void
  printFailed: (failure: PrintFailure) => void
  writeRejected: (entry: QueueEntry) => void
  /** A queued write or the session could not be stored or read, so a restart may lose it. */
  storageFailed: (error: unknown) => void
}

export type ServiceEventEmitter = EventEmitter<ServiceEvents>
