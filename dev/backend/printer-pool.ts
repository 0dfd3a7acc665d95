import type { Printer } from "@/lib/records"

import {
  startSimulatedPrinter,
  type SimulatedPrinter,
} from "../printer-simulator/simulated-printer"

type PrinterOptions = Pick<Printer, "name"> & Partial<Pick<Printer, "port" | "columnCount">>

/** The simulated printers that are currently running on `host`. */
export function createPrinterPool(host: string) {
  const printers: SimulatedPrinter[] = []

  return {
    printers,

    async startPrinter(options: PrinterOptions): Promise<SimulatedPrinter> {
      const printer = await startSimulatedPrinter({ ...options, host })
      printers.push(printer)
      return printer
    },

    async stop() {
      await Promise.all(printers.splice(0).map((printer) => printer.stop()))
    },
  }
}
