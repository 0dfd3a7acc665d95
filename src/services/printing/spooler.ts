/** Gives each printer its own queue, so that one that is off delays no other. */

import { Mutex } from "async-mutex"
import memoize from "lodash/memoize"

import type { PrintDelivery } from "@/adapters/types"
import { formatPrinterAddress } from "@/lib/printers"
import type { Printer, PrinterStatus } from "@/lib/records"
import type { DeviceContext } from "@/services/context"
import type { PrintDocument } from "@/services/documents/document"
import { renderEscPos } from "@/services/documents/escpos-renderer"

/** Exclusive access to one printer, valid until the task that received it ends. */
export type PrinterHandle = {
  printDocument(document: PrintDocument): Promise<PrintDelivery>
  /** Queries the printer unless its state is known from a recent connection. */
  checkReachable(): Promise<boolean>
}

export type Spooler = ReturnType<typeof createSpooler>

export function createSpooler({ adapters, options }: DeviceContext) {
  const { printerTransport, textRasterizer } = adapters
  const getPrinterState = memoize(
    (_printer: Printer) => ({ mutex: new Mutex(), isReachable: false, observedAt: -Infinity }),
    formatPrinterAddress,
  )

  function createHandle(printer: Printer): PrinterHandle {
    const { host, port, columnCount } = printer
    const state = getPrinterState(printer)

    function recordStatus(status: PrinterStatus): void {
      state.isReachable = status !== "unreachable"
      state.observedAt = options.now()
    }

    return {
      async printDocument(document) {
        const bytes = await renderEscPos(document, { columnCount, textRasterizer })
        const delivery = await printerTransport.send(host, port, bytes)
        recordStatus(delivery.printerStatus)
        return delivery
      },
      async checkReachable() {
        if (Math.abs(options.now() - state.observedAt) >= options.printerStatusMaxAgeMs) {
          recordStatus(await printerTransport.queryStatus(host, port))
        }
        return state.isReachable
      },
    }
  }

  return {
    /** Runs `task` when it reaches the head of the printer's queue. */
    enqueueTask: <T>(printer: Printer, task: (handle: PrinterHandle) => Promise<T>) =>
      getPrinterState(printer).mutex.runExclusive(() => task(createHandle(printer))),
  }
}
